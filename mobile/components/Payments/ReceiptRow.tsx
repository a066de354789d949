import { formatDateTime, formatKes, formatTime, nairobiDay, type Receipt } from "@county-revenue/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow, Text } from "@/components/Shared";
import { useServerClock } from "@/context/SessionContext";
import type { AppNavigation } from "@/navigation/routes";

export function ReceiptRow({ receipt }: { receipt: Receipt }): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const today = nairobiDay(useServerClock().now()) === nairobiDay(receipt.issuedAt);
  const { payerName, reference, streamName } = receipt;
  return (
    <ListRow
      title={payerName}
      // Quick Pay names a new payer after the stall or plate.
      subtitle={`${reference === payerName ? streamName : reference}\n${receipt.number}`}
      value={formatKes(receipt.amountCents)}
      trailing={
        <Text variant="caption" tone="neutral">
          {(today ? formatTime : formatDateTime)(receipt.issuedAt)}
        </Text>
      }
      onPress={() => navigation.push("Receipt", { receiptId: receipt.id })}
    />
  );
}
