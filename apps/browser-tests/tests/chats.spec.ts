import { mkdtemp, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chatOf, say, teamChat } from "@partners/testkit/chats";
import { createCompany } from "@partners/testkit/people";
import { button, checkScreen, expect, storedText, test, visibleText } from "../support/fixtures";

const pathOf = (channel) => `c/${channel.companyId}/chats/${channel.id}`;
const field = (page) => page.getByRole("textbox", { name: "Message" });
const row = (page, text) => page.getByTestId("message").filter({ hasText: text });
const texts = async (person, channel) =>
  (await person.list(`/channels/${channel.id}/messages`)).map((message) => message.text).reverse();

async function write(page, text) {
  await field(page).fill(text);
  await field(page).press("Enter");
  await expect(field(page)).toHaveValue("");
}

async function pickDocument(page, file) {
  await button(page, "Attach").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Document").click();
  await (await chooser).setFiles(file);
}

test("two people chat: unread count, typing, read marks, links, deleting and a direct chat", async ({
  server,
  openApp,
}) => {
  const { ann, bob, channel, host } = await teamChat(server);
  const [annPage, bobPage] = await Promise.all([openApp(ann, pathOf(channel)), openApp(bob, pathOf(channel))]);
  await expect(visibleText(annPage, "No messages yet. Say hello to Suppliers.")).toBeVisible();
  await button(bobPage, "Back").click();
  await write(annPage, "The new price list is at https://prices.example/2031, valid from March.");
  await write(annPage, "Wrong chat, sorry");
  await expect(button(bobPage, /Suppliers.*Ann Lee: Wrong chat, sorry.*2/)).toBeVisible();
  await checkScreen(bobPage, "chats");
  await button(bobPage, /Suppliers.*Ann Lee/).click();
  await expect(bobPage.getByRole("link", { name: "https://prices.example/2031" })).toBeVisible();
  await expect(visibleText(annPage, /^Read by 1$/)).toBeVisible();
  expect((await bob.list("/companies"))[0].unread).toBe(0);

  await row(annPage, "Wrong chat").hover();
  await row(annPage, "Wrong chat").getByRole("button", { name: "Message actions" }).click();
  await button(annPage, "Delete message").click();
  await button(annPage, "Delete").click();
  await expect(row(bobPage, "Message deleted")).toBeVisible();
  await write(bobPage, "Thanks. Can you hold the old price until the end of the quarter?");
  await write(annPage, "Yes, for open orders.");
  await field(bobPage).fill("A draft");
  await expect(visibleText(annPage, "Bob Marsh is typing…")).toBeVisible();
  await checkScreen(annPage, "conversation");
  await bobPage.reload();
  await expect(field(bobPage)).toHaveValue("A draft");

  await button(annPage, "Back").click();
  await button(annPage, "New chat").click();
  await checkScreen(annPage, "new-chat");
  await button(annPage, /Bob Marsh.*Buyer/).click();
  await write(annPage, "Just between us");
  await expect(visibleText(annPage, /^Sent$/)).toBeVisible();
  await bob.delete(`/companies/${host.id}/membership`);
  await expect(visibleText(annPage, /this chat is read-only/)).toBeVisible();
  await expect(annPage.getByRole("heading", { name: "Former member" })).toBeVisible();
});

test("check 4: in each company's chat a message shows that company's title and photo", async ({ server, openApp }) => {
  const { ann, channel } = await teamChat(server);
  const other = await createCompany(server, "Contoso");
  const press = await other.team("Press");
  await other.admit(ann, [press], { displayName: "A. Lee", title: "Spokesperson" });
  const page = await openApp(ann);
  for (const [chat, title] of [
    [channel, "Account manager"],
    [await chatOf(ann, other, press), "Spokesperson"],
  ]) {
    const { photoUrl } = await ann.put(`/companies/${chat.companyId}/card/photo`, await page.screenshot());
    await page.goto(`/app/${pathOf(chat)}`);
    await write(page, "Hello");
    await expect(row(page, "Hello")).toContainText(title);
    await expect(row(page, "Hello").locator(`img[src="${photoUrl}"]`)).toBeVisible();
  }
});

