import { EventEmitter } from "node:events";
import { hostname } from "node:os";
import { ClientSignal } from "@partners/contracts/media";
import * as z from "zod";
import type { Parts } from "../parts";
import { newId } from "../secrets";
import type { MeetingRow } from "./schema";

const PlannedPeer = z.object({
  cardId: z.string(),
  userId: z.string(),
  linkId: z.string().nullable(),
  video: z.boolean(),
  opening: z.object({ id: z.string(), tokenHash: z.string() }),
});
export type PlannedPeer = z.infer<typeof PlannedPeer>;

/** The whole room as its engine should have it, so that plans which overtake each other do no harm. */
const RoomPlan = z.object({
  kind: z.literal("plan"),
  meetingId: z.string(),
  revision: z.number(),
  peers: z.array(PlannedPeer),
  sharerCardId: z.string().nullable(),
});
export type RoomPlan = z.infer<typeof RoomPlan>;

const aboutPeer = { meetingId: z.string(), cardId: z.string() };
const EngineCommand = z.discriminatedUnion("kind", [
  RoomPlan,
  z.object({ kind: z.literal("signal"), ...aboutPeer, linkId: z.string(), signal: ClientSignal }),
  z.object({ kind: z.literal("mute"), ...aboutPeer }),
]);
export type EngineCommand = z.infer<typeof EngineCommand>;

const forEngine = { name: "meetings.engine", payload: z.object({ serverId: z.string(), command: EngineCommand }) };

function inbox({ settings, hub }: Parts): { serverId: string; commands: EventEmitter<{ command: [EngineCommand] }> } {
  // The same after a restart, so that a server that was killed need not wait for its own silence.
  const serverId = settings.PORT === 0 ? newId() : `${hostname()}/${settings.HOST}:${settings.PORT}`;
  const commands = new EventEmitter<{ command: [EngineCommand] }>();
  hub.onSignal(forEngine, (sent) => sent.serverId === serverId && commands.emit("command", sent.command));
  return { serverId, commands };
}

export const ownServerId = (parts: Parts): string => parts.once(inbox).serverId;

export function onEngineCommand(parts: Parts, listener: (command: EngineCommand) => void): void {
  parts.once(inbox).commands.on("command", listener);
}

export function commandEngine(parts: Parts, serverId: string, command: EngineCommand): void {
  if (serverId === ownServerId(parts)) parts.once(inbox).commands.emit("command", command);
  else parts.hub.signal(forEngine, { serverId, command });
}

/** Empty for any server but the one that carries the room. */
export const planOf = (meeting: MeetingRow, serverId: string): RoomPlan => ({
  kind: "plan",
  meetingId: meeting.id,
  revision: meeting.revision,
  peers: meeting.seats.flatMap(({ cardId, userId, linkId, video, opening }) =>
    opening && meeting.serverId === serverId ? [{ cardId, userId, linkId, video, opening }] : [],
  ),
  sharerCardId: meeting.share?.cardId ?? null,
});
