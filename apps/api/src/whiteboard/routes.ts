import { createRoute } from "@hono/zod-openapi";
import { pageOf, PageQuery } from "@partners/contracts/common";
import { Stroke } from "@partners/contracts/whiteboard";
import { asPerson } from "../accounts/guard";
import { answers, IdParam, router } from "../http/router";
import { listStrokes } from "./service";

const tags = ["Meetings"];

export const whiteboardRoutes = router().openapi(
  createRoute({
    method: "get",
    path: "/meetings/{id}/strokes",
    tags,
    summary: "The whiteboard's strokes since its last clear, in the order of painting",
    ...asPerson,
    request: { params: IdParam, query: PageQuery },
    responses: answers(pageOf(Stroke)),
  }),
  async (c) => c.json(await listStrokes(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("query")), 200),
);
