import { formatDateTime, type Report } from "@county-revenue/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Card, Column, Notice, QueryState, Screen, Text } from "@/components/Shared";
import { errorMessage } from "@/lib/errorMessage";
import { useReportsController, type ReportsController } from "@/lib/hooks/useReportsController";
import { trendOf } from "@/lib/reports/charts";
import { Overdue, Statuses } from "./Bills";
import { Chart } from "./Chart";
import { Exports } from "./Exports";
import { Filters } from "./Filters";
import { Ranking } from "./Ranking";
import { useStyles } from "./style";
import { Totals } from "./Totals";

const TWO_COLUMNS_FROM = 900;

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const controller = useReportsController();
  const { query } = controller;
  return (
    <Screen wide title={t("common.tabs.Reports")} onRefresh={() => query.refetch()}>
      <Filters controller={controller} />
      {query.data ? <Dashboard controller={controller} report={query.data} /> : <QueryState query={query} />}
    </Screen>
  );
}

function Dashboard({ controller, report }: { controller: ReportsController; report: Report }): ReactNode {
  const { query, filters, narrow, setRange } = controller;
  const styles = useStyles();
  const { t } = useTranslation();
  const desktop = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  const trend = trendOf(report);
  return (
    <>
      <Notice
        tone="warning"
        message={query.error ? errorMessage(query.error) : undefined}
        action={{ label: t("common.retry"), onPress: () => query.refetch() }}
      />
      <Text variant="caption" tone="neutral">
        {query.isFetching
          ? t("reports.updating")
          : t("reports.asOf", { time: formatDateTime(report.generatedAt) })}
      </Text>
      <Column style={desktop && styles.columns}>
        <Column style={desktop && styles.fill}>
          <Totals report={report} filters={filters} />
          <Card title={t(`reports.trend.${trend.unit}`)}>
            <Chart
              bars={trend.bars}
              onNarrow={trend.unit === "hour" ? undefined : ({ range }) => range && setRange(range)}
            />
          </Card>
          <Ranking dimension="stream" rows={report.byStream} narrow={narrow} />
          <Ranking dimension="zone" rows={report.byZone} narrow={narrow} />
        </Column>
        <Column style={desktop && styles.fill}>
          <Ranking dimension="collector" rows={report.byCollector} narrow={narrow} />
          <Statuses counts={report.countsByStatus} />
          <Exports controller={controller} report={report} />
          <Overdue report={report} filters={filters} />
        </Column>
      </Column>
    </>
  );
}
