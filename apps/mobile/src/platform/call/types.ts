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
  /** Android draws video on surfaces of its own, and must be told which lies over another. */
  onTop?: boolean;
}

export const cameraFormat = { width: { ideal: 1280 }, height: { ideal: 720 }, frameRate: { ideal: 24 } };
