import { expect, test } from "bun:test";
import { Caller } from "@partners/testkit/caller";
import { mailTo } from "@partners/testkit/mail";
import { mailedToken } from "@partners/testkit/mailed-links";
import { createCompany, signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";

const HOUR = 60 * 60 * 1000;
const server = await serverForFile();
const anyone = new Caller(server.url);
const operator = new Caller(server.url, server.operatorKey);
const newAddress = () => `${crypto.randomUUID()}@work.example`;
const signIn = async (email, password) => (await anyone.call("POST", "/auth/login", { email, password })).status;
const spend = (person, token) => person.call("POST", "/account/addresses/verify", { token });
const reset = (token, newPassword) => anyone.call("POST", "/auth/reset", { token, newPassword });
const operatorToken = async (email) =>
  (await operator.post("/operator/password-resets", { email })).link.split("/").pop();

async function askToVerify(person, email) {
  await person.post("/account/addresses", { email });
  return mailedToken(server, email, "verify");
}

test("verifying an address brings its waiting invitation, live, and removing it takes that away", async () => {
  const [person, host, email] = [await signUp(server), await createCompany(server, "Acme"), newAddress()];
  const { id } = await host.invite([await host.team("Buyers")], { email });
  const token = await askToVerify(person, email);
  expect((await person.get("/account")).addresses).toEqual([
    { email: person.email, verified: false, linkSent: false },
    { email, verified: false, linkSent: true },
  ]);
  expect(await person.list("/invitations")).toEqual([]);

  const socket = await person.connect();
  expect((await spend(person, token)).body).toEqual({ email, verified: true, linkSent: false });
  await socket.next("invitations.changed");
  expect(await person.list("/invitations")).toMatchObject([{ id }]);

  expect((await person.post("/account/addresses/remove", { email })).addresses).toHaveLength(1);
  expect(await person.list("/invitations")).toEqual([]);
});

test("a verification link works once, only for the account that asked, and no GET spends it", async () => {
  const [asker, other] = [await signUp(server), await signUp(server)];
  const token = await askToVerify(asker, newAddress());
  await anyone.call("GET", `/app/verify/${token}`);
  expect([(await spend(anyone, token)).status, (await spend(other, token)).status]).toEqual([401, 404]);
  expect((await reset(token, "not for this")).status).toBe(404);
  const both = await Promise.all([spend(asker, token), spend(asker, token)]);
  expect(both.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 404]);
});

test("one account cannot flood a mailbox", async () => {
  const [person, email] = [await signUp(server), newAddress()];
  for (let sent = 0; sent < 10; sent++) await person.post("/account/addresses", { email });
  expect((await person.call("POST", "/account/addresses", { email })).status).toBe(429);
});

test("the sign-in address changes to a verified one, with the password, and old reset links die", async () => {
  const [person, email] = [await signUp(server), newAddress()];
  const change = (password) => person.call("PUT", "/account/email", { email, password });
  const token = await askToVerify(person, email);
  expect((await change(person.password)).body.error.fields).toEqual({ email: "Verify this address first" });
  await spend(person, token);
  expect(Object.keys((await change("a guess")).body.error.fields)).toEqual(["password"]);
  const oldLink = await operatorToken(person.email);

  expect((await change(person.password)).body.email).toBe(email);
  expect([await signIn(email, person.password), await signIn(person.email, person.password)]).toEqual([200, 401]);
  expect((await reset(oldLink, "too late now")).status).toBe(404);
  expect((await person.call("POST", "/account/addresses/remove", { email })).status).toBe(409);
});

test("an address that another account signs in with cannot become the sign-in address", async () => {
  const [person, { email }] = [await signUp(server), await signUp(server)];
  await spend(person, await askToVerify(person, email));
  expect((await person.call("PUT", "/account/email", { email, password: person.password })).status).toBe(409);
});

test("a mailed reset works once and ends every session; an unknown address gets the same answer", async () => {
  const person = await signUp(server);
  const forgot = async (email) => (await anyone.call("POST", "/auth/forgot", { email })).status;
  expect([await forgot(person.email), await forgot(newAddress())]).toEqual([204, 204]);
  const token = await mailedToken(server, person.email, "reset");
  expect((await reset(token, "short")).status).toBe(400);
  expect((await reset(token, "password")).body.error.fields.newPassword).toContain("too common");

  const passwords = ["first choice", "second choice"];
  const answers = await Promise.all(passwords.map((password) => reset(token, password)));
  const winner = answers.findIndex(({ status }) => status === 204);
  expect(answers[1 - winner].status).toBe(404);
  expect((await person.call("GET", "/account")).status).toBe(401);
  expect(await signIn(person.email, passwords[winner])).toBe(200);
  expect(await signIn(person.email, person.password)).toBe(401);
});

test("the operator can issue a reset link, and a company cannot", async () => {
  const [{ email }, host] = [await signUp(server), await createCompany(server, "Nosy")];
  expect((await host.call("POST", "/operator/password-resets", { email })).status).toBe(401);
  await reset(await operatorToken(email), "from the operator");
  expect(await signIn(email, "from the operator")).toBe(200);
});

test("changing the password keeps this device and signs out the others", async () => {
  const person = await signUp(server);
  const laptop = await person.secondDevice();
  const change = (password) => person.call("PUT", "/account/password", { password, newPassword: "a better one" });
  expect([(await change("a guess")).status, (await change(person.password)).status]).toEqual([400, 204]);
  expect([(await person.call("GET", "/account")).status, (await laptop.call("GET", "/account")).status]).toEqual([
    200, 401,
  ]);
  expect(await signIn(person.email, "a better one")).toBe(200);
  expect((await mailTo(server, person.email)).subject).toBe("Your password for Partners changed");
});

test("devices are listed and signed out, by their owner alone", async () => {
  const [person, stranger] = [await signUp(server), await signUp(server)];
  const [laptop, tablet] = [await person.secondDevice(), await person.secondDevice()];
  const devices = await laptop.list("/account/devices?limit=1");
  expect(devices.map(({ current }) => current)).toEqual([false, true, false]);
  const path = `/account/devices/${devices[1].id}`;
  expect((await stranger.call("DELETE", path)).status).toBe(404);

  await person.delete(path);
  expect([(await laptop.call("GET", "/account")).status, (await tablet.call("GET", "/account")).status]).toEqual([
    401, 200,
  ]);
  await person.delete("/account/devices");
  expect(await person.list("/account/devices")).toMatchObject([{ current: true }]);
});

test("links expire", async () => {
  const person = await signUp(server);
  const [verifyToken, resetToken] = [await askToVerify(person, newAddress()), await operatorToken(person.email)];
  await server.advance(2 * HOUR);
  expect((await reset(resetToken, "too late now")).status).toBe(404);
  await server.advance(22 * HOUR);
  expect((await spend(person, verifyToken)).status).toBe(404);
  expect((await person.get("/account")).addresses).toHaveLength(1);
});
