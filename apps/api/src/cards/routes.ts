import { createRoute } from "@hono/zod-openapi";
import { CardInput } from "@partners/contracts/card-input";
import { Member, MemberQuery, ProfileCard } from "@partners/contracts/cards";
import { pageOf } from "@partners/contracts/common";
import { limits } from "@partners/contracts/limits";
import { asPerson } from "../accounts/guard";
import { readBytes } from "../http/body-limits";
import { answers, bytesBody, IdParam, requiredJson, router } from "../http/router";
import { listMembers } from "./members";
import { saveCard, setPhoto } from "./service";

const tags = ["Cards"];

export const cardRoutes = router()
  .openapi(
    createRoute({
      method: "put",
      path: "/companies/{id}/card",
      tags,
      summary: "Save your card. The first one, after accepting an invitation, makes you a member",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(CardInput) },
      responses: answers(ProfileCard),
    }),
    async (c) => c.json(await saveCard(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "put",
      path: "/companies/{id}/card/photo",
      tags,
      summary: "Set your card's photo",
      ...asPerson,
      request: { params: IdParam, body: bytesBody("A JPEG, PNG or WebP of at most 5 MB") },
      responses: answers(ProfileCard),
    }),
    async (c) => {
      const bytes = await readBytes(c, "A photo", limits.photoBytes);
      return c.json(await setPhoto(c.env, c.var.userId, c.req.valid("param").id, bytes), 200);
    },
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/companies/{id}/card/photo",
      tags,
      summary: "Remove your card's photo",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(ProfileCard),
    }),
    async (c) => c.json(await setPhoto(c.env, c.var.userId, c.req.valid("param").id, null), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/companies/{id}/members",
      tags,
      summary: "The cards that share a team with you, by name",
      ...asPerson,
      request: { params: IdParam, query: MemberQuery },
      responses: answers(pageOf(Member)),
    }),
    async (c) => c.json(await listMembers(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("query")), 200),
  );
