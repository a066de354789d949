// `npm test`: every check that needs nothing but Node. One at a time, so that two cores are enough.
import { shell } from "./lib/shell";

const STEPS = [
  "npm run --silent types",
  "npm run --silent lint",
  "npm run --silent build -- server",
  "vitest run",
  "npm run --silent test --workspace mobile -- --maxWorkers=2 --workerIdleMemoryLimit=1GB",
];

for (const step of STEPS) {
  console.log(`\n> ${step}`);
  await shell(step);
}
