import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog } from "@/components/Shared";
import { errorMessage } from "@/lib/errorMessage";
import type { BillController } from "@/lib/hooks/useBillDetailController";
import { useStyles } from "./style";

export function CancelBill({ page: { cancel, blocked } }: { page: BillController }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function close(): void {
    cancel.reset();
    setAsking(false);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t("bills.cancel.action")}
        disabled={Boolean(blocked)}
        style={styles.cancel}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        danger
        title={t("bills.cancel.title")}
        message={t("bills.cancel.message")}
        reasonLabel={t("common.optionalReason")}
        confirmLabel={t("bills.cancel.confirm")}
        cancelLabel={t("bills.cancel.keep")}
        loading={cancel.isPending}
        error={cancel.error ? errorMessage(cancel.error) : undefined}
        onConfirm={(reason) => cancel.mutate(reason, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
