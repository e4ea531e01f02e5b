import { expect, test } from "bun:test";
import { eventually } from "@partners/testkit/mail";
import { enter, teamOf } from "@partners/testkit/meetings";
import { serverForFile } from "@partners/testkit/suite";

const server = await serverForFile({ RATE_LIMITS: "off", MEETING_SEATS: "18" });

async function call(...names) {
  const { company, team, people } = await teamOf(server, ...names);
  const { id } = await people[0].post(`/teams/${team.id}/meetings`);
  const path = `/meetings/${id}`;
  const room = async () => (await people[0].get(path)).room;
  const seated = async () => (await room()).seats.map(({ cardId }) => cardId);
  return { company, people, id, path, room, seated };
}

test("the 17th has no video until a seat frees, and a full room refuses", async () => {
  const { people, path, room } = await call(...Array.from({ length: 19 }, (_, index) => `Person ${index}`));
  const answers = await Promise.all(people.map((person) => person.call("POST", `${path}/join`)));
  expect(answers.filter(({ body }) => body.video === true)).toHaveLength(16);
  expect(answers.filter(({ body }) => body.video === false)).toHaveLength(2);
  expect(answers.filter(({ body }) => body.error?.code === "room_full")).toHaveLength(1);

  const seated = (await room()).seats.map(({ cardId }) => people.find(({ card }) => card.id === cardId));
  const longestWaiting = await seated[16].connect();
  await seated[3].post(`${path}/leave`);
  await longestWaiting.next("meeting.videoOffered");
  expect((await room()).seats.slice(-2).map(({ video }) => video)).toEqual([true, false]);
});

test("a seat is held for 30 seconds, which asking again does not extend", async () => {
  const {
    people: [ann, ben],
    path,
    seated,
  } = await call("Ann", "Ben");
  await ben.post(`${path}/join`);
  await server.advance(20_000);
  await ann.post(`${path}/join`);
  await ben.post(`${path}/join`);
  expect(await seated()).toEqual([ben.card.id, ann.card.id]);
  await server.advance(10_000);
  expect(await seated()).toEqual([ann.card.id]);
  await server.advance(20_000);
  expect((await ann.get(path)).state).toBe("ended");
});

test("after a restart holds start afresh, and the room token still works", async () => {
  const {
    people: [ann],
    id,
    seated,
  } = await call("Ann");
  const { roomToken } = await enter(ann, id);
  await server.advance(20_000);
  await server.restart();
  await server.advance(15_000);
  expect(await seated()).toEqual([ann.card.id]);
  const socket = await ann.connect();
  socket.send({ type: "media.open", meetingId: id, roomToken });
  await socket.next("media.signal", ({ signal }) => signal.kind === "welcome");
});

test("a second device moves the call and tells the first why", async () => {
  const {
    people: [ann],
    id,
    path,
    seated,
  } = await call("Ann");
  const first = await enter(ann, id);
  await enter(await ann.secondDevice(), id);
  expect((await first.next("meeting.unseated")).reason).toBe("moved");
  first.send({ type: "media.open", meetingId: id, roomToken: first.roomToken });
  expect((await first.next("meeting.unseated")).reason).toBe("moved");
  await ann.post(`${path}/leave`, { roomToken: first.roomToken });
  expect(await seated()).toEqual([ann.card.id]);
});

test("a call goes on without its host, who comes back as host", async () => {
  const {
    people: [ann, ben, cy],
    id,
    path,
  } = await call("Ann", "Ben", "Cy");
  const [, , socket] = await Promise.all([ann, ben, cy].map((person) => enter(person, id)));
  await ann.post(`${path}/leave`);
  expect((await ben.call("POST", `${path}/seats/${cy.card.id}/mute`)).status).toBe(403);
  await ann.post(`${path}/join`);
  const sending = { microphone: true, camera: false, screen: false };
  socket.send({ type: "media.signal", meetingId: id, signal: { kind: "sending", sending } });
  await socket.settle();
  await ann.post(`${path}/seats/${cy.card.id}/mute`);
  await socket.next("media.signal", ({ signal }) => signal.kind === "muted");
});

test("someone whom the host removed stays out until invited again", async () => {
  const {
    people: [ann, ben],
    id,
    path,
  } = await call("Ann", "Ben");
  const [, socket] = await Promise.all([enter(ann, id), enter(ben, id)]);
  await ann.delete(`${path}/seats/${ben.card.id}`);
  expect((await socket.next("meeting.unseated")).reason).toBe("removed");
  expect((await ben.call("POST", `${path}/join`)).status).toBe(404);
  await ann.patch(path, { inviteeCardIds: [ben.card.id] });
  expect((await ben.call("POST", `${path}/join`)).status).toBe(200);
});

test("a member removed from the company loses seat, share and room token at once", async () => {
  const {
    company,
    people: [ann, ben],
    id,
    room,
  } = await call("Ann", "Ben");
  const [, socket] = await Promise.all([enter(ann, id), enter(ben, id)]);
  socket.send({ type: "share.request", meetingId: id });
  await socket.next("share.granted");
  await company.delete(`/host/members/${ben.card.id}`);
  expect((await socket.next("meeting.unseated")).reason).toBe("removed");
  expect(await room()).toMatchObject({ seats: [{ cardId: ann.card.id }], sharerCardId: null });
  socket.send({ type: "media.open", meetingId: id, roomToken: socket.roomToken });
  expect((await socket.next("error")).error.code).toBe("not_found");
});

test("two share requests at once give one grant, which is released soon after its socket dies", async () => {
  const { people, id, path, room } = await call("Ann", "Ben");
  const sockets = await Promise.all(people.map((person) => person.connect()));
  sockets[0].send({ type: "share.request", meetingId: id });
  expect((await sockets[0].next("error")).error.code).toBe("not_in_room");

  await Promise.all(people.map((person) => person.post(`${path}/join`)));
  for (const socket of sockets) socket.send({ type: "share.request", meetingId: id });
  const { cardId } = await sockets[0].next("share.granted");
  const winner = people.findIndex(({ card }) => card.id === cardId);
  const loser = sockets[1 - winner];
  expect((await loser.next("share.refused")).sharerName).toBe(people[winner].card.displayName);

  await sockets[winner].close();
  await eventually("the share's release", async () => {
    await server.advance(1000);
    return (await room()).sharerCardId === null;
  });
  await loser.next("share.stopped");
  loser.send({ type: "share.request", meetingId: id });
  await loser.next("share.granted", (event) => event.cardId !== cardId);
  loser.send({ type: "share.stop", meetingId: id });
  await loser.next("share.stopped");
});
