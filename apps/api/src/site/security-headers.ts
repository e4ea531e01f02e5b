import type { MiddlewareHandler } from "hono";

/** A content security policy that forbids whatever `allowed` does not name. */
export function contentPolicy(allowed: Record<string, string> = {}): string {
  const closed = {
    "default-src": "'none'",
    "base-uri": "'none'",
    "form-action": "'none'",
    "frame-ancestors": "'none'",
  };
  return Object.entries({ ...closed, ...allowed })
    .map((directive) => directive.join(" "))
    .join("; ");
}

/** Gives every response the strictest headers. A route that needs more sets its own, and those are kept. */
export function securityHeaders(publicUrl: string): MiddlewareHandler {
  const defaults = Object.entries({
    "cache-control": "no-store",
    "content-security-policy": contentPolicy(),
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff",
    ...(publicUrl.startsWith("https:") && { "strict-transport-security": "max-age=31536000" }),
  });
  return async (c, next) => {
    await next();
    const { headers } = c.res;
    for (const [name, value] of defaults) if (!headers.has(name)) headers.set(name, value);
  };
}
