import * as z from "zod";
import type { Feature } from "../feature";
import { startDelivery } from "./delivery";
import { announceTyping, markRead } from "./marks";
import { finishWriting, sendMessage } from "./writer";

const AnswerableSend = z.object({ type: z.literal("message.send"), clientId: z.string().max(100) });

export const chatsFeature: Feature = {
  frames: {
    "message.send": sendMessage,
    typing: (parts, link, { channelId }) => announceTyping(parts, link.userId, channelId),
    read: (parts, link, { channelId, seq }) => markRead(parts, link.userId, channelId, seq),
  },
  refusalOf(frame, error) {
    const clientId = AnswerableSend.safeParse(frame).data?.clientId;
    return clientId === undefined ? undefined : { type: "message.state", clientId, state: "failed", error };
  },
  start: startDelivery,
  stop: finishWriting,
};
