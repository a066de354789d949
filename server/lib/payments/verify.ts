import {
  billBalance,
  extractTransactionCode,
  HELD_MONEY_KINDS,
  holdsZone,
  mayHavePaid,
  NOT_FOUND,
  type ParsedInput,
  parseSerialNumber,
  type Verification,
  verifiedAsPaid,
  verifiedAsUnbilled,
  verifiedAsUnknown,
  verifiedAsUsed,
} from "@county-revenue/core";
import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";
import { inActorZones } from "@/lib/auth/scope";
import { onlyRow } from "@/lib/db/database";
import { bills, payments, receipts, reviewItems } from "@/lib/db/schema";
import type { StaffServices } from "@/lib/runtime/services";
import { askAboutTimeouts } from "./queries";
import { paymentsOnBill } from "./read";
import { timeOutPrompts } from "./timeouts";
import { type PaymentView, selectPayments, toPayment } from "./views";

async function findPayment({ db }: StaffServices, condition: SQL): Promise<PaymentView | undefined> {
  const [view] = await selectPayments(db).where(condition);
  return view;
}

async function found({ db }: StaffServices, view: PaymentView): Promise<Verification> {
  const { payment } = view;
  const bill = onlyRow(await db.select().from(bills).where(eq(bills.id, payment.billId)));
  const at = (payment.paidAt ?? payment.createdAt).toISOString();
  return verifiedAsPaid(toPayment(view), at, billBalance(bill));
}

/** The bill's payments, after asking M-Pesa about any that timed out. */
async function freshPayments(services: StaffServices, billNumber: string | null): Promise<PaymentView[]> {
  if (billNumber === null) return [];
  const [bill] = await services.db
    .select({ id: bills.id })
    .from(bills)
    .where(and(eq(bills.number, billNumber), inActorZones(services.actor, bills.zoneId)));
  if (!bill) return [];
  await timeOutPrompts(services, eq(payments.billId, bill.id));
  const views = await paymentsOnBill(services, bill.id);
  await askAboutTimeouts(
    services,
    views.map((view) => view.payment),
  );
  return paymentsOnBill(services, bill.id);
}

async function verifyLatest(services: StaffServices, views: PaymentView[]): Promise<Verification> {
  const latest = views.findLast(({ payment }) => mayHavePaid(payment));
  if (!latest) return NOT_FOUND;
  return latest.payment.status === "success" ? found(services, latest) : verifiedAsUnknown(toPayment(latest));
}

async function verifyUnbilledMoney({ db }: StaffServices, code: string): Promise<Verification | undefined> {
  const [item] = await db
    .select()
    .from(reviewItems)
    .where(
      and(
        eq(reviewItems.transactionCode, code),
        inArray(reviewItems.kind, [...HELD_MONEY_KINDS, "refund_due"]),
        isNull(reviewItems.resolvedAt),
      ),
    );
  return item && verifiedAsUnbilled(item, (item.paidAt ?? item.createdAt).toISOString());
}

async function verifyCode(
  services: StaffServices,
  code: string,
  bill: string | null | undefined,
): Promise<Verification> {
  const billNumber = bill ? parseSerialNumber("BL", bill) : null;
  const view = await findPayment(services, eq(payments.transactionCode, code));
  if (!view) {
    const unbilled = await verifyUnbilledMoney(services, code);
    // A payment with a code of its own is not the one being asked about. A typed code is never stored.
    const uncoded = (await freshPayments(services, billNumber)).filter(
      ({ payment }) => !payment.transactionCode,
    );
    return unbilled ?? verifyLatest(services, uncoded);
  }
  const used = verifiedAsUsed(view.billNumber);
  if (!holdsZone(services.actor, view.zoneId)) return used;
  const answer = await found(services, view);
  return bill && billNumber !== view.billNumber ? { ...answer, ...used } : answer;
}

export async function verifyPayment(
  services: StaffServices,
  { code, bill, receipt }: ParsedInput<"verifyPayment">,
): Promise<Verification> {
  if (code) return verifyCode(services, extractTransactionCode(code), bill);
  if (!receipt)
    return verifyLatest(services, await freshPayments(services, parseSerialNumber("BL", bill ?? "")));
  const view = await findPayment(services, eq(receipts.number, parseSerialNumber("RC", receipt) ?? ""));
  return view && holdsZone(services.actor, view.zoneId) ? found(services, view) : NOT_FOUND;
}
