import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { getPayer } from "@/lib/payers/read";
import { updatePayer } from "@/lib/payers/update";

export const GET = route(endpoints.getPayer, (services, { payerId }) => getPayer(services, payerId));
export const PATCH = route(endpoints.updatePayer, updatePayer);
