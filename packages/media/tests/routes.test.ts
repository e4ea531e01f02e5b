import { expect, test } from "bun:test";
import { Peer } from "../src/rooms/peer";
import { routesFor } from "../src/rooms/routes";

function layersSeen(heights: number[], viewer = new Peer("viewer"), now = 0) {
  const peers = heights.map((_, index) =>
    Object.assign(new Peer(`p${index}`), { video: true, sending: { microphone: false, camera: true, screen: false } }),
  );
  viewer.video = true;
  viewer.tiles = heights.map((height, index) => ({ peerId: `p${index}`, source: "camera", width: height * 2, height }));
  return routesFor(viewer, peers, [], now).map(({ layer }) => layer);
}

test("each tile gets the layer that fits it, and one of no size gets none", () => {
  expect(layersSeen([0, 120, 400, 1080])).toEqual([null, 0, 1, 2]);
});

test("many large tiles share one budget", () => {
  expect(layersSeen([720, 720, 720])).toEqual([1, 1, 1]);
  expect(new Set(layersSeen(Array.from({ length: 15 }, () => 400)))).toEqual(new Set([0]));
});

test("loss lowers the layer a step at a time, and a clean stretch raises it again", () => {
  const viewer = new Peer("viewer");
  const seenAt = (now: number) => layersSeen([1080], viewer, now)[0];
  viewer.quality.noteLoss("sending", 2, 0);
  expect([seenAt(0), viewer.quality.isPoor(0)]).toEqual([2, true]);
  const steps = [1000, 2000, 3000].map((now) => {
    viewer.quality.noteLoss("receiving", seenAt(now), now);
    return seenAt(now);
  });
  expect([...steps, ...[12_000, 13_000, 23_000].map(seenAt)]).toEqual([1, 1, 0, 0, 1, 2]);
  expect(viewer.quality.isPoor(23_000)).toBe(false);
});
