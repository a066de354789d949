import { matchKey, type Bill, type Payer } from "@county-revenue/core";

import { ofType } from "./changes";
import { keptBills, payerStanding, standingWithQueue, viewBills, withEdits, type Local } from "./views";

/** `paidToday` is null when only the server could say. */
export type Match = Payer & { matchedReference: { reference: string; paidToday: boolean | null } | null };

function isNamed(payer: Payer, query: string): boolean {
  const key = matchKey(query);
  const name = matchKey(payer.name);
  const phones = [payer.phone, `0${payer.phone.slice(3)}`];
  return (
    query.split(/\s+/).every((word) => name.includes(matchKey(word))) ||
    [...phones, matchKey(payer.idNumber ?? "")].some((text) => text.includes(key))
  );
}

function search(local: Local, payers: Payer[], bills: Bill[], query: string, complete: boolean): Match[] {
  const key = matchKey(query);
  if (key === "" && query.trim() !== "") return [];
  const billsOf = new Map<string, Bill[]>();
  for (const bill of bills) billsOf.set(bill.payerId, [...(billsOf.get(bill.payerId) ?? []), bill]);

  return payers.flatMap((stored) => {
    const payer = withEdits(local, stored);
    const theirs = billsOf.get(payer.id) ?? [];
    const matched = key ? theirs.find((bill) => matchKey(bill.reference).includes(key)) : undefined;
    if (!matched && !isNamed(payer, query)) return [];
    const matchedReference = matched ? { reference: matched.reference, paidToday: null } : null;
    return [{ ...payer, ...payerStanding(local, payer, theirs, complete), matchedReference }];
  });
}

function queuedPayers({ queue }: Local, isKnown: (id: string) => boolean): Payer[] {
  const payers = ofType(queue.entries, "payer.create").map(({ record }) => record);
  return payers.filter(({ id }) => !isKnown(id)).reverse();
}

/** Searches the phone alone: unsynced payers first, then the copy by name. */
export function searchPhone(local: Local, query: string): Match[] {
  const { payers, download } = local.copy;
  const kept = [...payers.values()].sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));
  const all = [...queuedPayers(local, (id) => payers.has(id)), ...kept];
  return search(local, all, viewBills(local, keptBills(local)), query, download?.hasEveryUnpaidBill ?? false);
}

/** The server's matches, after the unsynced payers that match too. */
export function withQueuedMatches(local: Local, matches: readonly Match[], query: string): Match[] {
  const queued = queuedPayers(local, (id) => matches.some((match) => match.id === id));
  return [
    ...search(local, queued, viewBills(local, []), query, true),
    ...matches.map((match) => ({ ...withEdits(local, match), ...standingWithQueue(local, match) })),
  ];
}
