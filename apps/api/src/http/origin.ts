import type { Context } from "hono";
import { forbidden } from "./refusal";
import type { Routing } from "./router";

/** Refuses what a page of another site sent. Phones name the server itself as their origin, and programs name none. */
export function requireOwnOrigin(c: Context<Routing>): void {
  const origin = c.req.header("origin");
  if (origin === undefined || origin === c.env.publicUrl || URL.parse(origin)?.host === c.req.header("host")) return;
  throw forbidden("This request came from another site");
}
