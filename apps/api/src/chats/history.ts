import type { HistoryQuery, Message } from "@partners/contracts/chats";
import type { Page } from "@partners/contracts/common";
import { and, desc, eq, getTableColumns, lt, sql } from "drizzle-orm";
import * as z from "zod";
import { detach } from "../attachments/carry";
import { transact } from "../db/work";
import { readCursor, toPage } from "../http/paging";
import { forbidden, found } from "../http/refusal";
import type { Parts } from "../parts";
import { ownChannel } from "./access";
import { channelMembers, channels, messages } from "./schema";
import { loadFiles, messageView } from "./views";

const Seq = z.int32();
const AFTER_ALL = 2 ** 31 - 1;

function historyQuery({ db }: Parts) {
  const channelId = sql.placeholder("channelId");
  const companyId = sql<string>`(
    select company_id from ${channels} join ${channelMembers} on channel_id = channels.id
    where channels.id = ${channelId} and user_id = ${sql.placeholder("userId")})`;
  return db
    .select({ ...getTableColumns(messages), companyId })
    .from(messages)
    .where(
      and(
        sql`${companyId} is not null`,
        eq(messages.channelId, channelId),
        lt(messages.seq, sql.placeholder("before")),
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(sql.placeholder("limit"))
    .prepare("message_history");
}

/** Newest first. Nothing, for somebody who is not in the channel. */
export async function messagesBefore(
  parts: Parts,
  range: { userId: string; channelId: string; before: number; limit: number },
): Promise<Message[]> {
  const rows = await parts.once(historyQuery).execute(range);
  const views = rows.map((row) => messageView(row, row.companyId));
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
  if (views.length === 0) await ownChannel(parts, userId, channelId);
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
  const message = messageView({ ...row, ...blank }, companyId);
  if (row.deleted) return message;
  await transact(parts, async (work) => {
    await work.db.update(messages).set(blank).where(eq(messages.id, messageId));
    if (row.attachmentIds) await detach(work, [messageId]);
    work.publish(audience, { type: "message.deleted", message });
  });
  return message;
}
