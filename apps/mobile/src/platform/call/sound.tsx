import { useEffect } from "react";
import { AppRegistry, AppState, DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import { callSupport } from "./call-support";
import type { Device } from "./types";
import type { Stream } from "./webrtc";

const speakers = (labels: Record<string, string>): Device[] =>
  Object.entries(labels).map(([id, label]) => ({ id, kind: "speaker", label }));

// The first of a list is shown as the one in use until the person chooses, so each is in the system's own order.
const androidRoutes = speakers({
  BLUETOOTH: "Bluetooth",
  WIRED_HEADSET: "Headphones",
  SPEAKER_PHONE: "Speaker",
  EARPIECE: "Phone",
});
const iosRoutes = speakers({ AUTOMATIC: "Headset, or else speaker", SPEAKER_PHONE: "Speaker", EARPIECE: "Phone" });
const forcesSpeaker: Record<string, boolean> = { SPEAKER_PHONE: true, EARPIECE: false };

export interface SoundProps {
  voices: readonly Stream[];
  speakerId: string | undefined;
  /** Android lets the service keep the microphone only if it was started after that permission. */
  microphoneAllowed: boolean;
  onSpeakers: (speakers: Device[]) => void;
}

/** A call's sound, while mounted. Phones play the voices by themselves: this routes them, also in the background. */
export function Sound({ speakerId, microphoneAllowed, onSpeakers }: SoundProps): null {
  useEffect(() => {
    const routes = DeviceEventEmitter.addListener(
      "onAudioDeviceChanged",
      (status: { availableAudioDeviceList: string }) =>
        onSpeakers(androidRoutes.filter(({ id }) => status.availableAudioDeviceList.includes(id))),
    );
    if (Platform.OS === "ios") onSpeakers(iosRoutes);
    let mounted = true;
    void askForHeadsets().then(() => mounted && InCallManager.start({ media: "video" }));
    return () => {
      mounted = false;
      routes.remove();
      InCallManager.stop();
    };
  }, [onSpeakers]);

  useEffect(() => {
    if (!speakerId) return;
    // @ts-expect-error -- the library takes anything but a boolean to mean the system's own choice
    if (Platform.OS === "ios") InCallManager.setForceSpeakerphoneOn(forcesSpeaker[speakerId]);
    else void InCallManager.chooseAudioRoute(speakerId);
  }, [speakerId]);

  useEffect(() => (Platform.OS === "android" ? holdService() : undefined), []);
  useEffect(() => (Platform.OS === "android" ? startService(microphoneAllowed) : undefined), [microphoneAllowed]);
  return null;
}

async function askForHeadsets(): Promise<void> {
  if (Platform.OS === "android" && Platform.Version >= 31)
    await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
}

/** Android stops a hidden app's microphone and timers unless a foreground service runs a task. This one is the call. */
function holdService(): () => void {
  const life = new AbortController();
  const ended = new Promise<void>((resolve) => life.signal.addEventListener("abort", () => resolve()));
  AppRegistry.registerHeadlessTask("CallSupport", () => () => ended);
  return () => {
    callSupport().stopService();
    life.abort();
  };
}

/** Starts the service, or changes what it may do, once the app is in front: the system refuses it otherwise. */
function startService(microphone: boolean): () => void {
  const start = (): void => {
    if (AppState.currentState !== "active") return;
    waiting.remove();
    callSupport().startService(microphone);
  };
  const waiting = AppState.addEventListener("change", start);
  start();
  return () => waiting.remove();
}
