import { HELD_MONEY_KINDS, type Report } from "@county-revenue/core";
import { and, eq, gte, inArray, isNull, lt, sql } from "drizzle-orm";
import { type Db, onlyRow } from "@/lib/db/database";
import { bills, billTotals, penaltyTotals, reviewItems } from "@/lib/db/schema";
import { matchesFilters, type Scope, total, totalsIn } from "./scope";

type Totals<Name extends keyof Report["totals"]> = Pick<Report["totals"], Name>;

/** The bills made in the range, as they stand now. */
export async function readBilling(
  db: Db,
  scope: Scope,
): Promise<Totals<"billedCents" | "outstandingCents"> & Pick<Report, "countsByStatus">> {
  const inTime = gte(billTotals.lastDayOfGrace, scope.today);
  const owing = sql`${billTotals.unpaid} + ${billTotals.partlyPaid}`;
  return onlyRow(
    await db
      .select({
        billedCents: total(billTotals.billedCents),
        outstandingCents: total(billTotals.outstandingCents),
        countsByStatus: {
          open: total(billTotals.unpaid, inTime),
          partially_paid: total(billTotals.partlyPaid, inTime),
          overdue: total(owing, lt(billTotals.lastDayOfGrace, scope.today)),
          paid: total(billTotals.paid),
          cancelled: total(billTotals.cancelled),
        },
      })
      .from(billTotals)
      .where(totalsIn(billTotals, scope, "county")),
  );
}

export async function readPenalties(
  db: Db,
  scope: Scope,
): Promise<Totals<"penaltiesImposedCents" | "penaltiesWaivedCents">> {
  return onlyRow(
    await db
      .select({
        penaltiesImposedCents: total(penaltyTotals.imposedCents),
        penaltiesWaivedCents: total(penaltyTotals.waivedCents),
      })
      .from(penaltyTotals)
      .where(totalsIn(penaltyTotals, scope, "county")),
  );
}

/** Money that waits for an official now. Held money is on no bill yet, so any filter leaves it out. */
export async function readMoneyInReview(
  db: Db,
  scope: Scope,
): Promise<Totals<"refundsDueCents" | "heldCents">> {
  const isRefund = eq(reviewItems.kind, "refund_due");
  return onlyRow(
    await db
      .select({
        refundsDueCents: total(reviewItems.amountCents, isRefund),
        heldCents: total(reviewItems.amountCents, inArray(reviewItems.kind, HELD_MONEY_KINDS)),
      })
      .from(reviewItems)
      .leftJoin(bills, and(isRefund, eq(bills.id, reviewItems.billId)))
      .where(and(isNull(reviewItems.resolvedAt), matchesFilters(bills, scope))),
  );
}
