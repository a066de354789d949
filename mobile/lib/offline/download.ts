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

/** Returns the way to download. Called again after a failure, it fetches only the pages that it lacks. */
export function zonesDownload(api: Api): () => Promise<ZoneRecords> {
  function resumable<Item>(read: (paging: Paging) => Promise<Page<Item>>): () => Promise<Page<Item>> {
    const pages = new Map<string | undefined, Page<Item>>();
    return () =>
      readAll(async (paging) => {
        const page = pages.get(paging.cursor) ?? (await read(paging));
        pages.set(paging.cursor, page);
        return page;
      }, MAX_DOWNLOADED);
  }

  const background = { background: true };
  const readPayers = resumable((paging) => api.listPayers(paging, background));
  const readBills = resumable((paging) => api.listBills({ ...paging, unpaid: true }, background));
  return async () => {
    const [payers, bills] = [await readPayers(), await readBills()];
    return { payers: payers.items, bills: bills.items, hasEveryUnpaidBill: bills.nextCursor === null };
  };
}
