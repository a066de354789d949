import { BILL_STATUSES } from "@county-revenue/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BillCard } from "@/components/Records/BillCard";
import { CopyNotice } from "@/components/Records/Marks";
import { EmptyState, PagedList, PillSwitch, Screen } from "@/components/Shared";
import { useBillListController } from "@/lib/hooks/useBillListController";
import type { ScreenProps } from "@/navigation/routes";

export function BillListScreen({ route: { params = {} }, navigation }: ScreenProps<"BillList">): ReactNode {
  const { t } = useTranslation();
  const { list, fromCopy, error, retry } = useBillListController(params);
  const statuses = BILL_STATUSES.map((value) => ({ value, label: t(`bills.statuses.${value}`) }));
  return (
    <Screen title={t("bills.list.title")} scroll={false}>
      <PillSwitch
        label={t("bills.list.filter")}
        options={[{ value: "all", label: t("bills.list.all") } as const, ...statuses]}
        value={params.status ?? "all"}
        onChange={(value) => navigation.setParams({ status: value === "all" ? undefined : value })}
      />
      <PagedList
        cards
        key={params.status}
        list={list}
        keyOf={(bill) => bill.id}
        renderItem={(bill) => <BillCard bill={bill} showPayer />}
        header={fromCopy ? <CopyNotice error={error} onRetry={retry} /> : undefined}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t("bills.list.none")}
            hint={t(fromCopy ? "bills.list.unpaidOnly" : "bills.list.noneHint")}
          />
        }
      />
    </Screen>
  );
}
