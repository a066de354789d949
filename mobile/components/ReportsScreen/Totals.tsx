import { formatDay, formatKes, type DayRange, type Report, type ReportFilters } from "@county-revenue/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, IconButton, Sheet, Text, Tile, TileGrid } from "@/components/Shared";
import { useSession } from "@/context/SessionContext";

const FIGURES = [
  "billedCents",
  "billedCollectedCents",
  "outstandingCents",
  "penaltiesImposedCents",
  "penaltiesWaivedCents",
  "refundsDueCents",
  "heldCents",
] as const;

export function Totals({ report, filters }: { report: Report; filters: ReportFilters }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOfficial, user } = useSession();
  const [explained, setExplained] = useState<{ name: string; meaning: string }>();
  const { totals } = report;
  const change = totals.collectedCents - totals.previousCollectedCents;
  const direction = change > 0 ? "up" : change < 0 ? "down" : "same";
  const span = ({ from, to }: DayRange): string =>
    from === to ? formatDay(from) : t("reports.range", { from: formatDay(from), to: formatDay(to) });

  function openReceipts(): void {
    const { stream, zone, channel } = filters;
    // A collector's list would otherwise hold everyone's receipts in their zones.
    const collector = isOfficial ? filters.collector : user.id;
    navigation.navigate("ReceiptList", { query: { ...report.range, stream, zone, channel, collector } });
  }

  return (
    <>
      <Card
        circle
        title={t("reports.collected")}
        action={
          <IconButton
            plain
            icon="information-circle-outline"
            label={t("reports.meanings")}
            onPress={() =>
              setExplained({ name: t("reports.collected"), meaning: t("reports.collectedMeaning") })
            }
          />
        }
      >
        <Text variant="display" testID="report-collected">
          {formatKes(totals.collectedCents)}
        </Text>
        <Text tone="neutral">
          {span(report.range)} · {t("reports.receipts", { count: totals.receiptCount })}
        </Text>
        <Text variant="small" tone={change > 0 ? "good" : change < 0 ? "warning" : "neutral"}>
          {t(`reports.change.${direction}`, {
            amount: formatKes(Math.abs(change)),
            range: span(report.previousRange),
          })}
        </Text>
        <Button compact variant="secondary" label={t("reports.seeReceipts")} onPress={openReceipts} />
      </Card>
      <TileGrid>
        {FIGURES.filter((figure) => isOfficial || figure !== "heldCents").map((figure) => {
          const name = t(`reports.figures.${figure}.name`);
          return (
            <Tile
              key={figure}
              label={name}
              value={formatKes(totals[figure])}
              onPress={() => setExplained({ name, meaning: t(`reports.figures.${figure}.meaning`) })}
            />
          );
        })}
      </TileGrid>
      {explained && (
        <Sheet visible title={explained.name} onClose={() => setExplained(undefined)}>
          <Text>{explained.meaning}</Text>
        </Sheet>
      )}
    </>
  );
}
