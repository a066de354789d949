import type { Input } from "@county-revenue/core";
import type { TestCounty, TestStaff } from "./county";

let made = 0;

/** KES 50.00 a day, due in a week, unless told otherwise. */
export function addStream(county: TestCounty, fields: Partial<Input<"createStream">> = {}) {
  return county.official.api.createStream({
    name: "Market stall",
    code: `MKT${++made}`,
    unitRateCents: 5000,
    unit: "day",
    defaultDueDays: 7,
    ...fields,
  });
}

export function addPayer(county: TestCounty, fields: Partial<Input<"createPayer">> = {}) {
  return county.official.api.createPayer({
    name: "Mary Wanjiku",
    phone: "0712345678",
    zoneId: county.zone.id,
    ...fields,
  });
}

/** A bill for KES 150.00, with a new payer and stream unless they are given. */
export async function addBill(
  county: TestCounty,
  fields: Partial<Input<"createBill">> = {},
  by: TestStaff = county.collector,
) {
  return by.api.createBill({
    quantity: 3,
    reference: "Stall 14",
    ...fields,
    payerId: fields.payerId ?? (await addPayer(county)).id,
    streamId: fields.streamId ?? (await addStream(county)).id,
  });
}
