import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Shared";

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t("common.tabs.Reports")} />;
}
