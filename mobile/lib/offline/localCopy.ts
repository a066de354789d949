import type { Bill, BillDetail, Clock, Payer, PenaltyRule, Stream } from "@county-revenue/core";

import { createObservable, type Observable } from "@/lib/observable";
import { MAX_KEPT_BILLS, MAX_KEPT_PAYERS, type ZoneRecords } from "./download";
import type { UserCache } from "./userCache";

/** Of payers, of bills and of merged ids, beyond the daily download. */
export const MAX_RECENT = 100;
const RECORDS_PER_KEY = 250;

/** A bill from a list has no history. One that was opened has. */
export type KeptBill = Bill &
  Partial<Pick<BillDetail, "penalties" | "proposedPenalties" | "payments" | "receipts">>;
export type Catalog = { streams: Stream[]; rules: PenaltyRule[] };
export type Download = { at: string; scope: string; hasEveryUnpaidBill: boolean };

export type Copy = {
  catalog?: Catalog;
  download?: Download;
  payers: ReadonlyMap<string, Payer>;
  bills: ReadonlyMap<string, KeptBill>;
  /** From the id that this phone gave a payer to the existing payer that they turned out to be. */
  mergedIds: ReadonlyMap<string, string>;
};

export type LocalCopy = Observable<Copy> & {
  keepCatalog: (catalog: Catalog) => void;
  keepDownload: (records: ZoneRecords, scope: string, startedAt: Date) => Promise<void>;
  /** Records that the server has just given, which outrank the download. */
  keep: (seen: { payers?: Payer[]; bills?: KeptBill[]; merged?: [from: string, to: string] }) => void;
};

type Seen<Item> = { at: number; record: Item };
type Recent = { payers: Seen<Payer>[]; bills: Seen<KeptBill>[]; merged: [string, string][] };

function partNames(name: string, most: number): string[] {
  return Array.from({ length: Math.ceil(most / RECORDS_PER_KEY) }, (_, index) => `${name}.${index}`);
}

function byId<Item extends { id: string }>(downloaded: Item[], recent: Seen<Item>[]): Map<string, Item> {
  return new Map([...downloaded, ...recent.map(({ record }) => record)].map((item) => [item.id, item]));
}

function withSeen<Item extends { id: string }>(
  recent: Seen<Item>[],
  items: Item[],
  at: number,
): Seen<Item>[] {
  const known = new Map(recent.map((seen) => [seen.record.id, seen]));
  for (const item of items) {
    const record = { ...known.get(item.id)?.record, ...item };
    known.delete(item.id);
    known.set(item.id, { at, record });
  }
  return [...known.values()].slice(-MAX_RECENT);
}

/** What the phone knows of the server's records. It is read from memory and mirrored to the stored cache. */
export async function openLocalCopy(cache: UserCache, clock: Clock): Promise<LocalCopy> {
  async function readParts<Item>(name: string, most: number): Promise<Item[]> {
    const parts = await Promise.all(partNames(name, most).map((part) => cache.read<Item[]>(part)));
    return parts.flatMap((part) => part ?? []);
  }

  async function writeParts(name: string, most: number, items: unknown[]): Promise<boolean> {
    const written = partNames(name, most).map((part, index) =>
      cache.write(part, items.slice(index * RECORDS_PER_KEY, (index + 1) * RECORDS_PER_KEY)),
    );
    return (await Promise.all(written)).every(Boolean);
  }

  let catalog = await cache.read<Catalog>("catalog");
  let download = await cache.read<Download>("download");
  let recent = (await cache.read<Recent>("recent")) ?? { payers: [], bills: [], merged: [] };
  let payers = await readParts<Payer>("payers", MAX_KEPT_PAYERS);
  let bills = await readParts<KeptBill>("bills", MAX_KEPT_BILLS);

  const assemble = (): Copy => ({
    catalog,
    download,
    payers: byId(payers, recent.payers),
    bills: byId(bills, recent.bills),
    mergedIds: new Map(recent.merged),
  });
  const copy = createObservable(assemble());

  function setRecent(next: Recent): void {
    recent = next;
    copy.set(assemble());
    void cache.write("recent", recent);
  }

  return {
    get: copy.get,
    subscribe: copy.subscribe,
    keepCatalog(next) {
      catalog = next;
      copy.set({ ...copy.get(), catalog });
      void cache.write("catalog", catalog);
    },
    keep(seen) {
      const at = clock.now().getTime();
      setRecent({
        payers: withSeen(recent.payers, seen.payers ?? [], at),
        bills: withSeen(recent.bills, seen.bills ?? [], at),
        merged: [...recent.merged, ...(seen.merged ? [seen.merged] : [])].slice(-MAX_RECENT),
      });
    },
    async keepDownload(records, scope, startedAt) {
      ({ payers, bills } = records);
      download = { at: startedAt.toISOString(), scope, hasEveryUnpaidBill: records.hasEveryUnpaidBill };
      const isNewer = ({ at }: Seen<unknown>): boolean => at >= startedAt.getTime();
      setRecent({ ...recent, payers: recent.payers.filter(isNewer), bills: recent.bills.filter(isNewer) });

      // The summary goes last, so that a copy cut short by a crash or full storage never passes for whole.
      await cache.remove("download");
      const whole =
        (await writeParts("bills", MAX_KEPT_BILLS, bills)) &&
        (await writeParts("payers", MAX_KEPT_PAYERS, payers));
      await cache.write("download", { ...download, hasEveryUnpaidBill: whole && records.hasEveryUnpaidBill });
    },
  };
}
