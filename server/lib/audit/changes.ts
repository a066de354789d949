import type { StaffServices } from "@/lib/runtime/services";
import { audit, type AuditAction } from "./record";

/** The fields of an edit that differ from the record, or null if none do. */
export function changedFields<Row extends object>(row: Row, edit: Partial<Row>): Partial<Row> | null {
  const changed = Object.entries(edit).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(row[name as keyof Row]),
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Row>) : null;
}

/** Records each changed field with its old and new value: `name: "Stall" to "Market stall"`. */
export function auditChanges<Row extends { id: string }>(
  tx: StaffServices,
  action: AuditAction,
  before: Row,
  changes: Partial<Row>,
): Promise<void> {
  const described = Object.entries(changes).map(
    ([name, value]) => `${name}: ${JSON.stringify(before[name as keyof Row])} to ${JSON.stringify(value)}`,
  );
  return audit(tx, action, before.id, described.join("; "));
}

export function withReason(detail: string, reason: string | null | undefined): string {
  return reason ? `${detail}: ${reason}` : detail;
}
