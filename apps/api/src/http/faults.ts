import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";
import { Refusal, serverFault } from "./refusal";
import type { Routing } from "./router";

function asRefusal(error: Error): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (!(error instanceof HTTPException)) return undefined;
  if (error.status === 415)
    return new Refusal(415, "unsupported_type", "Send JSON, with Content-Type: application/json");
  return error.status === 400 ? new Refusal(400, "invalid", error.message) : undefined;
}

export function answerError(error: Error, c: Context<Routing>): Response {
  const refusal = asRefusal(error);
  if (!refusal) {
    // The route's pattern, since a path can hold a code or a token.
    c.env.log.error({ err: error, method: c.req.method, route: routePath(c) }, "a request failed");
    return c.json({ error: serverFault }, 500);
  }
  if (refusal.details.retryAfterSeconds) c.header("Retry-After", String(refusal.details.retryAfterSeconds));
  return c.json({ error: refusal.problem }, refusal.status);
}
