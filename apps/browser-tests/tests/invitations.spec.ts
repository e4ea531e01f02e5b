import { randomUUID } from "node:crypto";
import { mailedToken } from "@partners/testkit/mailed-links";
import { createCompany, signUp } from "@partners/testkit/people";
import { button, checkScreen, expect, test, visibleText } from "../support/fixtures";

const DAY = 24 * 60 * 60 * 1000;

test.use({ serverName: "invitations" });

async function inviting(server, options = {}) {
  const host = await createCompany(server, "Alder Foods");
  const teams = [await host.team("Packaging"), await host.team("Spring launch")];
  return { host, teams, invitation: await host.invite(teams, options) };
}

async function enterCode(page, typed) {
  await page.getByRole("textbox", { name: "Enter code" }).fill(typed);
  await button(page, "Open invitation").click();
}

async function fillCredentials(page, email, password) {
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
}

const statusOf = async (host, { id }) => (await host.get(`/host/invitations/${id}`)).status;

test("check 2: a code and Accept lead to card setup, and after saving the company is listed", async ({
  server,
  openApp,
}) => {
  const { invitation } = await inviting(server, { note: "Welcome, Mei. The spring drawings are in Posts." });
  const page = await openApp(await signUp(server), "", {
    permissions: ["clipboard-read", "clipboard-write"],
    prepare: (context) =>
      context.addInitScript(() => {
        Object.defineProperty(Notification, "permission", { value: "default" });
        Notification.requestPermission = async () => ((document.body.dataset.asked = "yes"), "denied");
      }),
  });
  await enterCode(page, ` ${invitation.code.slice(0, 4)}-${invitation.code.slice(4)}`.toLowerCase());
  await expect(visibleText(page, "Robin Host invites you")).toBeVisible();
  await expect(visibleText(page, "Packaging Spring launch")).toBeVisible();
  await checkScreen(page, "invitation");
  await button(page, "Copy code").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(invitation.code);

  await button(page, "Accept").click();
  await expect(page.getByRole("textbox", { name: "E-mail" })).toHaveValue("");
  await checkScreen(page, "card-setup");
  await page.goto("/app/");
  await expect(button(page, /Finish setup/)).toBeVisible();
  await checkScreen(page, "finish-setup");
  await button(page, /Finish setup/).click();
  await page.getByLabel("Display name").fill("Mei Lin");
  await page.getByLabel("Job title").fill("Account manager");
  await expect(page.locator("body")).not.toHaveAttribute("data-asked");
  await button(page, "Save").click();

  await expect(button(page, /Now in Alder Foods/)).toBeVisible();
  await expect(page.locator("body")).toHaveAttribute("data-asked");
  await button(page, "Back").click();
  await expect(button(page, /Alder Foods/)).toContainText("Account manager");
  await expect(page.getByRole("region", { name: "Invitations" })).toBeHidden();
});

test("check 3: an expired code shows 'Invitation expired', Accept is disabled, and a new one can be asked for", async ({
  server,
  openApp,
}) => {
  const { host, invitation } = await inviting(server);
  await server.advance(15 * DAY);
  const page = await openApp(await signUp(server));
  await enterCode(page, invitation.link);
  await expect(visibleText(page, "Invitation expired")).toBeVisible();
  await expect(button(page, "Accept")).toBeDisabled();
  await checkScreen(page, "invitation-expired");

  await button(page, "Ask for a new invitation").click();
  await expect(visibleText(page, "Alder Foods has your request")).toBeVisible();
  expect((await host.get(`/host/invitations/${invitation.id}`)).renewalAskedAt).not.toBeNull();
  await button(page, "Dismiss").click();
  await expect(visibleText(page, "No companies yet")).toBeVisible();
  await expect(page.getByRole("region", { name: "Invitations" })).toBeHidden();
});

