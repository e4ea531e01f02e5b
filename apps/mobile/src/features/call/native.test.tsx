import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppRegistry, AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from "react-native";
import { mediaDevices, permissions } from "react-native-webrtc";
import { callSupport } from "../../platform/call/call-support";
import { Sound } from "../../platform/call/sound";
import { LocalMedia } from "./local-media";
import { ScreenShare } from "./screen-share";
import { SensorBanner } from "./SensorBanner";

jest.mock("react-native-webrtc", () => ({
  permissions: { request: jest.fn() },
  mediaDevices: { getUserMedia: jest.fn(), getDisplayMedia: jest.fn() },
}));
jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  chooseAudioRoute: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock("../../platform/call/call-support", () => {
  const module = { startService: jest.fn(), stopService: jest.fn(), isScreenCaptured: jest.fn() };
  return { callSupport: () => module };
});

const InCallManager = jest.requireMock("react-native-incall-manager");
let streams = [];

function newStream({ video }) {
  const track = {
    stop: jest.fn(),
    addEventListener: jest.fn(),
    getSettings: () => ({ facingMode: video?.facingMode }),
  };
  streams.push({ getTracks: () => [track], release: jest.fn() });
  return Promise.resolve(streams.at(-1));
}

const openStreams = () => streams.filter(({ release }) => release.mock.calls.length === 0);

function newShare() {
  const options = { send: jest.fn(() => true), setTrack: jest.fn(), onExposed: jest.fn(), onFailed: jest.fn() };
  return { share: new ScreenShare(options), ...options };
}

beforeEach(() => {
  jest.clearAllMocks();
  streams = [];
  Platform.OS = "ios";
  permissions.request.mockResolvedValue(true);
  mediaDevices.getUserMedia.mockImplementation(newStream);
  mediaDevices.getDisplayMedia.mockImplementation(newStream);
});

test("a denied camera stays off, the microphone works, and the banner opens the system's settings", async () => {
  permissions.request.mockImplementation(async ({ name }) => name === "microphone");
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const local = new LocalMedia();
  render(<SensorBanner local={local} />);
  local.hold();
  await userEvent.press(await screen.findByRole("button", { name: "Open settings" }));
  expect(openSettings).toHaveBeenCalled();
  expect(local.state.getState()).toMatchObject({ camera: { on: false }, microphone: { on: true, stream: streams[0] } });
});

test("flipping opens the other camera, and no capture outlives its last holder", async () => {
  const local = new LocalMedia();
  const letGo = local.hold();
  await waitFor(() => expect(local.state.getState().camera.stream).not.toBeNull());
  local.flip();
  await waitFor(() => expect(streams).toHaveLength(3));
  expect(mediaDevices.getUserMedia.mock.lastCall[0].video.facingMode).toBe("environment");
  expect(openStreams()).toHaveLength(2);

  mediaDevices.getUserMedia.mockImplementation((wish) => {
    letGo();
    return newStream(wish);
  });
  local.flip();
  await waitFor(() => expect(streams).toHaveLength(4));
  await waitFor(() => expect(openStreams()).toEqual([]));
});

test("a hidden app lets go of the camera, and takes it again in front", async () => {
  const local = new LocalMedia();
  const letGo = local.hold();
  const camera = () => local.state.getState().camera;
  const become = (state) => {
    AppState.currentState = state;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  };
  await waitFor(() => expect(camera().stream).not.toBeNull());
  become("background");
  expect(camera()).toMatchObject({ on: true, stream: null });
  expect(openStreams()).toHaveLength(1);
  become("active");
  await waitFor(() => expect(camera().stream).not.toBeNull());
  letGo();
});

test("on iOS the share is requested only once the broadcast runs, and a stop made offline is sent later", async () => {
  NativeModules.ScreenCapturePickerViewManager = { show: jest.fn() };
  callSupport().isScreenCaptured.mockResolvedValueOnce(false).mockResolvedValue(true);
  const { share, send, setTrack, onExposed } = newShare();
  const starting = share.start();
  expect(onExposed).toHaveBeenLastCalledWith(true);
  await waitFor(() => expect(NativeModules.ScreenCapturePickerViewManager.show).toHaveBeenCalled(), { interval: 1 });
  await starting;
  expect(callSupport().isScreenCaptured).toHaveBeenCalledTimes(2);
  expect(setTrack).not.toHaveBeenCalled();
  share.granted();
  expect(setTrack).toHaveBeenLastCalledWith(streams[0].getTracks()[0]);

  send.mockReturnValueOnce(false);
  share.stop();
  share.resume();
  expect(send.mock.calls.flat()).toEqual(["share.request", "share.stop", "share.stop"]);
  expect(openStreams()).toEqual([]);
  expect(onExposed).toHaveBeenLastCalledWith(false);
});

test("on Android a cancelled prompt is no failure, and asks nothing of the server", async () => {
  Platform.OS = "android";
  mediaDevices.getDisplayMedia.mockRejectedValue({ message: "NotAllowedError" });
  const { share, send, onFailed } = newShare();
  await share.start();
  expect(share.phase).toBe("idle");
  expect([...send.mock.calls, ...onFailed.mock.calls]).toEqual([]);
});

test("on Android a call runs a foreground service, and offers the system's audio routes", async () => {
  Platform.OS = "android";
  AppState.currentState = "active";
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask");
  const onSpeakers = jest.fn();
  const props = { voices: [], microphoneAllowed: true, onSpeakers };
  render(<Sound {...props} speakerId={undefined} />);
  await waitFor(() => expect(InCallManager.start).toHaveBeenCalled());
  await waitFor(() => expect(callSupport().startService).toHaveBeenCalledWith(true));

  act(() =>
    DeviceEventEmitter.emit("onAudioDeviceChanged", { availableAudioDeviceList: '["SPEAKER_PHONE","BLUETOOTH"]' }),
  );
  expect(onSpeakers.mock.lastCall[0].map(({ label }) => label)).toEqual(["Bluetooth", "Speaker"]);
  screen.rerender(<Sound {...props} speakerId="BLUETOOTH" />);
  expect(InCallManager.chooseAudioRoute).toHaveBeenCalledWith("BLUETOOTH");

  const task = register.mock.lastCall[1]()();
  screen.unmount();
  await task;
  expect(callSupport().stopService).toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalled();
});
