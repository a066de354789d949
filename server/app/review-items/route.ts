import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { listReviewItems } from "@/lib/review/list";

export const GET = route(endpoints.listReviewItems, listReviewItems);
