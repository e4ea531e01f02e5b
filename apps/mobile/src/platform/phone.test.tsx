import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render, screen, userEvent } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AppState, DeviceEventEmitter, Linking, Platform } from "react-native";
import { PermissionHint } from "../features/notifications/PermissionHint";
import { phone, resetPhone } from "../testing/phone";
import { callSupport } from "./call/call-support";
import { Sound } from "./call/sound";
import { webrtc } from "./call/webrtc";
import { deviceFiles } from "./files";
import { notifications } from "./notifications";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-incall-manager", () => ({ start() {}, stop() {} }));
jest.mock("react-native-webrtc", () => ({
  RTCPeerConnection: class {
    addTransceiver = (_kind, init) => init;
  },
}));
jest.mock("./call/call-support", () => {
  const module = { startService: jest.fn(), stopService: jest.fn(), remindsOnTime: () => false };
  return { callSupport: () => module };
});

beforeEach(() => {
  resetPhone();
  Platform.OS = "android";
});

test("a file's address is one that Android accepts, whatever its name", async () => {
  await deviceFiles.offer({ fileName: "[Draft] 100% #2 報價單.txt", mimeType: "text/plain" }, ["server"], "hello");
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:[\w/%.!'()~*-]+$/);
  expect(decodeURIComponent(uri)).toMatch(/\/server\/\[Draft\] 100% #2 報價單\.txt$/);
});

test("a file that waits to be sent is found after iOS has moved the app's folder", async () => {
  const picked = new File(Paths.cache, "picked.pdf");
  picked.write("12345");
  const kept = await deviceFiles.keep({ uri: picked.uri }, ["server", "upload"]);
  const beforeUpdate = `file:///var/mobile/Containers/Data/Application/OLD/Library/Caches${kept.slice(kept.indexOf("/files/"))}`;
  expect(await deviceFiles.has(beforeUpdate)).toBe(true);
  deviceFiles.release(beforeUpdate);
  expect(await deviceFiles.has(kept)).toBe(false);
});

test("on Android, having nothing unread dismisses no reminder", async () => {
  await notifications.show({ id: "reminder", title: "Acme", body: "The room is open.", path: "/app/" });
  await notifications.setBadge(0);
  expect([...phone.shown.keys()]).toEqual(["reminder"]);
});

test("on Android, Settings offers the permission that makes reminders punctual", async () => {
  phone.permission = { granted: true, canAskAgain: true };
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <PermissionHint />
    </QueryClientProvider>,
  );
  await userEvent.press(await screen.findByRole("button", { name: "Open settings" }, { timeout: 150_000 }));
  expect(Linking.sendIntent.mock.calls).toEqual([["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"]]);
});

test("a camera's layers share one frame rate", () => {
  const sendEncodings = [
    { rid: "l", maxFramerate: 15 },
    { rid: "h", maxFramerate: 24 },
  ];
  expect(webrtc.createConnection({}).addTransceiver("video", { direction: "sendonly", sendEncodings })).toEqual({
    direction: "sendonly",
    sendEncodings: [
      { rid: "l", maxFramerate: 24 },
      { rid: "h", maxFramerate: 24 },
    ],
  });
});

test("on Android a call's service lasts through a change of microphone, and the route in use comes first", () => {
  AppState.currentState = "active";
  const props = { voices: [], speakerId: undefined, onSpeakers: jest.fn() };
  render(<Sound {...props} microphoneAllowed={false} />);
  screen.rerender(<Sound {...props} microphoneAllowed />);
  expect(callSupport().startService.mock.calls).toEqual([[false], [true]]);
  expect(callSupport().stopService).not.toHaveBeenCalled();

  const availableAudioDeviceList = '["EARPIECE","SPEAKER_PHONE","WIRED_HEADSET"]';
  DeviceEventEmitter.emit("onAudioDeviceChanged", { availableAudioDeviceList });
  expect(props.onSpeakers.mock.lastCall[0].map(({ label }) => label)).toEqual(["Headphones", "Speaker", "Phone"]);
});
