import { HOUR_MS } from "@county-revenue/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { useOffline } from "@/context/OfflineContext";
import { useApi } from "@/context/SessionContext";
import { queryKey } from "@/lib/queries";
import { readAll } from "./download";
import type { Catalog } from "./localCopy";

/** Every stream and penalty rule, inactive ones too, from the phone's copy until the server answers. */
export function useCatalog({ background = false } = {}): {
  catalog: Catalog | undefined;
  query: UseQueryResult;
} {
  const api = useApi();
  const { copy } = useOffline();
  const query = useQuery({
    queryKey: [...queryKey("listStreams", {}), "catalog"],
    staleTime: background ? HOUR_MS : 0,
    async queryFn({ signal }) {
      const options = { signal, background: true };
      const [streams, rules] = await Promise.all([
        readAll((paging) => api.listStreams(paging, options)),
        readAll((paging) => api.listPenaltyRules(paging, options)),
      ]);
      copy.keepCatalog({ streams: streams.items, rules: rules.items });
      return true;
    },
  });
  return { catalog: useSyncExternalStore(copy.subscribe, () => copy.get().catalog), query };
}
