/** Money that arrived and has no receipt. An official decides where it goes. */
export const HELD_KINDS = ["amount_mismatch", "duplicate_code", "unmatched"] as const;

/** The kinds that add up to "held money". A repeated code's debit is on the books under its first use. */
export const HELD_MONEY_KINDS = ["amount_mismatch", "unmatched"] as const satisfies HeldKind[];

export const REVIEW_KINDS = [
  ...HELD_KINDS,
  "refund_due",
  "gateway_fault",
  "shared_phone",
  "receipt_differs",
  "missing_from_statement",
] as const;

export type HeldKind = (typeof HELD_KINDS)[number];
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** Held money ends in one of the first three ways; any other item is just closed. */
export const REVIEW_OUTCOMES = ["assigned", "refund_due", "never_received", "closed"] as const;
export type ReviewOutcome = (typeof REVIEW_OUTCOMES)[number];

/** One phone paying for this many references in a day suggests cash passed through an officer's phone. */
export const SHARED_PHONE_REFERENCES = 5;

export function isHeld(kind: ReviewKind): kind is HeldKind {
  return HELD_KINDS.some((held) => held === kind);
}
