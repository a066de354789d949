import { endpoints } from "@county-revenue/core";
import { getHome } from "@/lib/home/figures";
import { route } from "@/lib/http/route";

export const GET = route(endpoints.getHome, getHome);
