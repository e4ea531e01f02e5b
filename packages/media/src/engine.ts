import type { ClientSignal, ServerSignal } from "@partners/contracts/media";

export interface MediaSettings {
  /** The address that the embedded engine binds. A wildcard offers every IPv4 address of the machine. */
  host: string;
  /** What clients dial in place of `host`, behind NAT or in a container. */
  publicAddress?: string;
  /** UDP and TCP ports. Each person takes two. Without it the system chooses. */
  portRange?: [first: number, last: number];
  /** The most child processes that the embedded engine starts. */
  processes?: number;
  /** The operator's coturn, with its `static-auth-secret`. */
  turn?: { urls: string[]; secret: string };
  /** WebSocket addresses of Janus servers and their `api_secret`. They replace the embedded engine. */
  janus?: { urls: string[]; secret?: string };
}

export interface MediaLog {
  warn(details: object, message: string): void;
}

export type MediaEvent =
  /** To be delivered, in order, to the peer's call client. Active speaker and connection quality travel here. */
  | { type: "signal"; roomId: string; peerId: string; signal: ServerSignal }
  | { type: "connected"; roomId: string; peerId: string }
  /** The peer's media stopped, or its forwarder was lost. It stays open, and is `connected` again once its client has rebuilt. */
  | { type: "dropped"; roomId: string; peerId: string };

/** Calls return at once and never throw. Those that name a peer who is not open do nothing. */
export interface MediaEngine {
  subscribe(listener: (event: MediaEvent) => void): () => void;
  /** Opens a peer, and its room if need be. Call it again for each new socket: media that still flows goes on. */
  openPeer(roomId: string, peerId: string, grants: { video: boolean }): void;
  signal(roomId: string, peerId: string, signal: ClientSignal): void;
  /** Without video a peer neither sends nor receives cameras, and still gets the shared screen. */
  allowVideo(roomId: string, peerId: string, allowed: boolean): void;
  /** Only this peer's screen is forwarded. Null for nobody's. */
  allowShare(roomId: string, peerId: string | null): void;
  /** Silences the peer until they turn their microphone on again. */
  mute(roomId: string, peerId: string): void;
  /** A room closes with its last peer. */
  closePeer(roomId: string, peerId: string): void;
  /** The embedded engine's running child processes. */
  processIds(): number[];
  close(): Promise<void>;
}
