import { z } from "zod";
import { billDetail, billReference } from "./bills";
import type { Endpoint } from "./endpoint";
import * as field from "./fields";

/** A stall or plate that was billed before, with the phone that last paid for it. */
export const regular = z.object({
  streamId: field.id,
  zoneId: field.id,
  reference: z.string(),
  phone: z.string(),
  paidToday: z.boolean(),
});
export type Regular = z.infer<typeof regular>;

export const quickPayEndpoints = {
  listRegulars: {
    summary:
      "References billed before on a stream: the caller's latest, or those in their zones that start with `q`",
    method: "GET",
    path: "/quick-pay/regulars",
    access: "staff",
    input: z.object({ streamId: field.id, q: field.optionalText("Reference", 60) }),
    output: field.page(regular),
  },
  quickPay: {
    summary:
      "Today's bill for a stream and reference, made if there is none. `billAgain` bills a paid one anew",
    method: "POST",
    path: "/quick-pay",
    access: "staff",
    input: z.object({
      id: field.id.optional(),
      streamId: field.id,
      zoneId: field.id,
      reference: billReference,
      phone: field.phone,
      billAgain: z.boolean().optional(),
    }),
    output: z.object({ outcome: z.enum(["created", "reused", "already_paid"]), bill: billDetail }),
  },
} as const satisfies Record<string, Endpoint>;
