import type { CallPlatform } from "@partners/client/call/platform";

export const webrtc: CallPlatform<MediaStreamTrack, MediaStream> = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (track) => new MediaStream([track]),
};

export function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function onEnded(stream: MediaStream, handler: () => void): void {
  for (const track of stream.getTracks()) track.addEventListener("ended", handler);
}
