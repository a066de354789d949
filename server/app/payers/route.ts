import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { createPayer } from "@/lib/payers/create";

export const POST = route(endpoints.createPayer, createPayer);
