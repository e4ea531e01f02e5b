import { createRoute } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import * as z from "zod";
import { Refusal } from "../http/refusal";
import { answers, router } from "../http/router";

const PATIENCE_MS = 3000;

export const healthRoutes = router().openapi(
  createRoute({
    method: "get",
    path: "/health",
    tags: ["Operator"],
    summary: "Whether this server is ready. It answers 503 while it cannot reach the database",
    security: [],
    responses: answers(z.object({ status: z.literal("ok") })),
  }),
  async (c) => {
    const answered = c.env.db.execute(sql`select 1`).catch(() => undefined);
    if (!(await Promise.race([answered, Bun.sleep(PATIENCE_MS)])) || !c.env.hub.hearsOthers()) {
      throw new Refusal(503, "unavailable", "The server cannot reach its database");
    }
    return c.json({ status: "ok" as const }, 200);
  },
);
