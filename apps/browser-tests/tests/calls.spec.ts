import { createCompany } from "@partners/testkit/people";
import {
  drag,
  expectPicture,
  expectRising,
  expectSeesAndHears,
  gather,
  laptop,
  received,
  test,
  tile,
  watchMedia,
} from "../support/calls";
import { button, checkScreen, expect, visibleText } from "../support/fixtures";

test("check 9: two devices see each other, B's screen shows on A, and A's share is refused meanwhile", async ({
  server,
  openApp,
  enter,
}) => {
  const host = await createCompany(server, "Harbor Foods");
  const team = await host.team("Suppliers");
  const [mei, omar] = [
    await host.member("Mei Lin", [team], { title: "Purchasing lead" }),
    await host.member("Omar Haddad", [team]),
  ];
  const rival = await createCompany(server, "Rival Mills");
  await rival.admit(omar, [await rival.team("Vendors")], { displayName: "O. Haddad" });

  const a = await openApp(mei, `c/${host.id}/meetings`, { prepare: watchMedia });
  await button(a, "Start now").first().click();
  await expect(button(a, "Leave")).toBeVisible();
  const [meeting] = await omar.list("/meetings");
  const b = await enter(omar, meeting, laptop);
  await expectPicture(a, "Omar Haddad");
  await expectPicture(b, "Mei Lin");
  await expect(tile(b, "Mei Lin")).toContainText("Purchasing lead");
  await checkScreen(a, "room-two");

  await button(b, "Share screen").click();
  await expectPicture(a, "Omar Haddad's screen");
  await button(a, "Share screen").click();
  await expect(visibleText(a, "Omar Haddad is sharing. Only one screen can be shared at a time.")).toBeVisible();
  await checkScreen(a, "room-share");
  await checkScreen(b, "room-sharing-laptop");
  const screen = tile(a, "Omar Haddad's screen").locator("video");
  await button(a, "Zoom in").click();
  await expect.poll(async () => (await screen.boundingBox()).x).toBeLessThan(-200);
  await drag(a, [20, 300], [380, 300]);
  await expect.poll(async () => (await screen.boundingBox()).x).toBeCloseTo(6, 0);
  await button(a, "Minimise").click();
  await expectRising(a, "frames");
  await expectPicture(a, "Omar Haddad's screen");
  await button(a, "Return to the meeting").click();

  await button(b, "Minimise").click();
  await expect(b.getByRole("region", { name: "Ongoing meeting" })).toContainText("Sharing your screen");
  await expect(b.getByText("Rival Mills")).toHaveCount(0);
  await button(b, /Return to the meeting/).click();
  await button(b, "Stop sharing").click();
  await expect(tile(a, "Omar Haddad's screen")).toHaveCount(0);
  await button(b, "Minimise").click();
  await expect(visibleText(b, "Rival Mills")).toBeVisible();
});

test("the lobby shows your picture, card and level, keeps your choices, and cannot be left for the room offline", async ({
  server,
  approach,
}) => {
  const { people, meeting } = await gather(server, 2);
  const page = await approach(people[1], meeting);
  await expectPicture(page, "Omar Haddad (you)");
  await expect(tile(page, "Omar Haddad (you)")).toContainText("Account manager");
  const level = async () => Number(await page.getByRole("meter").getAttribute("aria-valuenow"));
  await button(page, "Sound and camera").click();
  await checkScreen(page, "lobby-devices");
  await page.getByRole("radiogroup", { name: "Microphone" }).getByRole("radio").last().click();
  await button(page, "Close").click();
  await expect.poll(level, { intervals: [50] }).toBeGreaterThan(0);
  await checkScreen(page, "lobby");

  await page.context().setOffline(true);
  await expect(button(page, "Join now")).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, "Mute").click();
  await button(page, "Join now").click();
  await expect(button(page, "Leave")).toBeVisible();
  await expect(button(page, "Unmute")).toBeVisible();
});

