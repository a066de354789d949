import { randomUUID } from "node:crypto";
import { DAY_MS } from "@county-revenue/core";
import { expect } from "vitest";
import { type Check, type County, PHONE } from "../county";

async function walkUp(county: County, fields: object = {}) {
  const stall = { streamId: await county.marketId(), zoneId: county.zoneId, reference: "KDA 123A" };
  return county.collector.quickPay({ ...stall, phone: "0712345678", ...fields });
}

export function quickPay(check: Check) {
  check(
    "it bills the zone's payer with that phone, or a new one named after the reference",
    async (county) => {
      const known = await county.addPayer();
      expect(await walkUp(county)).toMatchObject({
        outcome: "created",
        bill: { payerId: known.id, quantity: 1, balanceCents: 5000 },
      });
      const { bill } = await walkUp(county, { reference: "KBZ 900Q", phone: "0722000111" });
      expect(bill).toMatchObject({ payerName: "KBZ 900Q", payerPhone: "254722000111" });
    },
  );

  check("a reference has one bill a day, unless the collector bills it again", async (county) => {
    const { bill } = await walkUp(county);
    const same = { bill: { id: bill.id } };
    expect(await walkUp(county, { reference: "kda123a" })).toMatchObject({ outcome: "reused", ...same });
    await county.collect(bill);
    expect(await walkUp(county)).toMatchObject({ outcome: "already_paid", ...same });

    const again = { id: randomUUID(), billAgain: true };
    expect(await walkUp(county, again)).toMatchObject({ outcome: "created", bill: { id: again.id } });
    expect((await walkUp(county, again)).bill.id).toBe(again.id);
    await county.skip(DAY_MS);
    expect(await walkUp(county)).toMatchObject({ outcome: "created", bill: { number: "BL-20261119-0001" } });
  });

  check("two zones can each have the same stall", async (county) => {
    const { bill } = await walkUp(county);
    const { id: zoneId } = await county.official.createZone({ name: "Pangani" });
    const { streamId, reference } = bill;
    expect((await county.official.quickPay({ streamId, reference, zoneId, phone: PHONE })).outcome).toBe(
      "created",
    );
    expect((await county.official.listRegulars({ streamId, q: reference })).items).toHaveLength(2);
  });

  check("regulars come with the phone that last paid, latest first", async (county) => {
    const streamId = await county.marketId();
    await county.collect((await walkUp(county)).bill, { phone: "0722000111" });
    await walkUp(county, { reference: "KBZ 900Q" });
    const paid = { streamId, zoneId: county.zoneId, reference: "KDA 123A", phone: "254722000111" };
    expect((await county.collector.listRegulars({ streamId })).items).toEqual([
      { ...paid, reference: "KBZ 900Q", phone: PHONE, paidToday: false },
      { ...paid, paidToday: true },
    ]);
    await county.skip(DAY_MS);
    expect((await county.official.listRegulars({ streamId, q: "kd" })).items).toEqual([
      { ...paid, paidToday: false },
    ]);
  });
}
