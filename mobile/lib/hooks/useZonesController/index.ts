import { endpoints, type Zone } from "@county-revenue/core";

import { useApi } from "@/context/SessionContext";
import type { Editing } from "@/lib/hooks/useEditor";
import { useForm, type Form } from "@/lib/hooks/useForm";

export function useZoneForm({ id, item, finish }: Editing<Zone>): Form<{ name: string }> {
  const api = useApi();
  return useForm({
    initial: { name: item?.name ?? "" },
    schema: endpoints.createZone.input,
    async onSubmit({ name }) {
      await (item ? api.updateZone({ zoneId: id, name }) : api.createZone({ id, name }));
      finish();
    },
  });
}
