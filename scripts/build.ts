// `npm run build [server|web]`: brings dist/ up to date. A part is rebuilt only if its sources changed.
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { buildServer, buildWebApp } from "./lib/dist";
import { fingerprint } from "./lib/fingerprint";
import { inRepository } from "./lib/shell";

const SHARED = ["core", "package-lock.json", "tsconfig.base.json", "scripts/lib/dist.ts"];
const PARTS = [
  { name: "server", label: "the server", sources: ["server", "package.json", ...SHARED], build: buildServer },
  { name: "web", label: "the web app", sources: ["mobile", ...SHARED], build: buildWebApp },
];

const wanted = process.argv.slice(2);

for (const { name, label, sources, build } of PARTS) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const stamp = inRepository("dist", `.${name}.built`);
  const current = fingerprint(sources);
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === current) continue;
  // Not on stdout, where `npm pack` prints the package's name.
  console.error(`Building ${label}…`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, current);
}
