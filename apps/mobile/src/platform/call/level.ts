import { RTCPeerConnection } from "react-native-webrtc";
import type { Stream } from "./webrtc";

export interface LevelMeter {
  /** The amplitude, from 0 to 1. */
  read(): Promise<number>;
  close(): void;
}

/** react-native-webrtc records only while a connection sends, so the meter is a silent call to this phone. */
export function meterLevel(microphone: Stream): LevelMeter {
  const sender = new RTCPeerConnection();
  const receiver = new RTCPeerConnection();
  const connect = async (): Promise<void> => {
    for (const track of microphone.getTracks()) sender.addTrack(track, microphone);
    receiver.addEventListener("icecandidate", ({ candidate }) => {
      if (candidate) void answered.then(() => sender.addIceCandidate(candidate)).catch(console.warn);
    });
    await sender.setLocalDescription();
    if (sender.localDescription) await receiver.setRemoteDescription(sender.localDescription);
    for (const { track } of receiver.getReceivers()) if (track) track.enabled = false;
    await receiver.setLocalDescription();
    if (receiver.localDescription) await sender.setRemoteDescription(receiver.localDescription);
  };
  const answered = connect().catch(console.warn);
  return {
    async read() {
      const reports: Map<string, { type: string; audioLevel?: number }> = await sender.getStats();
      return [...reports.values()].find(({ type }) => type === "media-source")?.audioLevel ?? 0;
    },
    close() {
      sender.close();
      receiver.close();
    },
  };
}
