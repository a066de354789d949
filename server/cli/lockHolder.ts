// Runs on a thread of its own. The embedded database can keep the main thread busy for many seconds,
// and a lock that was not refreshed meanwhile would pass for a dead process's.
import path from "node:path";
import { parentPort, workerData } from "node:worker_threads";
import { lock } from "proper-lockfile";

const REFRESH_MS = 1000;
const STALE_MS = 4000;
const RETRY_MS = 250;
/** Long enough for a killed process's lock to go stale. */
const PATIENCE_MS = STALE_MS + 2 * REFRESH_MS;

const folder = workerData as string;
const release = await lock(folder, {
  lockfilePath: path.join(folder, "lock"),
  stale: STALE_MS,
  update: REFRESH_MS,
  retries: { retries: PATIENCE_MS / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
  // Another process has the folder now. Even a clean shutdown would write to it.
  onCompromised: () => process.kill(process.pid, "SIGKILL"),
});
parentPort?.once("message", () => void release());
parentPort?.postMessage("locked");
