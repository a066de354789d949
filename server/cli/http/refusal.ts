import type { ServerResponse } from "node:http";
import type { ApiError } from "@county-revenue/core";

/** For the few answers that are given before a request reaches a route. */
export function sendRefusal(response: ServerResponse, { status, code, message }: ApiError): void {
  response.writeHead(status, { "Content-Type": "application/json", "Cache-Control": "no-store" });
  response.end(JSON.stringify({ error: { code, message } }));
}
