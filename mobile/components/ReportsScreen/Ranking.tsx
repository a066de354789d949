import { formatKes, sumOf, type Report } from "@county-revenue/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, RankedRow, Text } from "@/components/Shared";
import type { ReportsController } from "@/lib/hooks/useReportsController";
import { Chart } from "./Chart";

const ROWS_AT_A_TIME = 8;

type Ranked = Report["byStream"][number] & Partial<Pick<Report["byCollector"][number], "prompts">>;
type Props = {
  dimension: "stream" | "zone" | "collector";
  rows: Ranked[];
  narrow: ReportsController["narrow"];
};

export function Ranking({ dimension, rows, narrow }: Props): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const total = sumOf(rows, (row) => row.collectedCents);

  function caption({ receiptCount, prompts }: Ranked): string {
    const receipts = t("reports.receipts", { count: receiptCount });
    const sent = sumOf(Object.values(prompts ?? {}), Number);
    if (!prompts || sent === 0) return receipts;
    const share = (count: number): number => Math.round((100 * count) / sent);
    const shares = t("reports.prompts", {
      succeeded: share(prompts.succeeded),
      failed: share(prompts.failed),
      cancelled: share(prompts.cancelled),
      timedOut: share(prompts.timedOut),
    });
    return `${receipts} · ${shares}`;
  }

  return (
    <Card title={t(`reports.by.${dimension}`)} testID={`report-by-${dimension}`}>
      {dimension === "stream" && total > 0 && (
        <Chart bars={rows.map(({ name, collectedCents }) => ({ name, tick: name, cents: collectedCents }))} />
      )}
      {rows.length === 0 && <Text tone="neutral">{t("reports.nothing")}</Text>}
      {rows.slice(0, shown).map((row, index) => (
        <RankedRow
          key={row.id}
          rank={index + 1}
          label={row.name}
          value={formatKes(row.collectedCents)}
          fraction={row.collectedCents / total}
          caption={caption(row)}
          onPress={() => narrow(dimension, { value: row.id, label: row.name })}
        />
      ))}
      {rows.length > shown && (
        <Button variant="link" label={t("reports.more")} onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </Card>
  );
}
