import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { resolveReviewItem } from "@/lib/review/resolve";

export const POST = route(endpoints.resolveReviewItem, resolveReviewItem);
