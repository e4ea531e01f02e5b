import { afterAll, expect, test } from "bun:test";
import { Caller } from "@partners/testkit/caller";
import { say, sendFrame, teamChat } from "@partners/testkit/chats";
import { allMailTo, eventually, mailTo } from "@partners/testkit/mail";
import { anyStroke, enter, teamOf } from "@partners/testkit/meetings";
import { signUp } from "@partners/testkit/people";
import { launch, sharedDatabase } from "@partners/testkit/process";
import postgres from "postgres";
import { expectNothingLostOrDoubled, keepSending } from "./load";

const running = new AsyncDisposableStack();
afterAll(() => running.disposeAsync());
const { environment } = running.use(await sharedDatabase());
const start = async (settings) => running.use(await launch(["serve"], { ...environment, ...settings }));
const [a, b] = await Promise.all([start({ RATE_LIMITS: "off" }), start({ RATE_LIMITS: "off" })]);
const sql = running.adopt(postgres(environment.DATABASE_URL), (client) => client.end());
const onB = (person) => new Caller(b.url, person.token);

/** Ends the servers' connections to each other, and returns once both hear again. */
async function cutRelay(socket) {
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'partners-relay'`;
  expect(await socket.closed).toBe(1012);
  for (const { url } of [a, b]) await eventually("health", async () => (await fetch(`${url}/health`)).ok);
}

test.each(["from the start", "after the relay has dropped"])(
  "order and unread hold across servers, %s",
  async (when) => {
    const { host, team, ann, bob, channel } = await teamChat(a);
    const cleo = await host.member("Cleo", [team]);
    if (when.startsWith("after")) await cutRelay(await cleo.connect(b.url));
    const readers = [await cleo.connect(a.url), await cleo.connect(b.url)];
    const senders = [a, b].flatMap(({ url }) => [keepSending(ann, channel, url), keepSending(bob, channel, url)]);
    await Promise.all(senders.map((sender) => sender.sendMore(100)));
    const stored = await expectNothingLostOrDoubled(onB(cleo), channel, senders);

    for (const reader of readers) {
      await reader.next("message.new", ({ message }) => message.seq === stored.length);
      expect(reader.ofType("message.new").map(({ message }) => message.id)).toEqual(stored.map(({ id }) => id));
    }
    readers[0].send({ type: "read", channelId: channel.id, seq: 150 });
    await readers[1].next("read", ({ seq }) => seq === 150);
    expect((await onB(cleo).list("/companies"))[0].unread).toBe(stored.length - 150);
  },
);

test("removal on one server ends access on the other", async () => {
  const { host, ann, bob, channel } = await teamChat(a);
  const [annOnB, bobOnB] = [await ann.connect(b.url), await bob.connect(b.url)];
  await say(bobOnB, channel, "before");
  await host.delete(`/host/members/${bob.card.id}`);
  await say(annOnB, channel, "after");
  await bobOnB.next("company.left");
  expect((await sendFrame(bobOnB, { channelId: channel.id, text: "still here?" })).state).toBe("failed");
  expect(bobOnB.ofType("message.new").map(({ message }) => message.text)).toEqual(["before"]);
  expect((await onB(bob).call("GET", `/channels/${channel.id}/messages`)).status).toBe(404);
});

test("signing out on one server closes the socket and ends the token on the other", async () => {
  const person = await signUp(a);
  const socket = await person.connect(b.url);
  await person.post("/auth/logout", { refreshToken: person.refreshToken });
  expect(await socket.closed).toBe(4401);
  expect((await onB(person).call("GET", "/companies")).status).toBe(401);
});

test("a sign-out that a server never heard of does not outlive the relay's return", async () => {
  const person = await signUp(a);
  const socket = await person.connect(b.url);
  await sql`delete from sessions where user_id = ${person.id}`;
  expect((await onB(person).call("GET", "/companies")).status).toBe(200);
  await cutRelay(socket);
  expect((await onB(person).call("GET", "/companies")).status).toBe(401);
});

test("a second server gives a guesser no more attempts", async () => {
  const limited = await Promise.all([start({}), start({})]);
  async function guessesAllowed(servers) {
    const { email } = await signUp(a);
    for (let guess = 0; guess < 100; guess++) {
      const caller = new Caller(servers[guess % servers.length].url);
      if ((await caller.call("POST", "/auth/login", { email, password: "wrong" })).status === 429) return guess;
    }
    throw new Error("Guessing was never throttled");
  }
  expect(await guessesAllowed(limited)).toBe(await guessesAllowed([limited[0]]));
  await Promise.all(limited.map((server) => server.signal("SIGTERM")));
});

test("each job runs on one server", async () => {
  const { host, team } = await teamChat(a);
  const folder = { dataDir: environment.DATA_DIR };
  const addresses = Array.from({ length: 12 }, (_, index) => `guest${index}@people.example`);
  await Promise.all(addresses.map((email) => host.invite([team], { email })));
  for (const address of addresses) await mailTo(folder, address);
  await eventually(
    "an empty queue",
    async () => (await sql`select from graphile_worker.jobs where run_at <= now()`).length === 0,
  );
  for (const address of addresses) expect(await allMailTo(folder, address)).toHaveLength(1);
});

test("sixteen video seats and one share hold across servers, also after the relay has dropped", async () => {
  const { team, people } = await teamOf(a, ...Array.from({ length: 18 }, (_, index) => `Person ${index}`));
  const { id } = await people[0].post(`/teams/${team.id}/meetings`);
  await cutRelay(await people[0].connect());
  const callers = people.map((person, index) => (index % 2 ? onB(person) : person));
  const seats = await Promise.all(callers.map((caller) => caller.post(`/meetings/${id}/join`)));
  expect(seats.filter(({ video }) => video)).toHaveLength(16);

  const sockets = [await enter(people[0], id, a.url), await enter(people[1], id, b.url)];
  for (const socket of sockets) socket.send({ type: "share.request", meetingId: id });
  const grants = await Promise.all(sockets.map((socket) => socket.next("share.granted")));
  expect(grants[0]).toEqual(grants[1]);
  const loser = sockets[grants[0].cardId === people[0].card.id ? 1 : 0];
  expect(await loser.next("share.refused")).toMatchObject({ meetingId: id });

  const stroke = anyStroke();
  sockets[1].send({ type: "whiteboard.stroke", meetingId: id, stroke });
  expect((await sockets[0].next("stroke")).stroke.id).toBe(stroke.id);
});

test("a meeting moves to another server when its own is killed", async () => {
  const doomed = await start({ RATE_LIMITS: "off" });
  const { team, people } = await teamOf(a, "Ann", "Bob");
  const { id } = await people[0].post(`/teams/${team.id}/meetings`);
  await enter(people[0], id, doomed.url);
  const bob = await enter(people[1], id, b.url);
  await doomed.signal("SIGKILL");

  await bob.closed;
  const again = await people[1].connect(b.url);
  again.send({ type: "media.open", meetingId: id, roomToken: bob.roomToken });
  expect(await again.next("media.signal", ({ signal }) => signal.kind === "welcome")).toMatchObject({ meetingId: id });
});

test("a removal on one server ends the team's events and membership on the other", async () => {
  const { host, team, ann, bob, channel } = await teamChat(a);
  const [typist, removed] = [await ann.connect(b.url), await bob.connect(b.url)];
  const memberIds = async () => (await onB(ann).list(`/companies/${host.id}/teams`))[0].memberIds;
  expect(await memberIds()).toHaveLength(2);
  await host.delete(`/host/teams/${team.id}/members/${bob.card.id}`);
  await onB(ann).post(`/teams/${team.id}/topics`, { title: "After" });
  typist.send({ type: "read", channelId: channel.id, seq: (await say(typist, channel, "After")).seq });
  await typist.next("read");
  await removed.settle();
  expect([removed.ofType("topic.new"), removed.ofType("read"), await memberIds()]).toEqual([[], [], [ann.card.id]]);
});
