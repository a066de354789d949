import { route } from "@/lib/http/route";
import { ACCEPTED, callbackEndpoints } from "@/lib/payments/callbackRoutes";
import { receivePromptResult } from "@/lib/payments/callbacks";

export const POST = route(callbackEndpoints.promptResult, async (services, { secret, ...body }) => {
  await receivePromptResult(services, secret, body);
  return ACCEPTED;
});
