import { createMiddleware } from "hono/factory";
import { bearerToken } from "../http/bearer";
import type { RateRule } from "../http/rate-limits";
import type { Routing } from "../http/router";
import type { Identity } from "../realtime/link";
import { authenticate } from "./access-tokens";

const requests: RateRule = { name: "requests", points: 6000, seconds: 60, perServer: true };

const requirePerson = createMiddleware<Routing & { Variables: { [Key in keyof Identity]: Identity[Key] } }>(
  async (c, next) => {
    const { userId, sessionId } = await authenticate(c.env, bearerToken(c));
    await c.env.rateLimits.spend(requests, userId);
    c.set("userId", userId);
    c.set("sessionId", sessionId);
    await next();
  },
);

/** Spread into a route that needs a signed-in person. */
export const asPerson = { security: [{ accessToken: [] }], middleware: requirePerson };
