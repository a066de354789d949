import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { remindPayer } from "@/lib/reminders/send";

export const POST = route(endpoints.remindPayer, remindPayer);
