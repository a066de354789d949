import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { pollPayment } from "@/lib/payments/read";

export const GET = route(endpoints.getPayment, pollPayment);
