import { formatKes, type Payment } from "@county-revenue/core";
import { StackActions } from "@react-navigation/native";

import type { useToast } from "@/components/Shared";
import { announce } from "@/lib/device/announce";
import { vibrate } from "@/lib/device/haptics";
import { i18n } from "@/lib/i18n";
import { navigationRef } from "@/navigation/navigationRef";
import { PHASE_LOOKS } from "./looks";
import { resultOf } from "./prompt";

const HAPTICS = { paid: "success", declined: "error", timedOut: "warning", held: "warning" } as const;

/** Pushes, so that another payer's prompt or receipt that is open stays beneath. */
export function openPayment({ id, billId, receiptId }: Pick<Payment, "id" | "billId" | "receiptId">): void {
  navigationRef.dispatch(
    receiptId
      ? StackActions.push("Receipt", { receiptId })
      : StackActions.push("CollectPayment", { billId, paymentId: id }),
  );
}

/** Makes a result felt and heard, and with `toast` seen too, for a collector who has moved on. */
export function announceResult(payment: Payment, toast?: ReturnType<typeof useToast>): void {
  const result = resultOf(payment);
  if (!result) return;
  const message = i18n.t(`prompts.news.${result}`, {
    reference: payment.reference,
    amount: formatKes(payment.amountCents),
    reason: payment.failureReason ?? "",
  });
  vibrate(HAPTICS[result]);
  if (!toast) return announce(message);
  const label = i18n.t(result === "paid" ? "receipts.title" : "prompts.open");
  toast({ message, tone: PHASE_LOOKS[result].tone, action: { label, onPress: () => openPayment(payment) } });
}
