import { endpoints } from "@county-revenue/core";
import { getBill } from "@/lib/bills/read";
import { route } from "@/lib/http/route";

export const GET = route(endpoints.getBill, (services, { billId }) => getBill(services, billId));
