import type { ClientSignal, IceServer, Section } from "@partners/contracts/media";
import type { CallPlatform, CallTrack, Connection } from "./platform";
import { type LocalTracks, Publisher } from "./publisher";
import { watchPulse } from "./pulse";

/** Time for a lost packet to be sent again before its frame is due. */
const CUSHION_MS = 250;

export interface RemoteStream<Stream> extends Section {
  stream: Stream;
}

interface SessionOptions<Track extends CallTrack, Stream> {
  id: string;
  iceServers: IceServer[];
  platform: CallPlatform<Track, Stream>;
  send: (signal: ClientSignal) => void;
  onChange: () => void;
  isBusy: () => boolean;
  onQuiet: () => void;
  onSilent: () => void;
  onError: (error: unknown) => void;
}

/** One publish and one subscribe connection. Recovery replaces the whole session, and never repairs one. */
export class Session<Track extends CallTrack, Stream> {
  readonly id: string;
  private readonly options: SessionOptions<Track, Stream>;
  private readonly publish: Connection<Track>;
  private readonly publisher: Publisher<Track>;
  private readonly stopWatching: () => void;
  private subscribe: Connection<Track> | undefined;
  private sections: Section[] = [];
  private streams = new Map<string, RemoteStream<Stream>>();
  private steps: Promise<unknown> = Promise.resolve();
  private broken = false;
  private closed = false;

  constructor(options: SessionOptions<Track, Stream>) {
    this.id = options.id;
    this.options = options;
    this.publish = this.connect();
    this.publisher = new Publisher(this.publish);
    this.step(() => this.describe(this.publish, "offer"));
    this.stopWatching = watchPulse({ ...options, connections: () => this.busyConnections() });
  }

  get health(): "connecting" | "connected" | "interrupted" {
    const states = [this.publish.connectionState, this.subscribe?.connectionState];
    if (this.broken || states.some((state) => state === "disconnected" || state === "failed" || state === "closed")) {
      return "interrupted";
    }
    return this.publish.connectionState === "connected" ? "connected" : "connecting";
  }

  get remoteStreams(): RemoteStream<Stream>[] {
    return [...this.streams.values()];
  }

  sendTracks(tracks: LocalTracks<Track>, topLayer: number): void {
    this.step(() => this.publisher.send(tracks, topLayer));
  }

  takeAnswer(sdp: string): void {
    this.step(() => this.publish.setRemoteDescription({ type: "answer", sdp }));
  }

  takeOffer(sdp: string): void {
    this.step(async () => {
      this.subscribe ??= this.connect();
      await this.subscribe.setRemoteDescription({ type: "offer", sdp });
      await this.describe(this.subscribe, "answer");
      this.matchStreams();
    });
  }

  takeSections(sections: Section[]): void {
    this.sections = sections;
    this.step(async () => this.matchStreams());
  }

  /** Plays these peers a little later, which keeps their pictures and voices whole on a path that loses packets. */
  cushion(isLossy: (peerId: string) => boolean): void {
    for (const { mid, receiver } of this.subscribe?.getTransceivers() ?? []) {
      const section = this.sections.find((candidate) => candidate.mid === mid);
      const target = section && isLossy(section.peerId) ? CUSHION_MS : null;
      if (receiver.jitterBufferTarget !== target) receiver.jitterBufferTarget = target;
    }
  }

  close(): void {
    this.closed = true;
    this.stopWatching();
    this.keepStreams(new Map());
    this.publish.close();
    this.subscribe?.close();
  }

  private busyConnections(): Connection<Track>[] {
    if (this.health !== "connected" || !this.options.isBusy()) return [];
    return this.subscribe ? [this.publish, this.subscribe] : [this.publish];
  }

  private connect(): Connection<Track> {
    const { platform, iceServers, onChange } = this.options;
    // react-native-webrtc rewrites the objects that it is given.
    const connection = platform.createConnection({
      iceServers: iceServers.map((server) => ({ ...server })),
      bundlePolicy: "max-bundle",
    });
    connection.onconnectionstatechange = (): void => {
      if (!this.closed) onChange();
    };
    return connection;
  }

  private step(work: () => Promise<unknown>): void {
    this.steps = this.steps
      .then(() => (this.closed ? undefined : work()))
      .catch((error: unknown) => {
        if (this.closed) return;
        this.broken = true;
        this.options.onError(error);
        this.options.onChange();
      });
  }

  private async describe(connection: Connection<Track>, kind: "offer" | "answer"): Promise<void> {
    await connection.setLocalDescription();
    const sdp = connection.localDescription?.sdp;
    if (sdp && !this.closed) this.options.send({ kind, session: this.id, sdp });
  }

  /**
   * The engine hands a section from one peer to another. A voice keeps its stream, so that its player never pauses.
   * A picture gets a new one, so that no view shows the last frame of somebody else.
   */
  private matchStreams(): void {
    if (this.closed) return;
    const tracks = new Map(this.subscribe?.getTransceivers().map(({ mid, receiver }) => [mid, receiver.track]));
    const streams = new Map<string, RemoteStream<Stream>>();
    for (const section of this.sections) {
      const { mid, peerId, source } = section;
      const track = tracks.get(mid);
      if (!track) continue;
      const key = source === "microphone" ? mid : `${mid} ${source} ${peerId}`;
      streams.set(key, {
        ...section,
        stream: this.streams.get(key)?.stream ?? this.options.platform.createStream(track),
      });
    }
    this.keepStreams(streams);
    this.options.onChange();
  }

  private keepStreams(streams: Map<string, RemoteStream<Stream>>): void {
    for (const [key, { stream }] of this.streams) {
      if (!streams.has(key)) this.options.platform.releaseStream?.(stream);
    }
    this.streams = streams;
  }
}
