import type { Call } from "@partners/client/call/call";
import type { CallTrack, Connection, Encoding } from "@partners/client/call/platform";
import { cameraLayers, type MediaSource, mediaSources, type ServerSignal } from "@partners/contracts/media";
import * as werift from "werift";
import { dial } from "./dial";
import { isIsolated, MACHINE_ADDRESS } from "./namespace";
import type { Seat } from "./stage";
import { StreamMaker } from "./stream-maker";

export interface SyntheticOptions extends Seat {
  /** The share of each layer's largest bitrate that is sent. Tests need very little. */
  bitrateShare: number;
  tamper?: (signal: ServerSignal) => ServerSignal | undefined;
}

function trackOf(kind: string): CallTrack {
  return { kind, getSettings: () => ({}) };
}

/** The real call client on werift. It sends packets shaped like Opus and simulcast VP8, and decodes nothing. */
export class Synthetic {
  readonly call: Call<CallTrack, CallTrack>;
  /** Packets by "peerId source layer", read from the packets themselves. */
  readonly packets = new Map<string, number>();
  bytes = 0;
  timesMuted = 0;
  /** Decibels below full scale. */
  level = 127;
  /** Set to stand for a client that sends every source whatever it was told. */
  disobedient = false;

  constructor(
    stageUrl: string,
    private readonly options: SyntheticOptions,
  ) {
    const { roomId, peerId, video, tamper } = options;
    const platform = { createConnection: () => this.connect(), createStream: (track: CallTrack) => track };
    this.call = dial(stageUrl, { roomId, peerId, video }, { platform, onMuted: () => this.timesMuted++ }, tamper);
  }

  turnOn(...sources: MediaSource[]): this {
    for (const source of sources) this.call.setTrack(source, trackOf(source === "microphone" ? "audio" : "video"));
    return this;
  }

  [Symbol.dispose](): void {
    this.call.close();
  }

  private connect(): Connection<CallTrack> {
    // One id in every section, as browsers have it and Janus expects.
    const mid = Object.assign(werift.useSdesMid(), { id: 1 });
    const peer = new werift.RTCPeerConnection({
      iceServers: [],
      iceUseDefaultStunServer: false,
      iceUseIpv6: false,
      iceInterfaceAddresses: { udp4: isIsolated() ? MACHINE_ADDRESS : "127.0.0.1" },
      bundlePolicy: "max-bundle",
      bandwidthEstimator: false,
      codecs: {
        audio: [werift.useOPUS()],
        video: [werift.useVP8({ rtcpFeedback: [werift.useNACK(), werift.usePLI()] })],
      },
      headerExtensions: {
        audio: [mid, Object.assign(werift.useAudioLevelIndication(), { id: 2 })],
        video: [mid, Object.assign(werift.useSdesRTPStreamId(), { id: 3 })],
      },
    });
    const makers: StreamMaker[] = [];
    const counted = new Set<werift.MediaStreamTrack>();
    const connection: Connection<CallTrack> = {
      onconnectionstatechange: undefined,
      get connectionState() {
        return peer.connectionState;
      },
      get localDescription() {
        return peer.localDescription ? { sdp: withSimulcast(peer.localDescription.sdp, makers.length > 0) } : null;
      },
      addTransceiver: (kind, { sendEncodings = [] }) => {
        const transceiver = peer.addTransceiver(kind, { direction: "sendonly" });
        const source = mediaSources[peer.getTransceivers().length - 1] ?? "screen";
        const encodings: Encoding[] = structuredClone(sendEncodings);
        let on = false;
        for (const [layer, encoding] of encodings.entries()) {
          const sending = (): boolean => this.disobedient || (on && encoding.active === true);
          const { peerId, bitrateShare } = this.options;
          const label = `${peerId} ${source} ${layer}`;
          makers.push(
            new StreamMaker({ peer, transceiver, encoding, label, bitrateShare, sending, level: () => this.level }),
          );
        }
        const sender = {
          replaceTrack: async (track: CallTrack | null) => void (on = track !== null),
          getParameters: () => ({ encodings }),
          setParameters: async () => {},
        };
        return { sender };
      },
      getTransceivers: () =>
        peer.getTransceivers().map(({ mid, kind }) => ({ mid, receiver: { track: trackOf(kind) } })),
      // It is never silent: these clients share a busy process, and stand for nobody's network.
      getStats: async () => [{ type: "candidate-pair", bytesReceived: performance.now() }],
      setLocalDescription: () => peer.setLocalDescription(),
      setRemoteDescription: async (description) => {
        await peer.setRemoteDescription(description);
        // werift announces no track for a section that is used again.
        for (const track of peer.getReceivers().flatMap(({ tracks }) => tracks)) {
          if (!counted.has(track)) track.onReceiveRtp.subscribe(({ payload }) => this.count(payload));
          counted.add(track);
        }
      },
      close() {
        for (const maker of makers) maker.stop();
        return peer.close();
      },
    };
    peer.connectionStateChange.subscribe(() => {
      if (typeof connection.onconnectionstatechange === "function") connection.onconnectionstatechange();
    });
    return connection;
  }

  private count(payload: Buffer): void {
    const label = StreamMaker.labelOf(payload);
    this.packets.set(label, (this.packets.get(label) ?? 0) + 1);
    this.bytes += payload.length;
  }
}

/** werift cannot send simulcast, so the camera's section is rewritten to what a browser offers. */
function withSimulcast(sdp: string, publishing: boolean): string {
  if (!publishing) return sdp;
  const rids = cameraLayers.map(({ rid }) => rid);
  const lines = [...rids.map((rid) => `a=rid:${rid} send\r\n`), `a=simulcast:send ${rids.join(";")}\r\n`].join("");
  return sdp
    .split(/(?=^m=)/m)
    .map((section, index) =>
      mediaSources[index - 1] === "camera" ? section.replaceAll(/^a=ssrc.*\r\n/gm, "") + lines : section,
    )
    .join("");
}
