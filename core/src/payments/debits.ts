import type { HeldKind } from "./review";
import type { PaymentSource, PaymentStatus } from "./states";

/** M-Pesa's word that money left a payer's account. */
export interface Debit {
  source: PaymentSource;
  /** Null from a query, which gives neither code nor amount. */
  code: string | null;
  amountCents: number | null;
}

/** The prompt that a debit claims to answer. */
export interface PromptedPayment {
  status: PaymentStatus;
  amountCents: number;
  transactionCode: string | null;
  /** A success that did not add up was reported for it. */
  doubtful: boolean;
}

/** Where the debit's code already stands in the books. */
export type CodeStanding =
  | { where: "nowhere" }
  | { where: "payment"; amountCents: number; isThisPrompt: boolean }
  | { where: "held"; isThisPrompt: boolean; awaitsBill: boolean };

export type DebitVerdict =
  | { action: "ignore" }
  | { action: "settle_prompt" }
  | { action: "fill_in_code" }
  | { action: "new_payment" }
  | { action: "hold"; kind: HeldKind };

function judgeKnownCode(debit: Debit, known: Exclude<CodeStanding, { where: "nowhere" }>): DebitVerdict {
  // A notice or statement row repeats a debit by its code alone. A callback ties the code to one prompt.
  const isRepeat = debit.source !== "callback" || known.isThisPrompt;
  return isRepeat ? { action: "ignore" } : { action: "hold", kind: "duplicate_code" };
}

function judgeNewCode(debit: Debit, prompt: PromptedPayment): DebitVerdict {
  if (prompt.transactionCode !== null) return { action: "new_payment" };
  const amountAgrees = debit.amountCents === prompt.amountCents;
  // Anyone can type a prompt's account into Paybill, so another amount is simply another payment.
  if (!amountAgrees && debit.source !== "callback") return { action: "new_payment" };
  if (prompt.status === "success") return { action: "fill_in_code" };
  return amountAgrees ? { action: "settle_prompt" } : { action: "hold", kind: "amount_mismatch" };
}

/**
 * Decides what a debit does to the books, so that each real debit is receipted or held exactly once,
 * in whatever order and however often its callback, query, notice and statement row arrive.
 */
export function judgeDebit(
  debit: Debit,
  context: { prompt: PromptedPayment | null; hasBill: boolean; code: CodeStanding },
): DebitVerdict {
  const { prompt, code } = context;
  if (debit.code === null) {
    const settles = prompt !== null && prompt.status !== "success" && !prompt.doubtful;
    return { action: settles ? "settle_prompt" : "ignore" };
  }
  // Money held for want of a bill is claimed by the first message that names one.
  const isClaimed = code.where === "held" && code.awaitsBill && context.hasBill;
  if (code.where !== "nowhere" && !isClaimed) return judgeKnownCode(debit, code);
  if (prompt) return judgeNewCode(debit, prompt);
  return context.hasBill ? { action: "new_payment" } : { action: "hold", kind: "unmatched" };
}
