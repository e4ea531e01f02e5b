import { SignInInput } from "@partners/contracts/accounts";
import type { Company } from "@partners/contracts/companies";
import { http, HttpResponse } from "msw";
import { createBus } from "./bus";

const refuse = (status: number, code: string, message: string) =>
  HttpResponse.json({ error: { code, message } }, { status });
const done = () => new HttpResponse(null, { status: 204 });
export const page = (items: unknown[]) => HttpResponse.json({ items, nextCursor: null });

/** A server in memory: users, opaque tokens, companies and an event bus. Other lists are empty until a test serves them. */
export function createStandIn() {
  const passwords = new Map<string, string>();
  const accessTokens = new Set<string>();
  const refreshTokens = new Map<string, string>();
  let serial = 0;

  const world = {
    passwords,
    accessTokens,
    refreshTokens,
    companies: [] as Company[],
    online: true,
    /** Every request that was tried, as "POST /auth/login". */
    requests: [] as string[],
    bus: createBus((token): boolean => world.online && accessTokens.has(token)),
  };

  function issue(email: string) {
    const tokens = { accessToken: `access-${++serial}`, refreshToken: `refresh-${serial}` };
    accessTokens.add(tokens.accessToken);
    refreshTokens.set(tokens.refreshToken, email);
    const id = email.replace(/\W/g, "-");
    return HttpResponse.json({
      ...tokens,
      expiresIn: 900,
      user: { id, authUid: id, email, createdAt: new Date().toISOString() },
    });
  }

  const gate = http.all("*", ({ request }) => {
    const { pathname } = new URL(request.url);
    world.requests.push(`${request.method} ${pathname}`);
    if (!world.online) return HttpResponse.error();
    const token = request.headers.get("authorization")?.replace("Bearer ", "");
    return token === undefined || accessTokens.has(token) ? undefined : refuse(401, "unauthorized", "Sign in again");
  });

  const routes = [
    http.post("*/auth/signup", async ({ request }) => {
      const { email, password } = SignInInput.parse(await request.json());
      passwords.set(email, password);
      return issue(email);
    }),
    http.post("*/auth/login", async ({ request }) => {
      const { email, password } = SignInInput.parse(await request.json());
      return passwords.get(email) === password
        ? issue(email)
        : refuse(401, "wrong_password", "Wrong e-mail or password");
    }),
    http.post<never, { refreshToken: string }>("*/auth/refresh", async ({ request }) => {
      const email = refreshTokens.get((await request.json()).refreshToken);
      return email ? issue(email) : refuse(401, "unauthorized", "Sign in again");
    }),
    http.post<never, { refreshToken: string }>("*/auth/logout", async ({ request }) => {
      const email = refreshTokens.get((await request.json()).refreshToken);
      for (const [token, owner] of refreshTokens) if (owner === email) refreshTokens.delete(token);
      return done();
    }),
    http.get("*/companies", () => page(world.companies)),
    http.get("*", () => page([])),
  ];

  return Object.assign(world, { gate, routes });
}
