import * as z from "zod";
import { Attachment, AttachmentIds } from "./attachments";
import { Id, PageQuery, Seq, Timestamp } from "./common";
import { limits } from "./limits";
import { freeText, hasVisibleCharacter, requiredLine } from "./text";

const title = requiredLine("The title", limits.topicTitle);
const topicBody = freeText("The text", limits.topicBody);
const replyBody = freeText("A reply", limits.replyBody).refine(hasVisibleCharacter, "Write a reply");
const clientId = z.uuid().optional().describe("With it, a retry is answered with the original");

export const TopicInput = z.object({
  title,
  body: topicBody.default(""),
  attachmentIds: AttachmentIds.default([]),
  clientId,
});
export type TopicInput = z.infer<typeof TopicInput>;

export const TopicChange = z.object({ title, body: topicBody, attachmentIds: AttachmentIds }).partial();
export type TopicChange = z.infer<typeof TopicChange>;

export const ReplyInput = z.object({
  body: replyBody,
  attachmentIds: AttachmentIds.default([]),
  parentReplyId: Id.nullish().describe("Threads are one level deep: an answer to an answer joins its thread"),
  clientId,
});
export type ReplyInput = z.infer<typeof ReplyInput>;

export const ReplyChange = z.object({ body: replyBody, attachmentIds: AttachmentIds }).partial();
export type ReplyChange = z.infer<typeof ReplyChange>;

export const TopicQuery = PageQuery.extend({ teamId: Id.optional() });
export type TopicQuery = z.infer<typeof TopicQuery>;

export const TopicReadInput = z.object({ seq: Seq.optional().describe("What was on screen. Without it, everything") });

const post = {
  id: Id,
  companyId: Id,
  authorCardId: Id,
  body: z.string(),
  attachmentIds: z.array(Id),
  attachments: z.array(Attachment),
  createdAt: Timestamp,
  editedAt: Timestamp.nullable(),
  deleted: z.boolean(),
};

export const Topic = z.object({
  ...post,
  teamId: Id,
  title: z.string(),
  replyCount: z.number(),
  lastActivityAt: Timestamp,
  seq: z.number().describe("1 for the topic itself, and one more with each reply"),
  unread: z.boolean().optional().describe("Whether it has activity that you have not seen. Not in events"),
});
export type Topic = z.infer<typeof Topic>;

export const Reply = z.object({ ...post, topicId: Id, parentReplyId: Id.nullable(), seq: z.number() });
export type Reply = z.infer<typeof Reply>;

export const postServerEvents = [
  z.object({ type: z.literal("topic.new"), topic: Topic }),
  z.object({ type: z.literal("topic.changed"), topic: Topic }),
  z.object({ type: z.literal("reply.new"), topic: Topic, reply: Reply }),
  z.object({ type: z.literal("reply.changed"), topic: Topic, reply: Reply }),
  z.object({ type: z.literal("topic.read"), companyId: Id, topicId: Id }).describe("You read it, on any device"),
] as const;
