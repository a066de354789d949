import {
  byLargestCollection,
  daysOf,
  type Report,
  type ReportFilters,
  PAYMENT_CHANNELS,
  sumOf,
} from "@county-revenue/core";
import type { Db } from "@/lib/db/database";
import { inSnapshot } from "@/lib/db/transact";
import type { StaffServices } from "@/lib/runtime/services";
import { readBilling, readMoneyInReview, readPenalties } from "./billing";
import {
  type Collected,
  NOTHING_COLLECTED,
  type PromptCounts,
  readCollectedByDay,
  readCollectedByHour,
  readCollections,
  readPromptsByCollector,
} from "./collections";
import { type NameOf, readNames } from "./names";
import { type OverduePaging, readAgeing, readOverdueBills } from "./overdue";
import { reportScope, type Scope } from "./scope";

const NO_PROMPTS: PromptCounts = { succeeded: 0, failed: 0, cancelled: 0, timedOut: 0 };

/** Every figure but the list of overdue bills. `db` must be a snapshot, or the sums may disagree. */
export async function readFigures(db: Db, scope: Scope, nameOf: NameOf): Promise<Omit<Report, "overdue">> {
  const { range, previousRange } = scope;
  const collections = await readCollections(db, scope);
  const previousDays = await readCollectedByDay(db, { ...scope, range: previousRange });
  const prompts = await readPromptsByCollector(db, scope);
  const { countsByStatus, billedCents, outstandingCents } = await readBilling(db, scope);

  const ranked = (sums: Map<string, Collected>, alsoListed: Iterable<string> = []) =>
    [...new Set([...sums.keys(), ...alsoListed])]
      .map((id) => ({ id, name: nameOf(id), ...(sums.get(id) ?? NOTHING_COLLECTED) }))
      .sort(byLargestCollection);
  const byDay = daysOf(range).map((date) => ({ date, ...(collections.day.get(date) ?? NOTHING_COLLECTED) }));

  return {
    range,
    previousRange,
    generatedAt: scope.now.toISOString(),
    totals: {
      collectedCents: sumOf(byDay, (day) => day.collectedCents),
      receiptCount: sumOf(byDay, (day) => day.receiptCount),
      previousCollectedCents: sumOf(previousDays, (day) => day.collectedCents),
      billedCents,
      billedCollectedCents: billedCents - outstandingCents,
      outstandingCents,
      ...(await readPenalties(db, scope)),
      ...(await readMoneyInReview(db, scope)),
    },
    countsByStatus,
    byStream: ranked(collections.streamId),
    byZone: ranked(collections.zoneId),
    byCollector: ranked(collections.collectorId, prompts.keys()).map((row) => ({
      ...row,
      prompts: prompts.get(row.id) ?? NO_PROMPTS,
    })),
    byChannel: PAYMENT_CHANNELS.map((id) => ({ id, ...(collections.channel.get(id) ?? NOTHING_COLLECTED) })),
    byDay,
    byHour: await readCollectedByHour(db, scope),
    ageing: await readAgeing(db, scope),
  };
}

export function getReport(services: StaffServices, input: ReportFilters & OverduePaging): Promise<Report> {
  const scope = reportScope(services, input);
  return inSnapshot({ db: services.database.reportDb }, async ({ db }) => ({
    overdue: await readOverdueBills(db, scope, input),
    ...(await readFigures(db, scope, await readNames(db))),
  }));
}
