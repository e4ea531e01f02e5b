import type { ClientSignal, MediaSource, PeerState, ServerSignal, VisibleTile } from "@partners/contracts/media";
import type { CallPlatform, CallTrack } from "./platform";
import type { LocalTracks } from "./publisher";
import { Session } from "./session";
import { type CallSnapshot, describePeers, reuse } from "./snapshot";

/** How long a session may stay in a state before it is replaced. */
const patienceMs = { connecting: 10_000, interrupted: 1000 };

export interface CallOptions<Track extends CallTrack, Stream> {
  platform: CallPlatform<Track, Stream>;
  /** May drop signals while the socket is down: the engine's next welcome puts things right. */
  send: (signal: ClientSignal) => void;
  /** The host muted you. The call has let go of the microphone track. */
  onMuted?: () => void;
  /** Nothing has arrived for a while. If the device's address has changed, the socket is dead too: test it now. */
  onQuiet?: () => void;
  /** The quiet has lasted, and the call is about to rebuild. A socket that has failed its test should be replaced. */
  onSilent?: () => void;
  /** A step failed. The call rebuilds by itself. */
  onError?: (error: unknown) => void;
}

/** A person's media in one meeting. It never stops a track: whoever captured one does. */
export class Call<Track extends CallTrack, Stream> {
  private readonly options: CallOptions<Track, Stream>;
  private readonly listeners = new Set<() => void>();
  private readonly tracks: LocalTracks<Track> = { microphone: null, camera: null, screen: null };
  private session: Session<Track, Stream> | undefined;
  private sessionId: string | undefined;
  private ownId = "";
  private tiles: VisibleTile[] = [];
  private peers: PeerState[] = [];
  private speech: Pick<CallSnapshot<Stream>, "speaker" | "talking"> = { speaker: null, talking: false };
  private demand = { video: true, topLayer: 0 };
  private watchdog: { health: string; timer?: ReturnType<typeof setTimeout> } | undefined;
  private closed = false;
  private snapshot: CallSnapshot<Stream> = {
    status: "connecting",
    peers: {},
    voices: [],
    ...this.speech,
  };

  constructor(options: CallOptions<Track, Stream>) {
    this.options = options;
  }

  readonly getSnapshot = (): CallSnapshot<Stream> => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts, replaces or (with null) stops what you send, at any time. */
  setTrack(source: MediaSource, track: Track | null): void {
    this.tracks[source] = track;
    this.sendTracks();
    this.announceSending();
  }

  /** The tiles on screen, in device pixels. Only these carry video. */
  setView(tiles: VisibleTile[]): void {
    if (JSON.stringify(tiles) === JSON.stringify(this.tiles)) return;
    this.tiles = tiles;
    if (this.session) this.options.send({ kind: "view", tiles });
  }

  /** Replaces both connections. Call it when the device changes network, which is sooner than they would notice. */
  rebuild(): void {
    if (this.closed || !this.sessionId) return;
    this.endSession();
    this.options.send({ kind: "restart", session: this.sessionId });
    this.refresh();
  }

  receive(signal: ServerSignal): void {
    if (this.closed) return;
    const session = "session" in signal && signal.session === this.session?.id ? this.session : undefined;
    switch (signal.kind) {
      case "welcome":
        this.welcome(signal);
        break;
      case "answer":
        return session?.takeAnswer(signal.sdp);
      case "offer":
        return session?.takeOffer(signal.sdp);
      case "sections":
        return session?.takeSections(signal.sections);
      case "peers":
        this.peers = signal.peers;
        break;
      case "speaker":
        this.speech = { speaker: signal.peerId, talking: signal.talking };
        break;
      case "demand":
        this.demand = signal;
        this.sendTracks();
        break;
      case "muted":
        this.setTrack("microphone", null);
        this.options.onMuted?.();
        break;
    }
    this.refresh();
  }

  close(): void {
    this.closed = true;
    this.peers = [];
    this.endSession();
    this.refresh();
  }

  private welcome({ session: id, peerId, resumed, iceServers }: Extract<ServerSignal, { kind: "welcome" }>): void {
    this.sessionId = id;
    this.ownId = peerId;
    if (resumed && (this.session?.id !== id || this.session.health !== "connected")) return this.rebuild();
    if (!resumed) {
      const { platform, send, onError, onQuiet, onSilent } = this.options;
      this.endSession();
      this.session = new Session({
        id,
        iceServers,
        platform,
        send,
        onChange: () => this.refresh(),
        onError: (error) => onError?.(error),
        isBusy: () => this.isBusy(),
        onQuiet: () => onQuiet?.(),
        onSilent: () => {
          onSilent?.();
          this.rebuild();
        },
      });
      this.sendTracks();
    }
    this.announceSending();
    this.options.send({ kind: "view", tiles: this.tiles });
  }

  /** Whether media should be flowing, either way. Otherwise silence means nothing. */
  private isBusy(): boolean {
    const shows = (peer: PeerState, source: VisibleTile["source"]): boolean =>
      peer[source] &&
      (peer.peerId === this.ownId || this.tiles.some((tile) => tile.peerId === peer.peerId && tile.source === source));
    return this.peers.some(
      (peer) => peer.microphone || shows(peer, "screen") || (this.demand.video && shows(peer, "camera")),
    );
  }

  private endSession(): void {
    this.session?.close();
    this.session = undefined;
    clearTimeout(this.watchdog?.timer);
    this.watchdog = undefined;
  }

  private sendTracks(): void {
    const { video, topLayer } = this.demand;
    this.session?.sendTracks({ ...this.tracks, camera: video ? this.tracks.camera : null }, topLayer);
  }

  private announceSending(): void {
    if (!this.session) return;
    const { microphone, camera, screen } = this.tracks;
    this.options.send({ kind: "sending", sending: { microphone: !!microphone, camera: !!camera, screen: !!screen } });
  }

  private refresh(): void {
    const health = this.session?.health ?? "connecting";
    if (!this.closed && this.watchdog?.health !== health) {
      clearTimeout(this.watchdog?.timer);
      const timer = health === "connected" ? undefined : setTimeout(() => this.rebuild(), patienceMs[health]);
      this.watchdog = { health, timer };
    }

    this.session?.cushion((peerId) =>
      this.peers.some((peer) => peer.poorConnection && [peerId, this.ownId].includes(peer.peerId)),
    );

    const previous = this.snapshot;
    const streams = this.session?.remoteStreams ?? [];
    const waiting = previous.status === "connecting" ? "connecting" : "reconnecting";
    const voices = streams.filter(({ source }) => source === "microphone").map(({ stream }) => stream);
    this.snapshot = reuse(previous, {
      status: this.closed ? "closed" : health === "connected" ? "connected" : waiting,
      peers: describePeers(this.peers, streams, previous.peers),
      voices: reuse(previous.voices, voices),
      ...this.speech,
    });
    if (this.snapshot !== previous) for (const listener of this.listeners) listener();
  }
}
