import { type Day, type Report, startOfDay } from "@county-revenue/core";
import { and, count, eq, type SQL, sql } from "drizzle-orm";
import type { Db } from "@/lib/db/database";
import { collectionTotals, type Grain, promptTotals, receipts } from "@/lib/db/schema";
import { equalsIfSet, isWholeCounty, matchesFilters, type Scope, total, totalsIn } from "./scope";

export interface Collected {
  collectedCents: number;
  receiptCount: number;
}

export const NOTHING_COLLECTED: Collected = { collectedCents: 0, receiptCount: 0 };

export const collectedSums = {
  collectedCents: total(collectionTotals.collectedCents),
  receiptCount: total(collectionTotals.receiptCount),
};

const SPLITS = ["day", "channel", "streamId", "zoneId", "collectorId"] as const;
type Split = (typeof SPLITS)[number];

/** For each way of splitting the receipts, what each day, channel or id collected. */
export type Collections = Record<Split, Map<string, Collected>>;

function receiptTotalsIn(scope: Scope, coarse: Grain): SQL | undefined {
  return and(totalsIn(collectionTotals, scope, coarse), equalsIfSet(collectionTotals.channel, scope.channel));
}

/** The receipts of one day of the scope. */
export function receiptsOn(day: Day, scope: Scope): SQL | undefined {
  return and(
    eq(receipts.issuedOn, day),
    matchesFilters(receipts, scope),
    equalsIfSet(receipts.channel, scope.channel),
  );
}

/** Which grain to read for which splits. Each pair is one pass over that grain's rows. */
function passesFor(scope: Scope): [Grain, readonly Split[]][] {
  if (!isWholeCounty(scope)) return [["detail", SPLITS]];
  return [
    ["stream", ["day", "channel", "streamId"]],
    ["zone", ["zoneId"]],
    ["collector", ["collectorId"]],
  ];
}

async function readPass(db: Db, scope: Scope, grain: Grain, splits: readonly Split[]) {
  const columns = splits.map((split) => collectionTotals[split]);
  // In a grouping set's rows, every column but its own is null.
  const keys = sql.join(
    columns.map((column) => sql`${column}::text`),
    sql`, `,
  );
  return db
    .select({ keys: sql<(string | null)[]>`array[${keys}]`, ...collectedSums })
    .from(collectionTotals)
    .where(receiptTotalsIn(scope, grain))
    .groupBy(sql`grouping sets (${sql.join(columns, sql`, `)})`);
}

export async function readCollections(db: Db, scope: Scope): Promise<Collections> {
  const collections = Object.fromEntries(SPLITS.map((split) => [split, new Map()])) as Collections;
  for (const [grain, splits] of passesFor(scope)) {
    for (const { keys, ...collected } of await readPass(db, scope, grain, splits)) {
      splits.forEach((split, index) => keys[index] && collections[split].set(keys[index], collected));
    }
  }
  return collections;
}

/** Only the days that have receipts, in order. */
export function readCollectedByDay(db: Db, scope: Scope): Promise<Report["byDay"]> {
  return db
    .select({ date: collectionTotals.day, ...collectedSums })
    .from(collectionTotals)
    .where(receiptTotalsIn(scope, "stream"))
    .groupBy(collectionTotals.day)
    .orderBy(collectionTotals.day);
}

const HOURS_IN_DAY = 24;

export async function readCollectedByHour(db: Db, scope: Scope): Promise<Report["byHour"]> {
  const { from, to } = scope.range;
  if (from !== to) return [];
  const hour = sql<number>`date_part('hour', ${receipts.issuedAt} - ${startOfDay(from).toISOString()}::timestamptz)::int`;
  const rows = await db
    .select({ hour, collectedCents: total(receipts.amountCents), receiptCount: count() })
    .from(receipts)
    .where(receiptsOn(from, scope))
    .groupBy(sql`1`);
  return Array.from(
    { length: HOURS_IN_DAY },
    (_, hour) => rows.find((row) => row.hour === hour) ?? { hour, ...NOTHING_COLLECTED },
  );
}

export type PromptCounts = Report["byCollector"][number]["prompts"];

export async function readPromptsByCollector(db: Db, scope: Scope): Promise<Map<string, PromptCounts>> {
  const rows = await db
    .select({
      id: sql<string>`${promptTotals.collectorId}`,
      succeeded: total(promptTotals.succeeded),
      failed: total(promptTotals.failed),
      cancelled: total(promptTotals.cancelled),
      timedOut: total(promptTotals.timedOut),
    })
    .from(promptTotals)
    .where(totalsIn(promptTotals, scope, "collector"))
    .groupBy(promptTotals.collectorId);
  return new Map(rows.map(({ id, ...prompts }) => [id, prompts]));
}
