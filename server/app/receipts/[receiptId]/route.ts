import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { getReceipt } from "@/lib/receipts/read";

export const GET = route(endpoints.getReceipt, (services, { receiptId }) => getReceipt(services, receiptId));
