import { chatOf, say } from "@partners/testkit/chats";
import { createCompany, signUp } from "@partners/testkit/people";
import { button, checkScreen, expect, storedText, test, visibleText } from "../support/fixtures";

/** Two people who share two companies, each with a card that carries the company's name. */
async function sharedCompanies(server) {
  const [mei, sam] = await Promise.all([signUp(server), signUp(server)]);
  const samSocket = await sam.connect();
  async function join(name) {
    const host = await createCompany(server, name);
    const team = await host.team(`${name} buyers`);
    const card = await host.admit(mei, [team], { displayName: `Mei of ${name}`, title: `Seller to ${name}` });
    await host.admit(sam, [team], { displayName: `Sam of ${name}`, title: `Buyer at ${name}` });
    const channel = await chatOf(mei, host, team);
    return { name, id: host.id, host, team, card, channel, chat: `c/${host.id}/chats/${channel.id}` };
  }
  return { mei, sam, samSocket, alder: await join("Alder"), birch: await join("Birch") };
}

const switcher = (page, company) => button(page, new RegExp(`Now in ${company.name}`));
const composer = (page) => page.getByRole("textbox", { name: /^Message/ });

/** Records the page's notifications in `tray`, since a headless browser has no tray to tap. */
const withTray = (context) =>
  context.addInitScript(() => {
    window.tray = new Set();
    window.Notification = class extends EventTarget {
      static permission = "granted";
      constructor(title, { body }) {
        super();
        this.text = `${title} / ${body}`;
        window.tray.add(this);
      }
      close() {
        window.tray.delete(this);
      }
    };
  });
const tray = (page) => page.evaluate(() => [...window.tray].map(({ text }) => text));

