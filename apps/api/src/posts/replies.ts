import { Seq, type Page, type PageQuery } from "@partners/contracts/common";
import type { Reply, ReplyChange, ReplyInput } from "@partners/contracts/posts";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { attachmentsOf, attachTo, detach } from "../attachments/carry";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import { readCursor, toPage } from "../http/paging";
import { found } from "../http/refusal";
import { peopleInTeams } from "../memberships/audience";
import type { Parts } from "../parts";
import { lockedReply, lockedTopic, readableTopic, requireAuthor, requireStanding } from "./access";
import { replies, type ReplyRow, type TopicRow } from "./schema";
import { recordRead } from "./unread";
import { replyView, topicView } from "./views";
import { postWrites, replaceFiles, updateTopic } from "./writing";

const repliesTo = ({ db }: Parts, topicId: string, matching: SQL | undefined) =>
  db
    .select()
    .from(replies)
    .where(and(eq(replies.topicId, topicId), matching));

/** Oldest first. */
export async function listReplies(
  parts: Parts,
  userId: string,
  topicId: string,
  query: PageQuery,
): Promise<Page<Reply>> {
  await readableTopic(parts, userId, topicId);
  const after = gt(replies.seq, readCursor(query.cursor, Seq) ?? 0);
  const rows = await repliesTo(parts, topicId, after)
    .orderBy(replies.seq)
    .limit(query.limit + 1);
  const files = await attachmentsOf(
    parts,
    rows.map(({ id }) => id),
  );
  return toPage(
    rows,
    query.limit,
    ({ seq }) => seq,
    (row) => replyView(row, files),
  );
}

async function announce(
  work: Work,
  type: "reply.new" | "reply.changed",
  topic: TopicRow,
  row: ReplyRow,
): Promise<Reply> {
  const files = await attachmentsOf(work, [topic.id, row.id]);
  const reply = replyView(row, files);
  work.publish(await peopleInTeams(work, [topic.teamId]), { type, topic: topicView(topic, files), reply });
  return reply;
}

const updateReply = async (work: Work, replyId: string, values: Partial<ReplyRow>): Promise<ReplyRow> =>
  only(await work.db.update(replies).set(values).where(eq(replies.id, replyId)).returning());

async function threadOf(work: Work, topicId: string, replyId: string): Promise<string> {
  const answered = found((await repliesTo(work, topicId, eq(replies.id, replyId)))[0], "Reply");
  return answered.parentReplyId ?? answered.id;
}

export function createReply(parts: Parts, userId: string, topicId: string, input: ReplyInput): Promise<Reply> {
  return transact(parts, async (work) => {
    const { topic, card } = await lockedTopic(work, userId, topicId);
    const { body, clientId } = input;
    if (clientId) {
      const [sent] = await repliesTo(
        work,
        topicId,
        and(eq(replies.authorCardId, card.id), eq(replies.clientId, clientId)),
      );
      if (sent) return replyView(sent, await attachmentsOf(work, [sent.id]));
    }
    requireStanding(topic);
    await work.rateLimits.spend(postWrites, card.id);
    const parentReplyId = input.parentReplyId && (await threadOf(work, topicId, input.parentReplyId));
    const seq = topic.seq + 1;
    const values = { companyId: card.companyId, topicId, authorCardId: card.id, body, clientId, parentReplyId, seq };
    const row = only(
      await work.db
        .insert(replies)
        .values({ ...values, createdAt: work.now })
        .returning(),
    );
    await attachTo(work, card, input.attachmentIds, { id: row.id, teamId: topic.teamId });
    await recordRead(work, card.id, topicId, seq);
    const bumped = await updateTopic(work, topicId, {
      seq,
      replyCount: topic.replyCount + 1,
      lastActivityAt: work.now,
    });
    return announce(work, "reply.new", bumped, row);
  });
}

export function editReply(parts: Parts, userId: string, replyId: string, change: ReplyChange): Promise<Reply> {
  return transact(parts, async (work) => {
    const { topic, card, reply } = await lockedReply(work, userId, replyId);
    requireAuthor(reply, card);
    requireStanding(reply);
    await work.rateLimits.spend(postWrites, card.id);
    if (change.attachmentIds)
      await replaceFiles(work, card, { id: replyId, teamId: topic.teamId }, change.attachmentIds);
    return announce(
      work,
      "reply.changed",
      topic,
      await updateReply(work, replyId, { body: change.body, editedAt: work.now }),
    );
  });
}

export function deleteReply(parts: Parts, userId: string, replyId: string): Promise<Reply> {
  return transact(parts, async (work) => {
    const { topic, card, reply } = await lockedReply(work, userId, replyId);
    requireAuthor(reply, card);
    await detach(work, [replyId]);
    const counted = reply.deleted ? topic : await updateTopic(work, topic.id, { replyCount: topic.replyCount - 1 });
    return announce(work, "reply.changed", counted, await updateReply(work, replyId, { body: "", deleted: true }));
  });
}
