// `npm run test:package [-- --git]`: installs the package outside the checkout, from `npm pack` or from
// the repository's git URL (which gives the last commit), and takes a payment with its demo.
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { inRepository, shell } from "./lib/shell";

const MEGABYTE = 1024 * 1024;
const MAX_INSTALLED_MB = 60;

const checkout = inRepository();
const scratch = mkdtempSync(path.join(tmpdir(), "county-revenue-package-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));

async function packed(): Promise<string> {
  await shell(`npm pack --pack-destination "${scratch}"`, { quiet: true });
  return `./${readdirSync(scratch).join()}`;
}

const source = process.argv.includes("--git") ? `git+${pathToFileURL(checkout).href}` : await packed();
writeFileSync(path.join(scratch, "package.json"), "{}");
await shell(`npm install --prefix . --no-audit --no-fund "${source}"`, { folder: scratch, quiet: true });

const installed = path.join(scratch, "node_modules");
const files = readdirSync(installed, { recursive: true, encoding: "utf8" })
  .map((name) => path.join(installed, name))
  .filter((file) => statSync(file).isFile());
const megabytes = files.reduce((sum, file) => sum + statSync(file).size, 0) / MEGABYTE;
console.log(`Installed from ${source}: ${files.length} files, ${megabytes.toFixed(1)} MB`);
if (megabytes > MAX_INSTALLED_MB) throw new Error(`The package has grown past ${MAX_INSTALLED_MB} MB`);

const tiedToCheckout = files.filter(
  (file) =>
    file.includes(`${path.sep}dist${path.sep}`) &&
    readFileSync(file).includes(`"${checkout}${path.sep}server`),
);
if (tiedToCheckout.length > 0)
  throw new Error(`These hold the checkout's path:\n${tiedToCheckout.join("\n")}`);

await shell("playwright test e2e/smoke.spec.ts", {
  settings: { COUNTY_REVENUE_BIN: path.join(installed, ".bin/county-revenue") },
});
