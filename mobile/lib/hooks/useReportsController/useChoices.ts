import { PAYMENT_CHANNELS } from "@county-revenue/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApi, useSession } from "@/context/SessionContext";
import { queryKey } from "@/lib/queries";
import type { Choice, Dimension } from ".";

/** Everything that a filter can be set to. Nothing is fetched until one is opened. */
export function useChoices(dimension: Dimension | undefined): { choices: Choice[]; error: unknown } {
  const { t } = useTranslation();
  const api = useApi();
  const { zones } = useSession();
  const list = dimension === "collector" ? "listUsers" : "listStreams";
  const query = useQuery({
    queryKey: [...queryKey(list), "choices"],
    enabled: dimension === "collector" || dimension === "stream",
    queryFn: async () => {
      const rows: { id: string; name: string }[] = [];
      let cursor: string | undefined;
      do {
        const page = await api[list]({ cursor });
        rows.push(...page.items.map(({ id, name }) => ({ id, name })));
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return rows;
    },
  });
  const channels = PAYMENT_CHANNELS.map((id) => ({ id, name: t(`reports.channels.${id}`) }));
  const rows = dimension === "channel" ? channels : dimension === "zone" ? zones : (query.data ?? []);
  return { choices: rows.map(({ id, name }) => ({ value: id, label: name })), error: query.error };
}
