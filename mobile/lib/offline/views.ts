import {
  amountOwed,
  billBalance,
  billStatus,
  sumOf,
  type Bill,
  type Day,
  type Payer,
  type PayerDetail,
  type Penalty,
} from "@county-revenue/core";

import { ofType, type Entry } from "./changes";
import type { Copy, KeptBill } from "./localCopy";
import type { QueueState } from "./queue";

/** A screen is the server's records, or the phone's copy of them, plus the queue. */
export type Local = { copy: Copy; queue: Pick<QueueState, "entries" | "waiting" | "held">; today: Day };

export type SyncMark = "pending" | "held";
export type Standing = Pick<PayerDetail, "outstandingCents" | "overdue">;

export function currentId({ copy }: Local, payerId: string): string {
  return copy.mergedIds.get(payerId) ?? payerId;
}

export function syncMark({ queue }: Local, recordId: string): SyncMark | undefined {
  const isAbout = (entry: Entry): boolean => entry.body.id === recordId;
  return queue.held.some(isAbout) ? "held" : queue.waiting.some(isAbout) ? "pending" : undefined;
}

/** Whether the server has yet to hear of this payer or bill. */
export function isUnsynced({ queue }: Local, recordId: string): boolean {
  return queue.entries.some((entry) => entry.type !== "payer.update" && entry.body.id === recordId);
}

/** Adds the penalties that the bill lacks. Those that are not `counted` are listed, but in no balance. */
export function withPenalties(
  bill: KeptBill,
  penalties: readonly Penalty[],
  today: Day,
  counted: (penalty: Penalty) => boolean = () => true,
): KeptBill {
  const added = penalties.filter(({ id }) => !bill.penalties?.some((known) => known.id === id));
  const penaltyCents = bill.penaltyCents + sumOf(added.filter(counted), (penalty) => penalty.amountCents);
  const ledger = { ...bill, penaltyCents };
  return {
    ...ledger,
    penalties: [...(bill.penalties ?? []), ...added],
    balanceCents: billBalance(ledger),
    status: billStatus(ledger, today),
  };
}

export function viewBill(local: Local, bill: KeptBill): KeptBill {
  const queued = ofType(local.queue.entries, "penalty.create").filter(({ body }) => body.billId === bill.id);
  const penalties = queued.map(({ record }) => record);
  return withPenalties(bill, penalties, local.today, ({ id }) => syncMark(local, id) !== "held");
}

/** The given bills, after the queued ones that they lack and that `wanted` accepts, newest first. */
export function viewBills(
  local: Local,
  bills: readonly KeptBill[],
  wanted: (bill: Bill) => boolean = () => true,
): KeptBill[] {
  const queued = ofType(local.queue.entries, "bill.create")
    .filter(({ body }) => !bills.some(({ id }) => id === body.id))
    .map(({ record }) => ({ ...record, payerId: currentId(local, record.payerId) }));
  return [...queued.reverse(), ...bills].map((bill) => viewBill(local, bill)).filter(wanted);
}

export function keptBills({ copy }: Local): KeptBill[] {
  return [...copy.bills.values()].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}

export function findBill({ copy, queue }: Local, billId: string): KeptBill | undefined {
  return (
    copy.bills.get(billId) ??
    ofType(queue.entries, "bill.create").find(({ body }) => body.id === billId)?.record ??
    ofType(queue.entries, "penalty.create").find(({ body }) => body.billId === billId)?.bill
  );
}

export function findPayer(local: Local, payerId: string): Payer | undefined {
  const { copy, queue } = local;
  const queued = [...ofType(queue.entries, "payer.create"), ...ofType(queue.entries, "payer.update")];
  return copy.payers.get(currentId(local, payerId)) ?? queued.find(({ body }) => body.id === payerId)?.record;
}

export function withEdits<Item extends Payer>(local: Local, payer: Item): Item {
  return ofType(local.queue.waiting, "payer.update")
    .filter(({ body }) => currentId(local, body.id) === payer.id)
    .reduce((edited, { body }) => ({ ...edited, ...body, id: payer.id }), payer);
}

/** What these bills come to. One that the server refused is owed by nobody. */
export function standingOf(local: Local, bills: readonly Bill[]): Standing {
  const counted = bills.filter(({ id }) => syncMark(local, id) !== "held");
  return {
    outstandingCents: sumOf(counted, amountOwed),
    overdue: counted.some(({ status }) => status === "overdue"),
  };
}

/** The payer's standing as the server gave it, plus what is waiting to be sent. */
export function standingWithQueue(local: Local, payer: Payer): Standing {
  const isTheirs = (bill: Bill): boolean => currentId(local, bill.payerId) === payer.id;
  const bills = standingOf(local, viewBills(local, [], isTheirs));
  const penalties = ofType(local.queue.waiting, "penalty.create").filter(
    ({ bill }) => isTheirs(bill) && !isUnsynced(local, bill.id),
  );
  return {
    outstandingCents:
      payer.outstandingCents + bills.outstandingCents + sumOf(penalties, ({ record }) => record.amountCents),
    overdue: payer.overdue || bills.overdue,
  };
}

/** From the payer's bills when all that are unpaid are at hand. Otherwise they may owe more than those show. */
export function payerStanding(
  local: Local,
  payer: Payer,
  bills: readonly Bill[],
  complete: boolean,
): Standing {
  const counted = standingOf(local, bills);
  if (complete) return counted;
  const given = standingWithQueue(local, payer);
  return {
    outstandingCents: Math.max(counted.outstandingCents, given.outstandingCents),
    overdue: counted.overdue || given.overdue,
  };
}