test("check 7: text sent offline shows sending, then sent, in order whatever the clock says", async ({
  server,
  openApp,
}) => {
  const { ann, bob, channel } = await teamChat(server);
  const socket = await bob.connect();
  const regretted = await say(socket, channel, "Regretted");
  const page = await openApp(ann, pathOf(channel));
  await expect(row(page, "Regretted")).toBeVisible();
  await page.context().setOffline(true);
  await expect(button(page, "Attach")).toBeDisabled();
  const numbers = Array.from({ length: 11 }, (_, index) => `Number ${index + 1}`);
  for (const text of numbers.slice(0, 5)) await write(page, text);
  await page.clock.setSystemTime(Date.now() - 3_600_000);
  for (const text of numbers.slice(5, 10)) await write(page, text);
  await expect(visibleText(page, /^Sending$/)).toBeVisible();
  await checkScreen(page, "conversation-offline");
  await bob.delete(`/messages/${regretted.id}`);
  await say(socket, channel, "Meanwhile");

  await page.context().setOffline(false);
  await write(page, numbers[10]);
  await expect(visibleText(page, /^Sent$/)).toBeVisible();
  expect(await texts(bob, channel)).toEqual([null, "Meanwhile", ...numbers]);
  await expect(row(page, "Meanwhile")).toBeVisible();
  await expect(row(page, "Message deleted")).toBeVisible();
  await socket.close();
});

test("text queued in two companies goes once after a restart, with neither chat open", async ({ server, openApp }) => {
  const { ann, channel } = await teamChat(server);
  const other = await createCompany(server, "Contoso");
  const press = await other.team("Press");
  await other.admit(ann, [press], { displayName: "A. Lee" });
  const chats = [channel, await chatOf(ann, other, press)];
  let reachable = false;
  const page = await openApp(ann, "", {
    prepare: (context) => context.routeWebSocket(/\/ws/, (ws) => (reachable ? ws.connectToServer() : ws.close())),
  });
  for (const chat of chats) {
    await page.goto(`/app/${pathOf(chat)}`);
    await write(page, `For ${chat.id}`);
  }
  await page.goto("about:blank");
  reachable = true;
  await page.goto("/app/");
  await expect.poll(() => storedText(page)).not.toContain("/outbox/");
  for (const chat of chats) expect(await texts(ann, chat)).toEqual([`For ${chat.id}`]);
});

test("check 8: a 250 MB file is refused; a failed upload holds up no text, and can be retried", async ({
  server,
  openApp,
}) => {
  const { ann, bob, channel } = await teamChat(server);
  const page = await openApp(ann, pathOf(channel));
  const folder = await mkdtemp(join(tmpdir(), "partners-large-"));
  const large = join(folder, "catalogue.zip");
  await writeFile(large, "");
  await truncate(large, 250 * 2 ** 20);
  await pickDocument(page, large);
  await expect(visibleText(page, /catalogue\.zip is 250 MB\. A file can be at most 200 MB/)).toBeVisible();
  await expect(button(page, "Send")).toBeDisabled();
  await rm(folder, { recursive: true });

  await page.route("**/*", (route) => (route.request().method() === "PUT" ? route.abort() : route.continue()));
  await pickDocument(page, { name: "報價單.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") });
  await expect(button(page, "Retry 報價單.pdf")).toBeVisible();
  await write(page, "Our quote");
  await write(page, "More soon");
  await expect.poll(() => texts(bob, channel)).toEqual(["More soon"]);
  await checkScreen(page, "conversation-upload");
  await page.unrouteAll();
  await button(page, "Retry 報價單.pdf").click();
  await expect(visibleText(page, /^Sent$/)).toBeVisible();
  expect((await bob.list(`/channels/${channel.id}/messages`))[0]).toMatchObject({
    text: "Our quote",
    attachments: [{ fileName: "報價單.pdf" }],
  });
});

