import { createRoute } from "@hono/zod-openapi";
import { Id, pageOf, PageQuery } from "@partners/contracts/common";
import { CardIdsInput } from "@partners/contracts/hosts";
import { Team, TeamInput } from "@partners/contracts/teams";
import * as z from "zod";
import { asHost } from "../hosts/guard";
import { answers, answersNothing, IdParam, requiredJson, router } from "../http/router";
import { addTeamMembers, createTeam, deleteTeam, getTeam, removeTeamMembers, renameTeam } from "./hosting";
import { listTeams } from "./listing";

const tags = ["Host: teams"];

const Confirmation = z.object({ confirm: z.string().optional().describe("The team's exact name") });

export const hostTeamRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/host/teams",
      tags,
      summary: "Your teams, by name",
      ...asHost,
      request: { query: PageQuery },
      responses: answers(pageOf(Team)),
    }),
    async (c) => c.json(await listTeams(c.env, c.var.host.companyId, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/teams",
      tags,
      summary: "Create a team",
      ...asHost,
      request: { body: requiredJson(TeamInput) },
      responses: answers(Team),
    }),
    async (c) => c.json(await createTeam(c.env, c.var.host, c.req.valid("json").name), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/host/teams/{id}",
      tags,
      summary: "One team",
      ...asHost,
      request: { params: IdParam },
      responses: answers(Team),
    }),
    async (c) => c.json(await getTeam(c.env, c.var.host.companyId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "patch",
      path: "/host/teams/{id}",
      tags,
      summary: "Rename a team",
      ...asHost,
      request: { params: IdParam, body: requiredJson(TeamInput) },
      responses: answers(Team),
    }),
    async (c) => c.json(await renameTeam(c.env, c.var.host, c.req.valid("param").id, c.req.valid("json").name), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/host/teams/{id}",
      tags,
      summary: "Delete a team with its posts, channel, meetings and files",
      ...asHost,
      request: { params: IdParam, query: Confirmation },
      responses: answersNothing,
    }),
    async (c) => {
      await deleteTeam(c.env, c.var.host, c.req.valid("param").id, c.req.valid("query").confirm);
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/teams/{id}/members",
      tags,
      summary: "Add members of the company to a team",
      ...asHost,
      request: { params: IdParam, body: requiredJson(CardIdsInput) },
      responses: answers(Team),
    }),
    async (c) =>
      c.json(await addTeamMembers(c.env, c.var.host, c.req.valid("param").id, c.req.valid("json").cardIds), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/teams/{id}/members/remove",
      tags,
      summary: "Remove several members from a team",
      ...asHost,
      request: { params: IdParam, body: requiredJson(CardIdsInput) },
      responses: answers(Team),
    }),
    async (c) =>
      c.json(await removeTeamMembers(c.env, c.var.host, c.req.valid("param").id, c.req.valid("json").cardIds), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/host/teams/{id}/members/{cardId}",
      tags,
      summary: "Remove a member from a team",
      ...asHost,
      request: { params: IdParam.extend({ cardId: Id }) },
      responses: answers(Team),
    }),
    async (c) =>
      c.json(await removeTeamMembers(c.env, c.var.host, c.req.valid("param").id, [c.req.valid("param").cardId]), 200),
  );
