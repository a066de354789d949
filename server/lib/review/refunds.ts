import { describeRefundDue, refundDue, sumOf } from "@county-revenue/core";
import { and, eq } from "drizzle-orm";
import type { BillRow } from "@/lib/bills/ledger";
import { reviewItems } from "@/lib/db/schema";
import type { Services } from "@/lib/runtime/services";
import { raiseReviewItem } from "./raise";

/** Keeps one open item for a bill's overpayment, less what officials have already dealt with. */
export async function trackRefundDue(tx: Services, before: BillRow, bill: BillRow): Promise<void> {
  if (refundDue(before) === refundDue(bill)) return;
  const items = await tx.db
    .select()
    .from(reviewItems)
    .where(and(eq(reviewItems.billId, bill.id), eq(reviewItems.kind, "refund_due")));
  const resolved = items.filter((item) => item.resolvedAt);
  const open = items.find((item) => !item.resolvedAt);
  const amountCents = refundDue(
    bill,
    sumOf(resolved, (item) => item.amountCents),
  );
  const detail = describeRefundDue(bill, amountCents);

  if (open && amountCents === 0) {
    await tx.db.delete(reviewItems).where(eq(reviewItems.id, open.id));
  } else if (open) {
    await tx.db.update(reviewItems).set({ amountCents, detail }).where(eq(reviewItems.id, open.id));
  } else if (amountCents > 0) {
    const subject = `${bill.id}:${resolved.length}`;
    await raiseReviewItem(tx, { kind: "refund_due", subject, amountCents, detail, billId: bill.id });
  }
}
