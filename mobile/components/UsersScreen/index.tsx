import { ROLES, type User } from "@county-revenue/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AdminList } from "@/components/AdminScreen/AdminList";
import { ActiveField, EditSheet, InactivePill } from "@/components/AdminScreen/EditSheet";
import { Field, ListRow, PickerField, SwitchField } from "@/components/Shared";
import { useSession } from "@/context/SessionContext";
import { useAdminList } from "@/lib/hooks/useAdminList";
import type { Editing } from "@/lib/hooks/useEditor";
import { useUserForm } from "@/lib/hooks/useUsersController";
import { zoneNames } from "@/lib/zoneNames";

function UserSheet({ editing }: { editing: Editing<User> }): ReactNode {
  const { t } = useTranslation();
  const { zones } = useSession();
  const form = useUserForm(editing);
  return (
    <EditSheet
      title={t(editing.item ? "admin.users.edit" : "admin.users.add")}
      form={form}
      onClose={editing.close}
    >
      <Field label={t("admin.name")} autoCapitalize="words" {...form.text("name")} />
      <Field
        label={t("admin.users.email")}
        hint={t("admin.users.emailHint")}
        inputMode="email"
        autoCapitalize="none"
        {...form.text("email")}
      />
      <SwitchField
        label={t("admin.users.role")}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        {...form.choice("role")}
      />
      {form.values.role === "collector" && (
        <PickerField
          multiple
          label={t("admin.users.zones")}
          hint={t("admin.users.zonesHint")}
          options={zones.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.choice("zoneIds")}
        />
      )}
      {editing.item && <ActiveField hint={t("admin.users.inactiveHint")} {...form.choice("active")} />}
    </EditSheet>
  );
}

export function UsersScreen(): ReactNode {
  const { t } = useTranslation();
  const { zones } = useSession();
  return (
    <AdminList
      area="users"
      icon="people-outline"
      list={useAdminList("listUsers")}
      renderRow={(user, edit) => (
        <ListRow
          tone={user.active ? "accent" : "neutral"}
          title={user.name}
          subtitle={`${t(`common.roles.${user.role}`)} · ${zoneNames(user, zones)}`}
          trailing={<InactivePill active={user.active} />}
          onPress={edit}
        />
      )}
      renderSheet={(editing) => <UserSheet editing={editing} />}
    />
  );
}
