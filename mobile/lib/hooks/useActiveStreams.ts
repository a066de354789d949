import type { Stream } from "@county-revenue/core";
import type { UseQueryResult } from "@tanstack/react-query";

import { useCatalog } from "@/lib/offline/useCatalog";

/** The streams that can be billed, or undefined until they are known. */
export function useActiveStreams(): { streams: Stream[] | undefined; query: UseQueryResult } {
  const { catalog, query } = useCatalog();
  return { streams: catalog?.streams.filter(({ active }) => active), query };
}
