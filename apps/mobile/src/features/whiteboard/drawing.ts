import { board, type StrokeInput } from "@partners/contracts/whiteboard";

/** The board is white in both colour schemes, so that everyone sees the same picture. */
export const PAPER = "#ffffff";
export const VIEW_BOX = `0 0 ${board.width} ${board.height}`;

export const inkOf = (stroke: StrokeInput): string => (stroke.eraser ? PAPER : stroke.color);

/** A curve through the midpoints, which smooths a hand's samples. A single point becomes a dot by its round cap. */
export function pathOf({ points }: StrokeInput): string {
  const steps = points.map(([x = 0, y = 0], index) => {
    if (index === 0) return `M${x} ${y}l0 0`;
    const [nextX = x, nextY = y] = points[index + 1] ?? [];
    // Far apart, points are the corners of a shape rather than samples of a curve.
    if (Math.hypot(nextX - x, nextY - y) > 80) return `L${x} ${y}`;
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return steps.join("");
}

/** The board as a file. The stroke's schema admits no colour that could leave its attribute. */
export function svgOf(strokes: readonly StrokeInput[]): string {
  const size = `width="${board.width}" height="${board.height}"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${VIEW_BOX}" fill="none" stroke-linecap="round" stroke-linejoin="round">`,
    `<rect ${size} fill="${PAPER}"/>`,
    ...strokes.map(
      (stroke) => `<path d="${pathOf(stroke)}" stroke="${inkOf(stroke)}" stroke-width="${stroke.width}"/>`,
    ),
    "</svg>\n",
  ].join("\n");
}
