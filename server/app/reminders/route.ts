import { endpoints } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { listReminders } from "@/lib/reminders/read";

export const GET = route(endpoints.listReminders, listReminders);
