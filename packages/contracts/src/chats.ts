import * as z from "zod";
import { Attachment, AttachmentIds } from "./attachments";
import { Id, PageQuery, Problem, Timestamp } from "./common";
import { limits } from "./limits";
import { freeText, hasVisibleCharacter } from "./text";

export const Message = z.object({
  id: Id,
  clientId: z.string(),
  companyId: Id,
  channelId: Id,
  seq: z.number().describe("Counts from 1 in each channel, without gaps"),
  senderCardId: Id,
  text: z.string().nullable(),
  attachmentIds: z.array(Id),
  attachments: z.array(Attachment),
  sentAt: Timestamp,
  state: z.enum(["sent", "deleted"]),
});
export type Message = z.infer<typeof Message>;

export const HistoryQuery = PageQuery.extend({
  before: z.coerce
    .number<string | number>("before must be a number")
    .pipe(z.int32())
    .optional()
    .describe("Only messages with a lower seq"),
});
export type HistoryQuery = z.infer<typeof HistoryQuery>;

export const Channel = z.object({
  id: Id,
  companyId: Id,
  kind: z.enum(["team", "direct"]),
  teamId: Id.nullable().describe("Null for a direct chat"),
  teamIds: z.array(Id).describe("The channel's team, or the teams that the two of a direct chat share"),
  memberIds: z.array(Id).describe("Card ids"),
  readOnly: z.boolean().describe("A direct chat whose two cards share no team any more"),
  unread: z.number(),
  readSeq: z.number().describe("Messages up to here do not count as unread for you"),
  lastMessage: Message.nullable(),
  lastActivityAt: Timestamp,
});
export type Channel = z.infer<typeof Channel>;

export const DirectChannelInput = z.object({ cardId: Id });

export const ReadMark = z.object({ cardId: Id, seq: z.number() });
export type ReadMark = z.infer<typeof ReadMark>;

export const MessageSend = z
  .object({
    type: z.literal("message.send"),
    clientId: z.guid("clientId must be a UUID"),
    channelId: Id,
    cardId: Id.optional().describe("If given, the message is refused unless this is still your card"),
    text: freeText("A message", limits.messageText).nullish(),
    attachmentIds: AttachmentIds.optional(),
  })
  .refine(({ text, attachmentIds }) => hasVisibleCharacter(text ?? "") || Boolean(attachmentIds?.length), {
    path: ["text"],
    error: "A message needs text or a file",
  });
export type MessageSend = z.infer<typeof MessageSend>;

export const chatClientEvents = [
  MessageSend,
  z.object({ type: z.literal("typing"), channelId: Id }),
  z.object({ type: z.literal("read"), channelId: Id, seq: z.int("seq must be a whole number").min(0) }),
] as const;

export const chatServerEvents = [
  z.object({ type: z.literal("message.new"), message: Message }),
  z
    .object({
      type: z.literal("message.state"),
      clientId: z.string(),
      state: z.enum(["sent", "failed"]),
      message: Message.optional(),
      error: Problem.optional(),
    })
    .describe("The answer to message.send. A retry is answered with the original"),
  z.object({ type: z.literal("message.deleted"), message: Message }),
  z.object({ type: z.literal("typing"), channelId: Id, cardId: Id }),
  z.object({ type: z.literal("read"), companyId: Id, channelId: Id, cardId: Id, seq: z.number() }),
] as const;
