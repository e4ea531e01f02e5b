import { readFile } from "node:fs/promises";
import { teamChat } from "@partners/testkit/chats";
import { upload } from "@partners/testkit/files";
import sharp from "sharp";
import { button, checkScreen, expect, test, visibleText } from "../support/fixtures";

const picture = (background) =>
  sharp({ create: { width: 900, height: 600, channels: 3, background } })
    .png()
    .toBuffer();

async function openPosts(page, company) {
  await button(page, new RegExp(company)).click();
  await page.getByRole("tab", { name: "Posts" }).click();
}

async function attachDocument(page, name) {
  await button(page, "Attach a file").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Document").click();
  await (await chooser).setFiles({ name, mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.4 prices") });
}

test("check 6: a topic with a PDF is on top with 0 replies, and with 1 after a reply", async ({ server, openApp }) => {
  const { ann } = await teamChat(server);
  const page = await openApp(ann);
  await openPosts(page, "Northwind");
  await expect(visibleText(page, "No topics yet")).toBeVisible();
  await button(page, "New topic").click();
  await page.getByLabel("Title").fill("Prices for the spring order");
  await page.getByRole("textbox", { name: "Text" }).fill("The quotation is attached. Can we confirm by Friday?");

  await page.context().route("**/uploads/*", (route) => route.abort(), { times: 1 });
  await attachDocument(page, "報價單.pdf");
  await expect(visibleText(page, "Upload failed")).toBeVisible();
  await expect(button(page, "Post")).toBeDisabled();
  await checkScreen(page, "topic-compose");
  await button(page, "Retry 報價單.pdf").click();
  await button(page, "Post").click();

  const row = button(page, /Prices for the spring order/);
  await expect(row).toContainText("0 replies");
  await row.click();
  const downloading = page.waitForEvent("download");
  await button(page, /報價單.pdf/).click();
  const download = await downloading;
  expect([download.suggestedFilename(), await readFile(await download.path(), "utf8")]).toEqual([
    "報價單.pdf",
    "%PDF-1.4 prices",
  ]);
  await page.getByLabel("Write a reply").fill("Delivery is included.");
  await button(page, "Send").click();
  await expect(page.getByRole("heading", { name: "1 reply" })).toBeVisible();
  await button(page, "Back").click();
  await expect(row).toContainText("1 reply");
});

test("check 4: a topic shows the title and photo of the card in its own company", async ({ server, openApp }) => {
  const first = await teamChat(server, "Alder Foods");
  const second = await teamChat(server, "Birch Retail");
  const { ann } = first;
  await second.host.admit(ann, [second.team], { displayName: "Ann Lee", title: "Board observer" });
  const page = await openApp(ann);
  for (const [{ host }, title, colour] of [
    [first, "Account manager", "teal"],
    [second, "Board observer", "orange"],
  ]) {
    const { photoUrl } = await ann.put(`/companies/${host.id}/card/photo`, await picture(colour));
    await page.goto("/app/");
    await openPosts(page, host.name);
    await button(page, "New topic").click();
    await page.getByLabel("Title").fill(`Hello ${host.name}`);
    await button(page, "Post").click();
    await expect(button(page, new RegExp(`Hello ${host.name}`))).toContainText(title);
    await expect(button(page, /Hello/).locator("img").last()).toHaveAttribute("src", photoUrl);
  }
});

test("topics arrive live and unread, and only one's own posts can be edited and deleted", async ({
  server,
  openApp,
}) => {
  const { host, team, ann, bob } = await teamChat(server);
  const page = await openApp(ann);
  await openPosts(page, "Northwind");
  await expect(visibleText(page, "No topics yet")).toBeVisible();
  const photo = await upload(bob, host.id, "sample.png", await picture("steelblue"), "image/png");
  const body = "Here is the first sample. Details: https://example.com/samples";
  const topic = await bob.post(`/teams/${team.id}/topics`, { title: "Carton sample", body, attachmentIds: [photo.id] });
  await bob.post(`/topics/${topic.id}/replies`, { body: "Does the blue match?" });
  await expect(page.getByRole("img", { name: "Unread" })).toBeVisible();
  await checkScreen(page, "posts");
  await button(page, /Carton sample/).click();
  await expect.poll(async () => (await ann.get(`/companies/${host.id}`)).unread).toBe(0);

  await button(page, "Actions for the reply by Bob Marsh").click();
  await expect(button(page, "Copy text")).toBeVisible();
  await expect(button(page, "Edit")).toHaveCount(0);
  await button(page, "Answer").click();
  await expect(visibleText(page, "Answering Bob Marsh")).toBeVisible();
  await page.getByLabel("Write a reply").fill("It is close.");
  await button(page, "Send").click();
  await button(page, "Actions for the reply by Ann Lee").click();
  await button(page, "Edit").click();
  await page.getByLabel("Your reply").fill("It matches.");
  await button(page, "Save").click();
  await expect(visibleText(page, /edited/)).toBeVisible();
  await checkScreen(page, "topic");
  const [root, answer] = await bob.list(`/topics/${topic.id}/replies`);
  expect(answer).toMatchObject({ body: "It matches.", parentReplyId: root.id });

  await button(page, "Actions for the reply by Ann Lee").click();
  await button(page, "Delete").click();
  await page.getByRole("dialog", { name: "Delete this?" }).getByRole("button", { name: "Delete" }).click();
  await expect(visibleText(page, "This reply was deleted")).toBeVisible();
});
