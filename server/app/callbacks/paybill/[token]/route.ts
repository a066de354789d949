import { route } from "@/lib/http/route";
import { ACCEPTED, callbackEndpoints } from "@/lib/payments/callbackRoutes";
import { receivePaybillNotice } from "@/lib/payments/callbacks";

export const POST = route(callbackEndpoints.paybillNotice, async (services, { token, ...body }) => {
  await receivePaybillNotice(services, token, body);
  return ACCEPTED;
});
