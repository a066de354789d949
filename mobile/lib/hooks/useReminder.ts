import { formatPhone, type Api, type Reminder } from "@county-revenue/core";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/Shared";
import { useApi } from "@/context/SessionContext";
import { errorMessage } from "@/lib/errorMessage";

export type ReminderAction = { send: () => void; sending: boolean; error: string | undefined };

export function useReminder(remind: (api: Api) => Promise<Reminder | undefined>): ReminderAction {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => remind(api),
    onSuccess: (sent) =>
      sent && toast({ message: t("bills.reminder.sent", { phone: formatPhone(sent.phone) }) }),
  });
  return { send: () => mutate(), sending: isPending, error: error ? errorMessage(error) : undefined };
}
