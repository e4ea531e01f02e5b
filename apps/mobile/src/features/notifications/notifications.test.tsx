import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { companyKey, reloadCompanies } from "../../session";
import { killApp, launchApp, launchSignedIn, standIn, storedText } from "../../testing/app";
import { aCompany } from "../../testing/fixtures";
import { moveApp, phone, tapNotification } from "../../testing/phone";
import { refreshInBackground } from "./background";
import { notifierOf } from "./notifier";

const notice = (companyId) => ({
  companyId,
  title: "Sam",
  body: "Hello",
  target: { name: "CompanySettings", params: { companyId } },
});
const reminder = (companyId, minutes = 30) => ({ ...notice(companyId), at: Date.now() + minutes * 60_000 });
const titles = (requests) => [...requests.values()].map(({ content }) => content.title);

test("permission is asked once, after the first company is joined", async () => {
  const { session } = await launchSignedIn();
  expect(phone.timesAsked).toBe(0);
  standIn.companies = [aCompany("Acme")];
  act(() => standIn.bus.emit({ type: "access.changed", companyId: "acme", lostTeamIds: [] }));
  await waitFor(() => expect(phone.timesAsked).toBe(1));
  await act(() => reloadCompanies(session));
  expect(phone.timesAsked).toBe(1);
});

test("each names its company, a muted company stays silent, and the icon carries the total", async () => {
  standIn.companies = [
    aCompany("Acme", { unread: 2 }),
    aCompany("Borealis", { muted: true, unread: 5 }),
    aCompany("Cedar", { unread: 1 }),
  ];
  const notifier = notifierOf((await launchSignedIn()).session);
  notifier.notify(notice("acme"));
  notifier.notify(notice("borealis"));
  notifier.setReminders([reminder("acme", 10), reminder("borealis")]);
  notifier.setReminders([reminder("acme", 90), reminder("borealis")]);
  await notifier.settled();
  expect(titles(phone.shown)).toEqual(["Acme: Sam"]);
  expect(titles(phone.scheduled)).toEqual(["Acme: Sam"]);
  expect([...phone.scheduled.values()][0].trigger.date).toBeGreaterThan(Date.now() + 60 * 60_000);
  expect(phone.badge).toBe(3);
});

test("reminders that the system refused are handed over again when the app comes back", async () => {
  standIn.companies = [aCompany("Acme")];
  const notifier = notifierOf((await launchSignedIn()).session);
  notifier.setReminders([reminder("acme")]);
  await notifier.settled();
  phone.scheduled.clear();
  act(() => moveApp("active"));
  await notifier.settled();
  expect(titles(phone.scheduled)).toEqual(["Acme: Sam"]);
});

test("a tap opens its place, and Back stays in that company", async () => {
  standIn.companies = [aCompany("Acme"), aCompany("Borealis")];
  const notifier = notifierOf((await launchSignedIn()).session);
  fireEvent.press(await screen.findByText("Acme"));
  await screen.findByRole("button", { name: /Now in Acme/ });
  notifier.notify(notice("borealis"));
  await notifier.settled();
  act(() => tapNotification([...phone.shown.values()][0]));
  await screen.findByText("Leave company");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  await screen.findByRole("button", { name: /Now in Borealis/ });
  expect(phone.shown.size).toBe(0);
});

test("while the screen is shared with one company, nothing of another shows or rings", async () => {
  standIn.companies = [aCompany("Acme", { unread: 1 }), aCompany("Borealis", { unread: 4 })];
  const { session } = await launchSignedIn();
  const notifier = notifierOf(session);
  await screen.findByText("Borealis");
  notifier.notify(notice("borealis"));
  notifier.setReminders([reminder("borealis")]);
  act(() => session.state.setState({ sharingWith: "acme" }));
  notifier.notify(notice("borealis"));
  await notifier.settled();
  expect([phone.shown.size, phone.scheduled.size, phone.badge]).toEqual([0, 0, 1]);
  expect(screen.queryByText("Borealis")).toBeNull();

  act(() => session.state.setState({ sharingWith: null }));
  await notifier.settled();
  expect([phone.scheduled.size, phone.badge]).toEqual([1, 5]);
});

test("background refresh tells of what arrived, once", async () => {
  standIn.companies = [aCompany("Acme"), aCompany("Borealis", { muted: true })];
  const { accounts } = await launchSignedIn();
  AppState.currentState = "background";
  standIn.companies = [
    aCompany("Acme", { unread: 3, unreadTopics: 1, liveMeetings: 1 }),
    aCompany("Borealis", { muted: true, unread: 9 }),
  ];
  await act(() => refreshInBackground(accounts));
  expect([...phone.shown.values()].map(({ content }) => `${content.title} / ${content.body}`)).toEqual([
    "Acme: Chats / 2 unread messages",
    "Acme: Posts / 1 topic with news",
    "Acme: Meetings / A meeting is live",
  ]);
  phone.shown.clear();
  await act(() => refreshInBackground(accounts));
  expect(phone.shown.size).toBe(0);
});

test("a company left while the device was off takes its lists, drafts, notifications and reminders with it", async () => {
  standIn.companies = [aCompany("Acme"), aCompany("Borealis")];
  const { session } = await launchSignedIn();
  for (const id of ["acme", "borealis"]) {
    session.queryClient.setQueryData(companyKey(id, "notes"), `list of ${id}`);
    await session.storage.company(id).set("note", `draft for ${id}`);
    notifierOf(session).notify(notice(id));
  }
  notifierOf(session).setReminders([reminder("borealis")]);
  await notifierOf(session).settled();
  await killApp();
  expect(await storedText()).toContain("list of borealis");

  standIn.companies = [aCompany("Acme")];
  await launchApp();
  await waitFor(async () => expect(await storedText()).not.toMatch(/borealis/i));
  expect(await storedText()).toMatch(/list of acme/);
  expect(await storedText()).toMatch(/draft for acme/);
  expect([titles(phone.shown), titles(phone.scheduled)]).toEqual([["Acme: Sam"], []]);
});

test("losing a team drops that company's stored lists and notifications, and keeps its drafts", async () => {
  standIn.companies = [aCompany("Acme")];
  const { session } = await launchSignedIn();
  session.queryClient.setQueryData(companyKey("acme", "notes"), "list of the team");
  await session.storage.company("acme").set("note", "a draft");
  notifierOf(session).notify(notice("acme"));
  await Promise.all([session.cache.save(), notifierOf(session).settled()]);
  expect(await storedText()).toContain("list of the team");

  standIn.companies = [aCompany("Acme", { teams: [{ id: "press", name: "Press" }] })];
  act(() => standIn.bus.emit({ type: "access.changed", companyId: "acme", lostTeamIds: ["team-acme"] }));
  await waitFor(async () => expect(await storedText()).not.toContain("list of the team"));
  expect(await storedText()).toContain("a draft");
  expect(phone.shown.size).toBe(0);
});
