import { createFakeClock, MINUTE_MS } from "@county-revenue/core";

import { createServerClock } from "./serverClock";

it("keeps the server's time on a phone that is years off, also after a restart", async () => {
  const phone = createFakeClock("2015-01-01T00:00:00Z");
  createServerClock(phone).observe(new Date("2027-01-06T06:00:00Z"));
  phone.advance(MINUTE_MS);

  const restarted = createServerClock(phone);
  await restarted.restore();
  expect(restarted.now().toISOString()).toBe("2027-01-06T06:01:00.000Z");
});
