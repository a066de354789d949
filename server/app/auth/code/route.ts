import { endpoints } from "@county-revenue/core";
import { sendSignInCode } from "@/lib/auth/signIn";
import { route } from "@/lib/http/route";

export const POST = route(endpoints.requestCode, async (services, { email }) => {
  await sendSignInCode(services, email);
  return { ok: true as const };
});
