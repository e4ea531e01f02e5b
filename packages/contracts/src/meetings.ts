import * as z from "zod";
import { Id, PageQuery, Timestamp, TimestampInput } from "./common";
import { Room, roomClientEvents, roomServerEvents } from "./meeting-room";
import { meetingLimits } from "./meeting-rules";
import { requiredLine } from "./text";
import { whiteboardClientEvents, whiteboardServerEvents } from "./whiteboard";

export const MeetingState = z.enum(["scheduled", "live", "ended", "cancelled"]);
export type MeetingState = z.infer<typeof MeetingState>;

export const Answer = z.enum(["yes", "no"], "Answer yes or no");
export type Answer = z.infer<typeof Answer>;

export const Meeting = z.object({
  id: Id,
  companyId: Id,
  teamId: Id,
  hostCardId: Id,
  title: z.string(),
  startAt: Timestamp,
  durationMin: z.int(),
  inviteeCardIds: z.array(Id).describe("Without the host"),
  answers: z.record(z.string(), Answer).describe("By card id"),
  state: MeetingState,
  roomId: Id,
  room: Room,
  seriesId: Id.nullable().describe("Shared by the occurrences of a weekly meeting"),
  boardEpoch: z.int().describe("How often the whiteboard has been cleared"),
  hasBoard: z.boolean().describe("Something is drawn on the whiteboard"),
  link: z.string().describe("Opens the meeting for its host and invitees"),
});
export type Meeting = z.infer<typeof Meeting>;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const { minDurationMin, maxDurationMin, occurrences, invitees } = meetingLimits;
const durationRule = `A meeting lasts from ${minDurationMin} to ${maxDurationMin} minutes`;
const repeatRule = `A meeting takes place from 1 to ${occurrences} times`;

export const MeetingChange = z
  .object({
    title: requiredLine("The title", meetingLimits.title),
    startAt: TimestampInput,
    durationMin: z.int(durationRule).min(minDurationMin, durationRule).max(maxDurationMin, durationRule),
    inviteeCardIds: z.array(Id).max(invitees, `A meeting can have at most ${invitees} invitees`),
    timeZone: z
      .string()
      .max(64)
      .refine(isTimeZone, "Give a time zone like Asia/Taipei")
      .describe("The host's clock, for repeats and for times in mail. UTC unless given"),
  })
  .partial();
export type MeetingChange = z.infer<typeof MeetingChange>;

export const MeetingInput = MeetingChange.extend({
  occurrences: z.int(repeatRule).min(1, repeatRule).max(occurrences, repeatRule).optional().describe("One a week"),
});
export type MeetingInput = z.infer<typeof MeetingInput>;

export const MeetingQuery = PageQuery.extend({
  when: z
    .enum(["upcoming", "past"])
    .optional()
    .describe(
      "Scheduled and live ones, soonest first; or ended and cancelled ones, latest first. Otherwise both, in that order",
    ),
});
export type MeetingQuery = z.infer<typeof MeetingQuery>;

export const CancelQuery = z.object({
  scope: z.enum(["one", "rest"]).default("one").describe("`rest` also cancels the later occurrences"),
});

export const meetingClientEvents = [...roomClientEvents, ...whiteboardClientEvents] as const;

export const meetingServerEvents = [
  z.object({ type: z.literal("meeting.state"), meeting: Meeting }),
  z
    .object({ type: z.literal("meeting.withdrawn"), meetingId: Id, companyId: Id })
    .describe("You are no longer invited"),
  ...roomServerEvents,
  ...whiteboardServerEvents,
] as const;
