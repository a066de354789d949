import { z } from "zod";
import type { Endpoint } from "./endpoint";
import * as field from "./fields";
import { MESSAGE_STATUSES } from "./receipts";

export const reminder = z.object({
  id: field.id,
  billId: field.id,
  phone: z.string(),
  sentBy: field.id,
  sentAt: field.timestamp,
  status: z.enum(MESSAGE_STATUSES),
});
export type Reminder = z.infer<typeof reminder>;

export const reminderEndpoints = {
  listReminders: {
    summary: "Reminders in the caller's zones, newest first",
    method: "GET",
    path: "/reminders",
    access: "staff",
    input: z.object({ billId: field.id.optional(), ...field.paging }),
    output: field.page(reminder),
  },
  remindAboutBill: {
    summary: "Send a reminder SMS, at most once in 24 hours",
    method: "POST",
    path: "/bills/:billId/reminders",
    access: "staff",
    input: z.object({ billId: field.id, id: field.id.optional() }),
    output: reminder,
  },
  remindPayer: {
    summary: "Send one SMS about all of a payer's unpaid bills that had no reminder in 24 hours",
    method: "POST",
    path: "/payers/:payerId/reminders",
    access: "staff",
    input: z.object({ payerId: field.id }),
    output: field.page(reminder),
  },
} as const satisfies Record<string, Endpoint>;
