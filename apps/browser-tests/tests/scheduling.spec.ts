import { readFile } from "node:fs/promises";
import { teamOf } from "@partners/testkit/meetings";
import { createCompany } from "@partners/testkit/people";
import { button, checkScreen, expect, test, visibleText } from "../support/fixtures";

const year = new Date().getFullYear() + 1;

test("a weekly meeting is scheduled in Los Angeles, answered in Taipei, moved and cancelled", async ({
  server,
  openApp,
}) => {
  const {
    company,
    people: [ann, ben, cy],
  } = await teamOf(server, "Ann Lee", "Ben Wu", "Cy Diaz");
  const other = await createCompany(server, "Borealis");
  const press = await other.team("Press");
  await other.admit(ann, [press], { displayName: "A. Lee" });
  await ann.post(`/teams/${press.id}/meetings`, { title: "Launch briefing", startAt: `${year}-01-22T17:30:00-08:00` });

  const host = await openApp(ann, `c/${company.id}`, { timezoneId: "America/Los_Angeles" });
  await host.getByRole("tab", { name: /Meetings/ }).click();
  await button(host, "Schedule").click();
  await button(host, "Schedule meeting").click();
  await expect(visibleText(host, "The title is required")).toBeVisible();
  await host.getByRole("textbox", { name: "Title" }).fill("Price review");
  await host.getByLabel("Date", { exact: true }).fill(`${year}-01-15`);
  await host.getByLabel("Time", { exact: true }).fill("17:00");
  await host.getByRole("radio", { name: "Weekly" }).click();
  await expect(visibleText(host, /Clashes with “Launch briefing” at Borealis/)).toBeVisible();
  await button(host, /^Invitees/).click();
  await host.getByRole("checkbox", { name: /Cy Diaz/ }).click();
  await checkScreen(host, "meeting-invitees");
  await button(host, "Done").click();
  await checkScreen(host, "meeting-form");
  await button(host, "Schedule meeting").click();
  await expect(visibleText(host, "People (2)")).toBeVisible();
  expect(await cy.list("/meetings")).toEqual([]);

  const guest = await openApp(ben, "", { timezoneId: "Asia/Taipei" });
  await guest
    .getByRole("tab", { name: /Agenda/ })
    .or(guest.getByRole("link", { name: /Agenda/ }))
    .click();
  await button(guest, /^.*Price review/)
    .first()
    .click();
  await expect(visibleText(guest, new RegExp(`Jan 16, ${year}, 9:00`))).toBeVisible();
  await guest.getByRole("radio", { name: "Yes" }).click();
  await expect(visibleText(host, "Going")).toBeVisible();
  await checkScreen(host, "meeting-detail");
  const [download] = await Promise.all([guest.waitForEvent("download"), button(guest, "Add to calendar").click()]);
  expect(await readFile(await download.path(), "utf8")).toContain(`DTSTART:${year}0116T010000Z`);

  await button(host, "Edit or invite").click();
  await host.getByLabel("Time", { exact: true }).fill("18:00");
  await checkScreen(host, "meeting-edit");
  await button(host, "Save changes").click();
  await expect(visibleText(guest, new RegExp(`Jan 16, ${year}, 10:00`))).toBeVisible();
  await button(host, "Cancel meeting").click();
  await button(host, "Cancel this and all later ones").click();
  await expect(visibleText(guest, "This meeting was cancelled.")).toBeVisible();
  expect(await ben.list("/meetings?when=upcoming")).toEqual([]);
});

test("a meeting that starts in another company raises a banner, and shows who is inside", async ({
  server,
  openApp,
}) => {
  const {
    company,
    team,
    people: [ann, ben],
  } = await teamOf(server, "Ann Lee", "Ben Wu");
  const other = await createCompany(server, "Borealis");
  const press = await other.team("Press");
  await other.admit(ben, [press], { displayName: "B. Wu" });
  const startAt = new Date(Date.now() + 2 * 86_400_000).toISOString();
  await ben.post(`/teams/${press.id}/meetings`, { title: "Launch briefing", startAt });
  await ann.post(`/teams/${team.id}/meetings`, { title: "Quarterly forecast", startAt });

  const page = await openApp(ben, `c/${other.id}`);
  await page.getByRole("tab", { name: /Meetings/ }).click();
  await expect(button(page, /Launch briefing.*Clash/)).toBeVisible();
  const live = await ann.post(`/teams/${team.id}/meetings`, { title: "Late shipment" });
  await expect(visibleText(page, "Live now at Acme")).toBeVisible();
  await checkScreen(page, "meeting-banner");
  await button(page, "Back").click({ trial: true });
  await button(page, "Join").click();
  await expect(page).toHaveURL(new RegExp(`/c/${company.id}/call/${live.id}`));
  await expect(visibleText(page, "Live now at Acme")).toBeHidden();

  const agenda = await openApp(ben);
  await button(agenda, "Not now").click();
  await agenda
    .getByRole("tab", { name: /Agenda/ })
    .or(agenda.getByRole("link", { name: /Agenda/ }))
    .click();
  await ann.post(`/meetings/${live.id}/join`);
  await expect(visibleText(agenda, "Ann Lee is inside")).toBeVisible();
  await checkScreen(agenda, "agenda");
});
