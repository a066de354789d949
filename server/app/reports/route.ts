import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { getReport } from "@/lib/reports/report";

export const GET = route(endpoints.getReport, getReport);
