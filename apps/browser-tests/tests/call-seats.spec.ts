import { expectPicture, expectRising, gather, received, test } from "../support/calls";
import { button, checkScreen, expect, visibleText } from "../support/fixtures";

test.use({ serverSettings: { MEETING_VIDEO_SEATS: "2" } });

test("past the video cap a person has sound and the share only, until a freed seat is offered", async ({
  server,
  enter,
}) => {
  const { people, meeting } = await gather(server, 3);
  const [mei, omar] = await Promise.all([enter(people[0], meeting), enter(people[1], meeting)]);
  const priya = await enter(people[2], meeting);
  await expect(visibleText(priya, /you have audio only/)).toBeVisible();
  await expect(button(priya, "Turn camera on")).toBeDisabled();
  await expectRising(priya, "energy");
  await expectRising(mei, "frames");
  expect((await received(priya)).frames).toBe(0);
  await checkScreen(priya, "room-audio-only");

  await button(mei, "Share screen").click();
  await expectPicture(priya, "Mei Lin's screen");
  await button(mei, "Stop sharing").click();

  await button(omar, "Leave").click();
  await button(priya, "Start video").click();
  await expectPicture(mei, "Priya Raman");
  await expectPicture(priya, "Mei Lin");
});
