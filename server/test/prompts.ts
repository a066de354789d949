import type { Input } from "@county-revenue/core";
import { expect } from "vitest";
import { brokenRules } from "./books";
import { BASE_URL, PAYBILL_TOKEN, startCounty } from "./county";
import { gatewayMessage } from "./gatewayMessages";
import { addBill } from "./records";
import { fetchRoute } from "./routes";

export const PHONE = "254712345678";

export const post = (url: string, body: object) =>
  fetchRoute(url, { method: "POST", body: JSON.stringify(body) });

export function successCallback(code: string, shillings: number) {
  const Item = [
    { Name: "Amount", Value: shillings },
    { Name: "MpesaReceiptNumber", Value: code },
  ];
  return { Body: { stkCallback: { ResultCode: 0, ResultDesc: "Paid", CallbackMetadata: { Item } } } };
}

export function declineCallback(ResultCode: number | string, ResultDesc = "Declined") {
  return { Body: { stkCallback: { ResultCode, ResultDesc } } };
}

/** A stored reply without its request id, which would name another prompt. */
export function queryReply(name: string, status = 200) {
  return Response.json({ ...gatewayMessage(name), CheckoutRequestID: undefined }, { status });
}

export function postNotice(code: string, shillings: number, account: string) {
  const notice = {
    TransID: code,
    TransAmount: `${shillings}.00`,
    BillRefNumber: account,
    BusinessShortCode: "600000",
  };
  return post(`${BASE_URL}/callbacks/paybill/${PAYBILL_TOKEN}`, notice);
}

/** A county with an open bill for KES 150, and a record of every push and query that reaches M-Pesa. */
export async function startCollecting() {
  const county = await startCounty();
  const { api } = county.collector;
  const bill = await addBill(county);
  const pushes: Record<string, string>[] = [];
  const replies: { push?: () => Response | Promise<Response>; query?: () => Response } = {};
  const asked = { queries: 0 };

  county.wire.toMpesa = async (request) => {
    const isPush = request.url.includes("processrequest");
    const isQuery = request.url.includes("stkpushquery");
    if (isPush) pushes.push(await request.clone().json());
    if (isQuery) asked.queries++;
    const reply = isPush ? replies.push : isQuery ? replies.query : undefined;
    return reply ? reply() : county.mpesa.handle(request);
  };

  /** Sends a prompt and waits until M-Pesa has answered the push. */
  async function prompt(fields: Partial<Input<"createPayment">> = {}) {
    const { id } = await api.createPayment({ billId: bill.id, phone: PHONE, amountCents: 15000, ...fields });
    await county.services.background.idle();
    const read = () => api.getPayment({ paymentId: id });
    const push = pushes.at(-1)!;
    return {
      id,
      read,
      requestId: (await read()).gatewayRequestId!,
      account: push.AccountReference,
      callback: (body: object) => post(push.CallBackURL, body),
    };
  }

  return {
    ...county,
    county,
    api,
    bill,
    pushes,
    asked,
    /** Set one to answer in M-Pesa's place. */
    replies,
    prompt,
    /** Reads the bill, after checking every rule of the books. */
    async readBill(billId = bill.id) {
      expect(await brokenRules(county.db)).toEqual([]);
      return county.official.api.getBill({ billId });
    },
    reviewItems: async () => (await county.official.api.listReviewItems({})).items,
    auditActions: async (targetId: string) =>
      (await county.official.api.listAuditEntries({ targetId })).items.map((entry) => entry.action),
  };
}
