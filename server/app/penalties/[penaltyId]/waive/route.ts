import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { waivePenalty } from "@/lib/penalties/waive";

export const POST = route(endpoints.waivePenalty, waivePenalty);
