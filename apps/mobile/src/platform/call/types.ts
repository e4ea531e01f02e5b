export type Sensor = "microphone" | "camera";

export interface Device {
  id: string;
  kind: Sensor | "speaker";
  label: string;
}

export interface VideoProps<Stream> {
  stream: Stream;
  fit: "cover" | "contain";
  mirror?: boolean;
}

export const cameraFormat = { width: { ideal: 1280 }, height: { ideal: 720 }, frameRate: { ideal: 24 } };
