import { createMedia } from "@partners/media/create-media";
import type { MediaEngine, MediaEvent } from "@partners/media/engine";
import { eq, or } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { isAnyOf } from "../db/columns";
import type { Parts } from "../parts";
import { mediaSettings } from "../settings";
import { changeMeetingById } from "./change";
import {
  onEngineCommand,
  ownServerId,
  planOf,
  type EngineCommand,
  type PlannedPeer,
  type RoomPlan,
} from "./engine-commands";
import { meetings } from "./schema";
import { holdSeat, releaseHold, seatOf } from "./seating";

const peerIn = (plan: RoomPlan | undefined, cardId: string): PlannedPeer | undefined =>
  plan?.peers.find((peer) => peer.cardId === cardId);

/** Keeps this server's media engine in step with the rooms that the database gives it. */
class Carrier {
  readonly engine: MediaEngine;
  readonly #plans = new Map<string, RoomPlan>();
  /** Outlives a room, so that a late plan cannot open it again. */
  readonly #revisions = new LRUCache<string, number>({ max: 10_000 });
  #recording: Promise<void> = Promise.resolve();

  constructor(private readonly parts: Parts) {
    this.engine = createMedia(mediaSettings(parts.settings), parts.log);
    this.engine.subscribe((event) => this.#hear(event));
    onEngineCommand(parts, (command) => this.#obey(command));
  }

  get hasRooms(): boolean {
    return this.#plans.size > 0;
  }

  /** Makes up for plans that were lost between servers. */
  async reload(): Promise<void> {
    const serverId = ownServerId(this.parts);
    const rows = await this.parts.db
      .select()
      .from(meetings)
      .where(or(eq(meetings.serverId, serverId), isAnyOf(meetings.id, [...this.#plans.keys()])));
    for (const row of rows) this.#follow(planOf(row, serverId));
  }

  async close(): Promise<void> {
    this.#plans.clear();
    await Promise.all([this.engine.close(), this.#recording]);
  }

  #obey(command: EngineCommand): void {
    if (command.kind === "plan") return this.#follow(command);
    const { meetingId, cardId } = command;
    if (command.kind === "mute") this.engine.mute(meetingId, cardId);
    else if (peerIn(this.#plans.get(meetingId), cardId)?.linkId === command.linkId) {
      this.engine.signal(meetingId, cardId, command.signal);
    }
  }

  #follow(plan: RoomPlan): void {
    const { meetingId } = plan;
    if (plan.revision <= (this.#revisions.get(meetingId) ?? -1)) return;
    this.#revisions.set(meetingId, plan.revision);
    const former = this.#plans.get(meetingId);
    if (plan.peers.length > 0) this.#plans.set(meetingId, plan);
    else this.#plans.delete(meetingId);

    for (const { cardId, opening } of former?.peers ?? []) {
      if (peerIn(plan, cardId)?.opening.tokenHash !== opening.tokenHash) this.engine.closePeer(meetingId, cardId);
    }
    for (const { cardId, opening, video } of plan.peers) {
      const known = peerIn(former, cardId);
      if (known?.opening.id !== opening.id) this.engine.openPeer(meetingId, cardId, { video });
      else if (known.video !== video) this.engine.allowVideo(meetingId, cardId, video);
    }
    this.engine.allowShare(meetingId, plan.sharerCardId);
  }

  #hear(event: MediaEvent): void {
    const meetingId = event.roomId;
    const peer = peerIn(this.#plans.get(meetingId), event.peerId);
    if (!peer?.linkId) return;
    if (event.type === "signal") {
      return this.parts.hub.publishToLink(peer.userId, peer.linkId, {
        type: "media.signal",
        meetingId,
        signal: event.signal,
      });
    }
    this.#recording = this.#recording
      .then(() => this.#record(meetingId, peer, event.type === "connected"))
      .catch((error: unknown) => this.parts.log.error({ err: error }, "recording a connection failed"));
  }

  #record(meetingId: string, peer: PlannedPeer, connected: boolean): Promise<void> {
    return changeMeetingById(this.parts, meetingId, (draft, work) => {
      const seat = seatOf(draft, peer.cardId);
      if (!seat?.linkId || seat.opening?.id !== peer.opening.id) return;
      if (connected) releaseHold(draft, seat);
      else holdSeat(draft, seat, work.now.getTime());
    });
  }
}

const createCarrier = (parts: Parts): Carrier => new Carrier(parts);

export const carrierOf = (parts: Parts): Carrier => parts.once(createCarrier);
