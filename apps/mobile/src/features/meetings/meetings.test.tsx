import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { MomentInput } from "../../platform/MomentInput";
import { launchSignedIn, standIn, storedText } from "../../testing/app";
import { aCompany } from "../../testing/fixtures";
import { phone } from "../../testing/phone";
import { ThemeProvider } from "../../theme";
import { notifierOf } from "../notifications/notifier";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MINUTE = 60_000;

const aMeeting = (minutesAway, revision, changes = {}) => ({
  id: "review",
  companyId: "acme",
  teamId: "team-acme",
  hostCardId: "sam",
  title: "Price review",
  startAt: new Date(Date.now() + minutesAway * MINUTE).toISOString(),
  durationMin: 60,
  inviteeCardIds: ["card-acme"],
  answers: {},
  state: "scheduled",
  roomId: "review",
  room: { revision, seats: [], sharerCardId: null },
  seriesId: null,
  boardEpoch: 0,
  hasBoard: false,
  link: "https://partners.example/app/c/acme/meetings/review",
  ...changes,
});

const hear = (meeting) => act(() => standIn.bus.emit({ type: "meeting.state", meeting }));
const minutesToReminders = () =>
  [...phone.scheduled.values()].map(({ trigger }) => Math.round((trigger.date - Date.now()) / MINUTE / 10) * 10);

test("a meeting moved twice has one reminder, at its last time, and none once declined", async () => {
  standIn.companies = [aCompany("Acme")];
  const { session } = await launchSignedIn();
  for (const meeting of [aMeeting(60, 0), aMeeting(180, 2), aMeeting(120, 1)]) hear(meeting);
  await waitFor(() => expect(minutesToReminders()).toEqual([170]));

  hear(aMeeting(180, 3, { answers: { "card-acme": "no" } }));
  await notifierOf(session).settled();
  await waitFor(() => expect(minutesToReminders()).toEqual([]));
});

test("leaving a company takes its meetings and reminders off the device", async () => {
  standIn.companies = [aCompany("Acme")];
  await launchSignedIn();
  hear(aMeeting(60, 0));
  await waitFor(async () => expect(await storedText()).toContain("Price review"));
  standIn.companies = [];
  act(() => standIn.bus.emit({ type: "company.left", companyId: "acme", companyName: "Acme", removed: false }));
  await waitFor(async () => expect(await storedText()).not.toContain("Price review"));
  expect(minutesToReminders()).toEqual([]);
});

test("a time is picked inline on iOS, and in a dialog on Android", () => {
  const [onChange, picked] = [jest.fn(), new Date(0)];
  const input = () => (
    <ThemeProvider>
      <MomentInput label="Time" mode="time" value={new Date()} onChange={onChange} />
    </ThemeProvider>
  );
  render(input());
  fireEvent(screen.getByLabelText("Time"), "valueChange", {}, picked);

  const android = jest.replaceProperty(Platform, "OS", "android");
  screen.rerender(input());
  fireEvent.press(screen.getByRole("button", { name: /^Time/ }));
  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, picked);
  android.restore();
  expect(onChange.mock.calls).toEqual([[picked], [picked]]);
});
