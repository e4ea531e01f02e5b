import { adjustSquare, centredSquare, inWholePixels } from "./crop";

const shifts = [-9000, 0, 33.3, 9000];
const gestures = shifts.flatMap((dx) => shifts.flatMap((dy) => [0.1, 1.37, 50].map((zoom) => ({ dx, dy, zoom }))));

test.each([
  [1, 1],
  [3, 800],
  [4031, 3023],
])("no two gestures take the square outside a picture of %i by %i", (width, height) => {
  const picture = { width, height };
  const after = (square) => gestures.map((gesture) => adjustSquare(picture, square, gesture));
  const squares = after(centredSquare(picture)).flatMap(after).map(inWholePixels);
  expect(
    squares.filter(({ x, y, side }) => x < 0 || y < 0 || side < 1 || x + side > width || y + side > height),
  ).toEqual([]);
});
