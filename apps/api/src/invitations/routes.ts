import { createRoute } from "@hono/zod-openapi";
import { Id } from "@partners/contracts/common";
import { and, eq, isNull } from "drizzle-orm";
import { customAlphabet } from "nanoid";
import * as z from "zod";
import { asPerson } from "../accounts/guard";
import { only } from "../db/columns";
import { asHost } from "../hosts/guard";
import { found } from "../http/refusal";
import { answers, IdParam, jsonBody, router } from "../http/router";
import { invitations } from "./schema";

const newCode = customAlphabet("ABCDEFGHJKLMNPQRSTUVWXYZ23456789", 8);
const Invitation = z.object({ id: Id, code: z.string(), companyId: Id });
const view = { id: invitations.id, code: invitations.code, companyId: invitations.companyId };

export const invitationRoutes = router()
  .openapi(
    createRoute({
      method: "post",
      path: "/host/invitations",
      ...asHost,
      request: { body: jsonBody(z.object({ teamIds: z.array(Id), staff: z.boolean().optional() })) },
      responses: answers(Invitation),
    }),
    async (c) => {
      const values = { ...c.req.valid("json"), companyId: c.var.companyId, code: newCode() };
      return c.json(only(await c.env.db.insert(invitations).values(values).returning(view)), 200);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/invitations/redeem",
      ...asPerson,
      request: { body: jsonBody(z.object({ code: Id })) },
      responses: answers(Invitation),
    }),
    async (c) => {
      const [row] = await c.env.db
        .select(view)
        .from(invitations)
        .where(eq(invitations.code, c.req.valid("json").code));
      return c.json(found(row, "Invitation"), 200);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/invitations/{id}/accept",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Invitation),
    }),
    async (c) => {
      const [row] = await c.env.db
        .update(invitations)
        .set({ acceptedBy: c.var.userId })
        .where(and(eq(invitations.id, c.req.valid("param").id), isNull(invitations.acceptedBy)))
        .returning(view);
      return c.json(found(row, "Invitation"), 200);
    },
  );
