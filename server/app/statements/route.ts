import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { importStatement } from "@/lib/statements/reconcile";

export const POST = route(endpoints.importStatement, (services, _input, { body }) =>
  importStatement(services, body),
);
