import { addDays, nairobiDay } from "@county-revenue/core";
import type { Page } from "@playwright/test";
import { COLLECTOR, type Demo, expect, OFFICIAL, openApp, signIn, test } from "./support";
import { expectAccessible } from "./support/axe";

// Screens under the top one stay in the page, hidden.
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
const figure = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true }).click();
const fill = (page: Page, name: string | RegExp, value: string) =>
  page.getByRole("textbox", { name, exact: true }).fill(value);

/** A collector, a stream and a payer. `addBill` bills her KES 150. */
async function setUpMarket(demo: Demo) {
  const { api, zones } = await demo.signIn();
  const zoneId = zones[0].id;
  await api.createUser({ name: "Amina Hassan", email: COLLECTOR, role: "collector", zoneIds: [zoneId] });
  const stream = await api.createStream({
    name: "Market stall",
    code: "MKT",
    unitRateCents: 5000,
    unit: "day",
    defaultDueDays: 7,
  });
  const payer = await api.createPayer({ name: "Wanjiku Kamau", phone: "0712345678", zoneId });
  const addBill = (dueInDays = 7) =>
    api.createBill({
      payerId: payer.id,
      streamId: stream.id,
      quantity: 3,
      reference: "Stall 14",
      dueDate: addDays(nairobiDay(payer.createdAt), dueInDays),
    });
  return { api, stream, addBill };
}

async function openBill(page: Page) {
  await press(page, "Search");
  await page.getByRole("searchbox").fill("stall14");
  await press(page, /Wanjiku Kamau.*Stall 14/);
  await press(page, /^Market stall/);
}

async function registerAndBill(page: Page) {
  await press(page, "Search");
  await press(page, "New payer");
  await fill(page, "Name", "Otieno Odhiambo");
  await fill(page, "Phone", "0722 000 111");
  await press(page, "Save");
  await expect(text(page, "Total outstanding")).toBeVisible();
  const payerPending = await text(page, "pending sync").isVisible();
  await press(page, "New Bill");
  await fill(page, "Reference", "Stall 9");
  await fill(page, "Quantity", "3");
  await expect(figure(page, "total")).toHaveText("KES 150.00");
  await press(page, "Save");
  await expect(figure(page, "balance")).toHaveText("KES 150.00");
  return { payerPending };
}

/** From a bill that was reached through Search and its payer. */
async function backToProfile(page: Page) {
  for (let screens = 3; screens > 0; screens--) await press(page, "Back");
  await page.getByRole("tab", { name: "Profile" }).click();
}

test("1. Stream rate and bill total", async ({ page, demo }) => {
  await openApp(page, demo);
  await page.getByRole("tab", { name: "Admin" }).click();
  await press(page, /^Revenue streams/);
  await press(page, "Add stream");
  await fill(page, "Name", "Market stall");
  await fill(page, "Code", "MKT");
  await fill(page, "Rate in shillings", "50.00");
  await press(page, "Save");
  await expect(text(page, "KES 50.00 per day · MKT")).toBeVisible();
  await press(page, "Back");
  await page.getByRole("tab", { name: "Home" }).click();

  await registerAndBill(page);
  await expect(figure(page, "bill-status")).toHaveText("Open");
  const { api } = await demo.signIn();
  expect((await api.listBills({})).items).toMatchObject([
    { unitRateCents: 5000, amountCents: 15_000, status: "open" },
  ]);
});

test("6. Penalty needs a reason", async ({ page, demo }) => {
  const { api, addBill } = await setUpMarket(demo);
  const { id: billId } = await addBill(-3);
  await openApp(page, demo, COLLECTOR);
  await openBill(page);
  await expect(figure(page, "bill-status")).toHaveText("Overdue");

  await press(page, "Add Penalty");
  await page.getByRole("radio", { name: "Percentage" }).click();
  await fill(page, "Percentage of the principal", "10");
  await press(page, "Save");
  await expect(text(page, "Give a reason of at least 5 characters.")).toBeVisible();
  expect((await api.getBill({ billId })).penalties).toEqual([]);

  await fill(page, "Reason", "Three days late");
  await press(page, "Save");
  await expect(figure(page, "balance")).toHaveText("KES 165.00");
  await expect.poll(async () => (await api.getBill({ billId })).balanceCents).toBe(16_500);
});

