import { findProgram } from "@partners/api/system/programs";
import { expectPicture, expectRising, expectSeesAndHears, gather, test, tile } from "../support/calls";
import { button, checkScreen, expect, visibleText } from "../support/fixtures";

// This browser refuses whatever a test has not granted.
test.use({
  launchOptions: {
    executablePath: findProgram("chromium"),
    args: ["--use-fake-device-for-media-stream", "--deny-permission-prompts"],
  },
});

const both = { permissions: ["camera", "microphone"] };

test("check 11: with the camera denied, joining works with it off and a banner, and allowing it later needs no rejoin", async ({
  server,
  enter,
}) => {
  const { people, meeting } = await gather(server, 2);
  const [mei, omar] = await Promise.all([
    enter(people[0], meeting, both),
    enter(people[1], meeting, { permissions: ["microphone"] }),
  ]);
  await expect(visibleText(omar, /Access to your camera is blocked/)).toBeVisible();
  await expect(button(omar, "Turn camera on")).toBeVisible();
  await expectSeesAndHears(omar);
  await expectRising(mei, "energy");
  await expect(tile(mei, "Omar Haddad").locator("video")).toHaveCount(0);
  await checkScreen(omar, "room-camera-denied");

  await omar.context().grantPermissions(both.permissions);
  await button(omar, "Try again").click();
  await expectPicture(mei, "Omar Haddad");
  await expect(visibleText(omar, /is blocked/)).toHaveCount(0);
});

test("with the microphone denied, or both, a person still joins and receives", async ({ server, enter }) => {
  const { people, meeting } = await gather(server, 3);
  const grants = [both, { permissions: ["camera"] }, { permissions: [] }];
  const [mei, omar, priya] = await Promise.all(people.map((person, index) => enter(person, meeting, grants[index])));
  await expect(visibleText(omar, /Access to your microphone is blocked/)).toBeVisible();
  await expect(visibleText(priya, /Access to your microphone and camera is blocked/)).toBeVisible();
  await expectSeesAndHears(omar, priya);
  await expectPicture(mei, "Omar Haddad");
  await expect(tile(mei, "Omar Haddad").getByRole("img", { name: "Muted" })).toBeVisible();

  await button(priya, "Dismiss").click();
  await expect(visibleText(priya, /is blocked/)).toHaveCount(0);
  await button(priya, "Unmute").click();
  await expect(visibleText(priya, /Access to your microphone is blocked/)).toBeVisible();
});
