import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, LoadingState, Notice, Screen } from "@/components/Shared";
import type { CollectPaymentController } from "@/lib/hooks/useCollectPaymentController";
import { phaseOf, type Phase, type Prompt } from "@/lib/prompts/prompt";
import { Outcome, PaybillCard } from "./Outcome";
import { Waiting } from "./Waiting";

type Action = "next" | "edit" | "retry" | "verify";

/** The last action of each row is the main one. */
const FOOTERS: Record<Phase, Action[]> = {
  waiting: ["next"],
  unknown: ["next"],
  unsent: ["edit", "retry"],
  declined: ["edit", "retry"],
  timedOut: ["next", "verify"],
  held: ["verify", "next"],
  paid: [],
};

export function PromptView({
  prompt,
  collect,
}: {
  prompt: Prompt;
  collect: CollectPaymentController;
}): ReactNode {
  const { t } = useTranslation();
  const { online, sending } = collect;
  const phase = phaseOf(prompt);
  const payCode = collect.billQuery.data?.payCode;
  const needsServer = { disabled: !online, disabledHint: t("common.onlineRequired") };
  const buttons = {
    next: { label: t("prompts.nextCustomer"), onPress: collect.nextCustomer },
    edit: { label: t("collect.change"), onPress: collect.edit, disabled: sending },
    retry: { label: t("common.retry"), onPress: collect.retry, loading: sending, ...needsServer },
    verify: { label: t("verify.action"), onPress: collect.verify, ...needsServer },
  };
  const actions: Action[] = phase === "unknown" && !prompt.payment ? ["next", "retry"] : FOOTERS[phase];

  return (
    <Screen
      title={t("collect.title")}
      subtitle={prompt.payerName}
      footer={actions.map((action, index) => (
        <Button key={action} grow={1} variant={index > 0 ? "primary" : "secondary"} {...buttons[action]} />
      ))}
    >
      {phase === "paid" ? (
        <LoadingState />
      ) : phase === "waiting" ? (
        <Waiting prompt={prompt} />
      ) : (
        <Outcome prompt={prompt} phase={phase}>
          <Notice tone="bad" message={collect.error} />
        </Outcome>
      )}
      {payCode && phase === "declined" && (
        <PaybillCard title={t("collect.paybill.title")} payCode={payCode} />
      )}
      {payCode && phase === "timedOut" && (
        <PaybillCard title={t("collect.paybill.titleIfUnpaid")} payCode={payCode} />
      )}
      {phase === "timedOut" && (
        <Button variant="link" {...buttons.retry} label={t("collect.timedOut.again")} />
      )}
      {phase === "declined" && <Button variant="link" {...buttons.next} />}
    </Screen>
  );
}
