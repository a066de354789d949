import type { Actor } from "@county-revenue/core";
import { type Column, inArray, type SQL } from "drizzle-orm";

/** The condition that keeps a query inside the actor's zones. Officials hold every zone. */
export function inActorZones(actor: Actor, zoneId: Column): SQL | undefined {
  return actor.role === "official" ? undefined : inArray(zoneId, actor.zoneIds);
}
