import { clamp } from "es-toolkit";
import type { Size } from "./layout";

const LARGEST_ZOOM = 6;

/** How much a picture that fits its frame is enlarged, and how far its centre then lies from the frame's. */
export interface Magnified {
  zoom: number;
  x: number;
  y: number;
}

export const unmagnified: Magnified = { zoom: 1, x: 0, y: 0 };

/** Zooms about the middle of the frame and moves, but never past the picture's edges. */
export function magnify(frame: Size, picture: Size, now: Magnified, change: Partial<Magnified> = {}): Magnified {
  const zoom = clamp(now.zoom * (change.zoom ?? 1), 1, LARGEST_ZOOM);
  const scale = zoom * Math.min(frame.width / picture.width, frame.height / picture.height);
  const shift = (axis: "x" | "y", side: keyof Size): number => {
    const slack = Math.max(0, (picture[side] * scale - frame[side]) / 2);
    return clamp((now[axis] * zoom) / now.zoom + (change[axis] ?? 0), -slack, slack);
  };
  return { zoom, x: shift("x", "width"), y: shift("y", "height") };
}
