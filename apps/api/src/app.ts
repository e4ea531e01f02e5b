import type { OpenAPIHono } from "@hono/zod-openapi";
import type { MiddlewareHandler } from "hono";
import { authenticate } from "./accounts/access-tokens";
import { limitBodiesExcept } from "./http/body-limits";
import { compressJson } from "./http/compress";
import { answerError } from "./http/faults";
import { requireOwnOrigin } from "./http/origin";
import { notFound, Refusal } from "./http/refusal";
import { logRequests } from "./http/request-log";
import { router, type Routing } from "./http/router";
import { routers } from "./routes";
import { healthRoutes } from "./site/health";
import { referenceRoutes } from "./site/reference";
import { securityHeaders } from "./site/security-headers";
import { webAppRoutes } from "./site/web-app";

const OWN_BODY_LIMIT =
  /^\/(uploads\/[^/]+|companies\/[^/]+\/card\/photo|host\/company\/logo|host\/invitations\/import)$/;
const SOCKETS_PER_PERSON = 50;

export function createApp(publicUrl: string, timeRequests?: MiddlewareHandler): OpenAPIHono<Routing> {
  const app = router();
  if (timeRequests) app.use(timeRequests);
  app.use(logRequests);
  app.use(compressJson);
  app.use(securityHeaders(publicUrl));
  app.use(limitBodiesExcept(OWN_BODY_LIMIT));
  for (const feature of routers) app.route("/", feature as OpenAPIHono<Routing>);

  app.get("/ws", async (c) => {
    requireOwnOrigin(c);
    const { userId, sessionId } = await authenticate(c.env, c.req.query("token"));
    if (c.env.settings.RATE_LIMITS === "on" && c.env.hub.linksOf(userId).length >= SOCKETS_PER_PERSON) {
      throw new Refusal(429, "rate_limited", `An account can hold at most ${SOCKETS_PER_PERSON} sockets`);
    }
    if (!c.env.upgrade(c.req.raw, { userId, sessionId })) throw new Refusal(426, "invalid", "This path is a WebSocket");
    return c.body(null);
  });

  for (const scheme of ["accessToken", "companyKey", "operatorKey"]) {
    app.openAPIRegistry.registerComponent("securitySchemes", scheme, { type: "http", scheme: "bearer" });
  }
  const about = { openapi: "3.1.0", info: { title: "Business Partner Messaging", version: "1" } };
  app.route("/", healthRoutes);
  app.route(
    "/",
    referenceRoutes(() => app.getOpenAPI31Document(about)),
  );
  app.route("/", webAppRoutes(publicUrl));

  app.notFound((c) => answerError(notFound("Route"), c));
  app.onError(answerError);
  return app;
}
