import {
  formatKes,
  formatPercent,
  PENALTY_RULE_KINDS,
  type PenaltyRule,
  type Stream,
} from "@county-revenue/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AdminList } from "@/components/AdminScreen/AdminList";
import { ActiveField, EditSheet, InactivePill } from "@/components/AdminScreen/EditSheet";
import { NoStreams } from "@/components/Records/NoStreams";
import { Field, ListRow, PickerField, QueryState, Screen, SwitchField, Text } from "@/components/Shared";
import { useAdminList } from "@/lib/hooks/useAdminList";
import type { Editing } from "@/lib/hooks/useEditor";
import { useRuleForm } from "@/lib/hooks/usePenaltyRulesController";
import { useCatalog } from "@/lib/offline/useCatalog";

function RuleSheet({ editing, streams }: { editing: Editing<PenaltyRule>; streams: Stream[] }): ReactNode {
  const { t } = useTranslation();
  const form = useRuleForm(editing);
  const { kind } = form.values;
  return (
    <EditSheet
      title={t(editing.item ? "admin.rules.edit" : "admin.rules.add")}
      form={form}
      onClose={editing.close}
    >
      <PickerField
        label={t("bills.form.stream")}
        options={streams.map(({ id, name }) => ({ value: id, label: name }))}
        disabled={editing.item !== undefined}
        {...form.choice("streamId")}
      />
      <SwitchField
        label={t("bills.penalty.measure")}
        options={PENALTY_RULE_KINDS.map((value) => ({ value, label: t(`bills.penalty.measures.${value}`) }))}
        {...form.choice("kind")}
      />
      <Field
        label={t(`bills.penalty.${kind}`)}
        prefix={kind === "flat" ? t("bills.currency") : undefined}
        trailing={
          kind === "percent" && (
            <Text variant="heading" tone="neutral">
              %
            </Text>
          )
        }
        inputMode="decimal"
        {...form.text("value")}
      />
      <Field
        label={t("admin.rules.graceDays")}
        hint={t("admin.rules.graceHint")}
        inputMode="numeric"
        selectTextOnFocus
        {...form.text("graceDays")}
      />
      {editing.item && <ActiveField hint={t("admin.rules.inactiveHint")} {...form.choice("active")} />}
    </EditSheet>
  );
}

export function PenaltyRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useAdminList("listPenaltyRules");
  const { catalog, query } = useCatalog();
  if (!catalog?.streams.length) {
    return (
      <Screen title={t("admin.rules.title")}>{catalog ? <NoStreams /> : <QueryState query={query} />}</Screen>
    );
  }
  return (
    <AdminList
      area="rules"
      icon="alarm-outline"
      list={list}
      renderRow={({ streamId, kind, value, graceDays, active }, edit) => (
        <ListRow
          icon="alarm-outline"
          tone={active ? "accent" : "neutral"}
          title={catalog.streams.find(({ id }) => id === streamId)?.name ?? t("common.loading")}
          subtitle={graceDays > 0 ? t("admin.rules.grace", { count: graceDays }) : t("admin.rules.noGrace")}
          value={kind === "flat" ? formatKes(value) : formatPercent(value)}
          trailing={<InactivePill active={active} />}
          onPress={edit}
        />
      )}
      renderSheet={(editing) => <RuleSheet editing={editing} streams={catalog.streams} />}
    />
  );
}