test("a call of three goes on without its host, who comes back as host, mutes one and removes another", async ({
  server,
  enter,
}) => {
  const { people, meeting } = await gather(server, 3);
  const [mei, omar, priya] = await Promise.all(people.map((person) => enter(person, meeting)));
  await expectPicture(omar, "Priya Raman");
  await checkScreen(omar, "room-three");
  await button(omar, "Pin Priya Raman").click();
  await expect(button(omar, "Unpin Priya Raman")).toBeVisible();

  await button(mei, "Leave").click();
  await expect(tile(omar, "Mei Lin")).toHaveCount(0);
  await expectSeesAndHears(omar);
  await button(omar, "People: 2").click();
  await expect(button(omar, "Remove Priya Raman")).toHaveCount(0);
  await button(omar, "Close").click();

  await mei.goto(`/app/c/${meeting.companyId}/call/${meeting.id}`);
  await button(mei, "Join now").click();
  await button(mei, "People: 3").click();
  await button(mei, "Mute Omar Haddad").click();
  await expect(button(omar, "Unmute")).toBeVisible();
  await expect(tile(priya, "Omar Haddad").getByRole("img", { name: "Muted" })).toBeVisible();
  await checkScreen(mei, "room-people");
  await button(mei, "Remove Priya Raman").click();
  await button(mei, "Remove").click();
  await expect(visibleText(priya, "You were removed from the meeting.")).toBeVisible();
  await expect(tile(omar, "Priya Raman")).toHaveCount(0);
  await checkScreen(priya, "room-removed");
  await button(mei, "Invite more people").click();
  await expect(button(mei, "Invitees: 1 person")).toBeVisible();
});

test("a minimised call keeps sound and picture, can be dragged, asks before another meeting, and moves to a second device as one tile", async ({
  server,
  enter,
}) => {
  const { team, people, meeting } = await gather(server, 2);
  const [mei, omar] = await Promise.all(people.map((person) => enter(person, meeting)));
  await button(omar, "Minimise").click();
  await expect(omar.getByRole("region", { name: "Ongoing meeting" })).toContainText("Harbor Foods");
  await expectSeesAndHears(omar);
  await expectPicture(omar, "Mei Lin");
  await checkScreen(omar, "floating");
  const floating = () => omar.getByRole("region", { name: "Ongoing meeting" }).boundingBox();
  const { x, y } = await floating();
  await drag(omar, [x + 80, y + 80], [1, y - 100]);
  await expect.poll(async () => (await floating()).x).toBe(12);
  expect((await floating()).y).toBeLessThan(y - 100);

  await people[0].post(`/teams/${team.id}/meetings`, { title: "Another matter" });
  await button(omar, "Join Another matter").click();
  await expect(visibleText(omar, "You are in another meeting")).toBeVisible();
  await button(omar, "Stay where I am").click();
  await button(omar, /Return to the meeting/).click();
  await expectRising(omar, "frames");

  const second = await enter(people[1], meeting);
  await expect(visibleText(omar, /on another device/)).toBeVisible();
  await expectSeesAndHears(mei, second);
  await expect(tile(mei, "Omar Haddad")).toHaveCount(1);
});

test("a member whom the company removes gets no more media, even if their app ignores the news", async ({
  server,
  enter,
}) => {
  const { host, people, meeting } = await gather(server, 2);
  const [mei, omar] = await Promise.all(people.map((person) => enter(person, meeting)));
  await expectSeesAndHears(omar);
  await omar.evaluate(() => connections.forEach((connection) => (connection.close = () => undefined)));

  await host.delete(`/host/members/${people[1].card.id}`);
  await expect(tile(mei, "Omar Haddad")).toHaveCount(0);
  await expect(button(omar, "Leave")).toHaveCount(0);
  const growth = async () => {
    const before = await received(omar);
    await omar.waitForTimeout(1200);
    const after = await received(omar);
    return after.frames - before.frames + after.energy - before.energy;
  };
  await expect.poll(growth).toBeLessThan(0.001);
});
