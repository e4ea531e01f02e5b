import type { PeerState } from "@partners/contracts/media";
import type { RemoteStream } from "./session";

interface CallPeer<Stream> {
  microphoneOn: boolean;
  poorConnection: boolean;
  /** Null while it is off or withheld from you. It carries frames only while `setView` lists it. */
  camera: Stream | null;
  screen: Stream | null;
}

export interface CallSnapshot<Stream> {
  status: "connecting" | "connected" | "reconnecting" | "closed";
  /** By peer id, your own included (without streams). An unchanged peer stays the same object. */
  peers: Readonly<Record<string, CallPeer<Stream>>>;
  /** Sound to play. A stream may pass from one peer to another. */
  voices: readonly Stream[];
  /** Who spoke last. */
  speaker: string | null;
  /** Whether they still do. */
  talking: boolean;
}

/** `next`, unless `previous` holds the same values: views then have nothing to redraw. */
export function reuse<Value extends object>(previous: Value | undefined, next: Value): Value {
  if (!previous) return next;
  const before = new Map(Object.entries(previous));
  const after = Object.entries(next);
  return before.size === after.length && after.every(([key, value]) => before.get(key) === value) ? previous : next;
}

export function describePeers<Stream>(
  states: PeerState[],
  streams: RemoteStream<Stream>[],
  previous: CallSnapshot<Stream>["peers"],
): CallSnapshot<Stream>["peers"] {
  const peers = states.map((state): [string, CallPeer<Stream>] => {
    const picture = (source: "camera" | "screen"): Stream | null =>
      streams.find((remote) => state[source] && remote.peerId === state.peerId && remote.source === source)?.stream ??
      null;
    const peer = {
      microphoneOn: state.microphone,
      poorConnection: state.poorConnection,
      camera: picture("camera"),
      screen: picture("screen"),
    };
    return [state.peerId, reuse(previous[state.peerId], peer)];
  });
  return reuse(previous, Object.fromEntries(peers));
}
