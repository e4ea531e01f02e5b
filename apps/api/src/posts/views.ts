import type { Attachment } from "@partners/contracts/attachments";
import type { Reply, Topic } from "@partners/contracts/posts";
import type { ReplyRow, TopicRow } from "./schema";

type Files = ReadonlyMap<string, Attachment[]>;

function postView(row: TopicRow | ReplyRow, files: Files): Omit<Reply, "topicId" | "parentReplyId"> {
  const attachments = files.get(row.id) ?? [];
  return {
    id: row.id,
    companyId: row.companyId,
    authorCardId: row.authorCardId,
    body: row.body,
    attachmentIds: attachments.map(({ id }) => id),
    attachments,
    seq: row.seq,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
    deleted: row.deleted,
  };
}

export const topicView = (row: TopicRow, files: Files, unread?: boolean): Topic => ({
  ...postView(row, files),
  teamId: row.teamId,
  title: row.title,
  replyCount: row.replyCount,
  lastActivityAt: row.lastActivityAt.toISOString(),
  unread,
});

export const replyView = (row: ReplyRow, files: Files): Reply => ({
  ...postView(row, files),
  topicId: row.topicId,
  parentReplyId: row.parentReplyId,
});
