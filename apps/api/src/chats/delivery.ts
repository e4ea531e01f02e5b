import type { Message } from "@partners/contracts/chats";
import type { ServerEvent } from "@partners/contracts/events";
import * as z from "zod";
import type { Parts } from "../parts";
import type { Signal } from "../realtime/hub";
import { messagesBefore } from "./history";

/** Consecutive new messages of one channel. */
export interface Run {
  channelId: string;
  messages: Message[];
  audience: string[];
}

const committed: Signal<Run[]> = { name: "messages.committed", payload: z.custom<Run[]>() };

/** More than are ever in flight between servers. Past it, a device sees the gap and fetches what it lacks. */
const LONGEST_GAP = 1000;

export function deliver(parts: Parts, runs: Run[]): void {
  if (runs.length > 0) parts.hub.signal(committed, runs);
}

/**
 * Gives this server's sockets each channel's messages in sequence. Another server's commit may be heard of after a
 * later one of our own. It is then read from the database, and passed over when word of it comes.
 */
export function startDelivery(parts: Parts): void {
  const startedAt = parts.clock.now().toISOString();
  const deliveredSeq = new Map<string, number>();
  const held = new Map<string, Run[]>();

  function send({ channelId, audience }: Run, messages: Message[]): void {
    const delivered = deliveredSeq.get(channelId) ?? 0;
    const due = messages.filter((message) => message.seq > delivered);
    const last = due.at(-1);
    if (!last) return;
    deliveredSeq.set(channelId, last.seq);
    const frames = due.map((message) => JSON.stringify({ type: "message.new", message } satisfies ServerEvent));
    for (const userId of audience) {
      for (const link of parts.hub.linksOf(userId)) for (const frame of frames) link.sendFrame(frame);
    }
  }

  async function fillGap(run: Run, before: number, size: number): Promise<void> {
    const { channelId } = run;
    const userId = run.audience.find((reader) => parts.hub.linksOf(reader).length > 0);
    if (!userId) return;
    const newestFirst = await messagesBefore(parts, { userId, channelId, before, limit: Math.min(size, LONGEST_GAP) });
    const isFirstRun = !deliveredSeq.has(channelId);
    send(run, newestFirst.filter((message) => !isFirstRun || message.sentAt >= startedAt).reverse());
  }

  function receive(run: Run): void {
    const waiting = held.get(run.channelId);
    if (waiting) return void waiting.push(run);
    const firstSeq = run.messages[0]?.seq ?? 0;
    const gap = firstSeq - 1 - (deliveredSeq.get(run.channelId) ?? 0);
    if (gap <= 0) return send(run, run.messages);
    const later: Run[] = [];
    held.set(run.channelId, later);
    void fillGap(run, firstSeq, gap)
      .catch((error: unknown) => parts.log.error({ err: error }, "reading missed messages failed"))
      .finally(() => {
        held.delete(run.channelId);
        send(run, run.messages);
        for (const next of later) receive(next);
      });
  }

  parts.hub.onSignal(committed, (runs) => {
    for (const run of runs) receive(run);
  });
}
