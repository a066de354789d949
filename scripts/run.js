// Runs the named script, first installing the packages if they are missing or stale.
import { install, runScript } from "./lib/setup.js";

const [name = "", ...args] = process.argv.slice(2);
install();
runScript(name, args);
