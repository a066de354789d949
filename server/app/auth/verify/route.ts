import { endpoints } from "@county-revenue/core";
import { signIn } from "@/lib/auth/signIn";
import { route } from "@/lib/http/route";

export const POST = route(endpoints.verifyCode, (services, { email, code }) => signIn(services, email, code));
