import { expectPicture, expectRising, expectSeesAndHears, gather, test, tile } from "../support/calls";
import { button, checkScreen, expect, visibleText } from "../support/fixtures";

test.use({ serverName: "call-recovery" });

test("a call outlives a lost network and a restart of the API, with mute and share kept", async ({ server, enter }) => {
  const { people, meeting } = await gather(server, 2);
  const [mei, omar] = await Promise.all(people.map((person) => enter(person, meeting)));
  await button(omar, "Mute").click();
  await expectSeesAndHears(omar);

  await omar.context().setOffline(true);
  await omar.evaluate(() => connections.forEach((connection) => connection.close()));
  await expect(visibleText(omar, "Reconnecting…")).toBeVisible();
  await checkScreen(omar, "room-reconnecting");
  await omar.context().setOffline(false);
  await expectSeesAndHears(omar);
  await expect(visibleText(omar, "Reconnecting…")).toHaveCount(0);

  await button(mei, "Share screen").click();
  await expectPicture(omar, "Mei Lin's screen");
  await server.restart(() => expect(visibleText(mei, "Reconnecting…")).toBeVisible());
  await expectSeesAndHears(omar);
  await expectRising(mei, "frames");
  await expectPicture(omar, "Mei Lin's screen");
  await expect(tile(mei, "Omar Haddad").getByRole("img", { name: "Muted" })).toBeVisible();
});

test("a killed sharer frees the share, then the seat, and a cancelled prompt holds nothing", async ({
  server,
  enter,
}) => {
  const { people, meeting } = await gather(server, 2);
  const [mei, omar] = await Promise.all(people.map((person) => enter(person, meeting)));
  await mei.evaluate(() => {
    navigator.mediaDevices.getDisplayMedia = () => {
      Reflect.deleteProperty(navigator.mediaDevices, "getDisplayMedia");
      return Promise.reject(new DOMException("Cancelled", "NotAllowedError"));
    };
  });
  await button(mei, "Share screen").click();
  await button(omar, "Share screen").click();
  await expectPicture(mei, "Omar Haddad's screen");

  await omar.close();
  await expect(tile(mei, "Omar Haddad").getByText("Omar Haddad")).toBeVisible();
  await expect
    .poll(async () => (await people[0].get(`/meetings/${meeting.id}`)).room.seats.some(({ held }) => held))
    .toBe(true);
  await server.advance(6000);
  await expect(tile(mei, "Omar Haddad's screen")).toHaveCount(0);
  await button(mei, "Share screen").click();
  await expect(visibleText(mei, "You are sharing your screen")).toBeVisible();
  await server.advance(30_000);
  await expect(tile(mei, "Omar Haddad")).toHaveCount(0);
});

test("someone whose seat ran out while offline is let back in unasked", async ({ server, enter }) => {
  const { people, meeting } = await gather(server, 2);
  const [mei, omar] = await Promise.all(people.map((person) => enter(person, meeting)));
  await expectSeesAndHears(mei, omar);
  await omar.context().setOffline(true);
  await omar.evaluate(() => connections.forEach((connection) => connection.close()));
  await expect(tile(mei, "Omar Haddad")).toContainText("Connecting…");
  await server.advance(31_000);
  await expect(tile(mei, "Omar Haddad")).toHaveCount(0);
  await omar.context().setOffline(false);
  await expectSeesAndHears(mei, omar);
});

test("the room warns before the forced end, the host extends it, and then it ends", async ({ server, enter }) => {
  const { people, meeting } = await gather(server, 1, { durationMin: 15 });
  const mei = await enter(people[0], meeting);
  await expect.poll(async () => (await people[0].get(`/meetings/${meeting.id}`)).room.seats[0].held).toBe(false);
  await server.advance(41 * 60_000);
  // The app learns the server's time from the answer to a heartbeat.
  await mei.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(visibleText(mei, /This meeting ends in [34] minutes/)).toBeVisible();
  await checkScreen(mei, "room-ending");
  await button(mei, "Add 30 min").click();
  await expect(visibleText(mei, /This meeting ends/)).toHaveCount(0);
  await server.advance(35 * 60_000);
  await expect(visibleText(mei, "The meeting has ended.")).toBeVisible();
  await checkScreen(mei, "room-ended");
});
