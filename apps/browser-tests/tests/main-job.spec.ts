import { randomUUID } from "node:crypto";
import { createCompany } from "@partners/testkit/people";
import { expectPicture, expectSeesAndHears, watchMedia } from "../support/calls";
import { button, expect, test } from "../support/fixtures";

test("two people sign up, enter a code, save a card, exchange messages, and see and hear each other", async ({
  server,
  openApp,
}) => {
  const host = await createCompany(server, "Harbor Foods");
  const team = await host.team("Suppliers");

  async function arrive(name: string) {
    const { code } = await host.invite([team]);
    const page = await openApp(null, "", { prepare: watchMedia });
    await button(page, "Create an account").click();
    await page.getByLabel("E-mail").fill(`${randomUUID()}@people.example`);
    await page.getByLabel("Password", { exact: true }).fill("a long password");
    await button(page, "Create account").click();
    await page.getByRole("textbox", { name: "Enter code" }).fill(code);
    await button(page, "Open invitation").click();
    await button(page, "Accept").click();
    await page.getByLabel("Display name").fill(name);
    await button(page, "Save").click();
    await page.getByRole("tab", { name: /Chats/ }).click();
    await button(page, /Suppliers/).click();
    return page;
  }
  const [mei, omar] = await Promise.all([arrive("Mei Lin"), arrive("Omar Haddad")]);

  for (const [from, to, text] of [
    [mei, omar, "Have you a minute?"],
    [omar, mei, "Yes, call me."],
  ] as const) {
    await from.getByRole("textbox", { name: "Message" }).fill(text);
    await button(from, "Send").click();
    await expect(to.getByTestId("message").filter({ hasText: text })).toBeVisible();
  }

  await button(mei, "Back").click();
  await mei.getByRole("tab", { name: /Meetings/ }).click();
  await button(mei, "Start now").first().click();
  await button(omar, "Join").click();
  await button(omar, "Join now").click();
  await expectSeesAndHears(mei, omar);
  await expectPicture(mei, "Omar Haddad");
  await expectPicture(omar, "Mei Lin");
});
