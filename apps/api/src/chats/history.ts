import type { HistoryQuery, Message } from "@partners/contracts/chats";
import { Seq, type Page } from "@partners/contracts/common";
import { and, eq, sql } from "drizzle-orm";
import { detach } from "../attachments/carry";
import { prepare, type Statement } from "../db/prepare";
import { transact } from "../db/work";
import { readCursor, toPage } from "../http/paging";
import { forbidden, found } from "../http/refusal";
import type { Parts } from "../parts";
import { isOwnChannel, ownChannel } from "./access";
import { channelMembers, channels, messages } from "./schema";
import { loadFiles, type MessageFields, messageView } from "./views";

const AFTER_ALL = 2 ** 31 - 1;

/** A channel that has no message in the range gives one row without an id. */
function historyQuery({ db }: Parts): Statement<{ companyId: string } & (MessageFields | { id: null })> {
  // Sequence numbers have no gaps, so a range serves as the limit. A LIMIT parameter is planned anew on every call.
  const end = sql`least(${sql.placeholder("before")}::int, channels.last_seq + 1)::bigint`;
  const page = sql`
    select company_id "companyId", messages.id, seq, sender_card_id "senderCardId", client_id "clientId", text,
      attachment_ids "attachmentIds", deleted, to_char(sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') "sentAt"
    from ${channelMembers} join ${channels} on ${isOwnChannel}
    left join ${messages} on messages.channel_id = channels.id and seq < ${end} and seq >= ${end} - ${sql.placeholder("limit")}
    order by seq desc`;
  return prepare(db, "message_history", page);
}

/** Newest first. */
export async function messagesBefore(
  parts: Parts,
  range: { userId: string; channelId: string; before: number; limit: number },
): Promise<Message[]> {
  const rows = await parts.once(historyQuery).execute(range);
  const channel = { id: range.channelId, companyId: found(rows[0], "Chat").companyId };
  const views = rows.filter((row) => row.id !== null).map((row) => messageView(row, channel));
  await loadFiles(parts, views);
  return views;
}

export async function listMessages(
  parts: Parts,
  userId: string,
  channelId: string,
  { cursor, limit, before: start = AFTER_ALL }: HistoryQuery,
): Promise<Page<Message>> {
  const before = readCursor(cursor, Seq) ?? start;
  const views = await messagesBefore(parts, { userId, channelId, before, limit: limit + 1 });
  return toPage(
    views,
    limit,
    (message) => message.seq,
    (message) => message,
  );
}

/** The row stays as a placeholder, without its text and files. */
export async function deleteMessage(parts: Parts, userId: string, messageId: string): Promise<Message> {
  const [visible] = await parts.db
    .select({ row: messages })
    .from(messages)
    .innerJoin(channelMembers, and(eq(channelMembers.channelId, messages.channelId), eq(channelMembers.userId, userId)))
    .where(eq(messages.id, messageId));
  const { row } = found(visible, "Message");
  const { cardId, companyId, audience } = await ownChannel(parts, userId, row.channelId);
  if (row.senderCardId !== cardId) throw forbidden("Only its sender can delete a message");
  const blank = { deleted: true, text: null, attachmentIds: null };
  const message = messageView({ ...row, ...blank, sentAt: row.sentAt.toISOString() }, { id: row.channelId, companyId });
  if (row.deleted) return message;
  await transact(parts, async (work) => {
    await work.db.update(messages).set(blank).where(eq(messages.id, messageId));
    if (row.attachmentIds) await detach(work, [messageId]);
    work.publish(audience, { type: "message.deleted", message });
  });
  return message;
}
