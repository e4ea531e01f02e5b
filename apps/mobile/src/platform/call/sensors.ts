import { Linking } from "react-native";
import { mediaDevices, permissions } from "react-native-webrtc";
import { cameraFormat, type Device, type Sensor } from "./types";
import type { Stream } from "./webrtc";

/** Asks the person if need be. Null means that they said no; a missing or busy device throws. */
export async function capture(sensor: Sensor, deviceId = "user"): Promise<Stream | null> {
  if (!(await permissions.request({ name: sensor }))) return null;
  return mediaDevices.getUserMedia(
    sensor === "camera" ? { video: { ...cameraFormat, facingMode: deviceId } } : { audio: true },
  );
}

/** A phone's microphone follows its audio route, so only the camera is a choice. */
export const listDevices = (): Promise<Device[]> =>
  Promise.resolve([
    { id: "user", kind: "camera", label: "Front camera" },
    { id: "environment", kind: "camera", label: "Back camera" },
  ]);

export function cameraOf(stream: Stream): { id: string | undefined; facesAway: boolean } {
  const id = stream.getTracks()[0]?.getSettings().facingMode;
  return { id, facesAway: id === "environment" };
}

/** Opens the system's page for this app's permissions. A browser has none that a page may open. */
export const openPermissionSettings: (() => Promise<void>) | null = () => Linking.openSettings();
