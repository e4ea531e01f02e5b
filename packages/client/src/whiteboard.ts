import type { ClientEvent, ServerEventOf } from "@partners/contracts/events";
import { board, type Stroke, type StrokeInput } from "@partners/contracts/whiteboard";

const RELAY_EVERY_MS = 25;
/** Someone else's unfinished stroke goes after this long without a new point. */
const ABANDONED_AFTER_MS = 10_000;

export const boardEvents = ["stroke", "whiteboard.drawing", "whiteboard.settled", "whiteboard.cleared"] as const;
type BoardEvent = ServerEventOf<(typeof boardEvents)[number]>;

export type Pen = Omit<StrokeInput, "id" | "points">;

export interface BoardSnapshot {
  /** In painting order. */
  stored: readonly Stroke[];
  /** What is being drawn, or waits for the server. It lies on top. */
  unsettled: readonly StrokeInput[];
}

interface Options {
  meetingId: string;
  epoch: number;
  send: (event: ClientEvent) => boolean;
  newId: () => string;
  onRefused: () => void;
}

/** One meeting's whiteboard on this device. A finished stroke is kept and replayed until the server settles it. */
export class Whiteboard {
  private readonly options: Options;
  private readonly listeners = new Set<() => void>();
  private readonly buffer = new Map<string, StrokeInput>();
  private readonly foreign = new Map<string, { stroke: StrokeInput; expiry: ReturnType<typeof setTimeout> }>();
  private stored = new Map<string, Stroke>();
  private draft: { stroke: StrokeInput; relayed: number } | undefined;
  private relayPause: ReturnType<typeof setTimeout> | undefined;
  private epoch: number;
  private seated = false;
  private snapshot: BoardSnapshot = { stored: [], unsettled: [] };

  constructor(options: Options) {
    this.options = options;
    this.epoch = options.epoch;
  }

  readonly getSnapshot = (): BoardSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  begin(pen: Pen, point: number[]): void {
    this.finish();
    this.draft = { stroke: { ...pen, id: this.options.newId(), points: [] }, relayed: 0 };
    this.extend(point);
  }

  extend(point: number[]): void {
    if (!this.draft) return;
    const { stroke } = this.draft;
    if (stroke.points.length === board.maxPoints) {
      this.begin(stroke, stroke.points.at(-1) ?? point);
      return this.extend(point);
    }
    this.draft.stroke = { ...stroke, points: [...stroke.points, point] };
    if (!this.relayPause) this.relay();
    this.publish();
  }

  finish(): void {
    if (!this.draft) return;
    const { stroke } = this.draft;
    this.draft = undefined;
    this.buffer.set(stroke.id, stroke);
    this.submit(stroke);
  }

  /** The server knows of our seat on this connection. Before that it might refuse a stroke for good. */
  resume(): void {
    this.seated = true;
    for (const stroke of this.buffer.values()) this.submit(stroke);
  }

  pause(): void {
    this.seated = false;
  }

  /** Takes in what was fetched, however old: within an epoch strokes are only ever added. */
  merge(epoch: number, strokes: readonly Stroke[]): void {
    this.reach(strokes.reduce((newest, stroke) => Math.max(newest, stroke.epoch), epoch));
    for (const stroke of strokes) {
      if (stroke.epoch < this.epoch || this.stored.has(stroke.id)) continue;
      this.stored.set(stroke.id, stroke);
      this.buffer.delete(stroke.id);
      this.forget(stroke.id);
    }
    this.publish([...this.stored.values()].sort((one, other) => one.seq - other.seq));
  }

  receive(event: BoardEvent): void {
    switch (event.type) {
      case "stroke":
        return this.merge(event.stroke.epoch, [event.stroke]);
      case "whiteboard.cleared":
        return this.merge(event.epoch, []);
      case "whiteboard.drawing":
        return this.follow(event.stroke, event.from);
      case "whiteboard.settled":
        // A stored stroke stays in view until its stored copy arrives, by event or by fetch.
        if (event.outcome === "stored" || !this.buffer.delete(event.strokeId)) return;
        if (event.outcome === "refused") this.options.onRefused();
        return this.publish();
    }
  }

  private submit(stroke: StrokeInput): void {
    const { send, meetingId } = this.options;
    if (this.seated) send({ type: "whiteboard.stroke", meetingId, stroke, epoch: this.epoch });
  }

  private relay(): void {
    this.relayPause = undefined;
    const { draft, epoch } = this;
    const points = draft?.stroke.points.slice(draft.relayed) ?? [];
    if (!draft || points.length === 0 || !this.seated) return;
    const { send, meetingId } = this.options;
    send({ type: "whiteboard.drawing", meetingId, stroke: { ...draft.stroke, points }, from: draft.relayed, epoch });
    draft.relayed += points.length;
    this.relayPause = setTimeout(() => this.relay(), RELAY_EVERY_MS);
  }

  private follow(piece: StrokeInput, from: number): void {
    if (this.stored.has(piece.id)) return;
    const earlier = this.foreign.get(piece.id);
    clearTimeout(earlier?.expiry);
    const points = [...(earlier?.stroke.points.slice(0, from) ?? []), ...piece.points];
    const expiry = setTimeout(() => {
      this.forget(piece.id);
      this.publish();
    }, ABANDONED_AFTER_MS);
    this.foreign.set(piece.id, { stroke: { ...piece, points }, expiry });
    this.publish();
  }

  private forget(strokeId: string): void {
    clearTimeout(this.foreign.get(strokeId)?.expiry);
    this.foreign.delete(strokeId);
  }

  /** A later epoch means that the board was cleared, and with it all that was begun before. */
  private reach(epoch: number): void {
    if (epoch <= this.epoch) return;
    this.epoch = epoch;
    this.stored = new Map();
    this.draft = undefined;
    this.buffer.clear();
    for (const strokeId of this.foreign.keys()) this.forget(strokeId);
  }

  private publish(stored = this.snapshot.stored): void {
    const foreign = [...this.foreign.values()].map(({ stroke }) => stroke);
    this.snapshot = {
      stored,
      unsettled: [...foreign, ...this.buffer.values(), ...(this.draft ? [this.draft.stroke] : [])],
    };
    for (const listener of this.listeners) listener();
  }
}
