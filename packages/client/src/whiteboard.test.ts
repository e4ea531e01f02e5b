import { expect, test } from "bun:test";
import { board } from "@partners/contracts/whiteboard";
import * as fc from "fast-check";
import { Whiteboard } from "./whiteboard";

const pen = { color: "#111827", width: 4 };

function device() {
  const sent = [];
  const refusals = [];
  const whiteboard = new Whiteboard({
    meetingId: "m",
    epoch: 0,
    send: (event) => sent.push(event) > 0,
    newId: () => crypto.randomUUID(),
    onRefused: () => refusals.push(true),
  });
  const draw = () => {
    whiteboard.begin(pen, [1, 1]);
    whiteboard.finish();
    return whiteboard.getSnapshot().unsettled.at(-1).id;
  };
  return { whiteboard, sent, refusals, draw, strokes: () => sent.filter(({ type }) => type === "whiteboard.stroke") };
}

test("a stroke is relayed as it grows, and another device follows it", async () => {
  const { whiteboard, sent } = device();
  whiteboard.resume();
  whiteboard.begin(pen, [0, 0]);
  whiteboard.extend([1, 1]);
  whiteboard.extend([2, 2]);
  while (sent.length < 2) await Bun.sleep(5);

  const other = device().whiteboard;
  for (const event of sent) other.receive({ ...event, cardId: "c" });
  expect(sent.map(({ from }) => from)).toEqual([0, 1]);
  expect(other.getSnapshot().unsettled).toEqual(whiteboard.getSnapshot().unsettled);
});

test("a stroke longer than the limit goes on as a second one", () => {
  const { whiteboard, strokes } = device();
  whiteboard.resume();
  whiteboard.begin(pen, [0, 0]);
  for (let x = 1; x <= board.maxPoints; x++) whiteboard.extend([x, 0]);
  whiteboard.finish();
  const [first, second] = strokes().map(({ stroke }) => stroke);
  expect(first.points).toHaveLength(board.maxPoints);
  expect(second.points).toEqual([first.points.at(-1), [board.maxPoints, 0]]);
  expect(second.id).not.toBe(first.id);
});

test("a refused stroke is taken off the board, and reported", () => {
  const { whiteboard, draw, refusals } = device();
  whiteboard.receive({ type: "whiteboard.settled", meetingId: "m", strokeId: draw(), outcome: "refused" });
  expect(whiteboard.getSnapshot().unsettled).toEqual([]);
  expect(refusals).toHaveLength(1);
});

test("through any drops, clears and late fetches, the device ends with the server's board and loses no stroke", async () => {
  const step = fc.constantFrom("draw", "draw", "other", "clear", "up", "down", "drop", "connect", "fetched");
  const property = fc.property(fc.array(step, { maxLength: 60, size: "max" }), (steps) => {
    const { whiteboard, sent, draw } = device();
    const server = { epoch: 0, seq: 0, strokes: [] };
    const [down, fetches] = [[], []];
    let drawnSinceClear = [];
    let connected = false;
    let knownEpoch = 0;
    const emit = (event) => connected && down.push({ meetingId: "m", ...event });
    const store = (stroke) => {
      server.strokes.push({ ...stroke, seq: ++server.seq, epoch: server.epoch });
      emit({ type: "stroke", stroke: server.strokes.at(-1) });
    };
    const actions = {
      draw() {
        const id = draw();
        if (knownEpoch === server.epoch) drawnSinceClear.push(id);
      },
      other() {
        store({ ...pen, id: crypto.randomUUID(), points: [[2, 2]] });
        drawnSinceClear.push(server.strokes.at(-1).id);
      },
      clear() {
        [server.strokes, drawnSinceClear] = [[], []];
        emit({ type: "whiteboard.cleared", epoch: ++server.epoch });
      },
      up() {
        const event = sent.shift();
        if (event?.type !== "whiteboard.stroke") return;
        const current = event.epoch === server.epoch;
        if (current && !server.strokes.some(({ id }) => id === event.stroke.id)) store(event.stroke);
        emit({ type: "whiteboard.settled", strokeId: event.stroke.id, outcome: current ? "stored" : "cleared" });
      },
      down() {
        const event = down.shift();
        if (event) whiteboard.receive(event);
        knownEpoch = Math.max(knownEpoch, event?.epoch ?? event?.stroke?.epoch ?? 0);
      },
      drop() {
        connected = false;
        sent.length = down.length = 0;
        whiteboard.pause();
      },
      connect() {
        connected = true;
        fetches.push([server.epoch, [...server.strokes]]);
        whiteboard.resume();
      },
      fetched() {
        const answer = fetches.pop();
        if (answer) whiteboard.merge(...answer);
        knownEpoch = Math.max(knownEpoch, answer?.[0] ?? 0);
      },
    };
    for (const name of [...steps, "connect"]) actions[name]();
    while (sent.length + down.length + fetches.length > 0)
      for (const name of ["up", "down", "fetched"]) actions[name]();

    expect(whiteboard.getSnapshot()).toEqual({ stored: server.strokes, unsettled: [] });
    expect(new Set(server.strokes.map(({ id }) => id))).toEqual(new Set(drawnSinceClear));
  });
  await fc.assert(property, { seed: 5, numRuns: 300 });
});
