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
  /** The size of the picture that arrives. */
  onSize?: (size: { width: number; height: number }) => void;
}

export const cameraFormat = { width: { ideal: 1280 }, height: { ideal: 720 }, frameRate: { ideal: 24 } };
