import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { mailTo } from "@partners/testkit/mail";
import { createCompany } from "@partners/testkit/people";
import { button, checkScreen, expect, test } from "../support/fixtures";

const CLI = fileURLToPath(new URL("../../cli/src/main.ts", import.meta.url));

test("a spreadsheet row leads through its mail, a scanner, sign-up, Accept and the card to the workspace", async ({
  server,
  openApp,
}, info) => {
  const host = await createCompany(server, "Alder Foods");
  await host.team("Packaging");
  const email = `${host.id}@supplier.example`.toLowerCase();
  const list = info.outputPath("partners.csv");
  await writeFile(list, `Name;E-mail;Kind;Teams\r\nJörg Weiß;${email};Upstream supplier;Packaging\r\n`);
  await promisify(execFile)("bun", [CLI, "invite", "--from", list, "--inviter", "Robin Host"], {
    env: { ...process.env, PARTNERS_URL: server.url, PARTNERS_KEY: host.token },
  });
  const [link] = /http\S+\/i\/\w+/.exec((await mailTo(server, email)).text);

  const scanner = await openApp(null);
  for (let visit = 0; visit < 5; visit++) await scanner.goto(link);
  await scanner.getByRole("link", { name: "Continue in the browser" }).click();
  await expect(button(scanner, "Sign in")).toBeVisible();
  expect(await host.list("/host/invitations")).toMatchObject([{ status: "pending" }]);

  const page = await openApp(null);
  await page.goto(link);
  await checkScreen(page, "landing");
  await page.getByRole("link", { name: "Continue in the browser" }).click();
  await button(page, "Create an account").click();
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill("a long password");
  await button(page, "Create account").click();
  await button(page, "Accept").click();
  await page.getByLabel("Display name").fill("Jörg Weiß");
  await button(page, "Save").click();
  await page.getByRole("tab", { name: "Members" }).click();
  await expect(page.getByRole("heading", { name: "Packaging · 1" })).toBeVisible();
  expect(await host.list("/host/members")).toMatchObject([
    { displayName: "Jörg Weiß", partyKind: "upstream-supplier" },
  ]);
});
