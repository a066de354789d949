import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { quickPay } from "@/lib/quickPay/bill";

export const POST = route(endpoints.quickPay, quickPay);
