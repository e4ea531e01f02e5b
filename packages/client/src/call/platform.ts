import type { IceServer } from "@partners/contracts/media";

export interface CallTrack {
  readonly kind: string;
  getSettings(): { width?: number; height?: number };
}

export interface Encoding {
  rid?: string;
  active?: boolean;
  maxBitrate?: number;
  maxFramerate?: number;
  scaleResolutionDownBy?: number;
}

export interface Sender<Track> {
  replaceTrack(track: Track | null): Promise<void>;
  getParameters(): { encodings: { active?: boolean; scaleResolutionDownBy?: number | null }[] };
  setParameters(parameters: ReturnType<this["getParameters"]>): Promise<void>;
}

interface Receiver<Track> {
  readonly track: Track | null;
  /** Browsers only. */
  jitterBufferTarget?: number | null;
}

interface Statistic {
  type: string;
  bytesReceived?: number;
  responsesReceived?: number;
}

/** The part of RTCPeerConnection that browsers and react-native-webrtc have in common. */
export interface Connection<Track> {
  readonly connectionState: string;
  readonly localDescription: { readonly sdp: string } | null;
  onconnectionstatechange: unknown;
  addTransceiver(
    kind: "audio" | "video",
    init: { direction: "sendonly"; sendEncodings?: Encoding[] },
  ): { readonly sender: Sender<Track> };
  getTransceivers(): { readonly mid: string | null; readonly receiver: Receiver<Track> }[];
  setLocalDescription(): Promise<unknown>;
  setRemoteDescription(description: { type: "offer" | "answer"; sdp: string }): Promise<unknown>;
  getStats(): Promise<{ values(): Iterable<Statistic> }>;
  close(): unknown;
}

export interface CallPlatform<Track extends CallTrack, Stream> {
  createConnection(configuration: { iceServers: IceServer[]; bundlePolicy: "max-bundle" }): Connection<Track>;
  createStream(track: Track): Stream;
  /** react-native-webrtc holds a native stream until `release(false)`. */
  releaseStream?(stream: Stream): void;
}
