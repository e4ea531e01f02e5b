import { randomUUID } from "node:crypto";
import { createCompany, signUp } from "@partners/testkit/people";
import { button, checkScreen, expect, storedText, test, visibleText } from "../support/fixtures";

/** A person with a different title in each of these companies. */
async function partnerOf(server, titles) {
  const person = await signUp(server);
  const companies = [];
  for (const [name, title] of Object.entries(titles)) {
    const host = await createCompany(server, name);
    const teams = [await host.team("Suppliers"), await host.team("Spring launch")];
    companies.push({
      host,
      teams,
      id: host.id,
      card: await host.admit(person, teams, { displayName: "Mei Lin", title }),
    });
  }
  return { person, companies };
}

const TWO = { "Alder Foods": "Account manager", "Birch Retail": "Sales director" };
const switcher = (page, company) => button(page, new RegExp(`Now in ${company}`));

test("check 1: a fresh account's Companies shows the empty state and the code field", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel("E-mail").fill(`${randomUUID()}@people.example`);
  await page.getByLabel("Password", { exact: true }).fill("a long password");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText(/password/i);
  await checkScreen(page, "sign-in");

  await button(page, "Create an account").click();
  await button(page, "Create account").click();
  await expect(page.getByText("No companies yet — open an invitation link or enter an invite code.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Enter code" })).toBeVisible();
  await checkScreen(page, "companies-empty");

  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: "Strict" }]);
  expect(await storedText(page)).not.toContain((await page.context().cookies())[0].value);
});

test("the switcher returns to the tab last used in each company, also after a restart", async ({ server, openApp }) => {
  const { person } = await partnerOf(server, TWO);
  const page = await openApp(person);
  await expect(button(page, /Birch Retail/)).toContainText("Sales director");
  await checkScreen(page, "companies");
  await button(page, /Alder Foods/).click();
  await page.getByRole("tab", { name: "Members" }).click();
  await checkScreen(page, "workspace");

  await switcher(page, "Alder Foods").click();
  await checkScreen(page, "switcher");
  await button(page, /^Birch Retail/).click();
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Posts");
  await expect.poll(() => storedText(page)).toMatch(/last-tab.*last-tab.*last-tab.*last-tab/);
  await page.reload();
  await switcher(page, "Birch Retail").click();
  await button(page, /^Alder Foods/).click();
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Members");

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole("navigation", { name: "Your companies" })).toBeVisible();
  await checkScreen(page, "workspace-wide");
});

test("many companies get a filter box, and being added or removed shows live", async ({ server, openApp }) => {
  const names = [
    "Cedar",
    "Dogwood",
    "Élan Maritime Freight and Cold Storage Holdings",
    "Fir",
    "長榮物流",
    "Hazel",
    "شركة النخيل",
  ];
  const { person, companies } = await partnerOf(server, Object.fromEntries(names.map((name) => [name, "Supplier"])));
  const page = await openApp(person);
  await expect(button(page, /Cedar/)).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveCount(0);

  const juniper = await createCompany(server, "Juniper");
  await juniper.admit(person, [await juniper.team("Press")], { displayName: "Mei" });
  await expect(button(page, /Juniper/)).toBeVisible();
  await checkScreen(page, "companies-many");
  await page.getByRole("searchbox").fill("elan");
  await expect(button(page, /Supplier/)).toHaveText([/Élan/]);

  await companies[2].host.delete(`/host/members/${companies[2].card.id}`);
  await expect(page.getByText(/ended your membership/)).toBeVisible();
  await expect(button(page, /Élan/)).toHaveCount(0);
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("the app starts from its cache while the server is down, and recovers by itself", async ({
    server,
    openApp,
  }) => {
    const { person } = await partnerOf(server, TWO);
    const page = await openApp(person);
    await expect.poll(() => storedText(page)).toContain("Birch Retail");
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
    await server.restart(async () => {
      await page.reload();
      await expect(visibleText(page, /You're offline/)).toBeVisible();
      await button(page, /Birch Retail/).click();
      await expect(switcher(page, "Birch Retail")).toBeVisible();
      await checkScreen(page, "offline");
    });
    await expect(visibleText(page, /You're offline/)).toHaveCount(0);
  });
});

test("muting a company shows on the person's other device, and so does deleting the account", async ({
  server,
  openApp,
}) => {
  const { person } = await partnerOf(server, TWO);
  const [page, other] = await Promise.all([openApp(person, "settings"), openApp(person)]);
  await expect(button(page, /Alder Foods/)).toBeVisible();
  await checkScreen(page, "settings");
  await button(page, /Alder Foods/).click();
  await page.getByRole("switch", { name: "Notifications" }).click();
  await expect(button(other, /Alder Foods/).getByLabel("Muted")).toBeVisible();
  await checkScreen(page, "company-settings");

  await button(page, "Back").click();
  await button(page, "Delete account").click();
  await checkScreen(page, "confirm");
  await button(page, "Delete for good").click();
  await expect(page.getByText("Your account was deleted.")).toBeVisible();
  for (const device of [page, other]) {
    await expect(button(device, "Sign in")).toBeVisible();
    expect(await storedText(device)).not.toMatch(new RegExp(`Alder|Birch|${person.id}`));
  }
});
