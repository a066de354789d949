import { randomUUID } from "node:crypto";
import type { IncomingMessage, ServerResponse } from "node:http";

export const API_POLICY = "default-src 'none'; frame-ancestors 'none'";

// React Native for Web writes its styles at run time. Only our own /sandbox may frame the app.
export const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "connect-src 'self' blob: data:",
  "frame-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join("; ");

/** A page that Next renders has inline scripts. It marks them with the nonce that it finds in the request. */
export function renderedPagePolicy(request: IncomingMessage): string {
  const policy = `${PAGE_POLICY}; script-src 'self' 'nonce-${randomUUID()}'`;
  request.headers["content-security-policy"] = policy;
  return policy;
}

export function setSecurityHeaders(response: ServerResponse, policy: string, https: boolean): void {
  response.setHeader("Content-Security-Policy", policy);
  response.setHeader("X-Content-Type-Options", "nosniff");
  response.setHeader("Referrer-Policy", "no-referrer");
  if (https) response.setHeader("Strict-Transport-Security", "max-age=31536000");
}
