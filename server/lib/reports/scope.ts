import {
  type Actor,
  addDays,
  type Day,
  type DayRange,
  nairobiDay,
  reportedCollector,
  type ReportFilters,
  reportRanges,
  startOfMonth,
} from "@county-revenue/core";
import { and, between, type Column, eq, or, type SQL, sql } from "drizzle-orm";
import type { Grain } from "@/lib/db/schema";
import type { StaffServices } from "@/lib/runtime/services";

/** What a report covers, once its defaults and the caller's rights are applied. */
export interface Scope extends Pick<ReportFilters, "stream" | "zone" | "collector" | "channel"> {
  actor: Actor;
  now: Date;
  today: Day;
  range: DayRange;
  previousRange: DayRange;
}

interface Dimensions {
  streamId: Column;
  zoneId: Column;
  collectorId: Column;
}

export function reportScope({ actor, clock }: StaffServices, filters: ReportFilters): Scope {
  const { stream, zone, channel } = filters;
  const collector = reportedCollector(actor, filters.collector);
  const now = clock.now();
  const today = nairobiDay(now);
  return { actor, now, today, stream, zone, collector, channel, ...reportRanges(filters, today) };
}

export function isWholeCounty({ stream, zone, collector }: Scope): boolean {
  return !stream && !zone && !collector;
}

export function equalsIfSet(column: Column, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** The stream, zone and collector filters, on any table that has the three. */
export function matchesFilters(table: Dimensions, scope: Scope): SQL | undefined {
  return and(
    equalsIfSet(table.streamId, scope.stream),
    equalsIfSet(table.zoneId, scope.zone),
    equalsIfSet(table.collectorId, scope.collector),
  );
}

type TotalsTable = Dimensions & { grain: Column; day: Column };

function rowsOf(table: TotalsTable, grain: Grain, from: Day, to: Day): SQL | undefined {
  return and(eq(table.grain, grain), between(table.day, from, to));
}

/** The range's whole months, and the days on either side of them. */
function collectorRows(table: TotalsTable, { from, to }: DayRange): SQL | undefined {
  const firstWhole = startOfMonth(addDays(from, -1), 1);
  const afterWhole = startOfMonth(addDays(to, 1));
  if (firstWhole >= afterWhole) return rowsOf(table, "collector", from, to);
  return or(
    rowsOf(table, "collector", from, addDays(firstWhole, -1)),
    rowsOf(table, "collector_month", firstWhole, addDays(afterWhole, -1)),
    rowsOf(table, "collector", afterWhole, to),
  );
}

/** The rows of a totals table that make up the scope: those of the `coarse` grain, unless a filter needs detail. */
export function totalsIn(table: TotalsTable, scope: Scope, coarse: Grain): SQL | undefined {
  const { from, to } = scope.range;
  if (!isWholeCounty(scope)) return and(rowsOf(table, "detail", from, to), matchesFilters(table, scope));
  return coarse === "collector" ? collectorRows(table, scope.range) : rowsOf(table, coarse, from, to);
}

/** A sum that is zero over no rows, and arrives as a number. */
export function total(value: Column | SQL, where?: SQL): SQL<number> {
  return sql<number>`coalesce(sum(${value})${where && sql` filter (where ${where})`}, 0)::bigint`;
}
