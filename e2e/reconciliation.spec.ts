import { expect, openApp, test } from "./support";
import { expectAccessible } from "./support/axe";
import {
  arrangeMarket,
  button,
  expectHeading,
  payerChooses,
  sendPrompt,
  shown,
  textbox,
} from "./support/payments";

test("a statement accounts for a lost callback and a stray Paybill payment, to the cent", async ({
  page,
  demo,
}) => {
  const { api, addBill } = await arrangeMarket(demo);
  const prompted = await addBill("Stall 14");
  const stray = await addBill("Stall 15");
  await openApp(page, demo);

  await sendPrompt(page, "Stall 14");
  await payerChooses(demo, "pay_callback_lost");
  await button(page, "Next customer").click();
  await demo.sandbox("paybill", { account: "my stall", amountCents: 15_000 });
  const buffer = Buffer.from(await (await fetch(`${demo.url}/sandbox/statement`)).arrayBuffer());

  await page.getByRole("tab", { name: "Admin" }).click();
  await button(page, /Import a statement/).click();
  const picker = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await picker).setFiles({ name: "statement.csv", mimeType: "text/csv", buffer });
  const difference = shown(page, "Difference").locator("..");
  await expect(difference).toContainText("KES 150.00");
  await expect(page.getByTestId("unmatched")).toContainText("Unmatched1");
  await expectAccessible(page);

  await button(page, "Open review list").click();
  await button(page, /Money with no bill/).click();
  await page.getByRole("searchbox").fill(prompted.number);
  await expect(button(page, /Wanjiku Kamau BL-/)).toHaveText([new RegExp(prompted.number)]);
  await page.getByRole("searchbox").fill("Wanjiku");
  await button(page, /Wanjiku Kamau 0712/).click();
  await button(page, new RegExp(stray.number)).click();
  await textbox(page, "Reason").fill("She showed the M-Pesa message");
  await expectAccessible(page);
  await button(page, "Resolve").click();
  await expectHeading(page, "Nothing to review");

  await button(page, "Back").click();
  await button(page, "Import again").click();
  await expectHeading(page, "The books agree");
  await expect(difference).toContainText("KES 0.00");
  for (const { id: billId } of [prompted, stray]) {
    expect(await api.getBill({ billId })).toMatchObject({
      status: "paid",
      receipts: [{ transactionCode: expect.any(String) }],
    });
  }
});
