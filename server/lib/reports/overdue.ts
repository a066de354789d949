import {
  addDays,
  AGEING_BAND_DAYS,
  AGEING_BANDS,
  type AgeingBand,
  type Day,
  daysOverdue,
  type OverdueBill,
  type Page,
  type Report,
  type ReportFilters,
} from "@county-revenue/core";
import { and, type Column, gte, lt, lte, type SQL, sql } from "drizzle-orm";
import { inActorZones } from "@/lib/auth/scope";
import { hasStatus, selectBills, toBill } from "@/lib/bills/views";
import { type Db, onlyRow } from "@/lib/db/database";
import { pager } from "@/lib/db/paging";
import { bills, debtTotals } from "@/lib/db/schema";
import type { StaffServices } from "@/lib/runtime/services";
import { equalsIfSet, matchesFilters, reportScope, type Scope, total } from "./scope";

export interface OverduePaging {
  band?: AgeingBand;
  cursor?: string;
  limit: number;
}

/** A collector who has moved keeps their past totals, but not the debtors of a zone that they left. */
export function isOverdueIn(scope: Scope): SQL | undefined {
  return and(
    hasStatus("overdue", scope.today),
    matchesFilters(bills, scope),
    inActorZones(scope.actor, bills.zoneId),
  );
}

function isInBand(lastDayOfGrace: Column, band: AgeingBand, today: Day): SQL | undefined {
  const { min, max } = AGEING_BAND_DAYS[band];
  return and(
    lte(lastDayOfGrace, addDays(today, -min)),
    max === undefined ? undefined : gte(lastDayOfGrace, addDays(today, -max)),
  );
}

export async function readOverdueBills(
  db: Db,
  scope: Scope,
  paging: OverduePaging,
): Promise<Page<OverdueBill>> {
  const pages = pager(paging, "desc", [
    [bills.balanceCents, "integer"],
    [bills.position, "integer"],
  ]);
  const rows = await selectBills(db)
    .where(
      and(
        isOverdueIn(scope),
        paging.band && isInBand(bills.lastDayOfGrace, paging.band, scope.today),
        pages.after,
      ),
    )
    .orderBy(...pages.orderBy)
    .limit(pages.limit);
  return pages.page(
    rows,
    ({ bill }) => [bill.balanceCents, bill.position],
    (row) => ({ ...toBill(row, scope.today), daysOverdue: daysOverdue(row.bill, scope.today) }),
  );
}

export function listOverdueBills(
  services: StaffServices,
  input: ReportFilters & OverduePaging,
): Promise<Page<OverdueBill>> {
  return readOverdueBills(services.database.reportDb, reportScope(services, input), input);
}

export async function readAgeing(db: Db, scope: Scope): Promise<Report["ageing"]> {
  // The debt totals know only zones. One stream's or one collector's unpaid bills have an index of their own.
  const { table, billCount, where } =
    scope.stream || scope.collector
      ? { table: bills, billCount: sql`1`, where: isOverdueIn(scope) }
      : {
          table: debtTotals,
          billCount: debtTotals.billCount,
          where: and(lt(debtTotals.lastDayOfGrace, scope.today), equalsIfSet(debtTotals.zoneId, scope.zone)),
        };
  const sumsOf = (band: AgeingBand) => {
    const inBand = isInBand(table.lastDayOfGrace, band, scope.today);
    return { billCount: total(billCount, inBand), balanceCents: total(table.balanceCents, inBand) };
  };
  const bands = Object.fromEntries(AGEING_BANDS.map((band) => [band, sumsOf(band)]));
  const sums = onlyRow(
    await db
      .select(bands as Record<AgeingBand, ReturnType<typeof sumsOf>>)
      .from(table)
      .where(where),
  );
  return AGEING_BANDS.map((band) => ({ band, ...sums[band] }));
}
