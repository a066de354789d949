import { launch, type Running, waitForOutput } from "./processes";
import { inRepository } from "./shell";

export type Settings = Record<string, string | undefined>;

export interface RunningServer extends Running {
  url: string;
}

/** The built command, or the installed one that COUNTY_REVENUE_BIN names. */
const executable = process.env.COUNTY_REVENUE_BIN ?? inRepository("dist/county-revenue.js");

/** It gets only these settings, so that a developer's own DATABASE_URL is never touched. */
export function launchCommand(args: string[], settings: Settings = {}): Running {
  const { PATH, SystemRoot } = process.env;
  const env: Settings = { PATH, SystemRoot, ...settings };
  return launch(process.execPath, [executable, ...args], { env });
}

export async function runCommand(
  args: string[],
  settings?: Settings,
): Promise<{ code: number | null; output: string }> {
  const running = launchCommand(args, settings);
  return { code: await running.ended, output: running.output() };
}

/** Starts `demo` or `serve`, on a free port unless one is given, and resolves when it is ready. */
export async function startServer(args: string[], settings?: Settings): Promise<RunningServer> {
  const running = launchCommand(args.includes("--port") ? args : [...args, "--port", "0"], settings);
  const [url] = await waitForOutput(running, /http:\/\/127\.0\.0\.1:\d+(?=[/"])/);
  return { ...running, url };
}
