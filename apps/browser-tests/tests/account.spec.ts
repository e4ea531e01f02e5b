import { mailedToken } from "@partners/testkit/mailed-links";
import { signUp } from "@partners/testkit/people";
import { button, checkScreen, expect, test, visibleText } from "../support/fixtures";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });

test("a forgotten password is reset through the mailed link, which works once", async ({ server, openApp }) => {
  const { email } = await signUp(server);
  const page = await openApp(null);
  await button(page, "Forgot your password?").click();
  await field(page, "E-mail").fill(email);
  await checkScreen(page, "forgot-password");
  await button(page, "Send link").click();
  await expect(visibleText(page, "Check your mail")).toBeVisible();

  const link = `/app/reset/${await mailedToken(server, email, "reset")}`;
  async function choose(password) {
    await page.goto(link);
    await field(page, "New password").fill(password);
    await button(page, "Save password").click();
  }
  await page.goto(link);
  await expect(field(page, "New password")).toBeVisible();
  await checkScreen(page, "reset-password");
  await choose("a new password");
  await expect(button(page, "Sign in")).toBeVisible();
  await choose("a second password");
  await expect(button(page, "Get a new link")).toBeVisible();
  await page.goto("/app/");
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill("a new password");
  await button(page, "Sign in").click();
  await expect(visibleText(page, "No companies yet")).toBeVisible();
});

test("a further address is verified and becomes the sign-in address", async ({ server, openApp }) => {
  const person = await signUp(server);
  const email = `mei.${Date.now()}@work.example`;
  const page = await openApp(person, "account/addresses");
  await field(page, "Another address").fill(email);
  await button(page, "Send verification link").click();
  await expect(button(page, /Link sent/)).toBeVisible();
  await person.post("/account/addresses/verify", { token: await mailedToken(server, email, "verify") });
  await expect(button(page, /Verified/)).toBeVisible();
  await checkScreen(page, "addresses");
  await button(page, /Verified/).click();
  await button(page, "Sign in with this address").click();
  await field(page, "Password").fill(person.password);
  await button(page, "Change address").click();
  await expect.poll(async () => (await person.get("/account")).email).toBe(email);
});

test("a device is signed out from the list, and the password is changed", async ({ server, openApp }) => {
  const person = await signUp(server);
  const page = await openApp(person, "settings");
  await button(page, "Signed-in devices").click();
  await expect(visibleText(page, "This device")).toBeVisible();
  await checkScreen(page, "devices");
  await button(page, "Sign out Unnamed device").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect.poll(async () => (await person.call("GET", "/account")).status).toBe(401);

  await button(page, "Back").click();
  await button(page, "Change password").click();
  await field(page, "Current password").fill("a guess");
  await field(page, "New password").fill("a new password");
  await button(page, "Change password").click();
  await expect(page.getByRole("alert")).toHaveText("This is not your current password");
  await checkScreen(page, "change-password");
  await field(page, "Current password").fill(person.password);
  await button(page, "Change password").click();
  await expect(visibleText(page, "Your password is changed")).toBeVisible();
});
