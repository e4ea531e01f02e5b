import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { fillLanes } from "../src/embedded/lanes";

const everything = ["ann", "bob", "cat", "dan"].flatMap((peerId) =>
  ["microphone", "camera", "screen"].map((source) => ({ from: peerId, peerId, source, layer: 0 })),
);
const ownerOf = ({ peerId, source }) => `${peerId} ${source === "screen"}`;

test("as people come, go and talk, a voice stays in one lane with its picture, and no lane is added needlessly", () => {
  const property = fc.property(fc.array(fc.subarray(everything), { maxLength: 12 }), (changes) => {
    let lanes = [];
    for (const routes of changes) {
      const before = lanes;
      lanes = fillLanes(before, routes);
      const placeIn = (all, owner) => all.findIndex((lane) => lane.routes.some((route) => ownerOf(route) === owner));
      for (const route of routes) {
        const place = placeIn(lanes, ownerOf(route));
        expect(lanes[place].routes).toEqual(routes.filter((other) => ownerOf(other) === ownerOf(route)));
        expect(lanes[place].wide || route.source === "microphone").toBe(true);
        expect([-1, place]).toContain(placeIn(before, ownerOf(route)));
      }
      expect(lanes.flatMap((lane) => lane.routes)).toHaveLength(routes.length);
      expect(lanes).toHaveLength(Math.max(before.length, new Set(routes.map(ownerOf)).size));
    }
  });
  return fc.assert(property, { seed: 5, numRuns: 300 });
});
