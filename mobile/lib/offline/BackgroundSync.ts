import { HOUR_MS, MINUTE_MS } from "@county-revenue/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/Shared";
import { useOffline, useQueueState } from "@/context/OfflineContext";
import { useApi, useOnline, useServerClock, useSession } from "@/context/SessionContext";
import { navigationRef } from "@/navigation/navigationRef";
import { downloadZones } from "./download";
import { isAwaited } from "./save";
import { useCatalog } from "./useCatalog";

/** Once a working day, because data costs the collector money. */
export const DOWNLOAD_EVERY_MS = 20 * HOUR_MS;
const DOWNLOAD_CHECK_MS = 30 * MINUTE_MS;

function useDailyDownload(): void {
  const { copy } = useOffline();
  const { user } = useSession();
  const api = useApi();
  const clock = useServerClock();
  const online = useOnline();
  const { waiting } = useQueueState();
  const scope = [user.role, ...user.zoneIds].join();

  useQuery({
    queryKey: ["download", scope],
    // The queue goes first, and so is not counted again in what comes back.
    enabled: online && waiting.length === 0,
    // Static, or every payment and reconnection would restart a download that keeps failing.
    staleTime: "static",
    refetchInterval: DOWNLOAD_CHECK_MS,
    retry: false,
    async queryFn({ signal }) {
      const [last, now] = [copy.get().download, clock.now()];
      if (last?.scope === scope && now.getTime() - Date.parse(last.at) < DOWNLOAD_EVERY_MS) return false;
      await copy.keepDownload(await downloadZones(api, signal), scope, now);
      return true;
    },
  });
}

/** Sends the queue whenever the server can be reached, and keeps the phone's copy fresh. */
export function BackgroundSync(): null {
  const { t } = useTranslation();
  const toast = useToast();
  const { queue } = useOffline();
  const online = useOnline();
  const { foreign } = useQueueState();

  useCatalog({ background: true });
  useDailyDownload();

  useEffect(() => {
    if (online) void queue.sync();
  }, [queue, online]);

  useEffect(() => {
    if (foreign > 0) toast({ tone: "warning", message: t("sync.foreign", { count: foreign }) });
  }, [foreign, t, toast]);

  useEffect(
    () =>
      queue.onOutcomes((outcomes) => {
        if (!outcomes.some(({ entry, result }) => result.status === "refused" && !isAwaited(entry))) return;
        toast({
          tone: "warning",
          message: t("sync.refusedToast"),
          action: {
            label: t("sync.review"),
            onPress: () => navigationRef.navigate("Tabs", { screen: "Profile" }, { pop: true }),
          },
        });
      }),
    [queue, t, toast],
  );

  return null;
}
