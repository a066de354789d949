import { EXPORT_TABLES, type Report } from "@county-revenue/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, Notice } from "@/components/Shared";
import type { ReportsController } from "@/lib/hooks/useReportsController";
import { useExport } from "@/lib/hooks/useReportsController/useExport";

export function Exports({
  controller,
  report,
}: {
  controller: ReportsController;
  report: Report;
}): ReactNode {
  const { t } = useTranslation();
  const { start, running, error } = useExport(controller, report);
  return (
    <Card title={t("reports.export")}>
      {EXPORT_TABLES.map((table) => (
        <Button
          key={table}
          compact
          variant="secondary"
          icon="download-outline"
          label={t(`reports.tables.${table}`)}
          loading={running === table}
          disabled={controller.query.isPlaceholderData || (running !== undefined && running !== table)}
          onPress={() => start(table)}
        />
      ))}
      <Notice tone="bad" message={error} />
    </Card>
  );
}
