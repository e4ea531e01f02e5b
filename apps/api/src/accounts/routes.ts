import { createRoute } from "@hono/zod-openapi";
import { RefreshInput, SignInInput, SignUpInput, Tokens } from "@partners/contracts/accounts";
import { answers, answersNothing, requiredJson, optionalJson, router } from "../http/router";
import { signedOut } from "./access-tokens";
import { asPerson } from "./guard";
import { forgetRefreshCookie, handOver, refreshCookie } from "./refresh-cookie";
import { deleteAccount, signIn, signUp } from "./service";
import { refreshSession, signOut } from "./sessions";

const tags = ["Accounts"];

export const accountRoutes = router()
  .openapi(
    createRoute({
      method: "post",
      path: "/auth/signup",
      tags,
      summary: "Create an account and sign in",
      security: [],
      request: { body: requiredJson(SignUpInput) },
      responses: answers(Tokens),
    }),
    async (c) => {
      const input = c.req.valid("json");
      return c.json(handOver(c, await signUp(c.env, input, c.env.addressOf(c.req.raw)), input.cookie), 200);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/auth/login",
      tags,
      summary: "Sign in",
      security: [],
      request: { body: requiredJson(SignInInput) },
      responses: answers(Tokens),
    }),
    async (c) => {
      const input = c.req.valid("json");
      return c.json(handOver(c, await signIn(c.env, input, c.env.addressOf(c.req.raw)), input.cookie), 200);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/auth/refresh",
      tags,
      summary: "Get new tokens. The old refresh token stays good until its successor is used",
      security: [],
      request: { body: optionalJson(RefreshInput) },
      responses: answers(Tokens),
    }),
    async (c) => {
      const given = c.req.valid("json").refreshToken;
      const token = given ?? refreshCookie(c);
      if (!token) throw signedOut();
      return c.json(handOver(c, await refreshSession(c.env, token), given === undefined), 200);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/auth/logout",
      tags,
      summary: "End the session of a refresh token",
      security: [],
      request: { body: optionalJson(RefreshInput) },
      responses: answersNothing,
    }),
    async (c) => {
      const given = c.req.valid("json").refreshToken;
      const token = given ?? refreshCookie(c);
      if (token) await signOut(c.env, token);
      if (given === undefined) forgetRefreshCookie(c);
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/account",
      tags,
      summary: "Delete the account with all of its cards",
      ...asPerson,
      responses: answersNothing,
    }),
    async (c) => {
      await deleteAccount(c.env, c.var.userId);
      return c.body(null, 204);
    },
  );
