import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { createPenalty } from "@/lib/penalties/impose";
import { listPenalties } from "@/lib/penalties/read";

export const GET = route(endpoints.listPenalties, listPenalties);
export const POST = route(endpoints.createPenalty, createPenalty);
