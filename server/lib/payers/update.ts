import type { ParsedInput, Payer } from "@county-revenue/core";
import { eq } from "drizzle-orm";
import { assertZonesHeld } from "@/lib/admin/zones";
import { auditChanges, changedFields } from "@/lib/audit/changes";
import { refuseOnConflict } from "@/lib/db/errors";
import { payers } from "@/lib/db/schema";
import { transact } from "@/lib/db/transact";
import type { StaffServices } from "@/lib/runtime/services";
import { payerKeys } from "./keys";
import { findPayer, withDebt } from "./read";

export function updatePayer(
  services: StaffServices,
  { payerId, ...edit }: ParsedInput<"updatePayer">,
): Promise<Payer> {
  return transact(services, async (tx) => {
    const payer = await findPayer(tx, payerId, "no key update");
    const changes = changedFields(payer, edit);
    if (!changes) return withDebt(tx, payer);
    if (changes.zoneId) await assertZonesHeld(tx, [changes.zoneId]);

    const columns = { ...changes, ...payerKeys({ ...payer, ...changes }), updatedAt: tx.clock.now() };
    await refuseOnConflict(tx.db.update(payers).set(columns).where(eq(payers.id, payer.id)), {
      payers_identity: "payer_exists",
    });
    await auditChanges(tx, "payer.update", payer, changes);
    return withDebt(tx, { ...payer, ...columns });
  });
}
