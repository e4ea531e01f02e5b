import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { layOut } from "./layout";

const phone = { width: 378, height: 680 };
const laptop = { width: 1268, height: 650 };
const people = (count) => Array.from({ length: count }, (_, index) => `card-${index}`);
const scene = (count, more) => ({
  area: phone,
  cardIds: people(count),
  ownId: "card-0",
  speakerId: null,
  focus: null,
  page: 0,
  ...more,
});
const rowLengths = ({ tiles }) =>
  [...new Set(tiles.map(({ frame }) => frame.top))].map((top) => tiles.filter(({ frame }) => frame.top === top).length);

test.each([
  [1, [1]],
  [2, [1, 1]],
  [3, [1, 2]],
  [4, [2, 2]],
  [9, [2, 2, 2]],
])("%i people on a phone stand in rows of %j", (count, rows) => {
  expect(rowLengths(layOut(scene(count)))).toEqual(rows);
});

test("a laptop uses its width, and shows sixteen at once", () => {
  expect(rowLengths(layOut(scene(2, { area: laptop })))).toEqual([2]);
  expect(rowLengths(layOut(scene(16, { area: laptop })))).toEqual([4, 4, 4, 4]);
});

test("a small phone shows a meeting of four beside a share, upright and sideways", () => {
  const areas = [
    { width: 348, height: 500 },
    { width: 768, height: 322 },
  ];
  expect(areas.map((area) => layOut(scene(4, { area, focus: { kind: "board" } })).pageCount)).toEqual([1, 1]);
});

test("the first page holds you and whoever speaks", () => {
  const shown = layOut(scene(20, { speakerId: "card-17" })).tiles.map(({ cardId }) => cardId);
  expect(shown).toEqual(expect.arrayContaining(["card-0", "card-17"]));
});

test("everyone appears on exactly one page, inside the area and over nothing else", async () => {
  const focus = fc.constantFrom(
    null,
    { kind: "board" },
    { kind: "screen", cardId: "card-0" },
    { kind: "pinned", cardId: "card-0" },
  );
  const side = fc.integer({ min: 240, max: 2000 });
  const property = fc.property(
    fc.integer({ min: 1, max: 50 }),
    side,
    side,
    focus,
    fc.nat(60),
    (count, width, height, chosen, speaker) => {
      const base = scene(count, { area: { width, height }, focus: chosen, speakerId: `card-${speaker}` });
      const pages = Array.from({ length: layOut(base).pageCount }, (_, page) => layOut({ ...base, page }));
      const shown = pages.flatMap(({ tiles }) => tiles.map(({ cardId }) => cardId));
      expect(shown.sort()).toEqual(
        people(count)
          .slice(chosen?.kind === "pinned" ? 1 : 0)
          .sort(),
      );
      for (const { tiles, frame: stage } of pages) {
        const frames = [...tiles.map(({ frame }) => frame), ...(stage ? [stage] : [])];
        const outside = frames.filter(
          (it) =>
            it.left < -0.01 ||
            it.top < -0.01 ||
            it.left + it.width > width + 0.01 ||
            it.top + it.height > height + 0.01,
        );
        const overlap = (a, b) =>
          a !== b &&
          a.left < b.left + b.width &&
          b.left < a.left + a.width &&
          a.top < b.top + b.height &&
          b.top < a.top + a.height;
        expect([...outside, ...frames.filter((one) => frames.some((other) => overlap(one, other)))]).toEqual([]);
      }
    },
  );
  await fc.assert(property, { seed: 5 });
});
