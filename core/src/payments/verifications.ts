import type { Payment, Verification } from "../api/payments";
import type { ReviewKind } from "./review";
import { isUnresolved } from "./states";
import { verifyMessages } from "./verify";

export const NOT_FOUND: Verification = {
  found: false,
  result: "not_found",
  message: verifyMessages.notFound,
};

function about({ billId, amountCents, billNumber, reference, payerName }: Payment): Partial<Verification> {
  return { billId, amountCents, billNumber, reference, payerName };
}

/** Verify answers for the latest payment that did or may have moved money, so an old success hides no open question. */
export function mayHavePaid({ status }: Pick<Payment, "status">): boolean {
  return status === "success" || isUnresolved(status);
}

export function verifiedAsPaid(payment: Payment, at: string, balanceCents: number): Verification {
  return {
    ...about(payment),
    found: true,
    result: "found",
    message: verifyMessages.found({ ...payment, at }),
    at,
    transactionCode: payment.transactionCode ?? undefined,
    receiptId: payment.receiptId ?? undefined,
    balanceCents,
  };
}

export function verifiedAsUnknown(payment: Payment): Verification {
  const message = payment.held ? verifyMessages.held : verifyMessages.unknown;
  return { ...about(payment), found: false, result: "unknown", message };
}

/** For money that arrived and is on the review list, not on a bill. */
export function verifiedAsUnbilled(
  { kind, amountCents }: { kind: ReviewKind; amountCents: number },
  at: string,
): Verification {
  const message = kind === "refund_due" ? verifyMessages.refundDue : verifyMessages.held;
  return { found: false, result: "unknown", message, amountCents, at };
}

/** All that is told of a code from outside the caller's zones. */
export function verifiedAsUsed(billNumber: string): Verification {
  return { found: false, result: "already_used", message: verifyMessages.alreadyUsed(billNumber) };
}
