import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { createPayer } from "@/lib/payers/create";
import { listPayers } from "@/lib/payers/search";

export const GET = route(endpoints.listPayers, listPayers);
export const POST = route(endpoints.createPayer, createPayer);
