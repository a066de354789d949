import { openMarket } from "../scripts/lib/live/county";
import { expect, openApp, signIn, test } from "./support";

test("an official signs in, and is still signed in after a reload", async ({ page, demo }) => {
  await openApp(page, demo);
  await page.reload();
  await expect(page.getByRole("tab", { name: "Admin" })).toBeVisible();
});

test("the app is one page, whose hashed files are cached for good and compressed", async ({ request }) => {
  const page = await request.get("/app/any/path");
  expect(page.headers()["cache-control"]).toBe("no-cache");
  expect(page.headers()["content-security-policy"]).toContain("frame-ancestors 'self'");

  const [, scriptPath] = /<script src="([^"]+)"/.exec(await page.text())!;
  const script = await request.get(scriptPath);
  expect(script.headers()).toMatchObject({
    "cache-control": "public, max-age=31536000, immutable",
    "content-encoding": "gzip",
  });

  const missing = await request.get(`/app/index-${"0".repeat(32)}.js`);
  expect(missing.status()).toBe(404);
  expect(missing.headers()["cache-control"]).not.toContain("immutable");
});

test("a prompt is paid on the sandbox's phone, and its receipt is sent", async ({ page, demo }) => {
  await page.goto("/");
  await signIn(page.frameLocator("iframe"), demo);

  const { api } = await demo.signIn();
  const bill = await (await openMarket(api)).newBill();
  await api.createPayment({ billId: bill.id, phone: bill.payerPhone, amountCents: bill.balanceCents });
  await page.getByRole("button", { name: "Pay", exact: true }).click();

  await expect(page.getByText(/DEMO .*RC-\d{8}-0001/)).toBeVisible();
  expect(await api.getBill({ billId: bill.id })).toMatchObject({ status: "paid", balanceCents: 0 });
});
