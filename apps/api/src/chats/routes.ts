import { createRoute } from "@hono/zod-openapi";
import { Channel, DirectChannelInput, HistoryQuery, Message, ReadMark } from "@partners/contracts/chats";
import { pageOf, PageQuery } from "@partners/contracts/common";
import { asPerson } from "../accounts/guard";
import { answers, IdParam, requiredJson, router } from "../http/router";
import { listChannels, openDirectChannel } from "./channels";
import { deleteMessage, listMessages } from "./history";
import { listReadMarks } from "./marks";

const tags = ["Chats"];

export const chatRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/companies/{id}/channels",
      tags,
      summary: "Your team channels and direct chats",
      ...asPerson,
      request: { params: IdParam, query: PageQuery },
      responses: answers(pageOf(Channel)),
    }),
    async (c) => c.json(await listChannels(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/companies/{id}/channels",
      tags,
      summary: "Open the direct chat with a card that shares a team with you",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(DirectChannelInput) },
      responses: answers(Channel),
    }),
    async (c) =>
      c.json(await openDirectChannel(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json").cardId), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/channels/{id}/messages",
      tags,
      summary: "A channel's messages, newest first",
      ...asPerson,
      request: { params: IdParam, query: HistoryQuery },
      responses: answers(pageOf(Message)),
    }),
    async (c) => c.json(await listMessages(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/channels/{id}/reads",
      tags,
      summary: "How far a channel's members have read, furthest first",
      ...asPerson,
      request: { params: IdParam, query: PageQuery },
      responses: answers(pageOf(ReadMark)),
    }),
    async (c) => c.json(await listReadMarks(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/messages/{id}",
      tags,
      summary: "Delete your message, leaving a placeholder",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Message),
    }),
    async (c) => c.json(await deleteMessage(c.env, c.var.userId, c.req.valid("param").id), 200),
  );
