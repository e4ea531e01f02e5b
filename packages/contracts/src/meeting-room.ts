import * as z from "zod";
import { Id } from "./common";
import { ClientSignal, ServerSignal } from "./media";

export const Seat = z.object({
  cardId: Id.describe("Also the peer id in media signals"),
  video: z.boolean().describe("Sends and receives cameras"),
  held: z.boolean().describe("Media has not connected yet, or has dropped"),
});
export type Seat = z.infer<typeof Seat>;

export const Room = z.object({
  revision: z.int().describe("Rises with every change to the meeting or its room: keep the highest"),
  seats: z.array(Seat).describe("In order of arrival"),
  sharerCardId: Id.nullable(),
});
export type Room = z.infer<typeof Room>;

const RoomToken = z.string().max(200);

export const Admission = z.object({ roomToken: RoomToken, video: z.boolean(), room: Room, boardEpoch: z.int() });
export type Admission = z.infer<typeof Admission>;

export const LeaveInput = z.object({
  roomToken: RoomToken.optional().describe("With it, a device that the call has moved away from frees nothing"),
});

export const UnseatReason = z.enum(["left", "moved", "removed", "timed_out", "ended", "cancelled"]);
export type UnseatReason = z.infer<typeof UnseatReason>;

export const roomClientEvents = [
  z.object({ type: z.literal("media.open"), meetingId: Id, roomToken: RoomToken }),
  z.object({ type: z.literal("media.signal"), meetingId: Id, signal: ClientSignal }),
  z.object({ type: z.literal("share.request"), meetingId: Id }),
  z.object({ type: z.literal("share.stop"), meetingId: Id }),
] as const;

export const roomServerEvents = [
  z.object({ type: z.literal("meeting.room"), meetingId: Id, companyId: Id, room: Room }),
  z.object({ type: z.literal("meeting.unseated"), meetingId: Id, reason: UnseatReason }),
  z.object({ type: z.literal("meeting.videoOffered"), meetingId: Id }),
  z.object({ type: z.literal("media.signal"), meetingId: Id, signal: ServerSignal }),
  z.object({ type: z.literal("media.reopen"), meetingId: Id }).describe("The room lost its server: send media.open"),
  z.object({ type: z.literal("share.granted"), meetingId: Id, cardId: Id }),
  z.object({ type: z.literal("share.refused"), meetingId: Id, cardId: Id, sharerName: z.string() }),
  z.object({ type: z.literal("share.stopped"), meetingId: Id }),
] as const;
