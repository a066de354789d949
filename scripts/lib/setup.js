// Plain JavaScript with no packages, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("../..", import.meta.url));

/**
 * Runs Node in the repository, and ends this process if it fails.
 * @param {string[]} args
 */
function runNode(args) {
  const env = { ...process.env, TSX_TSCONFIG_PATH: path.join(root, "scripts/tsconfig.json") };
  const { status } = spawnSync(process.execPath, args, { cwd: root, env, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean } | undefined>}
 */
function packagesIn(lockfile) {
  const file = path.join(root, lockfile);
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")).packages : {};
}

/** npm writes its own list of what is in node_modules as the last step of an install. */
function isInstalled() {
  const installed = packagesIn("node_modules/.package-lock.json");
  return Object.entries(packagesIn("package-lock.json"))
    .filter(([name, wanted]) => name.includes("node_modules/") && !wanted?.optional)
    .every(([name, wanted]) => installed[name] && installed[name].version === wanted?.version);
}

export function install() {
  if (isInstalled()) return;
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error("Run this through npm, as in: npm start");
  console.error("Installing packages…");
  // No dependency needs an install script. The last three undo what an outer `npm install` may have set.
  const flags =
    "--no-audit --no-fund --loglevel=error --ignore-scripts --include=dev --global=false --dry-run=false";
  runNode([npm, "ci", ...flags.split(" ")]);
}

/**
 * Runs one of the TypeScript files in scripts/.
 * @param {string} name
 * @param {string[]} args
 */
export function runScript(name, args = []) {
  runNode(["--import", "tsx", `scripts/${name}.ts`, ...args]);
}
