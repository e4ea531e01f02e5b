import { expect, test } from "bun:test";
import { verifiedEmails } from "@partners/api/accounts/schema";
import { Caller } from "@partners/testkit/caller";
import { allMailTo, eventually, mailTo } from "@partners/testkit/mail";
import { createCompany, signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";

const DAY = 86_400_000;
const server = await serverForFile();
const host = await createCompany(server, "Northwind");
const [packaging, press] = [await host.team("Packaging"), await host.team("Press")];
const inDays = (days) => new Date(server.now().getTime() + days * DAY).toISOString();
const answer = (person, { id }, verb) => person.call("POST", `/invitations/${id}/${verb}`);

async function holderOf({ code }) {
  const person = await signUp(server);
  await person.post("/invitations/redeem", { code });
  return person;
}

async function ownerOf(email) {
  const person = await signUp(server);
  await server.parts.db.insert(verifiedEmails).values({ userId: person.id, email, verifiedAt: server.now() });
  return person;
}

test("a typed code or pasted link shows the offer without the host's own labels, and a card completes it", async () => {
  const made = await host.invite([packaging], { name: "Mei", partyKind: "media", note: "Welcome" });
  const person = await signUp(server);
  expect((await answer(person, made, "accept")).status).toBe(404);
  const seen = await person.post("/invitations/redeem", {
    code: ` ${made.code.slice(0, 4)}-${made.code.slice(4)} `.toLowerCase(),
  });
  expect(await person.post("/invitations/redeem", { code: `${made.link}?from=mail` })).toEqual(seen);
  expect(seen).toMatchObject({
    companyName: "Northwind",
    note: "Welcome",
    status: "pending",
    teams: [{ name: "Packaging" }],
  });
  for (const hidden of ["email", "name", "cardId", "partyKind"]) expect(seen).not.toHaveProperty(hidden);

  const accepted = await person.post(`/invitations/${made.id}/accept`);
  expect(await person.post(`/invitations/${made.id}/accept`)).toEqual(accepted);
  expect(await person.list("/invitations")).toMatchObject([{ membership: "needs_card" }]);
  expect(await person.list("/companies")).toEqual([]);
  const card = await person.put(`/companies/${host.id}/card`, { displayName: "Mei" });
  expect(await person.list("/invitations")).toEqual([]);
  expect(await host.get(`/host/members/${card.id}`)).toMatchObject({ partyKind: "media", teamIds: [packaging.id] });
  await host.list("/host/audit");
  expect(host.received.join()).not.toMatch(new RegExp(`${person.id}|${person.email}`));
});

test("a mail scanner's visits spend nothing, and the page is the same for a code that does not exist", async () => {
  const made = await host.invite([packaging]);
  const scanner = new Caller(server.url);
  const pages = await Promise.all(Array.from({ length: 5 }, () => scanner.get(made.link)));
  expect(pages[0]).toContain(`/app/i/${made.code}`);
  expect(pages[0]).toContain(`partners://i/${made.code}?server=`);
  expect((await scanner.get("/i/AAAABBBB")).length).toBe(pages[0].length);
  expect((await scanner.call("GET", "/i/ABC")).status).toBe(404);
  expect(await host.get(`/host/invitations/${made.id}`)).toMatchObject({ status: "pending" });
});

test("an address typed with capitals and a space reaches its verified owner live, and nobody else", async () => {
  const owner = await ownerOf("ana@customer.example");
  const squatter = await signUp(server, "ana@customer.example");
  const socket = await owner.connect();
  const made = await host.invite([packaging], { email: "Ana@Customer.Example ", recipientOnly: true });
  await socket.next("invitations.changed");
  expect(await owner.list("/invitations")).toMatchObject([{ id: made.id, reason: null }]);
  expect(await squatter.list("/invitations")).toEqual([]);
  expect(await squatter.post("/invitations/redeem", made)).toMatchObject({ reason: "addressed_to_another" });
  for (const verb of ["accept", "decline"]) expect((await answer(squatter, made, verb)).status).toBe(403);
  await squatter.delete(`/invitations/${made.id}`);
  expect(await squatter.list("/invitations")).toEqual([]);
  expect((await answer(owner, made, "decline")).body.status).toBe("declined");
  expect(await owner.list("/invitations")).toEqual([]);
  await socket.close();
});

test("of people who accept one code at once, exactly one joins", async () => {
  const made = await host.invite([packaging]);
  const people = await Promise.all([holderOf(made), holderOf(made), holderOf(made)]);
  const answers = await Promise.all(people.map((person) => answer(person, made, "accept")));
  expect(answers.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 409, 409]);
  const loser = people[answers.findIndex(({ status }) => status === 409)];
  expect(await loser.get(`/invitations/${made.id}`)).toMatchObject({ reason: "used", membership: "none" });
  expect((await loser.call("PUT", `/companies/${host.id}/card`, { displayName: "Late" })).status).toBe(404);
});

