import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { root } from "./setup.js";

export const inRepository = (...parts: string[]): string => path.resolve(root, ...parts);

const env = {
  ...process.env,
  PATH: [inRepository("node_modules/.bin"), process.env.PATH].join(path.delimiter),
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  NEXT_TELEMETRY_DISABLED: "1",
};

/** Runs a command line in a folder of the repository. A quiet one shows its output only if it fails. */
export async function shell(
  command: string,
  { folder = ".", quiet = false, settings = {} } = {},
): Promise<void> {
  const child = spawn(command, {
    cwd: inRepository(folder),
    env: { ...env, ...settings },
    shell: true,
    stdio: quiet ? "pipe" : "inherit",
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on("data", (chunk: Buffer) => output.push(chunk));
  await once(child, "close");
  if (child.exitCode === 0) return;
  console.error(`${Buffer.concat(output).toString()}\nFailed: ${command}`);
  process.exit(1);
}
