/** Digits as typed, with any thousands commas. Anything else is NaN, which a schema refuses in its own words. */
export function typedWholeNumber(text: string): number {
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(text.trim()) ? Number(text.replaceAll(",", "")) : NaN;
}
