import type { BrowserContext } from "@playwright/test";
import { expectPicture, expectRising, expectSeesAndHears, gather, test, tile, watchMedia } from "../support/calls";
import { button, checkScreen, expect } from "../support/fixtures";

/** Stands between a device and its socket. `cut` silences the open one, as a change of address does. */
function wiretap() {
  const tap = {
    sockets: 0,
    cutUpTo: 0,
    rewrite: (frame: string) => frame,
    cut: () => (tap.cutUpTo = tap.sockets),
    prepare: async (context: BrowserContext) => {
      await watchMedia(context);
      await context.routeWebSocket(/\/ws/, (device) => {
        const number = ++tap.sockets;
        const server = device.connectToServer();
        device.onMessage((frame) => number > tap.cutUpTo && server.send(frame));
        server.onMessage((frame) => number > tap.cutUpTo && device.send(tap.rewrite(String(frame))));
      });
    },
  };
  return tap;
}

test("a room plays on the chosen speaker, marks a poor connection, and pages by keyboard", async ({
  server,
  approach,
  enter,
}) => {
  const { host, team, people, meeting } = await gather(server, 2);
  const tap = wiretap();
  tap.rewrite = (frame) => frame.replaceAll('"poorConnection":false', '"poorConnection":true');
  const [, omar] = await Promise.all([
    enter(people[0], meeting),
    approach(people[1], meeting, { prepare: tap.prepare }),
  ]);
  await expectPicture(omar, "Omar Haddad (you)");
  await button(omar, "Sound and camera").press("Enter");
  await omar.getByRole("radiogroup", { name: "Speaker" }).getByRole("radio").last().press("Enter");
  await omar.keyboard.press("Escape");
  await button(omar, "Join now").press("Enter");
  await expect(omar.locator("audio")).not.toHaveJSProperty("sinkId", "");
  await expect(tile(omar, "Mei Lin").getByRole("img", { name: "Poor connection" })).toBeVisible();
  await expectPicture(omar, "Mei Lin");

  const guests = await Promise.all([1, 2, 3, 4, 5].map((number) => host.member(`Guest ${number}`, [team])));
  await people[0].patch(`/meetings/${meeting.id}`, {
    inviteeCardIds: [people[1], ...guests].map(({ card }) => card.id),
  });
  for (const guest of guests) await guest.post(`/meetings/${meeting.id}/join`);
  await button(omar, "More people").press("Enter");
  await expect(omar.getByRole("button", { name: /^Pin / })).toHaveAccessibleName("Pin Guest 5");
  await omar.keyboard.press("Enter");
  await expectPicture(omar, "Mei Lin");
  await checkScreen(omar, "room-pages");
});

test("a change of network replaces the socket and the media, whether or not the device reports it", async ({
  server,
  enter,
}) => {
  const { people, meeting } = await gather(server, 2);
  const tap = wiretap();
  const [mei, omar] = await Promise.all([
    enter(people[0], meeting),
    enter(people[1], meeting, { prepare: tap.prepare }),
  ]);
  const changes = [
    () => Object.assign(navigator.connection, { type: "cellular" }).dispatchEvent(new Event("change")),
    () => connections.forEach((connection) => (connection.getStats = async () => new Map())),
  ];
  for (const change of changes) {
    await expectRising(omar, "frames");
    const made = await omar.evaluate(() => connections.length);
    tap.cut();
    await omar.evaluate(change);
    await expect.poll(() => omar.evaluate(() => connections.length), { intervals: [100] }).toBeGreaterThan(made);
  }
  await expectSeesAndHears(mei, omar);
});
