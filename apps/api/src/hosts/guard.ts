import { eq } from "drizzle-orm";
import { createMiddleware } from "hono/factory";
import { bearerToken } from "../http/bearer";
import { Refusal } from "../http/refusal";
import type { Routing } from "../http/router";
import { digest, sameSecret } from "../secrets";
import { companyKeys } from "./schema";

const requireOperator = createMiddleware<Routing>(async (c, next) => {
  if (!sameSecret(bearerToken(c) ?? "", c.env.keys.operator)) {
    throw new Refusal(401, "unauthorized", "This needs the operator key");
  }
  await next();
});

const requireHost = createMiddleware<Routing & { Variables: { companyId: string } }>(async (c, next) => {
  const [key] = await c.env.db
    .select()
    .from(companyKeys)
    .where(eq(companyKeys.hash, digest(bearerToken(c) ?? "")));
  if (!key) throw new Refusal(401, "unauthorized", "This needs a company key");
  c.set("companyId", key.companyId);
  await next();
});

export const asOperator = { security: [{ operatorKey: [] }], middleware: requireOperator };
export const asHost = { security: [{ companyKey: [] }], middleware: requireHost };
