import { expect, test } from "bun:test";
import { chatOf, say, sendFrame, teamChat } from "@partners/testkit/chats";
import { createCompany } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";

const server = await serverForFile();
const unreadOf = async (person) => (await person.list("/companies"))[0].unread;
const seqs = (messages) => messages.map((message) => message.seq);
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

test("concurrent messages are numbered without gaps, and reach everybody in that order", async () => {
  const { ann, bob, channel } = await teamChat(server);
  const sockets = [await ann.connect(), await bob.connect()];
  await Promise.all(upTo(60).map((n) => say(sockets[n % 2], channel, `m${n}`)));
  const history = (await ann.list(`/channels/${channel.id}/messages?limit=7`)).reverse();
  expect(seqs(history)).toEqual(upTo(60));
  expect(history.filter((message) => message.senderCardId === bob.card.id).map((message) => message.text)).toEqual(
    upTo(30).map((n) => `m${2 * n - 1}`),
  );
  for (const socket of sockets) {
    await socket.settle();
    expect(socket.ofType("message.new").map((event) => event.message)).toEqual(history);
  }
});

test("a retry is answered with the original, and 'ok' typed twice is two messages", async () => {
  const { ann, channel } = await teamChat(server);
  const socket = await ann.connect();
  const frame = { clientId: crypto.randomUUID(), channelId: channel.id, text: "ok" };
  const answers = await Promise.all([sendFrame(socket, frame), sendFrame(socket, frame), sendFrame(socket, frame)]);
  answers.push(await sendFrame(socket, { ...frame, text: "changed" }));
  for (const answer of answers) expect(answer.message).toEqual(answers[0].message);
  expect((await say(socket, channel, "ok")).seq).toBe(2);
  expect(socket.ofType("message.new")).toHaveLength(2);
});

test("a burst over several chats, ending in retries and a stranger's message, numbers and delivers each chat's own", async () => {
  const { host, team, ann, bob } = await teamChat(server);
  await Promise.all(
    upTo(3).map(async (n) =>
      host.post(`/host/teams/${(await host.team(`Team ${n}`)).id}/members`, { cardIds: [ann.card.id, bob.card.id] }),
    ),
  );
  const chats = await ann.list(`/companies/${host.id}/channels`);
  const stranger = await host.member("Cy Dunn", [await host.team(`Not ${team.name}`)]);
  const [writer, reader, outsider] = [await ann.connect(), await bob.connect(), await stranger.connect()];
  const firsts = chats.map(({ id }) => ({ clientId: crypto.randomUUID(), channelId: id, text: "1" }));
  await Promise.all(firsts.map((frame) => sendFrame(writer, frame)));
  await Promise.all([
    ...[2, 3, 4].flatMap((n) => chats.map((chat) => say(writer, chat, String(n)))),
    ...firsts.map((frame) => sendFrame(writer, frame)),
    ...chats.map(({ id }) => sendFrame(outsider, { channelId: id, text: "no" })),
  ]);
  await reader.settle();
  expect(chats).toHaveLength(4);
  for (const chat of chats) {
    const heard = reader.ofType("message.new").flatMap(({ message }) => (message.channelId === chat.id ? message : []));
    expect(heard.map(({ seq, text }) => [seq, text])).toEqual(upTo(4).map((n) => [n, String(n)]));
    expect((await say(writer, chat, "5")).seq).toBe(5);
  }
  expect(outsider.ofType("message.new")).toEqual([]);
});

test("a page of history is gzipped only for a caller that accepts it", async () => {
  const { ann, channel } = await teamChat(server);
  const socket = await ann.connect();
  const sent = await Promise.all(upTo(10).map((n) => say(socket, channel, `報價 ${n}`)));
  for (const [accepted, expected] of [
    ["br, gzip", "gzip"],
    ["gzip;q=0", null],
    ["identity", null],
  ]) {
    const headers = { authorization: `Bearer ${ann.token}`, "accept-encoding": accepted };
    const response = await fetch(`${server.url}/channels/${channel.id}/messages`, { headers });
    expect(response.headers.get("content-encoding")).toBe(expected);
    expect(response.headers.get("cache-control")).toBe("no-store");
    expect((await response.json()).items).toEqual(sent.toReversed());
  }
});

