import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, Notice, Sheet, StatusPill, SwitchField } from "@/components/Shared";
import { useOnline } from "@/context/SessionContext";
import type { Form } from "@/lib/hooks/useForm";

type Props = {
  title: string;
  form: Pick<Form<object>, "dirty" | "error" | "submit" | "submitting">;
  onClose: () => void;
  children: ReactNode;
};

/** An admin form in a bottom sheet, which asks before it drops what was typed. */
export function EditSheet({ title, form, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      onClose={form.dirty ? () => setAsking(true) : onClose}
      pinned={form.error && <Notice tone="bad" message={form.error} />}
      footer={
        <Button
          grow={1}
          label={t("common.save")}
          loading={form.submitting}
          disabled={!online}
          disabledHint={t("common.onlineRequired")}
          onPress={form.submit}
        />
      }
    >
      {children}
      <Dialog
        visible={asking}
        danger
        title={t("common.discard.title")}
        message={t("common.discard.message")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={onClose}
        onCancel={() => setAsking(false)}
      />
    </Sheet>
  );
}

type ActiveProps = { value: boolean; onChange: (active: boolean) => void; hint: string };

export function ActiveField({ value, onChange, hint }: ActiveProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchField
      label={t("admin.status")}
      hint={hint}
      options={(["active", "inactive"] as const).map((state) => ({
        value: state,
        label: t(`admin.${state}`),
      }))}
      value={value ? "active" : "inactive"}
      onChange={(state) => onChange(state === "active")}
    />
  );
}

export function InactivePill({ active }: { active: boolean }): ReactNode {
  const { t } = useTranslation();
  return active ? null : <StatusPill label={t("admin.inactive")} />;
}
