import type { MediaSource, Section } from "@partners/contracts/media";

/** A source that a session receives. `layer` is the largest one wanted, or null to pause it. */
export interface Route {
  from: string;
  peerId: string;
  source: MediaSource;
  layer: number | null;
}

export type Command = { session: string } & (
  | { type: "open"; roomId: string }
  | { type: "offer" | "answer"; sdp: string }
  | { type: "routes"; routes: Route[] }
  | { type: "close" }
);

export type Finding =
  | { type: "offer" | "answer"; sdp: string }
  | { type: "sections"; sections: Section[] }
  | { type: "connection"; up: boolean }
  /** Decibels above the quietest level that RTP can state, or 0 once the person stops talking. */
  | { type: "voice"; loudness: number }
  /** Repeated about every second while packets are being lost. */
  | { type: "loss"; direction: "sending" | "receiving" }
  | { type: "failure"; reason: string };

export type Report = Finding & { session: string };

/** A process or server that moves packets as it is told. Who may receive what is decided in `rooms/`. */
export interface Forwarder {
  readonly processId?: number;
  send(command: Command): void;
  close(): Promise<void>;
}

export interface ForwarderEvents {
  onReport(this: void, report: Report): void;
  onLost(this: void, reason: string): void;
}

export function failure(error: unknown): Finding {
  return { type: "failure", reason: error instanceof Error ? error.message : String(error) };
}
