import { endpoints } from "@county-revenue/core";
import { updateZone } from "@/lib/admin/zones";
import { route } from "@/lib/http/route";

export const PATCH = route(endpoints.updateZone, updateZone);
