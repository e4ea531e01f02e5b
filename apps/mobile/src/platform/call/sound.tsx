import { useEffect } from "react";
import { AppRegistry, AppState, DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import * as z from "zod";
import { callSupport } from "./call-support";
import type { Device } from "./types";
import type { Stream } from "./webrtc";

const routeNames: Record<string, string> = {
  SPEAKER_PHONE: "Speaker",
  EARPIECE: "Phone",
  WIRED_HEADSET: "Headphones",
  BLUETOOTH: "Bluetooth",
};
const RouteList = z.array(z.string());
const speaker = (id: string, label = routeNames[id] ?? id): Device => ({ id, kind: "speaker", label });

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
        onSpeakers(RouteList.parse(JSON.parse(status.availableAudioDeviceList)).map((id) => speaker(id))),
    );
    if (Platform.OS === "ios") onSpeakers([speaker("SPEAKER_PHONE"), speaker("EARPIECE", "Phone or headphones")]);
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
    if (Platform.OS === "ios") InCallManager.setForceSpeakerphoneOn(speakerId === "SPEAKER_PHONE");
    else void InCallManager.chooseAudioRoute(speakerId);
  }, [speakerId]);

  useEffect(() => (Platform.OS === "android" ? stayInForeground(microphoneAllowed) : undefined), [microphoneAllowed]);
  return null;
}

async function askForHeadsets(): Promise<void> {
  if (Platform.OS === "android" && Platform.Version >= 31)
    await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
}

/** Android stops a hidden app's microphone and timers unless a foreground service runs a task. */
function stayInForeground(microphone: boolean): () => void {
  const life = new AbortController();
  const ended = new Promise<void>((resolve) => life.signal.addEventListener("abort", () => resolve()));
  const start = (): void => {
    // The system refuses to start such a service from the background.
    if (AppState.currentState !== "active") return;
    waiting.remove();
    AppRegistry.registerHeadlessTask("CallSupport", () => () => ended);
    callSupport().startService(microphone);
  };
  const waiting = AppState.addEventListener("change", start);
  start();
  return () => {
    waiting.remove();
    callSupport().stopService();
    life.abort();
  };
}
