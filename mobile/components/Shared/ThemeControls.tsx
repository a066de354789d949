import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTheme } from "@/lib/theme";
import { IconButton } from "./IconButton";
import { PillSwitch } from "./Pills";

/** One tap to the other theme, for a header. */
export function ThemeButton(): ReactNode {
  const { t } = useTranslation();
  const { name, setTheme } = useTheme();
  return name === "dark" ? (
    <IconButton icon="sunny-outline" label={t("common.theme.useLight")} onPress={() => setTheme("light")} />
  ) : (
    <IconButton icon="moon-outline" label={t("common.theme.useDark")} onPress={() => setTheme("dark")} />
  );
}

export function ThemeSwitch(): ReactNode {
  const { t } = useTranslation();
  const { name, setTheme } = useTheme();
  const options = (["dark", "light"] as const).map((value) => ({ value, label: t(`common.theme.${value}`) }));
  return <PillSwitch label={t("common.theme.label")} options={options} value={name} onChange={setTheme} />;
}
