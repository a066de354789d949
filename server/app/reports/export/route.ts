import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { exportReport } from "@/lib/reports/export";

export const GET = route(endpoints.exportReport, (services, input, { request }) =>
  exportReport(services, input, request),
);