test("a name whose request was lost is asked for again, though other requests succeed", async ({ server, openApp }) => {
  const { ann, bob, channel } = await teamChat(server);
  const socket = await bob.connect();
  await say(socket, channel, "Good morning");
  await socket.close();
  const prepare = (context) => context.route(/members\?ids=/, (route) => route.abort());
  const page = await openApp(ann, pathOf(channel), { prepare });
  await expect(row(page, "Good morning")).toContainText("Member");
  await page.waitForResponse(/\/companies\?/);
  await page.context().unrouteAll();
  await expect(row(page, "Good morning")).toContainText("Bob Marsh");
});

test("a long chat opens at its end, pages back without a jump, and follows new messages", async ({
  server,
  openApp,
}) => {
  const { ann, bob, channel } = await teamChat(server);
  const socket = await bob.connect();
  await Promise.all(
    Array.from({ length: 200 }, (_, n) => say(socket, channel, `Line ${n + 1}.${" word".repeat((n % 4) * 9)}`)),
  );
  const page = await openApp(ann, pathOf(channel));
  await expect(row(page, "Line 200.")).toBeInViewport();
  await say(socket, channel, "A newcomer");
  await expect(row(page, "A newcomer")).toBeInViewport({ ratio: 0.9 });

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/before=/, (route) => held.then(() => route.continue()));
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(row(page, "Line 153.")).toBeInViewport({ ratio: 0.99, timeout: 300 });
  }).toPass();
  await expect(visibleText(page, "Loading earlier messages…")).toBeVisible();
  const top = async () => (await visibleText(page, "Line 155.").boundingBox())?.y;
  const before = await top();
  release();
  await expect(row(page, "Line 151.")).toBeAttached();
  await expect.poll(async () => Math.abs((await top()) - before)).toBeLessThan(3);

  await say(socket, channel, "While away");
  await expect(button(page, "1 new message")).toBeVisible();
  expect(Math.abs((await top()) - before)).toBeLessThan(3);
  await button(page, "1 new message").click();
  await expect(row(page, "While away")).toBeInViewport();
  await socket.close();
});

test("by touch and keyboard: the team filter, sending, copying, and Start now with one person", async ({
  server,
  openApp,
}) => {
  const { ann, bob, host } = await teamChat(server);
  const press = await host.team("Press");
  await host.post(`/host/teams/${press.id}/members`, { cardIds: [ann.card.id] });
  const direct = await ann.post(`/companies/${host.id}/channels`, { cardId: bob.card.id });
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await openApp(ann, `c/${host.id}/chats`, { hasTouch: true, permissions });
  await expect(button(page, /^Suppliers/)).toBeVisible();
  // A touch that turns into a scroll leaves that chat built but unseen. Another must still open as itself.
  await button(page, /^Suppliers/).dispatchEvent("pointerdown");
  await page.getByRole("radio", { name: "Press" }).tap();
  await expect(button(page, /^Suppliers/)).toBeHidden();
  await expect(button(page, /^Press/)).toBeVisible();

  await button(page, "New chat").tap();
  await button(page, /Bob Marsh.*Buyer/).tap();
  await field(page).fill("Order 4711");
  await button(page, "Send").tap();
  await expect(visibleText(page, /^Sent$/)).toBeVisible();
  await expect(field(page)).toBeFocused();
  expect(await texts(bob, direct)).toEqual(["Order 4711"]);

  await row(page, "Order 4711").focus();
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await button(page, "Copy text").tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("Order 4711");

  await button(page, "Start now").tap();
  await expect.poll(() => bob.list("/meetings")).toMatchObject([{ state: "live", inviteeCardIds: [bob.card.id] }]);
});
