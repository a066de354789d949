import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { listReceipts } from "@/lib/receipts/read";

export const GET = route(endpoints.listReceipts, listReceipts);
