import { createHttpApi } from "@county-revenue/core";
import { BASE_URL, startCounty } from "@/test/county";
import { fetchRoute } from "@/test/routes";
import type { Backend } from "./backend";
import { PHONE } from "./county";

const PAYER_ACTIONS = {
  pay: ["pay", {}],
  "pay, callback lost": ["pay", { callback: "lose", notice: "lose" }],
  "lack funds": ["insufficient_funds", {}],
  cancel: ["cancel", {}],
} as const;

export async function startServer(): Promise<Backend> {
  const { clock, mail, mpesa, sms, work } = await startCounty();
  return {
    connect: (getToken) => createHttpApi({ baseUrl: BASE_URL, fetch: fetchRoute, getToken }),
    finishWork: work,
    async advance(milliseconds) {
      await work();
      clock.advance(milliseconds);
      await work();
    },
    signInCode: (email) => /\d{6}/.exec(mail.sent.findLast((sent) => sent.to === email).text)[0],
    sms: () => [...sms.sent],
    pushCount: () => mpesa.prompts().length,
    async answerPrompt(action) {
      await mpesa.answer(mpesa.prompts()[0].requestId, ...PAYER_ACTIONS[action]);
      await work();
    },
    receiveUnmatched: async (amountCents) =>
      (await mpesa.payByPaybill({ phone: PHONE, account: "my stall", amountCents })).code,
  };
}
