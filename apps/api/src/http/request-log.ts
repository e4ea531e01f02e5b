import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Routing } from "./router";

/** One debug line a request, with the route's pattern: a path or a query can hold a code or a token. */
export const logRequests: MiddlewareHandler<Routing> = async (c, next) => {
  const { log } = c.env;
  if (!log.isLevelEnabled("debug")) return next();
  const [started, address] = [performance.now(), c.env.addressOf(c.req.raw)];
  await next();
  const ms = Math.round(performance.now() - started);
  log.debug({ method: c.req.method, route: routePath(c, -1), status: c.res.status, ms, address }, "a request");
};
