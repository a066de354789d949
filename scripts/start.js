// `npm start`: installs and builds what is missing or stale, then becomes the demo, with its options and signals.
import { install, runScript } from "./lib/setup.js";

install();
runScript("build");
process.argv.splice(2, 0, "demo");
await import(new URL("../dist/county-revenue.js", import.meta.url).href);
