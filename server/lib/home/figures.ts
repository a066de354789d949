import { addMilliseconds, type Day, type Home, nairobiDay, PROMPT_TIMEOUT_MS } from "@county-revenue/core";
import { and, count, eq, gt, isNull, type SQL, sql } from "drizzle-orm";
import { inActorZones } from "@/lib/auth/scope";
import { hasStatus } from "@/lib/bills/views";
import { type Db, onlyRow } from "@/lib/db/database";
import { bills, payments, receipts, reviewItems } from "@/lib/db/schema";
import { inSnapshot } from "@/lib/db/transact";
import { isLivePayment } from "@/lib/payments/timeouts";
import type { StaffServices } from "@/lib/runtime/services";

async function collected(db: Db, day: Day, scope: SQL | undefined): Promise<Home["own"]> {
  const collectedCents = sql<number>`coalesce(sum(${receipts.amountCents}), 0)::bigint`;
  return onlyRow(
    await db
      .select({ collectedCents, receiptCount: count() })
      .from(receipts)
      .where(and(eq(receipts.issuedOn, day), scope)),
  );
}

async function overdue(
  { db, actor }: StaffServices,
  today: Day,
): Promise<{ overdueBills: number; overdueCents: number }> {
  return onlyRow(
    await db
      .select({
        overdueBills: count(),
        overdueCents: sql<number>`coalesce(sum(${bills.balanceCents}), 0)::bigint`,
      })
      .from(bills)
      .where(and(hasStatus("overdue", today), inActorZones(actor, bills.zoneId))),
  );
}

/** Leaves out a prompt whose time is up but which the sweeper has yet to mark. */
async function livePrompts({ db, actor, clock }: StaffServices): Promise<number> {
  const isInTime = gt(payments.createdAt, addMilliseconds(clock.now(), -PROMPT_TIMEOUT_MS));
  const rows = await db
    .select({ prompts: count() })
    .from(payments)
    .innerJoin(bills, eq(bills.id, payments.billId))
    .where(and(isLivePayment, isInTime, inActorZones(actor, bills.zoneId)));
  return onlyRow(rows).prompts;
}

export function getHome(services: StaffServices): Promise<Home> {
  return inSnapshot(services, async (tx) => {
    const { db, actor, clock } = tx;
    const today = nairobiDay(clock.now());
    return {
      today,
      own: await collected(db, today, eq(receipts.collectorId, actor.id)),
      zones: {
        ...(await collected(db, today, inActorZones(actor, receipts.zoneId))),
        ...(await overdue(tx, today)),
        pendingPayments: await livePrompts(tx),
      },
      reviewItems:
        actor.role === "official" ? await db.$count(reviewItems, isNull(reviewItems.resolvedAt)) : null,
    };
  });
}
