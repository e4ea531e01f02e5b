import { expect, test } from "bun:test";
import { joinWindow } from "@partners/contracts/meeting-rules";
import { teamOf } from "@partners/testkit/meetings";
import { serverForFile } from "@partners/testkit/suite";

const server = await serverForFile();
const MINUTE = 60_000;
const inMinutes = (minutes) => new Date(server.now().getTime() + minutes * MINUTE).toISOString();
const advanceTo = (time) => server.advance(time - server.now().getTime());
const nextYear = new Date().getFullYear() + 1;

test("starting now invites the whole team, tells it and takes no seat", async () => {
  const {
    company,
    team,
    people: [ann, ben],
  } = await teamOf(server, "Ann", "Ben");
  const socket = await ben.connect();
  const meeting = await ann.post(`/teams/${team.id}/meetings`);
  expect(meeting).toMatchObject({
    state: "live",
    durationMin: 240,
    hostCardId: ann.card.id,
    inviteeCardIds: [ben.card.id],
  });
  expect(meeting.room.seats).toEqual([]);
  expect((await socket.next("meeting.state")).meeting).toEqual(meeting);
  expect(await ben.list(`/companies/${company.id}/meetings`)).toEqual([meeting]);
  expect((await ben.list("/companies"))[0].liveMeetings).toBe(1);
});

test("only host and invitees see a meeting, and only the host changes it", async () => {
  const {
    company,
    team,
    people: [ann, ben, cy],
  } = await teamOf(server, "Ann", "Ben", "Cy");
  const rival = await company.member("Rival", [await company.team("Press")]);
  const plan = (inviteeCardIds) =>
    ann.call("POST", `/teams/${team.id}/meetings`, { startAt: inMinutes(5), inviteeCardIds });
  expect((await plan([rival.card.id])).body).toEqual((await plan(["missing"])).body);
  const path = `/meetings/${(await plan([ben.card.id])).body.id}`;

  for (const [method, tail] of [
    ["GET", ""],
    ["DELETE", ""],
    ["POST", "/join"],
    ["GET", "/strokes"],
    ["GET", "/calendar.ics"],
  ]) {
    expect((await cy.call(method, path + tail)).status).toBe(404);
  }
  expect((await ben.call("PATCH", path, { title: "Mine" })).status).toBe(403);
  expect((await ben.call("DELETE", path)).status).toBe(403);

  const socket = await ben.connect();
  await ann.patch(path, { inviteeCardIds: [cy.card.id] });
  await socket.next("meeting.withdrawn");
  expect(await ben.list("/meetings")).toEqual([]);
  expect(await cy.list("/meetings")).toHaveLength(1);
});

test("bad plans are refused by field", async () => {
  const {
    team,
    people: [ann],
  } = await teamOf(server, "Ann");
  const plans = [
    { title: " " },
    { durationMin: 14 },
    { durationMin: 241 },
    { startAt: inMinutes(-60) },
    { occurrences: 53 },
    { timeZone: "Mars/Olympus" },
  ];
  for (const plan of plans) {
    const { body } = await ann.call("POST", `/teams/${team.id}/meetings`, { startAt: inMinutes(60), ...plan });
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(plan));
  }
});

test("answers are shown to the host, and forgotten when the meeting moves", async () => {
  const {
    team,
    people: [ann, ben],
  } = await teamOf(server, "Ann", "Ben");
  const path = `/meetings/${(await ann.post(`/teams/${team.id}/meetings`, { startAt: inMinutes(60) })).id}`;
  await ben.put(`${path}/answer`, { answer: "no" });
  expect((await ann.patch(path, { title: "Prices" })).answers).toEqual({ [ben.card.id]: "no" });
  expect((await ann.patch(path, { startAt: inMinutes(90) })).answers).toEqual({});
});

test("a weekly meeting keeps its time on the host's clock, and is cancelled singly or from a date on", async () => {
  const {
    team,
    people: [ann],
  } = await teamOf(server, "Ann");
  const timeZone = "America/Los_Angeles";
  await ann.post(`/teams/${team.id}/meetings`, {
    startAt: `${nextYear}-02-20T09:30:00-08:00`,
    occurrences: 52,
    timeZone,
  });
  const series = await ann.list("/meetings?limit=20");
  const clock = new Intl.DateTimeFormat("en-GB", { timeZone, weekday: "long", hour: "2-digit", minute: "2-digit" });
  expect(series).toHaveLength(52);
  expect(new Set(series.map(({ startAt }) => clock.format(new Date(startAt)))).size).toBe(1);
  expect(new Set(series.map(({ startAt }) => startAt.slice(11, 16)))).toEqual(new Set(["17:30", "16:30"]));

  await ann.delete(`/meetings/${series[1].id}`);
  await ann.delete(`/meetings/${series[3].id}?scope=rest`);
  expect((await ann.list("/meetings?when=upcoming")).map(({ id }) => id)).toEqual([series[0].id, series[2].id]);
  expect((await ann.list("/meetings?when=past&limit=20"))[0]).toMatchObject({ id: series[51].id, state: "cancelled" });
});

