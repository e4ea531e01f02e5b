import { readFile } from "node:fs/promises";
import { gather, laptop, test } from "../support/calls";
import { button, checkScreen, expect, visibleText } from "../support/fixtures";
import { draw, openBoard, paper, scribble, strokes, trace } from "../support/whiteboard";

test("check 10: a stroke appears on the other device while it is drawn, and the picture is the same on a small phone", async ({
  server,
  enter,
}) => {
  const { people, meeting } = await gather(server, 2);
  const [a, b] = await Promise.all([
    enter(people[0], meeting, laptop),
    enter(people[1], meeting, { viewport: { width: 360, height: 640 } }),
  ]);
  await Promise.all([openBoard(a), openBoard(b)]);

  await trace(
    a,
    Array.from({ length: 25 }, (_, step) => [
      800 + 300 * Math.cos((step * Math.PI) / 12),
      600 + 300 * Math.sin((step * Math.PI) / 12),
    ]),
  );
  await expect(strokes(b)).toHaveCount(1, { timeout: 2000 });
  await a.mouse.up();
  await a.getByRole("radio", { name: "Red pen" }).click();
  await a.getByRole("radio", { name: "Thick" }).click();
  for (const corner of [
    [30, 30],
    [1570, 30],
    [30, 1170],
    [1570, 1170],
  ])
    await draw(a, corner);
  await expect(strokes(b)).toHaveCount(5);
  await expect(strokes(b).last()).toHaveAttribute("stroke", "#dc2626");
  await expect(strokes(b).last()).toHaveAttribute("stroke-width", "22");

  const sheet = await paper(b).boundingBox();
  const [circle, ...marks] = await strokes(b).evaluateAll((paths) =>
    paths.map((path) => path.getBoundingClientRect().toJSON()),
  );
  expect(circle.width / circle.height).toBeCloseTo(1, 1);
  await expect(paper(b)).toBeInViewport({ ratio: 1 });
  const inside = ({ x, y }) => x > sheet.x && y > sheet.y && x < sheet.x + sheet.width && y < sheet.y + sheet.height;
  expect(marks.map(inside)).toEqual([true, true, true, true]);
  await checkScreen(a, "board-laptop");
  await checkScreen(b, "board-small");

  await b.context().setOffline(true);
  await b.getByRole("radio", { name: "Eraser" }).click();
  await draw(b, [400, 600], [600, 600]);
  await draw(a, [100, 100], [200, 200]);
  await b.context().setOffline(false);
  await expect.poll(async () => (await people[0].list(`/meetings/${meeting.id}/strokes`)).length).toBe(7);
  for (const page of [a, b]) await expect(strokes(page)).toHaveCount(7);
  await expect(paper(a).locator('path[stroke="#ffffff"]')).toHaveCount(1);

  await expect(button(b, "Clear whiteboard")).toHaveCount(0);
  await button(a, "Clear whiteboard").click();
  await button(a, "Clear").click();
  await expect(strokes(b)).toHaveCount(0);
});

test("after 200 strokes, a clear and 5 more, a newcomer sees those 5, and can export them afterwards", async ({
  server,
  enter,
}) => {
  const { people, meeting } = await gather(server, 2);
  await people[0].post(`/meetings/${meeting.id}/join`);
  const socket = await people[0].connect();
  await scribble(socket, meeting.id, 200);
  socket.send({ type: "whiteboard.clear", meetingId: meeting.id });
  await socket.next("whiteboard.cleared");
  await scribble(socket, meeting.id, 5);
  await socket.close();

  const page = await enter(people[1], meeting);
  await openBoard(page);
  await expect(strokes(page)).toHaveCount(5);
  await button(page, "Leave").click();
  await people[0].post(`/meetings/${meeting.id}/leave`);

  await page.goto(`/app/c/${meeting.companyId}/board/${meeting.id}`);
  await expect(visibleText(page, "Spring order review")).toBeVisible();
  await checkScreen(page, "board-afterwards");
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export as a picture").click()]);
  expect(download.suggestedFilename()).toBe("Spring order review whiteboard.svg");
  const countPaths = (text: string) =>
    new DOMParser().parseFromString(text, "image/svg+xml").querySelectorAll("svg > path").length;
  expect(await page.evaluate(countPaths, await readFile(await download.path(), "utf8"))).toBe(5);
});