test("7. Waiver is official-only", async ({ page, demo }) => {
  const { api, addBill } = await setUpMarket(demo);
  const { id: billId } = await addBill();
  await api.createPenalty({ billId, kind: "non_compliance", amountCents: 2000, reason: "No permit shown" });
  await openApp(page, demo, COLLECTOR);
  await openBill(page);
  await press(page, /No permit shown/);
  await expect(text(page, "Imposed by")).toBeVisible();
  await expect(page.getByRole("button", { name: "Waive" })).toHaveCount(0);
  await press(page, "Close");

  await backToProfile(page);
  await press(page, "Sign out");
  await signIn(page, demo, OFFICIAL);
  await openBill(page);
  await expect(figure(page, "balance")).toHaveText("KES 170.00");
  await press(page, /No permit shown/);
  await press(page, "Waive");
  await press(page, "Waive penalty");
  await expect(figure(page, "balance")).toHaveText("KES 150.00");
});

test("8. Offline queue", async ({ page, context, demo, expectedErrors }) => {
  expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  const { api } = await setUpMarket(demo);
  await openApp(page, demo, COLLECTOR);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith(":catalog")));
  await context.setOffline(true);
  await expect(text(page, "You are offline")).toBeVisible();

  expect(await registerAndBill(page)).toEqual({ payerPending: true });
  await expect(figure(page, "bill-status")).toContainText("pending sync");
  await expect(page.getByRole("button", { name: "Collect Payment" })).toBeDisabled();
  await expect(text(page, "Online required.").last()).toBeVisible();
  await backToProfile(page);
  await expect(figure(page, "queue-count")).toHaveText("2");
  expect((await api.listBills({})).items).toEqual([]);

  await context.setOffline(false);
  await expect(figure(page, "queue-count")).toHaveText("0");
  expect((await api.listBills({})).items).toMatchObject([
    { payerName: "Otieno Odhiambo", amountCents: 15_000 },
  ]);
});

test("11. Reminder limit", async ({ page, demo, expectedErrors }) => {
  expectedErrors.push(/status of 429/);
  const { api, addBill } = await setUpMarket(demo);
  await api.remindAboutBill({ billId: (await addBill()).id });
  await demo.skip(3600);
  await openApp(page, demo, COLLECTOR);
  await openBill(page);

  await press(page, "Send Reminder");
  await expect(text(page, "A reminder was already sent today.")).toBeVisible();
  expect(await demo.inbox("254712345678")).toHaveLength(1);
});

test("work whose replies were lost is applied once, after a reload and a new sign-in", async ({
  page,
  demo,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_FAILED/, /status of 401/);
  const { api } = await setUpMarket(demo);
  await openApp(page, demo, COLLECTOR);
  await page.route("**/sync", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await registerAndBill(page);
  await expect.poll(async () => (await api.listBills({})).items).toHaveLength(1);
  await expect(figure(page, "bill-status")).toContainText("pending sync");

  await demo.skip(31 * 60);
  await page.unrouteAll({ behavior: "wait" });
  await page.reload();
  await signIn(page, demo, COLLECTOR);
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(text(page, "All synced")).toBeVisible();
  const official = await demo.signIn();
  expect((await official.api.listPayers({ q: "Otieno" })).items).toMatchObject([
    { outstandingCents: 15_000 },
  ]);
});

test("the record, admin and profile screens pass an accessibility check", async ({ page, demo }) => {
  const { api, stream, addBill } = await setUpMarket(demo);
  await api.createPenaltyRule({ streamId: stream.id, kind: "flat", value: 5000, graceDays: 0 });
  await addBill(-3);
  await openApp(page, demo);

  async function visit(name: string | RegExp, shows: string | RegExp) {
    await press(page, name);
    await expect(text(page, shows).first()).toBeVisible();
    await expectAccessible(page);
  }

  await visit("Search", "Wanjiku Kamau");
  await visit(/Wanjiku Kamau/, "Overdue bills");
  await visit("Edit", "Edit payer");
  await press(page, "Back");
  await visit("New Bill", "Due date");
  await press(page, "Back");
  await visit(/^Market stall/, "Proposed late penalty");
  await visit("Add Penalty", "New balance");
  await press(page, "Back");
  await backToProfile(page);
  await expectAccessible(page);
  await page.getByRole("tab", { name: "Home" }).click();
  await visit(/^Overdue bills/, "Wanjiku Kamau");
  await press(page, "Back");

  await page.getByRole("tab", { name: "Admin" }).click();
  await expectAccessible(page);
  for (const [row, shows, add] of [
    [/^Revenue streams/, "Market stall", "Add stream"],
    [/^Penalty rules/, "No grace period", "Add rule"],
    [/^Users/, "Amina Hassan", "Add user"],
    [/^Zones/, "Add zone", "Add zone"],
  ] as const) {
    await visit(row, shows);
    await visit(add, "Save");
    await press(page, "Close");
    await press(page, "Back");
  }
  await visit(/^Audit log/, "Bill · create");
});
