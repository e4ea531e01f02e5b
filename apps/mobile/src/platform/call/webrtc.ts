import type { CallPlatform, Encoding } from "@partners/client/call/platform";
import { MediaStream, type MediaStreamTrack, RTCPeerConnection, type RTCRtpTransceiver } from "react-native-webrtc";

export type Track = MediaStreamTrack;
export type Stream = MediaStream;

/** On iOS one VP8 encoder makes all of a camera's layers, and it refuses to start if their frame rates differ. */
function atOneRate(layers: Encoding[]): Encoding[] {
  const maxFramerate = layers.at(-1)?.maxFramerate;
  return maxFramerate ? layers.map((layer) => ({ ...layer, maxFramerate })) : layers;
}

function createConnection(configuration: ConstructorParameters<typeof RTCPeerConnection>[0]): RTCPeerConnection {
  const connection = new RTCPeerConnection(configuration);
  const add = connection.addTransceiver.bind(connection);
  connection.addTransceiver = (kind, init: { sendEncodings?: Encoding[] }): RTCRtpTransceiver =>
    add(kind, { ...init, sendEncodings: atOneRate(init.sendEncodings ?? []) });
  return connection;
}

export const webrtc = {
  createConnection,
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