test("an Accept just after expiry is refused, and asking gets the invitation renewed", async () => {
  const made = await host.invite([packaging], { email: "late@people.example", expiresAt: inDays(1) });
  const person = await holderOf(made);
  await server.advance(DAY + 1000);
  expect((await answer(person, made, "accept")).body.error.message).toBe("Invitation expired");
  expect(await person.list("/invitations")).toMatchObject([{ status: "expired", canAskForRenewal: true }]);
  await answer(person, made, "ask-renewal");
  expect(await host.list("/host/invitations?status=renewal-asked")).toMatchObject([{ id: made.id }]);
  expect(await host.post(`/host/invitations/${made.id}/extend`)).toMatchObject({
    code: made.code,
    renewalAskedAt: null,
  });
  expect((await answer(person, made, "accept")).status).toBe(200);
});

test("withdrawing stops somebody halfway, and a reissue kills the old code", async () => {
  const made = await host.invite([packaging]);
  const person = await holderOf(made);
  await answer(person, made, "accept");
  await host.post(`/host/invitations/${made.id}/withdraw`);
  expect(await person.post("/invitations/redeem", made)).toMatchObject({ status: "expired", reason: "withdrawn" });
  const renewed = await host.post(`/host/invitations/${made.id}/reissue`);
  expect((await person.call("PUT", `/companies/${host.id}/card`, { displayName: "Out" })).status).toBe(404);
  expect((await person.call("POST", "/invitations/redeem", made)).status).toBe(404);
  expect((await answer(person, made, "accept")).status).toBe(404);
  expect((await answer(await holderOf(renewed), made, "accept")).status).toBe(200);
});

test("an invitation to a card adds teams to it alone, and removal voids what was still open", async () => {
  const person = await signUp(server);
  const email = "twice@people.example";
  const card = await host.admit(person, [packaging], { displayName: "Sam" }, { email });
  const toCard = await host.invite([press], { cardId: card.id, staff: true });
  expect((await answer(await holderOf(toCard), toCard, "accept")).status).toBe(403);
  await answer(person, toCard, "accept");
  expect(await person.list("/companies")).toMatchObject([{ card: { id: card.id, staff: true }, teams: [{}, {}] }]);

  const spare = await host.invite([press], { email });
  await person.post("/invitations/redeem", spare);
  await host.delete(`/host/members/${card.id}`);
  expect((await answer(person, spare, "accept")).status).toBe(409);
  expect((await answer(person, toCard, "accept")).body.membership).toBe("none");
  expect((await person.call("PUT", `/companies/${host.id}/card`, { displayName: "Sam" })).status).toBe(404);
});

test("one reminder goes out before expiry", async () => {
  await host.invite([packaging], { email: "slow@people.example" });
  await eventually("the mail", async () => (await host.list("/host/invitations?q=slow@"))[0].mailStatus === "not-sent");
  await server.advance(11.5 * DAY);
  await server.advance(DAY);
  await mailTo(server, "slow@people.example", (mail) => mail.subject.startsWith("Reminder"));
  expect(await allMailTo(server, "slow@people.example")).toHaveLength(2);
});

test("wrong guesses are throttled", async () => {
  const person = await signUp(server);
  const statuses = [];
  for (let guess = 0; guess < 26; guess += 1)
    statuses.push((await person.call("POST", "/invitations/redeem", { code: "AAAAAAAA" })).status);
  expect(statuses.slice(-2)).toEqual([404, 429]);
});
