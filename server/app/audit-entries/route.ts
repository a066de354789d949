import { endpoints } from "@county-revenue/core";
import { listAuditEntries } from "@/lib/audit/list";
import { route } from "@/lib/http/route";

export const GET = route(endpoints.listAuditEntries, listAuditEntries);
