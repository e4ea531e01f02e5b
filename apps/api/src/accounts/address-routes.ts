import { createRoute } from "@hono/zod-openapi";
import { Account, Address, AddressInput, SignInAddressInput, VerifyInput } from "@partners/contracts/accounts";
import { answers, requiredJson, router } from "../http/router";
import { changeSignInAddress, readAccount, removeAddress, requestVerification, verifyAddress } from "./addresses";
import { asPerson } from "./guard";

const tags = ["Accounts"];

export const addressRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/account",
      tags,
      summary: "Your account and its e-mail addresses",
      ...asPerson,
      responses: answers(Account),
    }),
    async (c) => c.json(await readAccount(c.env, c.var.userId), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/account/addresses",
      tags,
      summary: "Mail a link that verifies an address",
      ...asPerson,
      request: { body: requiredJson(AddressInput) },
      responses: answers(Account),
    }),
    async (c) => c.json(await requestVerification(c.env, c.var.userId, c.req.valid("json").email), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/account/addresses/verify",
      tags,
      summary: "Spend a mailed link, as the account that asked for it",
      ...asPerson,
      request: { body: requiredJson(VerifyInput) },
      responses: answers(Address),
    }),
    async (c) => c.json(await verifyAddress(c.env, c.var.userId, c.req.valid("json").token), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/account/addresses/remove",
      tags,
      summary: "Give up an address other than the sign-in address",
      ...asPerson,
      request: { body: requiredJson(AddressInput) },
      responses: answers(Account),
    }),
    async (c) => c.json(await removeAddress(c.env, c.var.userId, c.req.valid("json").email), 200),
  )
  .openapi(
    createRoute({
      method: "put",
      path: "/account/email",
      tags,
      summary: "Sign in with another of your verified addresses from now on",
      ...asPerson,
      request: { body: requiredJson(SignInAddressInput) },
      responses: answers(Account),
    }),
    async (c) => c.json(await changeSignInAddress(c.env, c.var.userId, c.req.valid("json")), 200),
  );
