import { createRoute } from "@hono/zod-openapi";
import { pageOf } from "@partners/contracts/common";
import { NewWebhook, Webhook, WebhookInput } from "@partners/contracts/hosts";
import { asHost } from "../hosts/guard";
import { answers, answersNothing, IdParam, requiredJson, router } from "../http/router";
import { addWebhook, listWebhooks, removeWebhook } from "./service";

const tags = ["Host: webhooks"];

export const webhookRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/host/webhooks",
      tags,
      summary: "Your webhooks, each with how its last attempt went",
      ...asHost,
      responses: answers(pageOf(Webhook)),
    }),
    async (c) => c.json(await listWebhooks(c.env, c.var.host.companyId), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/webhooks",
      tags,
      summary: "Have events posted to a URL, signed as Standard Webhooks",
      ...asHost,
      request: { body: requiredJson(WebhookInput) },
      responses: answers(NewWebhook),
    }),
    async (c) => c.json(await addWebhook(c.env, c.var.host, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/host/webhooks/{id}",
      tags,
      summary: "Remove a webhook, with its undelivered events",
      ...asHost,
      request: { params: IdParam },
      responses: answersNothing,
    }),
    async (c) => {
      await removeWebhook(c.env, c.var.host, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );
