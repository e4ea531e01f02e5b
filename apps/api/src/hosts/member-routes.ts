import { createRoute } from "@hono/zod-openapi";
import { pageOf } from "@partners/contracts/common";
import { CardIdsInput, HostMember, HostMemberQuery, MemberChange } from "@partners/contracts/hosts";
import { answers, answersNothing, IdParam, requiredJson, router } from "../http/router";
import { asHost } from "./guard";
import { changeMember, getMember, listAllMembers, removeMembers } from "./members";

const tags = ["Host: members"];

export const hostMemberRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/host/members",
      tags,
      summary: "Your members' cards, with their teams and party kind",
      ...asHost,
      request: { query: HostMemberQuery },
      responses: answers(pageOf(HostMember)),
    }),
    async (c) => c.json(await listAllMembers(c.env, c.var.host.companyId, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/host/members/{id}",
      tags,
      summary: "One member",
      ...asHost,
      request: { params: IdParam },
      responses: answers(HostMember),
    }),
    async (c) => c.json(await getMember(c.env, c.var.host.companyId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "patch",
      path: "/host/members/{id}",
      tags,
      summary: "Set a member's party kind, staff badge or the end of their access",
      ...asHost,
      request: { params: IdParam, body: requiredJson(MemberChange) },
      responses: answers(HostMember),
    }),
    async (c) => c.json(await changeMember(c.env, c.var.host, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/host/members/{id}",
      tags,
      summary: "Remove a member from the company, at once and everywhere",
      ...asHost,
      request: { params: IdParam },
      responses: answersNothing,
    }),
    async (c) => {
      await removeMembers(c.env, c.var.host, [c.req.valid("param").id]);
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/members/remove",
      tags,
      summary: "Remove several members from the company",
      ...asHost,
      request: { body: requiredJson(CardIdsInput) },
      responses: answersNothing,
    }),
    async (c) => {
      await removeMembers(c.env, c.var.host, c.req.valid("json").cardIds);
      return c.body(null, 204);
    },
  );
