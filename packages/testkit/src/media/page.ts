// Runs in Chromium: the real call client, with a player for every stream that it gives.
import type { Call } from "@partners/client/call/call";
import { type MediaSource, mediaSources } from "@partners/contracts/media";
import { delayFrames, startClapper, timeClap } from "./clapper";
import { dial } from "./dial";
import type { Seat } from "./stage";

export interface PageOptions extends Seat {
  sources: MediaSource[];
  /** The camera's height. */
  lines: number;
  /** The height of each remote tile. */
  tile: number;
  frameRate: number;
  /** Sends a clapperboard in place of the fake devices, its picture this many milliseconds late. */
  clapperLagMs?: number;
}

export interface Reception {
  /** By "peerId source". */
  pictures: Record<string, { frames: number; height: number; inStep: boolean }>;
  audioEnergy: number;
  framesEncoded: number;
  /** "udp", "tcp" or "relay", for each connection. */
  paths: string[];
}

export class Guest {
  readonly call: Call<MediaStreamTrack, MediaStream>;
  readonly connections: RTCPeerConnection[] = [];
  readonly errors: string[] = [];
  firstFrameMs: number | undefined;
  private readonly players = new Map<MediaStream, HTMLVideoElement>();
  private readonly joinedAt = performance.now();

  constructor(private readonly options: PageOptions) {
    const { roomId, peerId, video, clapperLagMs } = options;
    this.call = dial<MediaStreamTrack, MediaStream>(
      location.origin,
      { roomId, peerId, video },
      {
        onError: (error) => this.errors.push(String(error)),
        platform: {
          createConnection: (configuration) => {
            const connection = new RTCPeerConnection(configuration);
            this.connections.push(connection);
            // By then the call has added its senders.
            queueMicrotask(() => {
              const camera = connection.getSenders()[mediaSources.indexOf("camera")];
              if (camera && clapperLagMs) delayFrames(camera, clapperLagMs);
            });
            return connection;
          },
          createStream: (track) => this.play(new MediaStream([track])),
          releaseStream: (stream) => {
            this.players.get(stream)?.remove();
            this.players.delete(stream);
          },
        },
      },
    );
    this.call.subscribe(() => this.showTiles(this.options.tile));
  }

  static capture(source: MediaSource, { lines, frameRate }: PageOptions): Promise<MediaStream> {
    if (source === "microphone") return navigator.mediaDevices.getUserMedia({ audio: { noiseSuppression: false } });
    if (source === "screen") return navigator.mediaDevices.getDisplayMedia({ video: { height: 360, frameRate: 5 } });
    return navigator.mediaDevices.getUserMedia({ video: { width: (lines * 16) / 9, height: lines, frameRate } });
  }

  async turnOn(source: MediaSource): Promise<void> {
    const stream = await Guest.capture(source, this.options);
    this.call.setTrack(source, stream.getTracks()[0] ?? null);
  }

  showTiles(height: number): void {
    this.options.tile = height;
    const size = { width: (height * 16) / 9, height };
    const others = Object.keys(this.call.getSnapshot().peers).filter((id) => id !== this.options.peerId);
    this.call.setView(
      others.flatMap((peerId) => (["camera", "screen"] as const).map((source) => ({ peerId, source, ...size }))),
    );
  }

  async reception(): Promise<Reception> {
    const names = new Map<string | undefined, string>();
    for (const [peerId, peer] of Object.entries(this.call.getSnapshot().peers)) {
      for (const source of ["camera", "screen"] as const)
        names.set(peer[source]?.getTracks()[0]?.id, `${peerId} ${source}`);
    }
    const reception: Reception = { pictures: {}, audioEnergy: 0, framesEncoded: 0, paths: [] };
    for (const connection of this.connections.filter(({ connectionState }) => connectionState === "connected")) {
      const stats = await connection.getStats();
      for (const entry of stats.values()) {
        if (entry.type === "outbound-rtp" && entry.rid === "l") reception.framesEncoded += entry.framesEncoded;
        if (entry.type === "transport") {
          const local = stats.get(stats.get(entry.selectedCandidatePairId)?.localCandidateId);
          reception.paths.push(local?.relayProtocol ? "relay" : local?.protocol);
        }
        if (entry.type !== "inbound-rtp") continue;
        reception.audioEnergy += entry.totalAudioEnergy ?? 0;
        const name = names.get(entry.trackIdentifier);
        // Chromium estimates this for a picture only while it holds it to a voice.
        const inStep = "estimatedPlayoutTimestamp" in entry;
        if (name)
          reception.pictures[name] = { frames: entry.framesDecoded ?? 0, height: entry.frameHeight ?? 0, inStep };
      }
    }
    return reception;
  }

  /** For a viewer of a clapperboard, who hears it last of all voices. */
  async timeClap(peerId: string): Promise<number> {
    const { peers, voices } = this.call.getSnapshot();
    const [, picture] = [...this.players].find(([stream]) => stream === peers[peerId]?.camera) ?? [];
    const voice = voices.at(-1);
    return picture && voice ? timeClap(picture, voice) : Number.NaN;
  }

  private play(stream: MediaStream): MediaStream {
    const player = Object.assign(document.createElement("video"), { autoplay: true, width: 80, srcObject: stream });
    if (stream.getVideoTracks().length > 0) {
      player.addEventListener("loadeddata", () => (this.firstFrameMs ??= performance.now() - this.joinedAt));
    }
    this.players.set(stream, document.body.appendChild(player));
    return stream;
  }
}

/** Captures first, as the lobby does, and then joins. */
async function enter(options: PageOptions): Promise<Guest> {
  const clapper: Partial<Record<MediaSource, MediaStream>> = options.clapperLagMs === undefined ? {} : startClapper();
  const captured = await Promise.all(
    options.sources.map(async (source) => ({
      source,
      stream: clapper[source] ?? (await Guest.capture(source, options)),
    })),
  );
  const guest = new Guest(options);
  for (const { source, stream } of captured) guest.call.setTrack(source, stream.getTracks()[0] ?? null);
  return guest;
}

declare global {
  var enterStage: typeof enter;
}
globalThis.enterStage = enter;
