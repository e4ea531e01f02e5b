import { expect, test } from "bun:test";
import { Caller } from "@partners/testkit/caller";
import { createCompany, signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";

const server = await serverForFile();
const anyone = new Caller(server.url);
const refresh = (refreshToken) => anyone.call("POST", "/auth/refresh", { refreshToken });
const home = (token) => new Caller(server.url, token).call("GET", "/companies");

test("an address is trimmed and case-insensitive, and is taken once", async () => {
  await anyone.post("/auth/signup", { email: " Mei@Example.COM ", password: "long enough" });
  const { user } = await anyone.post("/auth/login", { email: "mei@example.com", password: "long enough" });
  expect(user.email).toBe("mei@example.com");
  const again = await anyone.call("POST", "/auth/signup", { email: "MEI@example.com", password: "long enough" });
  expect([again.status, Object.keys(again.body.error.fields)]).toEqual([409, ["email"]]);
});

test("bad input names its fields", async () => {
  const { status, body } = await anyone.call("POST", "/auth/signup", { email: "abc@", password: "short" });
  expect([status, Object.keys(body.error.fields).sort()]).toEqual([400, ["email", "password"]]);
});

test("a wrong password and an unknown address get the same 401, and guessing is throttled", async () => {
  const { email, password } = await signUp(server);
  const wrong = await anyone.call("POST", "/auth/login", { email, password: "not this one" });
  const unknown = await anyone.call("POST", "/auth/login", { email: "nobody@example.com", password });
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
  for (let guess = 0; guess < 9; guess++) await anyone.call("POST", "/auth/login", { email, password: "still wrong" });
  const throttled = await anyone.call("POST", "/auth/login", { email, password });
  expect(throttled.status).toBe(429);
  expect(Number(throttled.headers.get("retry-after"))).toBeGreaterThan(0);
});

test("a refresh token survives a lost answer, and dies when its successor is used", async () => {
  const person = await signUp(server);
  const lost = await refresh(person.refreshToken);
  const second = await refresh(person.refreshToken);
  expect((await refresh(second.body.refreshToken)).status).toBe(200);
  expect((await refresh(person.refreshToken)).status).toBe(401);
  expect((await refresh(lost.body.refreshToken)).status).toBe(401);
});

test("an access token expires, and the refresh token renews it", async () => {
  const person = await signUp(server);
  expect((await home(person.token)).status).toBe(200);
  await server.advance(16 * 60_000);
  expect((await home(person.token)).status).toBe(401);
  expect((await home((await refresh(person.refreshToken)).body.accessToken)).status).toBe(200);
});

test("signing out ends that device's tokens and socket at once, and no other's", async () => {
  const phone = await signUp(server);
  const laptop = await phone.secondDevice();
  const socket = await phone.connect();
  await anyone.post("/auth/logout", { refreshToken: phone.refreshToken });
  expect(await socket.closed).toBe(4401);
  expect((await phone.call("GET", "/companies")).status).toBe(401);
  expect((await home(laptop.token)).status).toBe(200);
});

test("the web app's refresh token stays in an HttpOnly cookie that other sites cannot use", async () => {
  const { email, password } = await signUp(server);
  const signedIn = await anyone.call("POST", "/auth/login", { email, password, cookie: true });
  expect(signedIn.body.refreshToken).toBeUndefined();
  expect(signedIn.headers.get("set-cookie")).toMatch(/HttpOnly.*SameSite=Strict/);
  const cookie = signedIn.headers.get("set-cookie").split(";")[0];
  const from = (origin) => anyone.call("POST", "/auth/refresh", undefined, { cookie, origin });
  expect((await from("http://other.example")).status).toBe(403);
  const renewed = await from(server.url);
  expect([renewed.status, renewed.body.refreshToken]).toEqual([200, undefined]);
});

test("deleting the account removes every card and the sign-in", async () => {
  const company = await createCompany(server, "Alder");
  const team = await company.team("Launch");
  const [leaver, stayer] = [await company.member("Leaver", [team]), await company.member("Stayer", [team])];
  await leaver.delete("/account");
  expect((await stayer.list(`/companies/${company.id}/members`)).map((card) => card.displayName)).toEqual(["Stayer"]);
  expect((await anyone.call("POST", "/auth/login", { email: leaver.email, password: leaver.password })).status).toBe(
    401,
  );
  expect((await leaver.call("GET", "/companies")).status).toBe(401);
});

test("a refused frame gets an error, and the socket stays open", async () => {
  const socket = await (await signUp(server)).connect();
  for (const frame of ["{", "[]", { type: "nonsense" }, { type: "typing" }]) {
    socket.send(frame);
    expect((await socket.next("error")).error.code).toBe("invalid");
  }
  await socket.settle();
});

test("tokens and data outlive a restart, and the API describes itself", async () => {
  const person = await signUp(server);
  await server.restart();
  expect((await home(person.token)).status).toBe(200);
  expect(Object.keys((await anyone.get("/openapi.json")).paths)).toContain("/companies/{id}/card");
});
