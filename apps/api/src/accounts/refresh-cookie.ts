import type { Tokens } from "@partners/contracts/accounts";
import type { Context } from "hono";
import { deleteCookie, getCookie, setCookie } from "hono/cookie";
import type { CookieOptions } from "hono/utils/cookie";
import { requireOwnOrigin } from "../http/origin";
import type { Routing } from "../http/router";
import { SESSION_IDLE_SECONDS, type IssuedTokens } from "./sessions";

function cookieOf(c: Context<Routing>): { name: string; options: CookieOptions } {
  const { protocol, port } = new URL(c.env.publicUrl);
  const secure = protocol === "https:";
  return {
    // Cookies ignore ports, and servers on one host must not replace each other's.
    name: `${secure ? "__Host-" : ""}refresh${port}`,
    options: { httpOnly: true, sameSite: "Strict", secure, path: "/" },
  };
}

/** SameSite lets other ports and sibling subdomains through, so the origin is checked as well. */
export function refreshCookie(c: Context<Routing>): string | undefined {
  const token = getCookie(c, cookieOf(c).name);
  if (token) requireOwnOrigin(c);
  return token;
}

export function handOver(c: Context<Routing>, tokens: IssuedTokens, inCookie: boolean | undefined): Tokens {
  if (!inCookie) return tokens;
  requireOwnOrigin(c);
  const { refreshToken, ...rest } = tokens;
  const { name, options } = cookieOf(c);
  setCookie(c, name, refreshToken, { ...options, maxAge: SESSION_IDLE_SECONDS });
  return rest;
}

export function forgetRefreshCookie(c: Context<Routing>): void {
  const { name, options } = cookieOf(c);
  deleteCookie(c, name, options);
}
