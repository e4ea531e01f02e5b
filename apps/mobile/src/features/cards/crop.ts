import { clamp } from "es-toolkit/math";
import type { Picture, Square } from "../../platform/photos";

const MAX_ZOOM = 6;

type Size = Pick<Picture, "width" | "height">;

export function centredSquare({ width, height }: Size): Square {
  const side = Math.min(width, height);
  return { x: (width - side) / 2, y: (height - side) / 2, side };
}

/** Moves the square and zooms about its centre, never past the picture's edges. */
export function adjustSquare(picture: Size, square: Square, { dx = 0, dy = 0, zoom = 1 }): Square {
  const largest = centredSquare(picture).side;
  const side = clamp(square.side / zoom, Math.max(1, largest / MAX_ZOOM), largest);
  const inset = (square.side - side) / 2;
  return {
    x: clamp(square.x + inset + dx, 0, picture.width - side),
    y: clamp(square.y + inset + dy, 0, picture.height - side),
    side,
  };
}

/** Rounded down, because Android refuses a rectangle that leaves the picture by even a pixel. */
export const inWholePixels = ({ x, y, side }: Square): Square => ({
  x: Math.floor(x),
  y: Math.floor(y),
  side: Math.floor(side),
});
