import { limits } from "@partners/contracts/limits";
import type { WebSocketHandler } from "bun";
import { tooOften } from "../http/rate-limits";
import type { Parts } from "../parts";
import { frameDispatcher, type SocketHandlers } from "./frames";
import { flusher, Link, type Identity } from "./link";

export interface SocketState extends Identity {
  link?: Link;
  /** A token bucket: a reconnecting device may replay a burst of queued messages and strokes. */
  allowance?: number;
  refilledAt?: number;
}

const FRAME_BURST = 3000;
const FRAMES_PER_SECOND = 100;
const UNREAD_BYTES = 4 * 1024 * 1024;

function takeAllowance(data: SocketState): boolean {
  const now = performance.now();
  const refill = ((now - (data.refilledAt ?? now)) / 1000) * FRAMES_PER_SECOND;
  const allowance = Math.min(FRAME_BURST, (data.allowance ?? FRAME_BURST) + refill);
  data.refilledAt = now;
  data.allowance = allowance >= 1 ? allowance - 1 : allowance;
  return allowance >= 1;
}

export function socketHandler(parts: Parts, features: readonly SocketHandlers[]): WebSocketHandler<SocketState> {
  const dispatch = frameDispatcher(parts, features);
  const flushSoon = flusher();
  const limited = parts.settings.RATE_LIMITS === "on";
  return {
    maxPayloadLength: limits.frameBytes,
    backpressureLimit: UNREAD_BYTES,
    closeOnBackpressureLimit: true,
    // Bun pings a quiet socket, and closes it if no pong comes within this time.
    idleTimeout: 40,
    open(socket) {
      const link = new Link(socket, socket.data.userId, socket.data.sessionId, flushSoon);
      socket.data.link = link;
      link.send({ type: "ready", now: parts.clock.now().toISOString() });
      parts.hub.add(link);
    },
    message({ data }, frame) {
      if (data.link) void dispatch(data.link, frame, limited && !takeAllowance(data) ? tooOften(1) : undefined);
    },
    close({ data: { link } }) {
      if (!link) return;
      parts.hub.remove(link);
      Promise.all(features.map(async (feature) => feature.onClose?.(parts, link))).catch((error: unknown) =>
        parts.log.error({ err: error }, "closing a socket failed"),
      );
    },
  };
}
