import {
  amountOwed,
  billBalance,
  billStatus,
  sumOf,
  type Bill,
  type Day,
  type Payer,
  type Penalty,
} from "@county-revenue/core";

import { ofType } from "./changes";
import { currentId, type Local } from "./local";
import type { KeptBill } from "./localCopy";

export type Standing = Pick<Payer, "outstandingCents" | "overdue">;

/** What the server refused is shown, but is owed by nobody. */
function isOwed({ marks }: Local, { id }: { id: string }): boolean {
  return marks.get(id) !== "held";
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

/** The bill with its queued penalties, and its status as of today. */
export function viewBill(local: Local, bill: KeptBill): KeptBill {
  const queued = local.penaltiesByBill.get(bill.id) ?? [];
  return withPenalties(bill, queued, local.today, (penalty) => isOwed(local, penalty));
}

/** The given bills, after the queued ones that they lack. */
export function viewBills(local: Local, bills: readonly KeptBill[]): KeptBill[] {
  const given = new Set(bills.map(({ id }) => id));
  return [...local.bills.filter(({ id }) => !given.has(id)), ...bills].map((bill) => viewBill(local, bill));
}

/** The copy's bills, or one payer's, newest first. */
export function keptBills({ copy }: Local, payerId?: string): KeptBill[] {
  return [...copy.bills.values()]
    .filter((bill) => !payerId || bill.payerId === payerId)
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}

export function findBill({ copy, bills, queue }: Local, billId: string): KeptBill | undefined {
  return (
    copy.bills.get(billId) ??
    bills.find(({ id }) => id === billId) ??
    ofType(queue.entries, "penalty.create").find(({ body }) => body.billId === billId)?.bill
  );
}

export function findPayer(local: Local, payerId: string): Payer | undefined {
  const { copy, queue } = local;
  const queued = [...ofType(queue.entries, "payer.create"), ...ofType(queue.entries, "payer.update")];
  return copy.payers.get(currentId(local, payerId)) ?? queued.find(({ body }) => body.id === payerId)?.record;
}

export function withEdits<Item extends Payer>({ editsByPayer }: Local, payer: Item): Item {
  const edits = editsByPayer.get(payer.id) ?? [];
  return edits.reduce<Item>((edited, edit) => ({ ...edited, ...edit, id: payer.id }), payer);
}

export function standingOf(local: Local, bills: readonly Bill[]): Standing {
  const owed = bills.filter((bill) => isOwed(local, bill));
  return {
    outstandingCents: sumOf(owed, amountOwed),
    overdue: owed.some(({ status }) => status === "overdue"),
  };
}

/** What the server said that the payer owes, plus what is waiting to be sent. */
export function owedWithQueue({ centsByPayer }: Local, payer: Payer): number {
  return payer.outstandingCents + sumOf(centsByPayer.get(payer.id) ?? [], (cents) => cents);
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
  return {
    outstandingCents: Math.max(counted.outstandingCents, owedWithQueue(local, payer)),
    overdue: counted.overdue || payer.overdue,
  };
}
