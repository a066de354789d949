import type { Zone } from "@county-revenue/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AdminList } from "@/components/AdminScreen/AdminList";
import { EditSheet } from "@/components/AdminScreen/EditSheet";
import { Field, ListRow } from "@/components/Shared";
import { useAdminList } from "@/lib/hooks/useAdminList";
import type { Editing } from "@/lib/hooks/useEditor";
import { useZoneForm } from "@/lib/hooks/useZonesController";

function ZoneSheet({ editing }: { editing: Editing<Zone> }): ReactNode {
  const { t } = useTranslation();
  const form = useZoneForm(editing);
  return (
    <EditSheet
      title={t(editing.item ? "admin.zones.edit" : "admin.zones.add")}
      form={form}
      onClose={editing.close}
    >
      <Field
        label={t("admin.name")}
        autoCapitalize="words"
        onSubmitEditing={() => void form.submit()}
        {...form.text("name")}
      />
    </EditSheet>
  );
}

export function ZonesScreen(): ReactNode {
  return (
    <AdminList
      area="zones"
      icon="map-outline"
      list={useAdminList("listZones")}
      renderRow={(zone, edit) => <ListRow icon="location-outline" title={zone.name} onPress={edit} />}
      renderSheet={(editing) => <ZoneSheet editing={editing} />}
    />
  );
}
