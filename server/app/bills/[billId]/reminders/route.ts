import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { remindAboutBill } from "@/lib/reminders/send";

export const POST = route(endpoints.remindAboutBill, remindAboutBill);
