import { cameraFormat, type Device, type Sensor } from "./types";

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
export async function devicesOf(type: MediaDeviceKind, kind: Device["kind"]): Promise<Device[]> {
  const all = window.isSecureContext ? await navigator.mediaDevices.enumerateDevices() : [];
  return all
    .filter((device) => device.kind === type && device.label)
    .map(({ deviceId, label }) => ({ id: deviceId, kind, label }));
}

export const listSensors = async (): Promise<Device[]> => [
  ...(await devicesOf("audioinput", "microphone")),
  ...(await devicesOf("videoinput", "camera")),
];

export function cameraOf(stream: MediaStream): { id: string | undefined; facesAway: boolean } {
  const settings = stream.getTracks()[0]?.getSettings();
  return { id: settings?.deviceId, facesAway: settings?.facingMode === "environment" };
}

export const openPermissionSettings = null;
