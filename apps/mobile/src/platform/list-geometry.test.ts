import { rowsBetween } from "./list-geometry";

const heights = [10, 50, 10, 30];
const between = (from, to, count = heights.length) => rowsBetween(from, to, count, (place) => heights[place]);

test("every row that reaches into the range is chosen, after a gap as high as those before it", () => {
  expect(between(-100, 10)).toEqual({ places: [0], skipped: 0 });
  expect(between(10, 61)).toEqual({ places: [1, 2], skipped: 10 });
  expect(between(59, 1000)).toEqual({ places: [1, 2, 3], skipped: 10 });
});

test("a list that has shrunk under the range keeps its last row", () => {
  expect(between(500, 900)).toEqual({ places: [3], skipped: 70 });
  expect(between(500, 900, 0)).toEqual({ places: [], skipped: 0 });
});
