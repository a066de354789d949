import { z } from "zod";
import { REVIEW_KINDS, REVIEW_OUTCOMES } from "../payments/review";
import type { Endpoint } from "./endpoint";
import * as field from "./fields";

export const reviewItem = z.object({
  id: field.id,
  kind: z.enum(REVIEW_KINDS),
  amountCents: field.cents,
  detail: z.string(),
  transactionCode: z.string().nullable(),
  paymentId: field.id.nullable(),
  billId: field.id.nullable(),
  billNumber: z.string().nullable(),
  createdAt: field.timestamp,
  resolvedAt: field.timestamp.nullable(),
  outcome: z.enum(REVIEW_OUTCOMES).nullable(),
});
export type ReviewItem = z.infer<typeof reviewItem>;

export const reviewEndpoints = {
  listReviewItems: {
    summary: "Open review items, newest first",
    method: "GET",
    path: "/review-items",
    access: "official",
    input: z.object({ kind: z.enum(REVIEW_KINDS).optional(), ...field.paging }),
    output: field.page(reviewItem),
  },
  resolveReviewItem: {
    summary:
      "Close an item. Held money goes onto `billId`; with no bill it is a refund due, unless `outcome` is never_received",
    method: "POST",
    path: "/review-items/:itemId/resolve",
    access: "official",
    input: z.object({
      itemId: field.id,
      reason: field.reason,
      billId: field.id.optional(),
      outcome: z.enum(REVIEW_OUTCOMES).optional(),
    }),
    output: reviewItem,
  },
} as const satisfies Record<string, Endpoint>;
