import { exportFileName, isApiError, nairobiDay, type ExportTable, type Report } from "@county-revenue/core";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApi } from "@/context/SessionContext";
import { saveCsv } from "@/lib/device/saveCsv";
import type { ReportsController } from ".";

type Export = {
  start: (table: ExportTable) => void;
  running: ExportTable | undefined;
  error: string | undefined;
};

export function useExport({ filters, chosen }: ReportsController, report: Report): Export {
  const { t } = useTranslation();
  const api = useApi();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async (table: ExportTable) => {
      const response = await api.exportReport({ ...filters, ...report.range, table });
      // Read whole before saving: a broken connection rejects here and leaves no short file.
      const bytes = await response.arrayBuffer();
      const labels = Object.values(chosen).flatMap((choice) => choice?.label ?? []);
      await saveCsv(bytes, exportFileName(table, report.range, nairobiDay(report.generatedAt), labels));
    },
  });
  return {
    start: mutate,
    running: isPending ? variables : undefined,
    error: error ? (isApiError(error) ? error.message : t("reports.exportBroke")) : undefined,
  };
}
