import type { User, Zone } from "@county-revenue/core";

import { i18n } from "@/lib/i18n";

/** The zones that a user works in, in words. */
export function zoneNames(user: Pick<User, "role" | "zoneIds">, zones: readonly Zone[]): string {
  if (user.role === "official") return i18n.t("admin.users.allZones");
  const names = zones.filter(({ id }) => user.zoneIds.includes(id)).map(({ name }) => name);
  return names.join(", ") || i18n.t("admin.users.noZones");
}
