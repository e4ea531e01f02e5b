import { createMiddleware } from "hono/factory";
import type { Actor } from "../audit/record";
import { bearerToken } from "../http/bearer";
import type { RateRule } from "../http/rate-limits";
import { Refusal } from "../http/refusal";
import type { Routing } from "../http/router";
import { sameSecret } from "../secrets";
import { identifyHost } from "./keys";

const requests: RateRule = { name: "host-requests", points: 30_000, seconds: 60, perServer: true };

const requireOperator = createMiddleware<Routing>(async (c, next) => {
  if (!sameSecret(bearerToken(c) ?? "", c.env.keys.operator)) {
    throw new Refusal(401, "unauthorized", "This needs the operator key");
  }
  await next();
});

const requireHost = createMiddleware<Routing & { Variables: { host: Actor } }>(async (c, next) => {
  const host = await identifyHost(c.env, bearerToken(c) ?? "", c.env.addressOf(c.req.raw));
  if (!host) throw new Refusal(401, "unauthorized", "This needs a company key");
  await c.env.rateLimits.spend(requests, host.companyId);
  c.set("host", host);
  await next();
});

export const asOperator = { security: [{ operatorKey: [] }], middleware: requireOperator };
export const asHost = { security: [{ companyKey: [] }], middleware: requireHost };
