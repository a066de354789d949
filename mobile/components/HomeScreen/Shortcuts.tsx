import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Row, Text, Touchable } from "@/components/Shared";
import type { HomeController } from "@/lib/hooks/useHomeController";
import { useStyles } from "./style";

const SHORTCUTS = [
  { route: "NewBill", label: "home.newBill", icon: "add", needsServer: false },
  { route: "SearchPayer", label: "home.search", icon: "search-outline", needsServer: false },
  { route: "VerifyPayment", label: "verify.action", icon: "shield-checkmark-outline", needsServer: true },
] as const;

export function Shortcuts({ home }: { home: HomeController }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row style={styles.shortcuts}>
      {SHORTCUTS.map(({ route, label, icon, needsServer }) => {
        const disabled = needsServer && !home.online;
        return (
          <Touchable
            key={route}
            aria-label={t(label)}
            accessibilityHint={disabled ? t("common.onlineRequired") : undefined}
            disabled={disabled}
            onPress={() => home.navigation.navigate(route)}
            style={styles.shortcut}
          >
            <View style={styles.disc}>
              <Icon name={icon} size={24} tone={disabled ? "neutral" : "accent"} />
            </View>
            <Text
              centered
              variant="small"
              tone={disabled ? "neutral" : undefined}
              style={styles.shortcutLabel}
            >
              {t(disabled ? "common.onlineRequired" : label)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
