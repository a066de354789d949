import { endpoints } from "@county-revenue/core";
import { updateUser } from "@/lib/admin/users";
import { route } from "@/lib/http/route";

export const PATCH = route(endpoints.updateUser, updateUser);
