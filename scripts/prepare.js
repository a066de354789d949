// npm runs this before it packs the project or installs it from git, and both need dist/.
// It also runs after a plain install in a clone, which should stay quick.
import path from "node:path";
import { install, root, runScript } from "./lib/setup.js";

const { npm_command: command = "", INIT_CWD: startedIn = root } = process.env;
const insideClone = !path.relative(root, startedIn).startsWith("..");

if (["pack", "publish"].includes(command) || !insideClone) {
  install();
  runScript("build");
}
