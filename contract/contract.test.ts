import { type EndpointName, endpoints } from "@county-revenue/core";
import { describe, expect, it } from "vitest";
import { type Check, openCounty } from "./county";
import { startServer } from "./server";
import { startStandIn } from "./standIn";
import { access } from "./suites/access";
import { admin } from "./suites/admin";
import { bills } from "./suites/bills";
import { payers } from "./suites/payers";
import { payments } from "./suites/payments";
import { quickPay } from "./suites/quickPay";
import { receiptsAndReminders } from "./suites/receiptsAndReminders";
import { reports } from "./suites/reports";
import { review } from "./suites/review";
import { sync } from "./suites/sync";
import { verify } from "./suites/verify";

const suites = {
  access,
  admin,
  payers,
  bills,
  sync,
  payments,
  verify,
  quickPay,
  receiptsAndReminders,
  review,
  reports,
};

/** Only the server reads statements, so the stand-in has nothing to agree with. */
const SERVER_ONLY: EndpointName[] = ["importStatement"];

describe.each([
  ["the stand-in", startStandIn],
  ["the server", startServer],
])("%s", (_name, start) => {
  const answered = new Set<EndpointName>();
  const check: Check = (name, run) => it(name, async () => run(await openCounty(await start(), answered)));

  for (const [name, suite] of Object.entries(suites)) describe(name, () => suite(check));

  describe("taken together", () => {
    it("has answered on every endpoint", () => {
      expect(Object.keys(endpoints).filter((name) => !answered.has(name))).toEqual(SERVER_ONLY);
    });
  });
});
