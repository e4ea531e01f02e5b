import { createRoute } from "@hono/zod-openapi";
import { pageOf } from "@partners/contracts/common";
import {
  ExpiryInput,
  HostInvitation,
  HostInvitationQuery,
  ImportInput,
  ImportReport,
  InvitationInput,
  invitationLimits,
} from "@partners/contracts/host-invitations";
import { asHost } from "../hosts/guard";
import { limitBody } from "../http/body-limits";
import { answers, answersFile, IdParam, requiredJson, optionalJson, router } from "../http/router";
import { importList } from "./importing";
import { createInvitation } from "./issuing";
import { extend, getIssued, listIssued, reissue, resend, withdraw } from "./managing";

const tags = ["Host: invitations"];

const idempotencyKey = {
  name: "Idempotency-Key",
  in: "header",
  schema: { type: "string" },
  description: "A repeat of the request with the same key answers with the first invitation",
} as const;

export const hostInvitationRoutes = router()
  .openapi(
    createRoute({
      method: "post",
      path: "/host/invitations",
      tags,
      summary: "Invite somebody to teams",
      ...asHost,
      parameters: [idempotencyKey],
      request: { body: requiredJson(InvitationInput) },
      responses: answers(HostInvitation),
    }),
    async (c) =>
      c.json(await createInvitation(c.env, c.var.host, c.req.valid("json"), c.req.header("idempotency-key")), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/invitations/import",
      tags,
      summary: "Invite a list: all of it or, if a row is bad, none. Safe to repeat",
      security: asHost.security,
      middleware: [asHost.middleware, limitBody("A list", invitationLimits.importBytes)] as const,
      request: { body: requiredJson(ImportInput) },
      responses: answers(ImportReport),
    }),
    async (c) => c.json(await importList(c.env, c.var.host, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/host/invitations",
      tags,
      summary: "Your invitations, newest first",
      ...asHost,
      request: { query: HostInvitationQuery },
      responses: answers(pageOf(HostInvitation)),
    }),
    async (c) => c.json(await listIssued(c.env, c.var.host.companyId, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/host/invitations/{id}",
      tags,
      summary: "One invitation",
      ...asHost,
      request: { params: IdParam },
      responses: answers(HostInvitation),
    }),
    async (c) => c.json(await getIssued(c.env, c.var.host.companyId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/invitations/{id}/withdraw",
      tags,
      summary: "Withdraw an invitation that has not yet made a member",
      ...asHost,
      request: { params: IdParam },
      responses: answers(HostInvitation),
    }),
    async (c) => c.json(await withdraw(c.env, c.var.host, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/invitations/{id}/reissue",
      tags,
      summary: "Give an invitation a new code and term, and kill the old code",
      ...asHost,
      request: { params: IdParam, body: optionalJson(ExpiryInput) },
      responses: answers(HostInvitation),
    }),
    async (c) => c.json(await reissue(c.env, c.var.host, c.req.valid("param").id, c.req.valid("json").expiresAt), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/invitations/{id}/extend",
      tags,
      summary: "Give an unanswered invitation a new term, with the same code",
      ...asHost,
      request: { params: IdParam, body: optionalJson(ExpiryInput) },
      responses: answers(HostInvitation),
    }),
    async (c) => c.json(await extend(c.env, c.var.host, c.req.valid("param").id, c.req.valid("json").expiresAt), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/host/invitations/{id}/resend",
      tags,
      summary: "Mail an open invitation again",
      ...asHost,
      request: { params: IdParam },
      responses: answers(HostInvitation),
    }),
    async (c) => c.json(await resend(c.env, c.var.host, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/host/invitations/{id}/qr.png",
      tags,
      summary: "The invitation's link as a QR code",
      ...asHost,
      request: { params: IdParam },
      responses: answersFile("A PNG"),
    }),
    async (c) => {
      const { link } = await getIssued(c.env, c.var.host.companyId, c.req.valid("param").id);
      const { toBuffer } = await import("qrcode");
      return new Response(new Uint8Array(await toBuffer(link, { scale: 12 })), {
        headers: { "Content-Type": "image/png" },
      });
    },
  );
