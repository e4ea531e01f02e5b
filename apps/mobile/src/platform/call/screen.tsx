import { delay } from "es-toolkit";
import type { ReactElement } from "react";
import { Dimensions, NativeModules, Platform, StyleSheet, View } from "react-native";
import { mediaDevices, ScreenCapturePickerView } from "react-native-webrtc";
import { callSupport } from "./call-support";
import { release, type Stream } from "./webrtc";

const PICKER_PATIENCE_MS = 30_000;
const POLL_MS = 250;
/** In pixels, as in targets/broadcast. A phone encodes its screen in software. */
const LONGEST_SIDE = 1280;

export const canCaptureScreen: boolean = true;

/** Null if the person cancels the system's prompt. */
export async function captureScreen(signal: AbortSignal): Promise<Stream | null> {
  const { width, height, scale } = Dimensions.get("screen");
  const android = { resolutionScale: Math.min(1, LONGEST_SIDE / (Math.max(width, height) * scale)) };
  const stream = await mediaDevices.getDisplayMedia({ android }).catch((error: { message?: string }) => {
    if (error.message === "NotAllowedError") return null;
    throw error;
  });
  if (!stream || Platform.OS !== "ios") return stream;
  // The stream now listens for the broadcast extension. The picker reports neither a start nor a cancel.
  const picker: { show(tag: number): void } = NativeModules.ScreenCapturePickerViewManager;
  picker.show(0);
  for (let waited = 0; waited < PICKER_PATIENCE_MS && !signal.aborted; waited += POLL_MS) {
    if (await callSupport().isScreenCaptured()) return stream;
    await delay(POLL_MS);
  }
  release(stream);
  return null;
}

/** iOS starts a broadcast only from this view, which `captureScreen` presses. Mount it once. */
export function ScreenPicker(): ReactElement | null {
  return Platform.OS === "ios" ? (
    <View aria-hidden style={styles.hidden}>
      <ScreenCapturePickerView />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ hidden: { position: "absolute", opacity: 0, pointerEvents: "none" } });
