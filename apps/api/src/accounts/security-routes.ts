import { createRoute } from "@hono/zod-openapi";
import { AddressInput, Device, PasswordChangeInput, PasswordResetInput, ResetLink } from "@partners/contracts/accounts";
import { pageOf, PageQuery } from "@partners/contracts/common";
import { asOperator } from "../hosts/guard";
import { answers, answersNothing, IdParam, requiredJson, router } from "../http/router";
import { listDevices, signOutDevice, signOutOtherDevices } from "./devices";
import { asPerson } from "./guard";
import { changePassword, issueResetLink, mailResetLink, resetPassword } from "./password-changes";

const tags = ["Accounts"];

export const securityRoutes = router()
  .openapi(
    createRoute({
      method: "put",
      path: "/account/password",
      tags,
      summary: "Change the password, and sign out every other device",
      ...asPerson,
      request: { body: requiredJson(PasswordChangeInput) },
      responses: answersNothing,
    }),
    async (c) => {
      await changePassword(c.env, c.var, c.req.valid("json"));
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/auth/forgot",
      tags,
      summary: "Mail a reset link, if an account signs in with this address",
      security: [],
      request: { body: requiredJson(AddressInput) },
      responses: answersNothing,
    }),
    async (c) => {
      await mailResetLink(c.env, c.req.valid("json").email, c.env.addressOf(c.req.raw));
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/auth/reset",
      tags,
      summary: "Choose a new password with a reset link, and sign out every device",
      security: [],
      request: { body: requiredJson(PasswordResetInput) },
      responses: answersNothing,
    }),
    async (c) => {
      await resetPassword(c.env, c.req.valid("json"));
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/operator/password-resets",
      tags,
      summary: "Issue a reset link for a person who cannot receive mail",
      ...asOperator,
      request: { body: requiredJson(AddressInput) },
      responses: answers(ResetLink),
    }),
    async (c) => c.json(await issueResetLink(c.env, c.req.valid("json").email), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/account/devices",
      tags,
      summary: "The devices that are signed in, newest first",
      ...asPerson,
      request: { query: PageQuery },
      responses: answers(pageOf(Device)),
    }),
    async (c) => c.json(await listDevices(c.env, c.var, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/account/devices",
      tags,
      summary: "Sign out every other device",
      ...asPerson,
      responses: answersNothing,
    }),
    async (c) => {
      await signOutOtherDevices(c.env, c.var);
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/account/devices/{id}",
      tags,
      summary: "Sign out one device",
      ...asPerson,
      request: { params: IdParam },
      responses: answersNothing,
    }),
    async (c) => {
      await signOutDevice(c.env, c.var.userId, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );
