import { setImmediate } from "node:timers/promises";
import {
  csvHeading,
  csvLines,
  type Day,
  RECEIPT_COLUMNS,
  type ReceiptLine,
  type Report,
  sumOf,
} from "@county-revenue/core";
import { sql } from "drizzle-orm";
import { type Db, queryRows } from "@/lib/db/database";
import { bills, payments, receipts } from "@/lib/db/schema";
import { receiptsOn } from "../collections";
import type { NameOf } from "../names";
import type { Scope } from "../scope";
import { BATCH_ROWS, type CsvSource, type Placed } from "./source";

type Row = Omit<Placed<ReceiptLine>, "issuedAt"> & { position: number; issuedAtMs: number };

function readBatch(db: Db, scope: Scope, day: Day, after: number, limit: number): Promise<Row[]> {
  return queryRows<Row>(
    db,
    sql`
      select r.position, r.number, (date_part('epoch', r.issued_at) * 1000)::bigint as "issuedAtMs",
        r.payer_name as "payerName", r.channel, r.amount_cents as "amountCents", r.stream_id as "streamId",
        r.zone_id as "zoneId", r.collector_id as "collectorId", b.number as "billNumber", b.reference,
        p.phone, p.transaction_code as "transactionCode"
      from (
        select * from ${receipts} where ${receiptsOn(day, scope)} and position > ${after}
        order by position limit ${limit}
      ) r
      join ${bills} b on b.id = r.bill_id
      join ${payments} p on p.id = r.payment_id
      order by r.position`,
  );
}

/**
 * Receipts never change, and a day's receipts commit in the order of their positions, since each holds the day's
 * counter. So a snapshot that saw n receipts on a day saw exactly that day's first n, and they can be read later,
 * a batch at a time, with no transaction left open. Each day's sum is checked against the snapshot's.
 */
async function* batchesOf(db: Db, scope: Scope, days: Report["byDay"]): AsyncGenerator<Row[], void> {
  for (const { date, receiptCount, collectedCents } of days) {
    let position = 0;
    let cents = 0;
    for (let left = receiptCount; left > 0; left -= BATCH_ROWS) {
      const wanted = Math.min(left, BATCH_ROWS);
      const rows = await readBatch(db, scope, date, position, wanted);
      cents += sumOf(rows, (row) => row.amountCents);
      if (rows.length < wanted || (left === wanted && cents !== collectedCents)) {
        throw new Error("A day's receipts disagree with the report totals, which need rebuilding");
      }
      position = rows.at(-1)?.position ?? position;
      yield rows;
    }
  }
}

/** Field by field, since adding the names to the driver's own row makes every later read of it slow. */
function toLine(row: Row, nameOf: NameOf): ReceiptLine {
  return {
    number: row.number,
    issuedAt: new Date(row.issuedAtMs),
    billNumber: row.billNumber,
    payerName: row.payerName,
    reference: row.reference,
    streamName: nameOf(row.streamId),
    zoneName: nameOf(row.zoneId),
    collectorName: nameOf(row.collectorId),
    phone: row.phone,
    channel: row.channel,
    transactionCode: row.transactionCode,
    amountCents: row.amountCents,
  };
}

/** The database reads the next batch while this one is written out. */
async function* chunksOf(
  batches: AsyncIterator<Row[], void>,
  nameOf: NameOf,
): AsyncGenerator<Uint8Array, void> {
  let batch = await batches.next();
  while (!batch.done) {
    const next = batches.next();
    // Its failure is met below, unless the client has gone by then.
    next.catch(() => undefined);
    // Sends that query, and lets other requests in: the embedded database answers without a turn of the event loop.
    await setImmediate();
    yield Buffer.from(
      csvLines(
        RECEIPT_COLUMNS,
        batch.value.map((row) => toLine(row, nameOf)),
      ),
    );
    batch = await next;
  }
}

export function receiptsSource(db: Db, scope: Scope, days: Report["byDay"], nameOf: NameOf): CsvSource {
  return {
    rowCount: sumOf(days, (day) => day.receiptCount),
    heading: csvHeading(RECEIPT_COLUMNS),
    chunks: chunksOf(batchesOf(db, scope, days), nameOf),
  };
}
