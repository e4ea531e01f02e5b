import type { QueuedMessage } from "@partners/client/outbox";
import type { Message, ReadMark } from "@partners/contracts/chats";
import { isSameDay } from "date-fns/isSameDay";

/** A row of a conversation: a message that the server has, or one that is still on this device. */
export type Entry = Message | QueuedMessage;

const RUN_MS = 5 * 60 * 1000;

export const isQueued = (entry: Entry): entry is QueuedMessage => "position" in entry;

export const isSent = (entry: Entry): entry is Message => !isQueued(entry);

/** The same before and after it is sent, so that its row stays in place. */
export const keyOfEntry = ({ senderCardId, clientId }: Entry): string => `${senderCardId} ${clientId}`;

export function entriesOf(messages: Message[], queued: QueuedMessage[]): Entry[] {
  const unsent = queued.filter((entry) =>
    messages.every(({ clientId, senderCardId }) => clientId !== entry.clientId || senderCardId !== entry.senderCardId),
  );
  return [...messages, ...unsent];
}

/** What stands above a row: a day's divider and a heading, only a heading, or nothing within one sender's run. */
export type Lead = "day" | "heading" | "none";

export function leadOf(entries: Entry[], index: number): Lead {
  const entry = entries[index];
  const previous = entries[index - 1];
  if (!entry || !previous) return "day";
  const at = Date.parse(entry.sentAt);
  const before = Date.parse(previous.sentAt);
  if (!isSameDay(at, before)) return "day";
  const soonAfter = at - before < RUN_MS;
  return soonAfter && entry.senderCardId === previous.senderCardId ? "none" : "heading";
}

/** How many besides its sender have read it. */
export const readersOf = (entry: Entry, marks: ReadMark[] = []): number =>
  isQueued(entry) ? 0 : marks.filter(({ seq, cardId }) => seq >= entry.seq && cardId !== entry.senderCardId).length;
