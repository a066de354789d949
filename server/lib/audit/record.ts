import type { Actor } from "@county-revenue/core";
import { auditEntries } from "@/lib/db/schema";
import type { Services } from "@/lib/runtime/services";

/** `subject.verb`, such as `bill.create`. */
export type AuditAction = `${string}.${string}`;

/** Call it inside the action's transaction. With no actor, the entry is the server's own. */
export async function audit(
  { db, clock, actor }: Services & { actor?: Actor },
  action: AuditAction,
  targetId: string,
  detail: string,
): Promise<void> {
  await db.insert(auditEntries).values({ actorId: actor?.id, action, targetId, detail, at: clock.now() });
}
