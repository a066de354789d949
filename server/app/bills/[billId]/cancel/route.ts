import { endpoints } from "@county-revenue/core";
import { cancelBill } from "@/lib/bills/cancel";
import { route } from "@/lib/http/route";

export const POST = route(endpoints.cancelBill, cancelBill);
