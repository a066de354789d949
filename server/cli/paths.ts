import { fileURLToPath } from "node:url";

// The build bundles the command into dist/, and puts these beside it.
const besideCommand = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export const nextFolder = besideCommand("server");
export const migrationsFolder = besideCommand("migrations");
export const lockHolderFile = besideCommand("lockHolder.js");
