import type { ReadMark } from "@partners/contracts/chats";
import { Id, Seq, type Page, type PageQuery } from "@partners/contracts/common";
import { and, desc, eq, gt, lt, sql } from "drizzle-orm";
import * as z from "zod";
import { readCursor, toPage } from "../http/paging";
import type { Parts } from "../parts";
import { channelAccess, ownChannel } from "./access";
import { channelMembers, channels } from "./schema";

export async function announceTyping(parts: Parts, userId: string, channelId: string): Promise<void> {
  const { cardId, writable, audience } = await ownChannel(parts, userId, channelId);
  const others = audience.filter((reader) => reader !== userId);
  if (writable) parts.hub.publish(others, { type: "typing", channelId, cardId });
}

function markQuery({ db }: Parts) {
  const channelId = sql.placeholder("channelId");
  const seq = sql`least(${sql.placeholder("seq")}::bigint, (select last_seq from ${channels} where id = ${channelId}))`;
  return db
    .update(channelMembers)
    .set({ readSeq: seq })
    .where(
      and(
        eq(channelMembers.channelId, channelId),
        eq(channelMembers.userId, sql.placeholder("userId")),
        lt(channelMembers.readSeq, seq),
      ),
    )
    .returning({ seq: channelMembers.readSeq })
    .prepare("mark_read");
}

/** A mark never moves back, nor past the last message. */
export async function markRead(parts: Parts, userId: string, channelId: string, seq: number): Promise<void> {
  const { companyId, cardId, writable, audience } = await ownChannel(parts, userId, channelId);
  const [moved] = await parts.once(markQuery).execute({ userId, channelId, seq });
  if (moved)
    parts.hub.publish(writable ? audience : [userId], { type: "read", companyId, channelId, cardId, ...moved });
}

const MarkCursor = z.tuple([Seq, Id]);

/** Furthest first. */
export async function listReadMarks(
  parts: Parts,
  userId: string,
  channelId: string,
  query: PageQuery,
): Promise<Page<ReadMark>> {
  const { writable } = await channelAccess(parts, userId, channelId);
  const after = readCursor(query.cursor, MarkCursor);
  const { cardId, readSeq: seq } = channelMembers;
  const rows = await parts.db
    .select({ cardId, seq })
    .from(channelMembers)
    .where(
      and(
        eq(channelMembers.channelId, channelId),
        gt(seq, 0),
        writable ? undefined : eq(channelMembers.userId, userId),
        after && sql`(${seq}, ${cardId}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(seq), desc(cardId))
    .limit(query.limit + 1);
  return toPage(
    rows,
    query.limit,
    (mark) => [mark.seq, mark.cardId],
    (mark) => mark,
  );
}
