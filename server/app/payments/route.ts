import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { startPrompt } from "@/lib/payments/prompt";
import { listPayments } from "@/lib/payments/read";

export const GET = route(endpoints.listPayments, listPayments);
export const POST = route(endpoints.createPayment, startPrompt);
