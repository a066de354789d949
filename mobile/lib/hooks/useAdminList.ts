import type { Api, Output, Page } from "@county-revenue/core";

import { useApi } from "@/context/SessionContext";
import { queryKey } from "@/lib/queries";
import { usePagedQuery, type Paged } from "./usePagedQuery";

type ListName = "listStreams" | "listPenaltyRules" | "listZones" | "listUsers" | "listAuditEntries";

export function useAdminList<Name extends ListName>(name: Name): Paged<Output<Name>["items"][number]> {
  const read: Api[ListName] = useApi()[name];
  return usePagedQuery({
    queryKey: queryKey<ListName>(name, {}),
    fetchPage: (cursor) => read({ cursor }) as Promise<Page<Output<Name>["items"][number]>>,
  });
}
