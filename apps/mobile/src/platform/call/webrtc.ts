import type { CallPlatform } from "@partners/client/call/platform";
import { MediaStream, type MediaStreamTrack, RTCPeerConnection } from "react-native-webrtc";

export type Track = MediaStreamTrack;
export type Stream = MediaStream;

export const webrtc = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (track) => new MediaStream([track]),
  releaseStream: (stream) => stream.release(false),
} satisfies CallPlatform<Track, Stream>;

/** Ends a capture. Stopping its track alone would leave the camera or the projection open. */
export function release(stream: Stream): void {
  for (const track of stream.getTracks()) track.stop();
  stream.release();
}

/** For when the system ends a capture: a device unplugged, or "Stop sharing" pressed outside the app. */
export function onEnded(stream: Stream, handler: () => void): void {
  for (const track of stream.getTracks()) track.addEventListener("ended", handler);
}
