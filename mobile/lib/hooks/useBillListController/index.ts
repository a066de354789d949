import { isRefusal, type Bill, type BillStatus } from "@county-revenue/core";
import { useMemo } from "react";

import { useLocal } from "@/context/OfflineContext";
import { useApi, useOnline } from "@/context/SessionContext";
import { usePagedQuery, type Paged } from "@/lib/hooks/usePagedQuery";
import { keptBills, viewBills } from "@/lib/offline/views";
import { queryKey } from "@/lib/queries";

type Controller = { list: Paged<Bill>; fromCopy: boolean; error: unknown; retry: () => unknown };

export function useBillListController({
  status,
  payerId,
}: {
  status?: BillStatus;
  payerId?: string;
}): Controller {
  const api = useApi();
  const online = useOnline();
  const local = useLocal();
  const server = usePagedQuery({
    queryKey: queryKey("listBills", { status, payerId }),
    fetchPage: (cursor) => api.listBills({ status, payerId, cursor }),
    enabled: online,
  });
  const fromCopy =
    !online || (Boolean(server.error) && !isRefusal(server.error) && server.items.length === 0);
  const items = useMemo(
    () =>
      viewBills(
        local,
        fromCopy ? keptBills(local) : server.items,
        (bill) => (!payerId || bill.payerId === payerId) && (!status || bill.status === status),
      ),
    [fromCopy, local, payerId, server.items, status],
  );
  return {
    list: fromCopy ? { items } : { ...server, items },
    fromCopy,
    error: server.error,
    retry: server.retry,
  };
}
