import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/Shared/Dialog";

/**
 * Asks before the user leaves a screen that holds unsaved text.
 * Call the function that it returns after a save, just before navigating away.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      danger: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    saved.current = true;
  }, []);
}
