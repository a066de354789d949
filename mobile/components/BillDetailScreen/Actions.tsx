import type { Bill } from "@county-revenue/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Icon, Row, Text, Touchable, type IconName } from "@/components/Shared";
import type { BillController } from "@/lib/hooks/useBillDetailController";
import { useTheme } from "@/lib/theme";
import { useStyles } from "./style";

type ActionProps = { icon: IconName; label: string; blocked?: string; busy?: boolean; onPress: () => void };

function Action({ icon, label, blocked, busy, onPress }: ActionProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const idle = blocked !== undefined;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={blocked}
      disabled={idle || busy}
      onPress={onPress}
      style={styles.action}
    >
      <View style={[styles.disc, idle && styles.idleDisc]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.ink.accent} />
        ) : (
          <Icon name={icon} size={22} tone={idle ? "neutral" : "accent"} />
        )}
      </View>
      <Text variant="caption" tone={idle ? "neutral" : undefined} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function Actions({ bill, page }: { bill: Bill; page: BillController }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blocked, reminder } = page;
  const billId = bill.id;
  return (
    <View>
      <Row wrap style={styles.actions}>
        {!bill.cancelledAt && (
          <Action
            icon="alert-circle-outline"
            label={t("bills.penalty.add")}
            onPress={() => navigation.navigate("AddPenalty", { billId })}
          />
        )}
        {bill.balanceCents > 0 && (
          <Action
            icon="notifications-outline"
            label={t("bills.reminder.action")}
            blocked={blocked}
            busy={reminder.sending}
            onPress={reminder.send}
          />
        )}
        <Action
          icon="receipt-outline"
          label={t("bills.detail.viewReceipts")}
          blocked={blocked}
          onPress={() => navigation.navigate("ReceiptList", { title: bill.number, query: { billId } })}
        />
        <Action
          icon="shield-checkmark-outline"
          label={t("bills.detail.verify")}
          blocked={blocked}
          onPress={() => navigation.navigate("VerifyPayment", { billNumber: bill.number })}
        />
      </Row>
      {blocked ? (
        <Text variant="small" tone="neutral" centered>
          {blocked}
        </Text>
      ) : null}
    </View>
  );
}
