import type { Page } from "@playwright/test";
import { button, expect } from "./fixtures";

export const paper = (page: Page) => page.locator('[role="img"][aria-label="Whiteboard"]');
export const strokes = (page: Page) => paper(page).locator("path");

export async function openBoard(page: Page) {
  await button(page, "Turn camera off").click();
  await button(page, "Whiteboard").click();
  await expect(paper(page)).toBeVisible();
}

/** Points are in the board's own 1600 by 1200. The pen stays down until `page.mouse.up()`. */
export async function trace(page: Page, points: number[][]) {
  const box = await paper(page).boundingBox();
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + (x * box.width) / 1600, box.y + (y * box.height) / 1200);
    if (index === 0) await page.mouse.down();
  }
}

export async function draw(page: Page, ...points: number[][]) {
  await trace(page, points);
  await page.mouse.up();
}

/** Draws through a socket, and returns once all is stored. */
export async function scribble(socket, meetingId: string, count: number) {
  for (let index = 0; index < count; index++) {
    const points = Array.from({ length: 30 }, (_, step) => [
      ((index * 37) % 1400) + step * 6,
      ((index * 53) % 1100) + Math.round(40 + 30 * Math.sin(step / 3)),
    ]);
    socket.send({
      type: "whiteboard.stroke",
      meetingId,
      stroke: { id: crypto.randomUUID(), points, color: "#1264a3", width: 4 },
    });
    await socket.next("whiteboard.settled");
  }
}
