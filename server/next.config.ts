import path from "node:path";
import type { NextConfig } from "next";

const config: NextConfig = {
  output: "standalone",
  outputFileTracingRoot: path.resolve(".."),
  images: { unoptimized: true },
  poweredByHeader: false,
  // A redirect would turn a mistyped POST into a GET in many clients.
  skipTrailingSlashRedirect: true,
  // `npm test` checks the types, so that a start does not wait for them.
  typescript: { ignoreBuildErrors: true },
};

export default config;
