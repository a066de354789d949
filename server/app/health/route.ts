import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";

export const GET = route(endpoints.getHealth, ({ site }) => ({ ok: true as const, county: site.county }));
