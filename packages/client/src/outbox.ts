import type { Message } from "@partners/contracts/chats";
import type { ServerEventOf } from "@partners/contracts/events";
import * as z from "zod";
import type { Socket } from "./socket";

export const QueuedMessage = z.object({
  clientId: z.string(),
  companyId: z.string(),
  teamId: z.string().nullable(),
  channelId: z.string(),
  /** The card that it was written under. It is never sent under another. */
  senderCardId: z.string(),
  text: z.string(),
  /** The device's own ids of its files. */
  fileIds: z.array(z.string()),
  /** For display only: the order comes from `position`, which no clock can upset. */
  sentAt: z.string(),
  position: z.number(),
  /** Why the server refused it. */
  failure: z.string().optional(),
});
export type QueuedMessage = z.infer<typeof QueuedMessage>;

export interface OutboxOptions {
  socket: Pick<Socket, "send" | "on">;
  storage: {
    load(): Promise<QueuedMessage[]>;
    save(message: QueuedMessage): Promise<void>;
    remove(message: QueuedMessage): Promise<void>;
  };
  files: {
    /** The server's ids of these files, or nothing while any of them is not ready. */
    attachmentIds(fileIds: readonly string[]): string[] | undefined;
    discard(fileIds: readonly string[]): void;
  };
  /** Called before the message leaves the queue, so that it is never shown in neither place. */
  onSent?(message: Message): void;
  onRefused?(message: QueuedMessage): void;
  /** How long to wait for an answer on a live connection. */
  resendMs?: number;
}

/**
 * Messages on their way out. Each is stored before it is sent, and repeated under its client id until the server
 * answers. A channel has one in flight at a time, so no failure can let a later one overtake it.
 */
export class Outbox {
  private messages: readonly QueuedMessage[] = [];
  private readonly saving = new Set<string>();
  private readonly inFlight = new Map<string, { clientId: string; timer: ReturnType<typeof setTimeout> }>();
  private readonly listeners = new Set<() => void>();
  private readonly options: OutboxOptions;
  private readonly restored: Promise<void>;

  constructor(options: OutboxOptions) {
    this.options = options;
    this.restored = options.storage.load().then((stored) => this.set(stored.sort((a, b) => a.position - b.position)));
    options.socket.on("message.state", (answer) => this.settle(answer));
    options.socket.on("ready", () => {
      this.pause();
      this.flush();
    });
  }

  readonly getSnapshot = (): readonly QueuedMessage[] => this.messages;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Resolves once the message is on the device's storage. If that fails, nothing was queued. */
  async add(written: Omit<QueuedMessage, "position" | "failure">): Promise<void> {
    await this.restored;
    const message = { ...written, position: (this.messages.at(-1)?.position ?? 0) + 1 };
    this.saving.add(message.clientId);
    this.set([...this.messages, message]);
    try {
      await this.options.storage.save(message);
    } catch (error) {
      this.set(this.messages.filter((other) => other !== message));
      throw error;
    } finally {
      this.saving.delete(message.clientId);
      this.flush();
    }
  }

  retry(clientId: string): void {
    this.setFailure(clientId, undefined);
  }

  /** Forgets the chosen messages and their files. */
  async remove(chosen: (message: QueuedMessage) => boolean): Promise<void> {
    await this.restored;
    const removed = this.messages.filter(chosen);
    this.set(this.messages.filter((message) => !chosen(message)));
    await Promise.all(removed.map((message) => this.options.storage.remove(message)));
    this.options.files.discard(removed.flatMap((message) => message.fileIds));
  }

  /** Sends whatever can go. Call it when a file has become ready. */
  flush(): void {
    const { socket, files, resendMs = 5000 } = this.options;
    const blocked = new Set(this.inFlight.keys());
    for (const { clientId, channelId, senderCardId, text, fileIds, failure } of this.messages) {
      const attachmentIds = files.attachmentIds(fileIds);
      if (failure !== undefined || !attachmentIds || blocked.has(channelId)) continue;
      blocked.add(channelId);
      if (this.saving.has(clientId)) continue;
      if (!socket.send({ type: "message.send", clientId, channelId, cardId: senderCardId, text, attachmentIds }))
        return;
      const timer = setTimeout(() => {
        this.inFlight.delete(channelId);
        this.flush();
      }, resendMs);
      this.inFlight.set(channelId, { clientId, timer });
    }
  }

  /** Stops waiting for answers. */
  pause(): void {
    for (const { timer } of this.inFlight.values()) clearTimeout(timer);
    this.inFlight.clear();
  }

  private settle({ clientId, message, error }: ServerEventOf<"message.state">): void {
    const queued = this.messages.find((candidate) => candidate.clientId === clientId);
    if (!queued || error?.code === "rate_limited") return;
    if (!message) {
      this.setFailure(clientId, error?.message ?? "The message was refused");
      return this.options.onRefused?.(queued);
    }
    this.options.onSent?.(message);
    // A copy that stays in storage is sent again at the next start, and answered with the original.
    this.remove((other) => other.clientId === clientId).catch(console.warn);
  }

  private setFailure(clientId: string, failure: string | undefined): void {
    const queued = this.messages.find((message) => message.clientId === clientId);
    if (!queued) return;
    const changed = { ...queued, failure };
    this.options.storage.save(changed).catch(console.warn);
    this.set(this.messages.map((message) => (message === queued ? changed : message)));
  }

  private set(messages: readonly QueuedMessage[]): void {
    this.messages = messages;
    for (const [channelId, { clientId, timer }] of this.inFlight) {
      if (messages.some((message) => message.clientId === clientId && message.failure === undefined)) continue;
      clearTimeout(timer);
      this.inFlight.delete(channelId);
    }
    for (const listener of this.listeners) listener();
    this.flush();
  }
}
