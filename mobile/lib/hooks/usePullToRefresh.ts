import { useState } from "react";

/** Spins only for the user's own pull, not for a refetch in the background. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): { refreshing: boolean; onRefresh: () => void } | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const stop = (): void => setRefreshing(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      refresh().then(stop, stop);
    },
  };
}
