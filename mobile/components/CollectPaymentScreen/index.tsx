import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, QueryState, Screen } from "@/components/Shared";
import { useCollectPaymentController } from "@/lib/hooks/useCollectPaymentController";
import type { ScreenProps } from "@/navigation/routes";
import { PromptFields } from "./PromptFields";
import { PromptView } from "./PromptView";

export function CollectPaymentScreen(props: ScreenProps<"CollectPayment">): ReactNode {
  const { t } = useTranslation();
  const collect = useCollectPaymentController(props);
  const bill = collect.billQuery.data;
  const title = t("collect.title");

  if (collect.prompt) return <PromptView prompt={collect.prompt} collect={collect} />;

  if (!bill || collect.opening) {
    return (
      <Screen title={title}>
        <QueryState query={collect.billQuery} />
      </Screen>
    );
  }

  if (bill.status === "paid" || bill.status === "cancelled") {
    const paid = bill.status === "paid";
    return (
      <Screen title={title} subtitle={bill.number}>
        <EmptyState
          icon={paid ? "checkmark" : "ban-outline"}
          tone={paid ? "good" : "neutral"}
          title={t(`collect.nothingOwed.${bill.status}`)}
          hint={t("collect.nothingOwed.hint")}
          action={paid ? { label: t("collect.viewReceipts"), onPress: collect.viewReceipts } : undefined}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={bill.number}
      footer={
        <>
          <Button
            grow={1}
            variant="secondary"
            label={t("common.cancel")}
            disabled={collect.sending}
            onPress={() => props.navigation.goBack()}
          />
          <Button
            grow={3}
            label={t("collect.send")}
            loading={collect.sending}
            disabled={!collect.online}
            disabledHint={t("common.onlineRequired")}
            onPress={collect.form.submit}
          />
        </>
      }
    >
      <PromptFields bill={bill} collect={collect} />
    </Screen>
  );
}
