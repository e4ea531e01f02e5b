import { lazy, type Routes } from "../../navigation/route";

export type ChatParams = {
  Conversation: { companyId: string; channelId: string };
};

export const chatRoutes: Routes<ChatParams> = {
  Conversation: {
    path: "c/:companyId/chats/:channelId",
    access: "member",
    under: "chats",
    screen: lazy(async () => (await import("./ConversationScreen")).ConversationScreen),
  },
};
