import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (name: string) => fileURLToPath(new URL(name, import.meta.url));

// Generous, because a slow machine must not fail a test that checks no timing.
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: "core", include: ["core/**/*.test.ts"], ...patience } },
      {
        resolve: { alias: { "@": folder("server") } },
        test: { name: "server", include: ["server/{lib,test}/**/*.test.ts"], ...patience },
      },
    ],
  },
});
