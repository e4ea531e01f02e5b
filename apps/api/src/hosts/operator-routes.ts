import { createRoute } from "@hono/zod-openapi";
import { pageOf, PageQuery } from "@partners/contracts/common";
import { CompanyInput, CompanyProfile } from "@partners/contracts/companies";
import { KeyInput, NewCompany, NewCompanyKey } from "@partners/contracts/hosts";
import { answers, IdParam, requiredJson, router } from "../http/router";
import { createCompany, listAllCompanies, replaceLostKey } from "./company";
import { asOperator } from "./guard";

const tags = ["Operator"];

export const operatorRoutes = router()
  .openapi(
    createRoute({
      method: "post",
      path: "/operator/companies",
      tags,
      summary: "Create a company and its first key",
      ...asOperator,
      request: { body: requiredJson(CompanyInput) },
      responses: answers(NewCompany),
    }),
    async (c) => c.json(await createCompany(c.env, c.req.valid("json").name), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/operator/companies",
      tags,
      summary: "The companies on this server",
      ...asOperator,
      request: { query: PageQuery },
      responses: answers(pageOf(CompanyProfile)),
    }),
    async (c) => c.json(await listAllCompanies(c.env, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/operator/companies/{id}/keys",
      tags,
      summary: "Make a key for a company that has lost its own",
      ...asOperator,
      request: { params: IdParam, body: requiredJson(KeyInput) },
      responses: answers(NewCompanyKey),
    }),
    async (c) => c.json(await replaceLostKey(c.env, c.req.valid("param").id, c.req.valid("json").name), 200),
  );
