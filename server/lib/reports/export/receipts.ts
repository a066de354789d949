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
import { BATCH_ROWS, type CsvSource, type Placed, withNames } from "./source";

type Row = Placed<ReceiptLine> & { position: number };

function readBatch(db: Db, scope: Scope, day: Day, after: number, limit: number): Promise<Row[]> {
  return queryRows<Row>(
    db,
    sql`
      select r.position, r.number, r.issued_at as "issuedAt", r.payer_name as "payerName", r.channel,
        r.amount_cents as "amountCents", r.stream_id as "streamId", r.zone_id as "zoneId",
        r.collector_id as "collectorId", b.number as "billNumber", b.reference, p.phone,
        p.transaction_code as "transactionCode"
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
export function receiptsSource(db: Db, scope: Scope, days: Report["byDay"], nameOf: NameOf): CsvSource {
  async function* chunks(): AsyncGenerator<Uint8Array, void> {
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
        yield Buffer.from(
          csvLines(
            RECEIPT_COLUMNS,
            rows.map((row) => withNames(row, nameOf)),
          ),
        );
      }
    }
  }
  return {
    rowCount: sumOf(days, (day) => day.receiptCount),
    heading: csvHeading(RECEIPT_COLUMNS),
    chunks: chunks(),
  };
}