test("check 12: a company that was left is gone from home and from every device, and its chats are out of reach", async ({
  server,
  openApp,
}) => {
  const { mei, samSocket, alder, birch } = await sharedCompanies(server);
  await say(samSocket, birch.channel, "Birch prices for spring");
  const [page, away] = await Promise.all([openApp(mei, birch.chat), openApp(mei, birch.chat)]);
  await composer(page).fill("A draft for Birch");
  await expect.poll(() => storedText(page)).toContain("A draft for Birch");
  for (const device of [page, away]) await expect.poll(() => storedText(device)).toContain("Birch prices");
  await away.context().setOffline(true);
  await expect(visibleText(away, /You're offline/)).toBeVisible();

  await page.goto(`/app/c/${birch.id}/settings`);
  await button(page, "Leave company").click();
  await expect(page.getByRole("dialog")).toContainText(/1 unsent message or draft will be lost.*Former member/);
  await button(page, "Leave").click();
  await expect(button(page, /Alder/)).toBeVisible();
  await expect(button(page, /Birch/)).toHaveCount(0);

  await away.context().setOffline(false);
  await expect(visibleText(away, "You are not a member of this company.")).toBeVisible();
  const traces = new RegExp(["Birch", birch.id, birch.channel.id, birch.card.id].join("|"));
  for (const device of [page, away]) {
    await expect.poll(() => storedText(device)).not.toMatch(traces);
    expect(await storedText(device)).toContain(alder.id);
  }
  await page.goto(`/app/${birch.chat}`);
  await expect(visibleText(page, "You are not a member of this company.")).toBeVisible();
  expect((await mei.call("GET", `/channels/${birch.channel.id}/messages`)).status).toBe(404);
});

test("three messages reach B while A is open: B shows 3, also after a restart, and 0 once read elsewhere", async ({
  server,
  openApp,
}) => {
  const { mei, samSocket, alder, birch } = await sharedCompanies(server);
  const page = await openApp(mei, `c/${alder.id}`);
  await switcher(page, alder).click();
  for (const text of ["One", "Two", "Three"]) await say(samSocket, birch.channel, text);
  const count = button(page, /^Birch/).getByLabel(/unread/);
  await expect(count).toHaveText("3");

  await page.goto("/app/");
  await expect(count).toHaveText("3");
  await expect(page.getByLabel("Companies, 3 unread")).toBeVisible();
  await checkScreen(page, "companies-unread");
  const [newest] = await mei.list(`/channels/${birch.channel.id}/messages`);
  (await mei.connect()).send({ type: "read", channelId: birch.channel.id, seq: newest.seq });
  await expect(count).toHaveCount(0);
});

test("tapping B's notification while in A opens B's chat, and Back stays in B", async ({ server, openApp }) => {
  const { mei, samSocket, alder, birch } = await sharedCompanies(server);
  await say(samSocket, alder.channel, "Good morning");
  const page = await openApp(mei, alder.chat, { prepare: withTray });
  await composer(page).fill("Morning");
  await button(page, "Send").click();
  await samSocket.next("message.new", ({ message }) => message.text === "Morning");

  await say(samSocket, alder.channel, "On screen already");
  await say(samSocket, birch.channel, "Can you call?");
  await expect.poll(() => tray(page)).toEqual([expect.stringMatching(/^Birch: .*Can you call\?/)]);
  await page.evaluate(() => [...window.tray][0].dispatchEvent(new Event("click")));
  await expect(page).toHaveURL(`/app/${birch.chat}`);
  await expect(visibleText(page, "Can you call?")).toBeVisible();
  await button(page, "Back").click();
  await expect(switcher(page, birch)).toBeVisible();
  await expect(page.getByRole("tab", { selected: true })).toContainText("Chats");
});

test("through twenty switches, posts, messages and typing show only that company's cards", async ({
  server,
  openApp,
}) => {
  const { mei, sam, samSocket, alder, birch } = await sharedCompanies(server);
  for (const { team, channel } of [alder, birch]) {
    await sam.post(`/teams/${team.id}/topics`, { title: "Delivery dates", body: "" });
    await say(samSocket, channel, "Hello");
  }
  const page = await openApp(mei, `c/${birch.id}`);
  for (let turn = 0; turn < 20; turn++) {
    const [from, to] = turn % 2 ? [alder, birch] : [birch, alder];
    const showsOnly = async (text) => {
      await expect(visibleText(page, text).first()).toBeVisible();
      expect(await visibleText(page, from.name).count()).toBe(0);
    };
    await switcher(page, from).click();
    await button(page, new RegExp(`^${to.name}`)).click();
    await showsOnly(`Sam of ${to.name}`);
    if (turn % 9 !== 0) continue;
    await page.getByRole("tab", { name: /Chats/ }).click();
    await button(page, /Hello/).click();
    await expect(composer(page)).toBeVisible();
    for (const { channel } of [from, to]) samSocket.send({ type: "typing", channelId: channel.id });
    await showsOnly(`Sam of ${to.name} is typing`);
    await showsOnly(`Mei of ${to.name}`);
    await button(page, "Back").click();
    await page.getByRole("tab", { name: /Posts/ }).click();
  }
});

test("signing out offline leaves nothing for the next person: no cache, draft, notification or queued message", async ({
  server,
  openApp,
}) => {
  const { mei, samSocket, alder, birch } = await sharedCompanies(server);
  const page = await openApp(mei, "settings", { prepare: withTray });
  await page.getByLabel(/^Companies/).click();
  await button(page, /Alder/).click();
  await page.getByRole("tab", { name: /Chats/ }).click();
  await button(page, /^Alder buyers/).click();
  await composer(page).fill("Sent in time");
  await button(page, "Send").click();
  await samSocket.next("message.new");
  await say(samSocket, birch.channel, "For Mei only");
  await expect.poll(() => tray(page)).toHaveLength(1);

  await page.context().setOffline(true);
  await expect(visibleText(page, /You're offline/)).toBeVisible();
  await composer(page).fill("Queued for Alder");
  await button(page, "Send").click();
  await composer(page).fill("Draft for Alder");
  await button(page, "Back").click();
  await expect(switcher(page, alder)).toBeVisible();
  await button(page, "Back").click();
  await page.getByLabel("Settings", { exact: true }).click();
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("2 unsent messages or drafts will be lost");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await tray(page)).toEqual([]);

  const next = await alder.host.member("Noor", [alder.team]);
  await page.context().setOffline(false);
  await page.getByLabel("E-mail").fill(next.email);
  await page.getByLabel("Password", { exact: true }).fill(next.password);
  await button(page, "Sign in").click();
  await button(page, /Alder/).click();
  await page.getByRole("tab", { name: /Chats/ }).click();
  await button(page, /^Alder buyers/).click();
  await expect(composer(page)).toHaveValue("");
  await composer(page).fill("Noor here");
  await button(page, "Send").click();
  await samSocket.next("message.new", ({ message }) => message.text === "Noor here");
  expect((await mei.list(`/channels/${alder.channel.id}/messages`)).map(({ text }) => text)).toEqual([
    "Noor here",
    "Sent in time",
  ]);
  expect(await storedText(page)).not.toMatch(new RegExp(`${mei.id}|Birch|Queued|Draft for`));
});
