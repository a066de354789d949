import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { verifyPayment } from "@/lib/payments/verify";

export const GET = route(endpoints.verifyPayment, verifyPayment);
