export function withoutAccents(text: string): string {
  return text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
}

/** What makes two spellings the same: `KDA 123A` is `kda123a`, and `Ng’ang’a` is `nganga`. */
export function matchKey(text: string): string {
  return withoutAccents(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Removes emails and every run of six or more digits: phones, ID numbers, codes, gateway request ids. */
export function scrubPersonalData(text: string): string {
  return text
    .replace(/[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g, "[email]")
    .replace(/\+?\d(?:[ -]?\d){5,}/g, "[number]");
}
