import { expect, test } from "bun:test";
import { magnify, unmagnified } from "./magnify";

const frame = { width: 400, height: 600 };
const desktop = { width: 1600, height: 1000 };

test("a magnified picture moves to its edges and no further, and returns to the middle when it fits again", () => {
  const dragged = magnify(frame, desktop, unmagnified, { zoom: 2, x: 5000, y: 5000 });
  expect(dragged).toEqual({ zoom: 2, x: 200, y: 0 });
  expect(magnify(frame, desktop, dragged, { zoom: 2, y: -5000 })).toEqual({ zoom: 4, x: 400, y: -200 });
  expect(magnify(frame, desktop, dragged, { zoom: 0.1 })).toEqual(unmagnified);
});
