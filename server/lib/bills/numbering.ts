import { nairobiDay, type NumberSeries, serialNumber } from "@county-revenue/core";
import { sql } from "drizzle-orm";
import { type Db, onlyRow } from "@/lib/db/database";
import { dailyCounters } from "@/lib/db/schema";

/** Other transactions wait for the counter until this one ends, so take the number as late as possible. */
export async function takeNumber(tx: Db, series: NumberSeries, at: Date): Promise<string> {
  const day = nairobiDay(at);
  const rows = await tx
    .insert(dailyCounters)
    .values({ series, day, last: 1 })
    .onConflictDoUpdate({
      target: [dailyCounters.series, dailyCounters.day],
      set: { last: sql`${dailyCounters.last} + 1` },
    })
    .returning({ last: dailyCounters.last });
  return serialNumber(series, day, onlyRow(rows).last);
}
