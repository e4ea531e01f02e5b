import { expect, test } from "bun:test";
import { anyStroke, teamOf } from "@partners/testkit/meetings";
import { serverForFile } from "@partners/testkit/suite";

const server = await serverForFile({ RATE_LIMITS: "off" });

async function drawingRoom() {
  const { team, people } = await teamOf(server, "Ann", "Ben", "Cy");
  const { id: meetingId } = await people[0].post(`/teams/${team.id}/meetings`);
  const path = `/meetings/${meetingId}`;
  await Promise.all(people.slice(0, 2).map((person) => person.post(`${path}/join`)));
  const sockets = await Promise.all(people.map((person) => person.connect()));
  async function draw(socket, stroke, extra = {}) {
    socket.send({ type: "whiteboard.stroke", meetingId, stroke, ...extra });
    return (await socket.next("whiteboard.settled", ({ strokeId }) => strokeId === stroke.id)).outcome;
  }
  return { people, sockets, meetingId, path, draw };
}

test("a stroke reaches the room while it is drawn, and is stored once however often it is replayed", async () => {
  const {
    people,
    sockets: [ann, ben, outside],
    meetingId,
    path,
    draw,
  } = await drawingRoom();
  const stroke = anyStroke();
  ben.send({ type: "whiteboard.drawing", meetingId, stroke, from: 0 });
  expect(await ann.next("whiteboard.drawing")).toMatchObject({ stroke, from: 0, cardId: people[1].card.id });
  expect([await draw(ben, stroke), await draw(ben, stroke)]).toEqual(["stored", "stored"]);
  expect(await draw(outside, anyStroke())).toBe("refused");

  await ann.settle();
  expect(ann.ofType("stroke")).toMatchObject([{ stroke: { ...stroke, authorCardId: people[1].card.id } }]);
  expect([...outside.ofType("stroke"), ...outside.ofType("whiteboard.drawing")]).toEqual([]);
  await people[0].delete(path);
  expect((await people[2].get(path)).hasBoard).toBe(true);
  expect(await people[2].list(`${path}/strokes`)).toMatchObject([stroke]);
});

test("after 200 strokes, a clear and 5 more, a latecomer gets exactly those 5", async () => {
  const {
    people,
    sockets: [ann, ben],
    meetingId,
    path,
    draw,
  } = await drawingRoom();
  const old = Array.from({ length: 200 }, anyStroke);
  await Promise.all(old.map((stroke) => draw(ben, stroke)));
  expect(await people[2].list(`${path}/strokes`)).toMatchObject(old);

  ben.send({ type: "whiteboard.clear", meetingId });
  expect((await ben.next("error")).error.code).toBe("forbidden");
  ann.send({ type: "whiteboard.clear", meetingId });
  expect((await ben.next("whiteboard.cleared")).epoch).toBe(1);

  expect(await draw(ben, old[0])).toBe("cleared");
  expect(await draw(ben, anyStroke(), { epoch: 0 })).toBe("cleared");
  const fresh = Array.from({ length: 5 }, anyStroke);
  await Promise.all(fresh.map((stroke) => draw(ben, stroke, { epoch: 1 })));
  await people[2].post(`${path}/join`);
  expect(await people[2].list(`${path}/strokes`)).toMatchObject(fresh);
});

test("a malformed stroke is refused, and the socket stays open", async () => {
  const {
    sockets: [ann],
    meetingId,
    draw,
  } = await drawingRoom();
  for (const fault of [{ color: "url(#x)" }, { points: [[1]] }, { points: [] }, { width: 0 }, { id: "1" }]) {
    ann.send({ type: "whiteboard.stroke", meetingId, stroke: { ...anyStroke(), ...fault } });
    expect((await ann.next("error")).error.code).toBe("invalid");
  }
  expect(await draw(ann, anyStroke())).toBe("stored");
});
