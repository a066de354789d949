import { matchKey } from "./text";

/** Everything that a payer search could mean. */
export interface PayerSearch {
  /** The start of a name, an ID number or a bill's reference, as `matchKey` gives it. Empty if none was typed. */
  key: string;
  /** Parts of a name, in any order. */
  words: string[];
  /** The start of a stored phone number, if the search could be the start of a typed one. */
  phonePrefix: string | null;
}

const PHONE_START = /^(?:0|254)([17]\d{0,8})$/;

export function parsePayerSearch(text: string): PayerSearch {
  const key = matchKey(text);
  const words = text.split(/[\s,.-]+/).map(matchKey);
  const national = PHONE_START.exec(key)?.[1];
  return { key, words: [...new Set(words)].filter(Boolean), phonePrefix: national ? `254${national}` : null };
}
