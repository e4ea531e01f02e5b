import { chatOf, say } from "@partners/testkit/chats";
import { createCompany, signUp } from "@partners/testkit/people";
import { button, expect, test, visibleText } from "../support/fixtures";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const heading = (page, name) => page.getByRole("heading", { name, level: 1 });

/** Tabs until the control has the focus. No stop on the way may lie on a hidden screen. */
async function reach(control) {
  await expect(control).toBeEnabled();
  const page = control.page();
  for (let stops = 0; stops < 40; stops++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
    expect(
      await page.evaluate(() => document.activeElement.closest('[aria-hidden="true"]')?.textContent),
    ).toBeUndefined();
  }
  throw new Error(`Tab never reaches ${control}`);
}

async function press(control, key = "Enter") {
  await reach(control);
  await expect(control).toHaveCSS("outline-style", "solid");
  await control.page().keyboard.press(key);
}

async function type(control, text) {
  await reach(control);
  await control.page().keyboard.type(text);
}

test("by keyboard alone a person signs in, joins a company, chats and schedules a meeting", async ({
  server,
  openApp,
}) => {
  const host = await createCompany(server, "Harbor Foods");
  const team = await host.team("Suppliers");
  const [omar, mei, { code }] = await Promise.all([
    host.member("Omar Haddad", [team]),
    signUp(server),
    host.invite([team]),
  ]);
  await omar.post(`/teams/${team.id}/topics`, { title: "Spring prices" });
  const page = await openApp(null);
  await type(field(page, "E-mail"), `${mei.email}\n`);
  await expect(field(page, "Password")).toBeFocused();
  await page.keyboard.type(`${mei.password}\n`);
  await type(field(page, "Enter code"), `${code}\n`);
  await expect(heading(page, "Invitation")).toBeFocused();

  await press(button(page, "Decline"));
  await expect(button(page, "Close")).toBeFocused();
  await page.keyboard.press("Shift+Tab");
  await expect(button(page, "Cancel")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(button(page, "Decline")).toBeFocused();
  await press(button(page, "Accept"), "Space");
  await type(field(page, "Display name"), "Mei Lin");
  await press(button(page, "Save"));

  await expect(button(page, /Spring prices/)).toBeVisible();
  await press(page.getByRole("tab", { name: /Posts/ }), "ArrowRight");
  await page.keyboard.press("Space");
  await press(button(page, /Suppliers/));
  await type(field(page, "Message"), "Hello\n");
  await expect.poll(async () => (await chatOf(omar, host, team)).lastMessage?.text).toBe("Hello");
  await press(button(page, "Back"));
  await expect(button(page, /Suppliers/)).toBeFocused();

  await press(page.getByRole("tab", { name: /Meetings/ }));
  await press(button(page, "Schedule"));
  await type(field(page, "Title"), "Price review");
  await press(page.getByRole("radio", { name: "Weekly" }), "Space");
  await press(button(page, /^Invitees/));
  await press(page.getByRole("checkbox", { name: /Omar/ }), "Space");
  await page.keyboard.press("Escape");
  await expect(button(page, "Invitees: 0 people")).toBeFocused();
  await press(button(page, "Schedule meeting"));
  await expect(heading(page, "Meeting")).toBeFocused();
  expect(await mei.list("/meetings")).toHaveLength(12);
});

test("text follows the browser's font size, and long names push no control off a small screen", async ({
  server,
  openApp,
}) => {
  const word = "Donaudampfschifffahrtsgesellschaften";
  const host = await createCompany(server, word);
  const team = await host.team(word);
  const person = await signUp(server, `${word}@${word}.example`.toLowerCase());
  await host.admit(person, [team], { displayName: word, title: word, email: person.email }, { staff: true });
  const channel = await chatOf(person, host, team);
  await say(await person.connect(), channel, word);
  const { code } = await host.invite([await host.team("فريق الموردين")]);
  const page = await openApp(person, "", { viewport: { width: 360, height: 740 } });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });

  const company = `c/${host.id}`;
  for (const [path, opener, last] of [
    [`i/${code}`, "Decline", "Decline invitation"],
    [`${company}/card`, null, "Send link"],
    [`${company}/meetings`, null, "Schedule"],
    [`${company}/chats/${channel.id}`, null, "Send"],
    ["account/addresses", /Not verified/, "Send a verification link"],
  ]) {
    await page.goto(`/app/${path}`);
    if (opener) await button(page, opener).click();
    await expect(button(page, last)).toBeVisible();
    const beyond = await page
      .getByRole("button")
      .or(page.getByRole("tab"))
      .evaluateAll((controls) =>
        controls.filter((one) => one.getBoundingClientRect().right > innerWidth + 1).map((one) => one.outerHTML),
      );
    expect(beyond, path).toEqual([]);
  }
  await expect(visibleText(page, "Send a verification link")).toHaveCSS("font-size", "32px");
});
