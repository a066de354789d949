import { readFile } from "node:fs/promises";
import { formatKes, parseShillings, sumOf } from "@county-revenue/core";
import { parse } from "csv-parse/sync";
import { expect, openApp, test } from "./support";

test.use({ county: "sample" });

test("the financial year's total on the screen is the sum of the exported receipts", async ({
  page,
  demo,
}) => {
  await openApp(page, demo);
  await page.getByRole("tab", { name: "Reports" }).click();
  await page.getByText("Financial year").click();
  await expect(page.getByText(/^1 Jul \d{4}.* receipts?$/)).toBeVisible();

  const download = page.waitForEvent("download");
  await page
    .getByRole("button", { name: /^Receipts/ })
    .last()
    .click();
  const rows = parse(await readFile(await (await download).path()), { bom: true, columns: true });
  const total = sumOf(rows, (row) => parseShillings(row["Amount (KES)"]));

  expect(total).toBeGreaterThan(0);
  await expect(page.getByText(formatKes(total), { exact: true }).first()).toBeVisible();
});
