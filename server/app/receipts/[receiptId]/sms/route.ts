import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { resendReceiptSms } from "@/lib/receipts/resend";

export const POST = route(endpoints.sendReceiptSms, resendReceiptSms);