test("a bad message fails alone, with its cause", async () => {
  const { ann, channel } = await teamChat(server);
  const socket = await ann.connect();
  const family = "👨‍👩‍👧";
  const answers = await Promise.all(
    [
      { text: "first" },
      { text: "a\u0000b" },
      { text: "\ud800" },
      { text: " \n" },
      { text: "x".repeat(4001) },
      { text: "hello", channelId: "missing" },
      { text: "hello", clientId: "no-uuid" },
      { text: "hello", attachmentIds: ["missing"] },
      { text: family.repeat(4000) },
    ].map((frame) => sendFrame(socket, { channelId: channel.id, ...frame })),
  );
  expect(answers.map((answer) => answer.message?.seq ?? answer.state)).toEqual([1, ...Array(7).fill("failed"), 2]);
  expect(answers[4].error.message).toBe("A message can have at most 4000 characters");
});

test("unread leaves out one's own, deleted and earlier messages, and falls with the read mark", async () => {
  const { host, team, ann, bob, channel } = await teamChat(server);
  const [annSocket, bobSocket] = [await ann.connect(), await bob.connect()];
  await say(annSocket, channel, "one");
  const second = await say(annSocket, channel, "two");
  const own = await say(bobSocket, channel, "mine");
  await say(annSocket, channel, "three");
  expect([await unreadOf(ann), await unreadOf(bob)]).toEqual([1, 3]);
  await ann.delete(`/messages/${second.id}`);
  await bob.delete(`/messages/${own.id}`);
  expect([await unreadOf(ann), await unreadOf(bob)]).toEqual([0, 2]);
  expect(await chatOf(bob, host, team)).toMatchObject({ unread: 2, lastMessage: { text: "three" } });

  const newcomer = await host.member("Cy", [team]);
  expect(await unreadOf(newcomer)).toBe(0);
  expect(await newcomer.list(`/channels/${channel.id}/messages`)).toHaveLength(4);

  bobSocket.send({ type: "read", channelId: channel.id, seq: 9e12 });
  expect(await annSocket.next("read")).toMatchObject({ channelId: channel.id, cardId: bob.card.id, seq: 4 });
  bobSocket.send({ type: "read", channelId: channel.id, seq: 1 });
  await say(annSocket, channel, "four");
  expect(await unreadOf(bob)).toBe(1);
  expect(await ann.list(`/channels/${channel.id}/reads`)).toEqual([{ cardId: bob.card.id, seq: 4 }]);
});

test("three messages in another company count there, across a restart, until read on another device", async () => {
  const { ann, bob, channel, host } = await teamChat(server);
  const other = await createCompany(server, "Other");
  await other.admit(bob, [await other.team("Press")], { displayName: "Robert" });
  const counts = async () => (await bob.list("/companies")).map((company) => [company.id, company.unread]);
  const socket = await ann.connect();
  for (const text of ["a", "b", "c"]) await say(socket, channel, text);
  await server.restart();
  expect(await counts()).toEqual([
    [host.id, 3],
    [other.id, 0],
  ]);
  const [phone, laptop] = [await bob.connect(), await (await bob.secondDevice()).connect()];
  await say(laptop, channel, "seen");
  laptop.send({ type: "read", channelId: channel.id, seq: 3 });
  await phone.next("read");
  expect(seqs(phone.ofType("message.new").map((event) => event.message))).toEqual([4]);
  expect(await counts()).toEqual([
    [host.id, 0],
    [other.id, 0],
  ]);
});

