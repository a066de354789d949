import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { sync } from "@/lib/sync/sync";

export const POST = route(endpoints.sync, sync);
