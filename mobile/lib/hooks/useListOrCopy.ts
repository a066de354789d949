import { isRefusal } from "@county-revenue/core";

import { useOnline } from "@/context/SessionContext";
import { usePagedQuery, type Paged } from "./usePagedQuery";

/** A paged list from the server, and whether the phone's copy must stand in for it. */
export function useListOrCopy<Item>(options: Parameters<typeof usePagedQuery<Item>>[0]): {
  server: Required<Paged<Item>>;
  fromCopy: boolean;
} {
  const online = useOnline();
  const server = usePagedQuery({ ...options, enabled: online });
  const unanswered = Boolean(server.error) && !isRefusal(server.error) && server.items.length === 0;
  return { server, fromCopy: !online || unanswered };
}
