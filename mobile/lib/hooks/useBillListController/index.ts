import { type Bill, type BillStatus } from "@county-revenue/core";
import { useMemo } from "react";

import { useLocal } from "@/context/OfflineContext";
import { useApi } from "@/context/SessionContext";
import { useListOrCopy } from "@/lib/hooks/useListOrCopy";
import type { Paged } from "@/lib/hooks/usePagedQuery";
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
  const local = useLocal();
  const { server, fromCopy } = useListOrCopy({
    queryKey: queryKey("listBills", { status, payerId }),
    fetchPage: (cursor) => api.listBills({ status, payerId, cursor }),
  });
  const items = useMemo(
    () =>
      viewBills(local, fromCopy ? keptBills(local, payerId) : server.items).filter(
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