test("only the sender deletes, which leaves a placeholder and kills the file's link", async () => {
  const { host, ann, bob, channel } = await teamChat(server);
  const file = { companyId: host.id, fileName: "報價單.pdf", mimeType: "application/pdf", sizeBytes: 3 };
  const { id, uploadUrl } = await ann.post("/attachments", file);
  const [annSocket, bobSocket] = [await ann.connect(), await bob.connect()];
  const frame = { clientId: crypto.randomUUID(), channelId: channel.id, attachmentIds: [id] };
  expect((await sendFrame(annSocket, frame)).state).toBe("failed");
  await ann.put(uploadUrl, new Uint8Array([1, 2, 3]));
  const { message } = await sendFrame(annSocket, frame);
  expect((await sendFrame(annSocket, frame)).message).toMatchObject({ seq: 1, attachments: [{ id }] });
  expect((await bobSocket.next("message.new")).message.attachments).toMatchObject([{ fileName: file.fileName }]);
  const { downloadUrl } = await bob.get(`/attachments/${id}`);

  expect((await bob.call("DELETE", `/messages/${message.id}`)).status).toBe(403);
  await ann.delete(`/messages/${message.id}`);
  const placeholder = { id: message.id, state: "deleted", text: null, attachmentIds: [], attachments: [] };
  expect((await bobSocket.next("message.deleted")).message).toMatchObject(placeholder);
  expect(await bob.list(`/channels/${channel.id}/messages`)).toMatchObject([placeholder]);
  expect((await fetch(downloadUrl)).ok).toBe(false);
});

test("a direct chat is one per pair, private, and read-only once the other has left", async () => {
  const { host, team, ann, bob } = await teamChat(server);
  const [cy, rival] = [await host.member("Cy", [team]), await host.member("Rival", [await host.team("Rivals")])];
  const path = `/companies/${host.id}/channels`;
  const [direct, same] = await Promise.all([
    ann.post(path, { cardId: bob.card.id }),
    bob.post(path, { cardId: ann.card.id }),
  ]);
  expect(same).toMatchObject({ id: direct.id, kind: "direct", teamIds: [team.id], readOnly: false });
  expect((await ann.call("POST", path, { cardId: rival.card.id })).status).toBe(404);
  expect((await ann.call("POST", path, { cardId: ann.card.id })).status).toBe(400);

  const [annSocket, bobSocket, cySocket] = [await ann.connect(), await bob.connect(), await cy.connect()];
  bobSocket.send({ type: "typing", channelId: direct.id });
  expect(await annSocket.next("typing")).toEqual({ type: "typing", channelId: direct.id, cardId: bob.card.id });
  const message = await say(bobSocket, direct, "between us");
  expect((await sendFrame(cySocket, { channelId: direct.id, text: "hi" })).error.code).toBe("not_found");
  expect((await cy.call("GET", `/channels/${direct.id}/messages`)).status).toBe(404);
  expect((await cy.call("DELETE", `/messages/${message.id}`)).status).toBe(404);
  expect(cy.received.join()).not.toContain("between us");

  await bob.delete(`/companies/${host.id}/membership`);
  expect((await ann.list(path)).find((channel) => channel.id === direct.id).readOnly).toBe(true);
  expect((await sendFrame(annSocket, { channelId: direct.id, text: "hello?" })).error.code).toBe("read_only");
  expect(await ann.list(`/channels/${direct.id}/messages`)).toMatchObject([{ text: "between us" }]);
  expect((await bob.call("GET", `/channels/${direct.id}/messages`)).status).toBe(404);
});

test("somebody who has left hears nothing more, and cannot write", async () => {
  const { host, ann, bob, channel } = await teamChat(server);
  const [annSocket, bobSocket] = [await ann.connect(), await bob.connect()];
  await bob.delete(`/companies/${host.id}/membership`);
  await say(annSocket, channel, "after");
  expect((await sendFrame(bobSocket, { channelId: channel.id, text: "still here" })).state).toBe("failed");
  expect(bobSocket.ofType("message.new")).toEqual([]);
});

test("sockets get messages in sequence when word of another server's commit is late or lost", async () => {
  const { ann, bob, channel } = await teamChat(server);
  const [sender, reader] = [await ann.connect(), await bob.connect()];
  const { hub } = server.parts;
  const signal = hub.signal.bind(hub);
  const late = [];
  for (const isLate of [true, false, true, true, false]) {
    hub.signal = isLate ? (...note) => void late.push(note) : signal;
    await say(sender, channel, "text");
  }
  signal(...late[1]);
  await reader.next("message.new", (event) => event.message.seq === 5);
  await reader.settle();
  expect(seqs(reader.ofType("message.new").map((event) => event.message))).toEqual(upTo(5));
});
