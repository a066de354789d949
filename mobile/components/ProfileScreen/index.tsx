import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, ListRow, Screen, ThemeSwitch } from "@/components/Shared";
import { useSession } from "@/context/SessionContext";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, role, signOut } = useSession();
  return (
    <Screen title={t("common.tabs.Profile")}>
      <ListRow title={user.name} subtitle={t(`common.roles.${role}`)} />
      <Card title={t("common.theme.label")}>
        <ThemeSwitch />
      </Card>
      <Button variant="danger" icon="log-out-outline" label={t("common.signOut")} onPress={signOut} />
    </Screen>
  );
}
