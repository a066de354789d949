import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { listOverdueBills } from "@/lib/reports/overdue";

export const GET = route(endpoints.listOverdueBills, listOverdueBills);
