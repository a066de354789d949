import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, PagedList, Screen, type IconName } from "@/components/Shared";
import { useEditor, type Editing } from "@/lib/hooks/useEditor";
import type { Paged } from "@/lib/hooks/usePagedQuery";

type Props<Item> = {
  area: "streams" | "rules" | "zones" | "users";
  icon: IconName;
  list: Paged<Item>;
  renderRow: (item: Item, edit: () => void) => ReactElement;
  renderSheet: (editing: Editing<Item>) => ReactNode;
};

/** A list whose rows open in a sheet, over a button that adds one. */
export function AdminList<Item extends { id: string }>({
  area,
  icon,
  list,
  renderRow,
  renderSheet,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { editing, open } = useEditor<Item>();
  return (
    <Screen
      title={t(`admin.${area}.title`)}
      scroll={false}
      footer={<Button grow={1} icon="add" label={t(`admin.${area}.add`)} onPress={() => open()} />}
    >
      <PagedList
        list={list}
        keyOf={(item) => item.id}
        renderItem={(item) => renderRow(item, () => open(item))}
        empty={<EmptyState icon={icon} title={t(`admin.${area}.none`)} hint={t(`admin.${area}.noneHint`)} />}
      />
      {editing && renderSheet(editing)}
    </Screen>
  );
}
