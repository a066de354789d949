import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { listRegulars } from "@/lib/quickPay/regulars";

export const GET = route(endpoints.listRegulars, listRegulars);
