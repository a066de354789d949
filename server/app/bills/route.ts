import { endpoints } from "@county-revenue/core";
import { createBill } from "@/lib/bills/create";
import { listBills } from "@/lib/bills/read";
import { route } from "@/lib/http/route";

export const GET = route(endpoints.listBills, listBills);
export const POST = route(endpoints.createBill, createBill);
