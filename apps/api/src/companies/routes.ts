import { createRoute } from "@hono/zod-openapi";
import { pageOf, PageQuery } from "@partners/contracts/common";
import { Company, MembershipInput } from "@partners/contracts/companies";
import { limits } from "@partners/contracts/limits";
import { Team } from "@partners/contracts/teams";
import { asPerson } from "../accounts/guard";
import { answers, answersNothing, IdParam, requiredJson, router } from "../http/router";
import { isInTeam, ownCard } from "../memberships/access";
import { listTeams } from "../teams/listing";
import { teams } from "../teams/schema";
import { getCompany, listCompanies } from "./home";
import { changeMembership, leaveCompany } from "./service";

const tags = ["Companies"];

export const companyRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/companies",
      tags,
      summary: "Your companies, each with your card and unread count",
      ...asPerson,
      request: { query: PageQuery.extend({ limit: PageQuery.shape.limit.unwrap().default(limits.pageMax) }) },
      responses: answers(pageOf(Company)),
    }),
    async (c) => c.json(await listCompanies(c.env, c.var.userId, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/companies/{id}",
      tags,
      summary: "One of your companies",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Company),
    }),
    async (c) => c.json(await getCompany(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/companies/{id}/teams",
      tags,
      summary: "Your teams in a company",
      ...asPerson,
      request: { params: IdParam, query: PageQuery },
      responses: answers(pageOf(Team)),
    }),
    async (c) => {
      const card = await ownCard(c.env, c.var.userId, c.req.valid("param").id);
      return c.json(await listTeams(c.env, card.companyId, c.req.valid("query"), isInTeam(card.id, teams.id)), 200);
    },
  )
  .openapi(
    createRoute({
      method: "patch",
      path: "/companies/{id}/membership",
      tags,
      summary: "Mute a company, or turn its meeting mail off",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(MembershipInput) },
      responses: answers(Company),
    }),
    async (c) => c.json(await changeMembership(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/companies/{id}/membership",
      tags,
      summary: "Leave a company",
      ...asPerson,
      request: { params: IdParam },
      responses: answersNothing,
    }),
    async (c) => {
      await leaveCompany(c.env, c.var.userId, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );
