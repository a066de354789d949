import { field, type Api, type Bill, type Page, type Payer } from "@county-revenue/core";

/** Of payers, and of unpaid bills. */
export const MAX_DOWNLOADED = 3000;

type Paging = { cursor?: string; limit: number };

/** Follows a list to its end, or to `most` items. */
export async function readAll<Item>(
  read: (paging: Paging) => Promise<Page<Item>>,
  most = Infinity,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let nextCursor: string | null = null;
  do {
    const limit = Math.min(field.MAX_PAGE_SIZE, most - items.length);
    const page: Page<Item> = await read({ cursor: nextCursor ?? undefined, limit });
    items.push(...page.items);
    nextCursor = page.nextCursor;
  } while (nextCursor && items.length < most);
  return { items, nextCursor };
}

export type ZoneRecords = { payers: Payer[]; bills: Bill[]; hasEveryUnpaidBill: boolean };

export async function downloadZones(api: Api, signal: AbortSignal): Promise<ZoneRecords> {
  const options = { background: true, signal };
  const payers = await readAll((paging) => api.listPayers(paging, options), MAX_DOWNLOADED);
  const bills = await readAll(
    (paging) => api.listBills({ ...paging, unpaid: true }, options),
    MAX_DOWNLOADED,
  );
  return { payers: payers.items, bills: bills.items, hasEveryUnpaidBill: bills.nextCursor === null };
}
