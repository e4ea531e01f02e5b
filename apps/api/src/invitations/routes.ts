import { createRoute } from "@hono/zod-openapi";
import { pageOf, PageQuery } from "@partners/contracts/common";
import { Invitation, RedeemInput } from "@partners/contracts/invitations";
import { asPerson } from "../accounts/guard";
import { answers, answersNothing, IdParam, requiredJson, router } from "../http/router";
import { accept, askForRenewal, decline, getReceived, hide, listReceived, redeem } from "./answering";

const tags = ["Invitations"];

export const invitationRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/invitations",
      tags,
      summary: "Your open and lately expired invitations, and accepted ones that still need a card",
      ...asPerson,
      request: { query: PageQuery },
      responses: answers(pageOf(Invitation)),
    }),
    async (c) => c.json(await listReceived(c.env, c.var.userId, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/invitations/redeem",
      tags,
      summary: "Look up a code or link. This spends nothing",
      ...asPerson,
      request: { body: requiredJson(RedeemInput) },
      responses: answers(Invitation),
    }),
    async (c) => c.json(await redeem(c.env, c.var.userId, c.req.valid("json").code, c.env.addressOf(c.req.raw)), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/invitations/{id}",
      tags,
      summary: "One of your invitations",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Invitation),
    }),
    async (c) => c.json(await getReceived(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/invitations/{id}/accept",
      tags,
      summary: "Accept. You are a member once you have saved a card",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Invitation),
    }),
    async (c) => c.json(await accept(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/invitations/{id}/decline",
      tags,
      summary: "Decline",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Invitation),
    }),
    async (c) => c.json(await decline(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/invitations/{id}/ask-renewal",
      tags,
      summary: "Ask the company to renew an expired invitation",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Invitation),
    }),
    async (c) => c.json(await askForRenewal(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/invitations/{id}",
      tags,
      summary: "Take an invitation off your list without answering it",
      ...asPerson,
      request: { params: IdParam },
      responses: answersNothing,
    }),
    async (c) => {
      await hide(c.env, c.var.userId, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );
