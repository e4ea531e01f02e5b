import { createRoute } from "@hono/zod-openapi";
import { CompanyInput, CompanyProfile } from "@partners/contracts/companies";
import { Team, TeamInput } from "@partners/contracts/teams";
import * as z from "zod";
import { companies } from "../companies/schema";
import { companyProfileView } from "../companies/views";
import { only } from "../db/columns";
import { transact } from "../db/work";
import { conflict, found } from "../http/refusal";
import { answers, answersNothing, IdParam, jsonBody, router } from "../http/router";
import { endMemberships } from "../memberships/service";
import { digest, newSecret } from "../secrets";
import { createTeams } from "../teams/service";
import { asHost, asOperator } from "./guard";
import { companyKeys } from "./schema";

export const hostRoutes = router()
  .openapi(
    createRoute({
      method: "post",
      path: "/operator/companies",
      ...asOperator,
      request: { body: jsonBody(CompanyInput) },
      responses: answers(z.object({ company: CompanyProfile, apiKey: z.string() })),
    }),
    async (c) => {
      const apiKey = newSecret();
      const company = await transact(c.env, async ({ db, now }) => {
        const row = only(
          await db
            .insert(companies)
            .values({ ...c.req.valid("json"), createdAt: now })
            .returning(),
        );
        await db.insert(companyKeys).values({ companyId: row.id, hash: digest(apiKey), createdAt: now });
        return row;
      });
      return c.json({ company: companyProfileView(c.env, company), apiKey }, 200);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/teams",
      ...asHost,
      request: { body: jsonBody(TeamInput) },
      responses: answers(Team),
    }),
    async (c) => {
      const [team] = await transact(c.env, (work) => createTeams(work, c.var.companyId, [c.req.valid("json").name]));
      if (!team) throw conflict("name_taken", "A team with this name exists");
      return c.json({ id: team.id, companyId: team.companyId, name: team.name, memberIds: [] }, 200);
    },
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/host/members/{id}",
      ...asHost,
      request: { params: IdParam },
      responses: answersNothing,
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      found((await transact(c.env, (work) => endMemberships(work, c.var.companyId, [id], "removed")))[0], "Member");
      return c.body(null, 204);
    },
  );
