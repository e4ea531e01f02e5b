import { cameraFormat, type Device, type Sensor } from "./types";

const kinds = { audioinput: "microphone", videoinput: "camera", audiooutput: "speaker" } as const;

export async function capture(sensor: Sensor, id?: string): Promise<MediaStream | null> {
  const deviceId = id ? { exact: id } : undefined;
  try {
    return await navigator.mediaDevices.getUserMedia(
      sensor === "camera" ? { video: { ...cameraFormat, deviceId } } : { audio: { deviceId } },
    );
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotAllowedError") return null;
    throw error;
  }
}

/** Browsers name no device before its permission is given, and have no devices outside HTTPS and loopback. */
export async function listDevices(): Promise<Device[]> {
  const all = window.isSecureContext ? await navigator.mediaDevices.enumerateDevices() : [];
  return all
    .filter(({ label }) => label)
    .map(({ deviceId, kind, label }) => ({ id: deviceId, kind: kinds[kind], label }));
}

export function cameraOf(stream: MediaStream): { id: string | undefined; facesAway: boolean } {
  const settings = stream.getTracks()[0]?.getSettings();
  return { id: settings?.deviceId, facesAway: settings?.facingMode === "environment" };
}

export const openPermissionSettings = null;
