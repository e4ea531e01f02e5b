import { expect, mock, test } from "bun:test";
import { Refusal, Unreachable } from "@partners/client/errors";
import { allPages, createApi, unwrap } from "@partners/client/http";
import { Socket } from "@partners/client/socket";
import { TokenKeeper } from "@partners/client/tokens";
import { Company } from "@partners/contracts/companies";
import { createCompany, signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";

const HOUR = 60 * 60 * 1000;
const server = await serverForFile();

function clientOf(person, userId = person.id) {
  const onEnded = mock();
  const save = mock(async (token) => {
    person.refreshToken = token;
  });
  const store = { load: async () => person.refreshToken, save };
  const tokens = new TokenKeeper({ api: createApi(server.url), userId, store, onEnded });
  const api = createApi(server.url, { auth: tokens });
  return {
    tokens,
    onEnded,
    save,
    companies: () => allPages((query) => api.companies.$get({ query: { ...query, limit: "2" } }), Company),
  };
}

const failure = (promise) =>
  promise.then(
    () => undefined,
    (error) => error,
  );
const next = (socket, type) => new Promise((resolve) => socket.on(type, resolve));

test("a refusal carries its status and field messages", async () => {
  const error = await failure(
    unwrap(createApi(server.url).auth.signup.$post({ json: { email: "abc@", password: "long enough" } })),
  );
  expect(error).toBeInstanceOf(Refusal);
  expect(Object.keys(error.fields)).toEqual(["email"]);
});

test.each([
  ["a 5xx", () => new Response("", { status: 503 })],
  ["a hotel's log-in page", () => new Response("<html>")],
  ["a proxy's own 401", () => new Response("<html>", { status: 401 })],
  ["a payload of the wrong shape", () => Response.json({ items: [{ id: 1 }] })],
  ["no answer in time", () => new Promise(() => {})],
])("%s counts as unreachable", async (_name, answer) => {
  const other = Bun.serve({ hostname: "127.0.0.1", port: 0, fetch: answer });
  const api = createApi(other.url.origin, { timeoutMs: 200 });
  expect(await failure(allPages((query) => api.companies.$get({ query }), Company))).toBeInstanceOf(Unreachable);
  void other.stop(true);
});

test("every page is fetched, and an expired token is renewed once for all who wait", async () => {
  const person = await signUp(server);
  for (const name of ["A", "B", "C"]) {
    const host = await createCompany(server, name);
    await host.admit(person, [await host.team("Team")], { displayName: "Mei" });
  }
  const client = clientOf(person);
  await client.companies();
  await server.advance(24 * HOUR);
  const lists = await Promise.all([client.companies(), client.companies(), client.companies()]);
  expect(lists.map((list) => list.length)).toEqual([3, 3, 3]);
  expect(client.save).toHaveBeenCalledTimes(2);
});

test("only a rejected refresh ends the sign-in, never a server that is down", async () => {
  const person = await signUp(server);
  const client = clientOf(person);
  await server.restart(async () => expect(await failure(client.companies())).toBeInstanceOf(Unreachable));
  expect(await client.companies()).toEqual([]);
  expect(client.onEnded).not.toHaveBeenCalled();

  await person.post("/auth/logout", { refreshToken: person.refreshToken });
  expect(await failure(client.companies())).toMatchObject({ status: 401 });
  expect(client.onEnded).toHaveBeenCalledTimes(1);
});

test("a refresh that answers for somebody else ends the sign-in", async () => {
  const client = clientOf(await signUp(server), "the-person-before");
  expect(await failure(client.companies())).toMatchObject({ status: 401 });
  expect(client.onEnded).toHaveBeenCalledTimes(1);
});

test("the socket comes back after a restart, sends nothing meanwhile, and knows the server's time", async () => {
  const { tokens } = clientOf(await signUp(server));
  await server.advance(HOUR);
  const socket = new Socket({ server: server.url, token: () => tokens.accessToken() });
  socket.start();
  await next(socket, "ready");
  expect(Math.abs(socket.now() - server.now().getTime())).toBeLessThan(HOUR / 60);

  const dropped = new Promise((resolve) => socket.onDrop(resolve));
  const back = next(socket, "ready");
  await server.restart(async () => {
    await dropped;
    expect(socket.send({ type: "ping" })).toBe(false);
  });
  await back;
  expect(socket.send({ type: "ping" })).toBe(true);
  await next(socket, "pong");
  socket.stop();
});
