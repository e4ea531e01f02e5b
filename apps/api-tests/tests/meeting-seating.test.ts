import { expect, test } from "bun:test";
import { Refusal } from "@partners/api/http/refusal";
import { freeSeats, holdSeat, nextDue, releaseHold, seatOf, settle, takeSeat } from "@partners/api/meetings/seating";
import { forcedEndOf, opensAt } from "@partners/contracts/meeting-rules";
import * as fc from "fast-check";

const caps = { seats: 4, videoSeats: 2 };
const MINUTE = 60_000;
const successors = {
  scheduled: ["scheduled", "live", "ended", "cancelled"],
  live: ["live", "ended", "cancelled"],
  ended: ["ended"],
  cancelled: ["cancelled"],
};

const actions = {
  join: (room, cardId, now) => takeSeat(room, { cardId, userId: cardId, tokenHash: "" }, now, caps),
  leave: (room, cardId) => freeSeats(room, (seat) => seat.cardId === cardId),
  connect: (room, cardId) => seatOf(room, cardId) && releaseHold(room, seatOf(room, cardId)),
  drop: (room, cardId, now) => seatOf(room, cardId) && holdSeat(room, seatOf(room, cardId), now),
  share: (room, cardId) => (room.share ??= { cardId, linkId: "", heldUntil: null }),
};
const Step = fc.record({
  action: fc.constantFrom("join", "join", "connect", ...Object.keys(actions)),
  cardId: fc.constantFrom("host", "a", "b", "c", "d", "e"),
  pause: fc.constantFrom(0, 0, 0, 0, 1000, 6000, 31_000, 4 * MINUTE, 20 * MINUTE),
});

function expectSound(before, room, now) {
  const ids = room.seats.map(({ cardId }) => cardId);
  expect(successors[before.state]).toContain(room.state);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.length).toBeLessThanOrEqual(now < opensAt(room) || room.state === "ended" ? 0 : caps.seats);
  expect(room.seats.map(({ video }) => video)).toEqual(ids.map((_, place) => place < caps.videoSeats));
  if (room.share) expect(ids).toContain(room.share.cardId);
  if (room.state === "live") expect(ids).not.toEqual([]);
  if (now >= forcedEndOf(room)) expect(room.state).toBe("ended");
  else if (before.state === "scheduled") expect(room.state).not.toBe("ended");
  for (const { cardId, heldUntil } of before.seats) {
    const later = seatOf(room, cardId)?.heldUntil;
    if (heldUntil && later) expect(later).toBe(heldUntil);
  }
}

test("whatever people do, states only advance, caps hold, and the clock is never needed before it is due", async () => {
  const property = fc.property(fc.array(Step, { maxLength: 60, size: "max" }), (steps) => {
    const room = {
      state: "scheduled",
      hostCardId: "host",
      startAt: new Date(10 * MINUTE + 2000),
      durationMin: 60,
      seats: [],
      share: null,
    };
    let now = 0;
    for (const { action, cardId, pause } of steps) {
      const idle = structuredClone(room);
      now += pause;
      settle(room, now, caps);
      expectSound(idle, room, now);
      if (now < (nextDue(idle) ?? Infinity)) expect(room).toEqual(idle);

      const before = structuredClone(room);
      try {
        actions[action](room, cardId, now);
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
      }
      settle(room, now, caps);
      expectSound(before, room, now);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 150 });
});