test("early arrivals end nothing, and the meeting turns live with the host or at its start", async () => {
  const {
    team,
    people: [ann, ben],
  } = await teamOf(server, "Ann", "Ben");
  const plan = async (minutes) =>
    `/meetings/${(await ann.post(`/teams/${team.id}/meetings`, { startAt: inMinutes(minutes) })).id}`;
  const early = await plan(9);
  await ben.post(`${early}/join`);
  await ben.post(`${early}/leave`);
  await ann.post(`${early}/join`);
  expect((await ann.get(early)).state).toBe("scheduled");
  await ben.post(`${early}/join`);
  expect((await ann.get(early)).state).toBe("live");

  const punctual = await plan(0.3);
  await ben.post(`${punctual}/join`);
  await server.advance(0.3 * MINUTE);
  expect((await ann.get(punctual)).state).toBe("live");
  await ben.post(`${punctual}/leave`);
  expect((await ben.call("POST", `${punctual}/join`)).body.error.code).toBe("meeting_ended");
});

test("a meeting ends 30 minutes after its extended end, also across a restart", async () => {
  const {
    team,
    people: [ann],
  } = await teamOf(server, "Ann");
  const path = `/meetings/${(await ann.post(`/teams/${team.id}/meetings`, { durationMin: 15 })).id}`;
  await ann.patch(path, { durationMin: 30 });
  await server.advance(59 * MINUTE);
  expect((await ann.get(path)).state).toBe("live");
  await server.restart();
  await server.advance(MINUTE);
  expect((await ann.get(path)).state).toBe("ended");
  expect((await ann.call("PATCH", path, { durationMin: 240 })).status).toBe(409);
});

test("a host who leaves the company takes along only the meetings that have not started", async () => {
  const {
    company,
    team,
    people: [ann, ben],
  } = await teamOf(server, "Ann", "Ben");
  const live = await ann.post(`/teams/${team.id}/meetings`);
  const planned = await ann.post(`/teams/${team.id}/meetings`, { startAt: inMinutes(60) });
  await ann.delete(`/companies/${company.id}/membership`);
  expect(await ben.list("/meetings")).toMatchObject([
    { id: live.id, state: "live" },
    { id: planned.id, state: "cancelled" },
  ]);
  expect(await ann.list("/meetings")).toEqual([]);
});

test("deleting a team ends its meetings", async () => {
  const {
    company,
    team,
    people: [ann],
  } = await teamOf(server, "Ann");
  const { id } = await ann.post(`/teams/${team.id}/meetings`);
  await ann.post(`/meetings/${id}/join`);
  await company.delete(`/host/teams/${team.id}?confirm=${team.name}`);
  expect((await ann.call("GET", `/meetings/${id}`)).status).toBe(404);
});

test("17:00 in Los Angeles is 09:00 next day in Taipei, and opens ten minutes before", async () => {
  const {
    team,
    people: [ann, ben],
  } = await teamOf(server, "Ann", "Ben");
  const { id, startAt } = await ann.post(`/teams/${team.id}/meetings`, { startAt: `${nextYear}-01-15T17:00:00-08:00` });
  expect(Date.parse(startAt)).toBe(Date.parse(`${nextYear}-01-16T09:00:00+08:00`));
  const windowAt = (time) =>
    joinWindow({ state: "scheduled", startAt, durationMin: 60 }, Date.parse(`${nextYear}-01-16T${time}+08:00`));
  expect([windowAt("08:49:59"), windowAt("08:50:00")]).toEqual(["early", "open"]);

  await ann.patch(`/meetings/${id}`, { startAt: inMinutes(20) });
  await advanceTo(Date.parse((await ben.get(`/meetings/${id}`)).startAt) - 10 * MINUTE - 10_000);
  expect((await ben.call("POST", `/meetings/${id}/join`)).body.error.code).toBe("too_early");
  await server.advance(10_000);
  expect((await ben.call("POST", `/meetings/${id}/join`)).status).toBe(200);
});
