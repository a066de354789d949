import { readFileSync } from "node:fs";

/** A file in M-Pesa's shape. Every id, name and phone in it is invented. */
export function gatewayFile(name: string) {
  return readFileSync(new URL(`fixtures/gateway/${name}`, import.meta.url), "utf8");
}

export function gatewayMessage(name: string) {
  return JSON.parse(gatewayFile(`${name}.json`));
}
