import * as z from "zod";
import { cardServerEvents } from "./cards";
import { chatClientEvents, chatServerEvents } from "./chats";
import { Problem, Timestamp } from "./common";
import { companyServerEvents } from "./companies";
import { invitationServerEvents } from "./invitations";
import { meetingClientEvents, meetingServerEvents } from "./meetings";
import { postServerEvents } from "./posts";
import { teamServerEvents } from "./teams";

export const ClientEvent = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ping") }),
  ...chatClientEvents,
  ...meetingClientEvents,
]);
export type ClientEvent = z.infer<typeof ClientEvent>;
export type ClientEventOf<Type extends ClientEvent["type"]> = Extract<ClientEvent, { type: Type }>;

export const ServerEvent = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready"), now: Timestamp }),
  z.object({ type: z.literal("pong"), now: Timestamp }),
  z.object({ type: z.literal("error"), error: Problem, about: z.string().optional().describe("The frame's type") }),
  z.object({ type: z.literal("account.changed") }).describe("Your addresses or devices changed"),
  ...companyServerEvents,
  ...teamServerEvents,
  ...cardServerEvents,
  ...invitationServerEvents,
  ...chatServerEvents,
  ...postServerEvents,
  ...meetingServerEvents,
]);
export type ServerEvent = z.infer<typeof ServerEvent>;
export type ServerEventOf<Type extends ServerEvent["type"]> = Extract<ServerEvent, { type: Type }>;

/** Why the server closed a socket. After any other code, reconnect and catch up. */
export const closeCodes = { signedOut: 4401 } as const;
