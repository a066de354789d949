import { addMilliseconds, DAY_MS } from "@county-revenue/core";
import { onlyRow } from "@/lib/db/database";
import { messages } from "@/lib/db/schema";
import type { Services } from "@/lib/runtime/services";

const DEFAULT_LIFETIME_MS = DAY_MS;

type NewMessage = Pick<
  typeof messages.$inferInsert,
  "id" | "channel" | "recipient" | "subject" | "body" | "receiptId"
>;

/** Call it inside the transaction that the message reports, and it is sent only if that commits. */
export async function enqueueMessage(
  { db, clock }: Services,
  message: NewMessage,
  lifetimeMs = DEFAULT_LIFETIME_MS,
): Promise<string> {
  const now = clock.now();
  const rows = await db
    .insert(messages)
    .values({ ...message, createdAt: now, nextAttemptAt: now, expiresAt: addMilliseconds(now, lifetimeMs) })
    .returning({ id: messages.id });
  return onlyRow(rows).id;
}
