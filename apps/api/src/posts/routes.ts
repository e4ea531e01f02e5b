import { createRoute } from "@hono/zod-openapi";
import { pageOf, PageQuery } from "@partners/contracts/common";
import {
  Reply,
  ReplyChange,
  ReplyInput,
  Topic,
  TopicChange,
  TopicInput,
  TopicQuery,
  TopicReadInput,
} from "@partners/contracts/posts";
import { asPerson } from "../accounts/guard";
import { answers, answersNothing, IdParam, requiredJson, optionalJson, router } from "../http/router";
import { createReply, deleteReply, editReply, listReplies } from "./replies";
import { createTopic, deleteTopic, editTopic, getTopic, listTopics } from "./topics";
import { markRead } from "./unread";

const tags = ["Posts"];

export const postRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/companies/{id}/topics",
      tags,
      summary: "Topics of your teams in a company, by last activity",
      ...asPerson,
      request: { params: IdParam, query: TopicQuery },
      responses: answers(pageOf(Topic)),
    }),
    async (c) => c.json(await listTopics(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/teams/{id}/topics",
      tags,
      summary: "Start a topic",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(TopicInput) },
      responses: answers(Topic),
    }),
    async (c) => c.json(await createTopic(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/topics/{id}",
      tags,
      summary: "One topic",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Topic),
    }),
    async (c) => c.json(await getTopic(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "patch",
      path: "/topics/{id}",
      tags,
      summary: "Edit your topic",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(TopicChange) },
      responses: answers(Topic),
    }),
    async (c) => c.json(await editTopic(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/topics/{id}",
      tags,
      summary: "Delete your topic, leaving a placeholder",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Topic),
    }),
    async (c) => c.json(await deleteTopic(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/topics/{id}/replies",
      tags,
      summary: "A topic's replies, oldest first",
      ...asPerson,
      request: { params: IdParam, query: PageQuery },
      responses: answers(pageOf(Reply)),
    }),
    async (c) => c.json(await listReplies(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/topics/{id}/replies",
      tags,
      summary: "Reply",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(ReplyInput) },
      responses: answers(Reply),
    }),
    async (c) => c.json(await createReply(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "patch",
      path: "/replies/{id}",
      tags,
      summary: "Edit your reply",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(ReplyChange) },
      responses: answers(Reply),
    }),
    async (c) => c.json(await editReply(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/replies/{id}",
      tags,
      summary: "Delete your reply, leaving a placeholder",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Reply),
    }),
    async (c) => c.json(await deleteReply(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/topics/{id}/read",
      tags,
      summary: "Mark a topic as read",
      ...asPerson,
      request: { params: IdParam, body: optionalJson(TopicReadInput) },
      responses: answersNothing,
    }),
    async (c) => {
      await markRead(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json").seq);
      return c.body(null, 204);
    },
  );
