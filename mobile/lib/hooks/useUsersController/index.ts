import { endpoints, type User } from "@county-revenue/core";

import { useApi } from "@/context/SessionContext";
import { changedFields } from "@/lib/changedFields";
import type { Editing } from "@/lib/hooks/useEditor";
import { useForm, type Form } from "@/lib/hooks/useForm";

type Values = Pick<User, "name" | "email" | "role" | "zoneIds" | "active">;

export function useUserForm({ id, item, finish }: Editing<User>): Form<Values> {
  const api = useApi();
  return useForm({
    initial: {
      name: item?.name ?? "",
      email: item?.email ?? "",
      role: item?.role ?? "collector",
      zoneIds: item?.zoneIds ?? [],
      active: item?.active ?? true,
    },
    schema: endpoints.createUser.input,
    async onSubmit(fields, { active }) {
      if (item) await api.updateUser({ userId: id, ...changedFields(item, { ...item, ...fields, active }) });
      else await api.createUser({ ...fields, id });
      finish();
    },
  });
}
