import { endpoints } from "@county-revenue/core";
import { updatePenaltyRule } from "@/lib/admin/penaltyRules";
import { route } from "@/lib/http/route";

export const PATCH = route(endpoints.updatePenaltyRule, updatePenaltyRule);
