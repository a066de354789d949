import {
  BILL_STATUSES,
  formatKes,
  groupThousands,
  sumOf,
  type Report,
  type ReportFilters,
} from "@county-revenue/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BillCard } from "@/components/Records/BillCard";
import { BILL_TONES } from "@/components/Records/Marks";
import { Button, Card, Notice, RankedRow, Text } from "@/components/Shared";
import { useApi } from "@/context/SessionContext";
import { errorMessage } from "@/lib/errorMessage";
import { usePagedQuery } from "@/lib/hooks/usePagedQuery";
import { queryKey } from "@/lib/queries";

const BILLS_AT_A_TIME = 5;

export function Statuses({ counts }: { counts: Report["countsByStatus"] }): ReactNode {
  const { t } = useTranslation();
  const total = sumOf(BILL_STATUSES, (status) => counts[status]);
  return (
    <Card title={t("reports.statuses")}>
      {BILL_STATUSES.map((status) => (
        <RankedRow
          key={status}
          label={t(`bills.statuses.${status}`)}
          value={groupThousands(counts[status])}
          fraction={counts[status] / total}
          tone={BILL_TONES[status]}
        />
      ))}
    </Card>
  );
}

export function Overdue({ report, filters }: { report: Report; filters: ReportFilters }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const list = usePagedQuery({
    queryKey: [...queryKey("listOverdueBills", filters), report.generatedAt],
    fetchPage: (cursor) => api.listOverdueBills({ ...filters, cursor, limit: BILLS_AT_A_TIME }),
    keepPrevious: true,
  });
  const owed = sumOf(report.ageing, (band) => band.balanceCents);
  const count = sumOf(report.ageing, (band) => band.billCount);
  return (
    <>
      <Card title={t("reports.overdue")}>
        {count === 0 ? (
          <Text tone="neutral">{t("reports.noOverdue")}</Text>
        ) : (
          report.ageing.map(({ band, billCount, balanceCents }) => (
            <RankedRow
              key={band}
              tone="warning"
              label={t(`reports.bands.${band}`)}
              value={formatKes(balanceCents)}
              fraction={balanceCents / owed}
              caption={t("reports.bills", { count: billCount })}
            />
          ))
        )}
      </Card>
      {list.items.map((bill) => (
        <BillCard key={bill.id} bill={bill} showPayer />
      ))}
      {list.error ? (
        <Notice
          tone="warning"
          message={errorMessage(list.error)}
          action={{ label: t("common.retry"), onPress: list.retry }}
        />
      ) : (
        list.items.length < count && (
          <Button
            variant="secondary"
            label={t("reports.more")}
            loading={list.isLoading || list.isLoadingMore}
            onPress={list.loadMore}
          />
        )
      )}
    </>
  );
}
