import { endpoints } from "@county-revenue/core";
import { updateStream } from "@/lib/admin/streams";
import { route } from "@/lib/http/route";

export const PATCH = route(endpoints.updateStream, updateStream);
