import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { ClientSignal, IceServer, ServerSignal } from "@partners/contracts/media";
import type { MediaEvent, MediaLog } from "../engine";
import type { Command, Report } from "../forwarder";
import { Peer } from "./peer";
import { routesFor, topLayerOf } from "./routes";
import { Voices } from "./voices";

const RESTART_INTERVAL_MS = 1000;
const AFTER_FAILURE_MS = 3000;
const RECOVERY_CHECK_MS = 1000;

export interface RoomParts {
  command(command: Command): void;
  emit(event: MediaEvent): void;
  iceServers(): IceServer[];
  log: MediaLog;
}

/** A forwarder only answers the checks that reach it, so no client can make it dial an address or look up a name. */
function withoutCandidates(sdp: string): string {
  return sdp.replaceAll(/^a=(?:candidate:|end-of-candidates).*\r?\n?/gm, "");
}

export class Room {
  readonly peers = new Map<string, Peer>();
  private readonly voices = new Voices();
  private updatePending = false;
  private recoveryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly id: string,
    private readonly parts: RoomParts,
  ) {}

  open(peerId: string, video: boolean): void {
    const peer = this.peers.get(peerId) ?? new Peer(peerId);
    this.peers.set(peerId, peer);
    peer.video = video;
    if (peer.connected && peer.expected.size === 0) {
      this.welcome(peer, true);
      this.parts.emit({ type: "connected", roomId: this.id, peerId });
    } else {
      this.startSession(peer);
    }
    this.changed();
  }

  signal(peer: Peer, signal: ClientSignal): void {
    if ("session" in signal && signal.session !== peer.session) return;
    switch (signal.kind) {
      case "offer":
      case "answer":
        if (!peer.expected.delete(signal.kind)) return;
        return this.parts.command({ type: signal.kind, session: peer.session, sdp: withoutCandidates(signal.sdp) });
      case "restart":
        return this.restart(peer, peer.sessionStartedAt + RESTART_INTERVAL_MS - performance.now());
      case "sending":
        peer.sending = signal.sending;
        peer.mutedByHost &&= signal.sending.microphone;
        return this.changed();
      case "view":
        peer.tiles = signal.tiles;
        return this.changed();
    }
  }

  report(report: Report): void {
    const { session } = report;
    const peer = [...this.peers.values()].find((candidate) => candidate.session === session);
    if (!peer) return;
    switch (report.type) {
      case "offer":
      case "answer":
        if (report.type === "offer") peer.expected.add("answer");
        return this.send(peer, { kind: report.type, session, sdp: report.sdp });
      case "sections":
        return this.tell(peer, { kind: "sections", session, sections: report.sections });
      case "connection":
        return this.setConnected(peer, report.up);
      case "voice": {
        const choice = (): string =>
          JSON.stringify([this.voices.speaker, this.voices.talking, this.voices.forwarded.toSorted()]);
        const before = choice();
        this.voices.hear(peer.id, report.loudness);
        return choice() === before ? undefined : this.changed();
      }
      case "loss":
        peer.quality.noteLoss(report.direction, topLayerOf(peer.routes), performance.now());
        return this.changed();
      case "failure":
        this.parts.log.warn({ roomId: this.id, reason: report.reason }, "A media session failed");
        this.setConnected(peer, false);
        return this.restart(peer, AFTER_FAILURE_MS);
    }
  }

  allowVideo(peer: Peer, allowed: boolean): void {
    peer.video = allowed;
    this.changed();
  }

  allowShare(peerId: string | null): void {
    for (const peer of this.peers.values()) peer.sharing = peer.id === peerId;
    this.changed();
  }

  mute(peer: Peer): void {
    if (!peer.sending.microphone) return;
    peer.mutedByHost = true;
    this.send(peer, { kind: "muted" });
    this.changed();
  }

  /** The forwarder is gone, and every session with it. */
  relocate(delayMs: number): void {
    for (const peer of this.peers.values()) {
      this.setConnected(peer, false);
      this.restart(peer, delayMs);
    }
  }

  remove(peer: Peer): void {
    this.peers.delete(peer.id);
    clearTimeout(peer.restartTimer);
    this.voices.setMicrophone(peer.id, false);
    this.parts.command({ type: "close", session: peer.session });
    this.changed();
  }

  private restart(peer: Peer, delayMs: number): void {
    if (delayMs <= 0) this.startSession(peer);
    else peer.restartTimer ??= setTimeout(() => this.startSession(peer), delayMs);
  }

  private startSession(peer: Peer): void {
    if (this.peers.get(peer.id) !== peer) return;
    const previous = peer.session;
    clearTimeout(peer.restartTimer);
    peer.restartTimer = undefined;
    peer.session = randomUUID();
    peer.sessionStartedAt = performance.now();
    peer.routes = [];
    peer.told.delete("sections");
    peer.expected.clear();
    peer.expected.add("offer");
    this.parts.command({ type: "close", session: previous });
    this.parts.command({ type: "open", session: peer.session, roomId: this.id });
    this.voices.hear(peer.id, 0);
    this.setConnected(peer, false);
    this.welcome(peer, false);
    this.changed();
  }

  private welcome(peer: Peer, resumed: boolean): void {
    this.send(peer, {
      kind: "welcome",
      session: peer.session,
      peerId: peer.id,
      resumed,
      iceServers: this.parts.iceServers(),
    });
    for (const signal of peer.told.values()) this.send(peer, signal);
    if (peer.mutedByHost) this.send(peer, { kind: "muted" });
  }

  private setConnected(peer: Peer, connected: boolean): void {
    if (peer.connected === connected) return;
    peer.connected = connected;
    this.parts.emit({ type: connected ? "connected" : "dropped", roomId: this.id, peerId: peer.id });
  }

  private send(peer: Peer, signal: ServerSignal): void {
    this.parts.emit({ type: "signal", roomId: this.id, peerId: peer.id, signal });
  }

  private tell(peer: Peer, signal: ServerSignal): void {
    if (isDeepStrictEqual(peer.told.get(signal.kind), signal)) return;
    peer.told.set(signal.kind, signal);
    this.send(peer, signal);
  }

  private changed(): void {
    if (this.updatePending) return;
    this.updatePending = true;
    setImmediate(() => {
      this.updatePending = false;
      this.update();
    });
  }

  private update(): void {
    const now = performance.now();
    const peers = [...this.peers.values()];
    for (const peer of peers) this.voices.setMicrophone(peer.id, peer.forwarded.microphone);
    const { forwarded, speaker, talking } = this.voices;
    for (const viewer of peers) {
      const routes = routesFor(viewer, peers, forwarded, now);
      if (isDeepStrictEqual(routes, viewer.routes)) continue;
      viewer.routes = routes;
      this.parts.command({ type: "routes", session: viewer.session, routes });
    }

    const routesOf = Map.groupBy(
      peers.flatMap(({ routes }) => routes),
      ({ peerId }) => peerId,
    );
    const states = peers.map((peer) => ({
      peerId: peer.id,
      ...peer.forwarded,
      poorConnection: peer.quality.isPoor(now),
    }));
    for (const peer of peers) {
      this.tell(peer, { kind: "demand", video: peer.video, topLayer: topLayerOf(routesOf.get(peer.id) ?? []) });
      this.tell(peer, { kind: "peers", peers: states });
      this.tell(peer, { kind: "speaker", peerId: speaker, talking });
    }

    clearTimeout(this.recoveryTimer);
    if (peers.some(({ quality }) => quality.isRecovering(now))) {
      this.recoveryTimer = setTimeout(() => this.changed(), RECOVERY_CHECK_MS);
    }
  }
}
