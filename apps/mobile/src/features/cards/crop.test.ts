import * as fc from "fast-check";
import { adjustSquare, centredSquare, inWholePixels } from "./crop";

const side = fc.integer({ min: 1, max: 9000 });
const shift = fc.double({ min: -5000, max: 5000, noNaN: true });
const gesture = fc.record({ dx: shift, dy: shift, zoom: fc.double({ min: 0.05, max: 20, noNaN: true }) });

test("no gestures take the square outside the picture, or shrink it to nothing", async () => {
  const staysInside = fc.property(side, side, fc.array(gesture), (width, height, gestures) => {
    const picture = { width, height };
    const square = inWholePixels(
      gestures.reduce((now, next) => adjustSquare(picture, now, next), centredSquare(picture)),
    );
    expect(Math.min(square.x, square.y, square.side - 1)).toBeGreaterThanOrEqual(0);
    expect(square.x + square.side).toBeLessThanOrEqual(width);
    expect(square.y + square.side).toBeLessThanOrEqual(height);
  });
  await fc.assert(staysInside, { seed: 4 });
});
