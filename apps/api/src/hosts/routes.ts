import { createRoute } from "@hono/zod-openapi";
import { pageOf } from "@partners/contracts/common";
import { CompanyInput, CompanyProfile } from "@partners/contracts/companies";
import { CompanyKey, KeyInput, NewCompanyKey } from "@partners/contracts/hosts";
import { limits } from "@partners/contracts/limits";
import { readBytes } from "../http/body-limits";
import { answers, answersNothing, bytesBody, IdParam, requiredJson, router } from "../http/router";
import { getProfile, renameCompany, setLogo } from "./company";
import { asHost } from "./guard";
import { createKey, listKeys, revokeKey, rotateKey } from "./keys";

const tags = ["Host: company and keys"];

export const hostRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/host/company",
      tags,
      summary: "Your company",
      ...asHost,
      responses: answers(CompanyProfile),
    }),
    async (c) => c.json(await getProfile(c.env, c.var.host.companyId), 200),
  )
  .openapi(
    createRoute({
      method: "patch",
      path: "/host/company",
      tags,
      summary: "Rename your company",
      ...asHost,
      request: { body: requiredJson(CompanyInput) },
      responses: answers(CompanyProfile),
    }),
    async (c) => c.json(await renameCompany(c.env, c.var.host, c.req.valid("json").name), 200),
  )
  .openapi(
    createRoute({
      method: "put",
      path: "/host/company/logo",
      tags,
      summary: "Set the logo",
      ...asHost,
      request: { body: bytesBody("A JPEG, PNG or WebP") },
      responses: answers(CompanyProfile),
    }),
    async (c) => c.json(await setLogo(c.env, c.var.host, await readBytes(c, "A logo", limits.photoBytes)), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/host/company/logo",
      tags,
      summary: "Remove the logo",
      ...asHost,
      responses: answers(CompanyProfile),
    }),
    async (c) => c.json(await setLogo(c.env, c.var.host, null), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/host/keys",
      tags,
      summary: "Your keys",
      ...asHost,
      responses: answers(pageOf(CompanyKey)),
    }),
    async (c) => c.json(await listKeys(c.env, c.var.host.companyId), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/keys",
      tags,
      summary: "Make another key",
      ...asHost,
      request: { body: requiredJson(KeyInput) },
      responses: answers(NewCompanyKey),
    }),
    async (c) => c.json(await createKey(c.env, c.var.host, c.req.valid("json").name), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/keys/{id}/rotate",
      tags,
      summary: "Replace a key. The old one stops working at once",
      ...asHost,
      request: { params: IdParam },
      responses: answers(NewCompanyKey),
    }),
    async (c) => c.json(await rotateKey(c.env, c.var.host, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/host/keys/{id}",
      tags,
      summary: "Revoke a key, unless it is the last",
      ...asHost,
      request: { params: IdParam },
      responses: answersNothing,
    }),
    async (c) => {
      await revokeKey(c.env, c.var.host, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );
