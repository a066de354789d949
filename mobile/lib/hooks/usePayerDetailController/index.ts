import type { Bill, BillStatus, Payer } from "@county-revenue/core";
import type { UseQueryResult } from "@tanstack/react-query";

import { useLocal } from "@/context/OfflineContext";
import { useOnline, useSession } from "@/context/SessionContext";
import { useApiQuery } from "@/lib/hooks/useApiQuery";
import { useReminder, type ReminderAction } from "@/lib/hooks/useReminder";
import { currentId } from "@/lib/offline/local";
import { usePayer } from "@/lib/offline/useRecords";
import { keptBills, payerStanding, standingOf, viewBills, type Standing } from "@/lib/offline/views";

const MOST_UNPAID = 50;
const MOST_RECENT = 10;
const GROUP_ORDER: BillStatus[] = ["overdue", "partially_paid", "open", "paid", "cancelled"];

type Controller = {
  payer: (Payer & Standing) | undefined;
  zoneName: string | undefined;
  unsynced: boolean;
  query: UseQueryResult;
  streams: (Standing & { streamId: string; streamName: string })[];
  groups: { status: BillStatus; bills: Bill[] }[];
  loadingBills: boolean;
  hasMoreBills: boolean;
  error: unknown;
  refresh: () => Promise<unknown>;
  reminder: ReminderAction;
};

export function usePayerDetailController(givenId: string): Controller {
  const local = useLocal();
  const online = useOnline();
  const { zones } = useSession();
  const { record, unsynced, query } = usePayer(givenId);
  const payerId = record?.id ?? currentId(local, givenId);
  const options = { enabled: !unsynced };
  const unpaid = useApiQuery("listBills", { payerId, unpaid: true, limit: MOST_UNPAID }, options);
  const recent = useApiQuery("listBills", { payerId, limit: MOST_RECENT }, options);
  const reminder = useReminder(async (api) => (await api.remindPayer({ payerId })).items[0]);

  const error = query.error ?? unpaid.error ?? recent.error;
  const fresh =
    online && !error && unpaid.data && recent.data ? [...unpaid.data.items, ...recent.data.items] : undefined;
  const known = fresh
    ? [...new Map(fresh.map((bill) => [bill.id, bill])).values()]
    : keptBills(local, payerId);
  const bills = viewBills(local, known).filter((bill) => bill.payerId === payerId);
  const loadingBills = online && !fresh && !error && !unsynced;
  const complete = fresh
    ? !unpaid.data?.nextCursor
    : !loadingBills && Boolean(local.copy.download?.hasEveryUnpaidBill);

  // The server's list also has the streams whose bills are too old or too many to be shown here.
  const given = fresh && query.data ? query.data.streams : [];
  const names = new Map([...bills, ...given].map(({ streamId, streamName }) => [streamId, streamName]));
  const streams = [...names].map(([streamId, streamName]) => ({
    streamId,
    streamName,
    ...standingOf(
      local,
      bills.filter((bill) => bill.streamId === streamId),
    ),
    ...(!complete && given.find((stream) => stream.streamId === streamId)),
  }));

  return {
    payer: record && { ...record, ...payerStanding(local, record, bills, complete) },
    zoneName: zones.find(({ id }) => id === record?.zoneId)?.name,
    unsynced,
    query,
    streams: streams.sort((a, b) => b.outstandingCents - a.outstandingCents),
    groups: GROUP_ORDER.map((status) => ({
      status,
      bills: bills.filter((bill) => bill.status === status),
    })).filter((group) => group.bills.length > 0),
    loadingBills,
    hasMoreBills: Boolean(recent.data?.nextCursor),
    error,
    refresh: () => Promise.all(unsynced ? [] : [query.refetch(), unpaid.refetch(), recent.refetch()]),
    reminder,
  };
}
