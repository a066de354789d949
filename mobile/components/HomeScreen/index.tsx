import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ThemeButton } from "@/components/Shared";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t("common.tabs.Home")} circle actions={<ThemeButton />} />;
}
