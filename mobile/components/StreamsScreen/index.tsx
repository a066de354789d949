import { formatKes, STREAM_UNITS, type Stream } from "@county-revenue/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AdminList } from "@/components/AdminScreen/AdminList";
import { ActiveField, EditSheet, InactivePill } from "@/components/AdminScreen/EditSheet";
import { Field, ListRow, SwitchField } from "@/components/Shared";
import { useAdminList } from "@/lib/hooks/useAdminList";
import type { Editing } from "@/lib/hooks/useEditor";
import { useStreamForm } from "@/lib/hooks/useStreamsController";

function StreamSheet({ editing }: { editing: Editing<Stream> }): ReactNode {
  const { t } = useTranslation();
  const form = useStreamForm(editing);
  return (
    <EditSheet
      title={t(editing.item ? "admin.streams.edit" : "admin.streams.add")}
      form={form}
      onClose={editing.close}
    >
      <Field label={t("admin.name")} {...form.text("name")} />
      <Field
        label={t("admin.streams.code")}
        hint={t("admin.streams.codeHint")}
        autoCapitalize="characters"
        {...form.text("code")}
      />
      <Field
        label={t("admin.streams.rate")}
        hint={editing.item && t("admin.streams.rateHint")}
        prefix={t("bills.currency")}
        inputMode="decimal"
        {...form.text("unitRateCents")}
      />
      <SwitchField
        label={t("admin.streams.unit")}
        options={STREAM_UNITS.map((value) => ({ value, label: t(`bills.unitNames.${value}`) }))}
        {...form.choice("unit")}
      />
      <Field
        label={t("admin.streams.dueDays")}
        hint={t("admin.streams.dueDaysHint")}
        inputMode="numeric"
        selectTextOnFocus
        {...form.text("defaultDueDays")}
      />
      {editing.item && <ActiveField hint={t("admin.streams.inactiveHint")} {...form.choice("active")} />}
    </EditSheet>
  );
}

export function StreamsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AdminList
      area="streams"
      icon="pricetags-outline"
      list={useAdminList("listStreams")}
      renderRow={({ name, code, unit, unitRateCents, active }, edit) => (
        <ListRow
          icon="pricetag-outline"
          tone={active ? "accent" : "neutral"}
          title={name}
          subtitle={`${t(`bills.rate.${unit}`, { amount: formatKes(unitRateCents) })} · ${code}`}
          trailing={<InactivePill active={active} />}
          onPress={edit}
        />
      )}
      renderSheet={(editing) => <StreamSheet editing={editing} />}
    />
  );
}
