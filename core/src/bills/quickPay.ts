import { amountOwed, type BillLedger } from "./ledger";

/**
 * Which of a reference's bills of today, given newest first, answers a Quick Pay. Null calls for a new one.
 * A request that is sent again finds the bill that it made.
 */
export function chooseQuickPayBill<Bill extends BillLedger & { id: string }>(
  todays: readonly Bill[],
  { id, billAgain }: { id?: string; billAgain?: boolean },
): { outcome: "created" | "reused" | "already_paid"; bill: Bill } | null {
  const unpaid = todays.find((bill) => amountOwed(bill) > 0);
  if (unpaid) return { outcome: unpaid.id === id ? "created" : "reused", bill: unpaid };
  const paid = billAgain ? todays.find((bill) => bill.id === id) : todays[0];
  return paid ? { outcome: "already_paid", bill: paid } : null;
}
