import * as z from "zod";
import { Id } from "./common";

export const chatClientEvents = [z.object({ type: z.literal("typing"), channelId: Id })] as const;

export const chatServerEvents = [z.object({ type: z.literal("typing"), channelId: Id, cardId: Id })] as const;