test("an invitation that expires between opening and Accept says so, and offers a new one", async ({
  server,
  openApp,
}) => {
  const { invitation } = await inviting(server, { expiresAt: new Date(server.now().getTime() + 300_000) });
  const page = await openApp(await signUp(server), `i/${invitation.code}`);
  await page.route("**/accept", async (route) => {
    await server.advance(301_000);
    await route.continue();
  });
  await button(page, "Accept").click();
  await expect(visibleText(page, "Invitation expired")).toBeVisible();
  await expect(button(page, "Ask for a new invitation")).toBeEnabled();
});

test("a link survives sign-up and a restart midway, and nothing is accepted unasked", async ({ server, openApp }) => {
  const { host, invitation } = await inviting(server);
  const first = await openApp(null, `i/${invitation.code}`);
  await button(first, "Create an account").click();
  await first.close();

  const page = await first.context().newPage();
  await page.goto("/app/");
  await button(page, "Create an account").click();
  await fillCredentials(page, `${randomUUID()}@people.example`, "a long password");
  await button(page, "Create account").click();
  await expect(button(page, "Accept")).toBeEnabled();
  expect(await statusOf(host, invitation)).toBe("pending");
});

test("an unknown code and a failed network get different messages, and offline Accept is disabled", async ({
  server,
  openApp,
}) => {
  const { invitation } = await inviting(server);
  const page = await openApp(await signUp(server));
  await enterCode(page, "AAAAAAAA");
  await expect(page.getByRole("alert")).toContainText("No invitation has this code");
  await page.route("**/invitations/redeem", (route) => route.abort(), { times: 1 });
  await enterCode(page, invitation.code);
  await expect(visibleText(page, "Can't reach the server")).toBeVisible();
  await expect(visibleText(page, "No invitation has this code")).toBeHidden();

  await button(page, "Open invitation").click();
  await expect(button(page, "Accept")).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, "Accept")).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, "Accept")).toBeEnabled();
});

test("its recipient verifies the address and may then accept; later invitations arrive live and can be declined", async ({
  server,
  openApp,
}) => {
  const person = await signUp(server, `mei.${Date.now()}@people.example`);
  const { host, teams, invitation } = await inviting(server, {
    email: `${person.email.toUpperCase()} `,
    recipientOnly: true,
  });
  const page = await openApp(person, `i/${invitation.code}`);
  await expect(visibleText(page, "Only its recipient can accept")).toBeVisible();
  await expect(button(page, "Accept")).toBeDisabled();
  await checkScreen(page, "invitation-for-another");
  await button(page, "Send link").click();

  const fromMail = await page.context().newPage();
  await fromMail.goto(`/app/verify/${await mailedToken(server, person.email, "verify")}`);
  await expect(visibleText(fromMail, "Address verified")).toBeVisible();
  await checkScreen(fromMail, "verify-address");
  await expect(button(page, "Accept")).toBeEnabled();
  await expect(visibleText(page, "shows that you hold the address")).toBeVisible();
  await host.post(`/host/invitations/${invitation.id}/withdraw`);
  await expect(visibleText(page, "Invitation withdrawn")).toBeVisible();

  await button(fromMail, "Go to Companies").click();
  const second = await host.invite(teams, { email: person.email, inviterName: "Sam Buyer" });
  await button(fromMail, /From Sam Buyer/).click();
  await button(fromMail, "Decline").click();
  await button(fromMail, "Decline invitation").click();
  await expect(visibleText(fromMail, "No companies yet")).toBeVisible();
  await expect(button(fromMail, /From Sam Buyer/)).toBeHidden();
  expect(await statusOf(host, second)).toBe("declined");
});

test("an invitation that another account used offers to switch, and comes back", async ({ server, openApp }) => {
  const { invitation } = await inviting(server);
  const owner = await signUp(server);
  await owner.post("/invitations/redeem", { code: invitation.code });
  await owner.post(`/invitations/${invitation.id}/accept`);
  const page = await openApp(await signUp(server), `i/${invitation.code}`);
  await expect(visibleText(page, "Invitation already used")).toBeVisible();
  await button(page, "Switch account").click();
  await button(page, "Sign out").click();
  await fillCredentials(page, owner.email, owner.password);
  await button(page, "Sign in").click();
  await expect(visibleText(page, "Invitation accepted")).toBeVisible();
});
