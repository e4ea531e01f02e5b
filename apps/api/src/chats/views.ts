import type { Message } from "@partners/contracts/chats";
import { attachmentsOf } from "../attachments/carry";
import type { Parts } from "../parts";
import type { MessageRow } from "./schema";

export type MessageFields = Omit<MessageRow, "channelId" | "sentAt"> & { sentAt: string };

export const messageView = (row: MessageFields, channel: { id: string; companyId: string }): Message => ({
  id: row.id,
  clientId: row.clientId,
  companyId: channel.companyId,
  channelId: channel.id,
  seq: row.seq,
  senderCardId: row.senderCardId,
  text: row.text,
  attachmentIds: row.attachmentIds ?? [],
  attachments: [],
  sentAt: row.sentAt,
  state: row.deleted ? "deleted" : "sent",
});

/** Fills in the attachments. Messages without any cost no query. */
export async function loadFiles(parts: Parts, views: readonly Message[]): Promise<void> {
  const carriers = views.filter((message) => message.attachmentIds.length > 0);
  if (carriers.length === 0) return;
  const files = await attachmentsOf(
    parts,
    carriers.map((message) => message.id),
  );
  for (const message of carriers) message.attachments = files.get(message.id) ?? [];
}
