import { isDeepStrictEqual } from "node:util";
import type { ServerEvent } from "@partners/contracts/events";
import type { UnseatReason } from "@partners/contracts/meeting-room";
import { eq } from "drizzle-orm";
import { transact, type Work } from "../db/work";
import type { Parts } from "../parts";
import { lockMeetings, peopleInRoom, peopleInvited } from "./access";
import { commandEngine, planOf } from "./engine-commands";
import { placeOf } from "./place";
import { attendees, meetings, type MeetingRow } from "./schema";
import { hasLapsed, nextDue, seatOf, settle, type Caps, type SeatState } from "./seating";
import { roomView, viewMeeting } from "./views";

export const capsOf = ({ settings }: Parts): Caps => ({
  seats: settings.MEETING_SEATS,
  videoSeats: settings.MEETING_VIDEO_SEATS,
});

export function tellSeat(work: Work, { userId, linkId }: SeatState, event: ServerEvent): void {
  if (linkId) work.afterCommit(({ hub }) => hub.publishToLink(userId, linkId, event));
}

export async function announceMeeting(work: Work, meetingId: string): Promise<void> {
  work.publish(await peopleInvited(work, meetingId), {
    type: "meeting.state",
    meeting: await viewMeeting(work, meetingId),
  });
}

interface Cause {
  /** What those whom the change itself unseats are told. */
  reason?: UnseatReason;
  /** Something outside the room changed, such as the title or who is invited. */
  details?: boolean;
}

function unseatReason(work: Work, after: MeetingRow, seat: SeatState, cause: Cause): UnseatReason {
  if (hasLapsed(seat, work.now.getTime())) return "timed_out";
  return cause.reason ?? (after.state === "ended" || after.state === "cancelled" ? after.state : "timed_out");
}

function tellRoom(work: Work, before: MeetingRow, after: MeetingRow, cause: Cause): void {
  const meetingId = after.id;
  for (const seat of before.seats) {
    const kept = seatOf(after, seat.cardId);
    if (!kept)
      tellSeat(work, seat, { type: "meeting.unseated", meetingId, reason: unseatReason(work, after, seat, cause) });
    else if (kept.video && !seat.video) work.publish([seat.userId], { type: "meeting.videoOffered", meetingId });
  }
  const [sharer, formerSharer] = [after.share?.cardId, before.share?.cardId];
  if (sharer === formerSharer) return;
  if (formerSharer) work.publish(peopleInRoom(after), { type: "share.stopped", meetingId });
  if (sharer) work.publish(peopleInRoom(after), { type: "share.granted", meetingId, cardId: sharer });
}

/**
 * The one way to change a meeting, whose row must be locked. `change` edits a draft; what follows from it is
 * applied, stored and told to the people and the media engine concerned. Returns the stored row.
 */
export async function changeMeeting(
  work: Work,
  before: MeetingRow,
  change: (draft: MeetingRow) => void,
  cause: Cause = {},
): Promise<MeetingRow> {
  const after = structuredClone(before);
  settle(after, work.now.getTime(), capsOf(work));
  change(after);
  settle(after, work.now.getTime(), capsOf(work));
  after.dueAt = nextDue(after);
  if (!after.seats.some((seat) => seat.opening)) after.serverId = null;
  if (!cause.details && isDeepStrictEqual(before, after)) return before;

  const rosterChanged = !isDeepStrictEqual(roomView(before), roomView(after));
  after.revision += 1;
  const { id, companyId, teamId: _teamId, ...columns } = after;
  await work.db.update(meetings).set(columns).where(eq(meetings.id, id));
  const place = placeOf(after);
  if (place !== placeOf(before)) await work.db.update(attendees).set({ place }).where(eq(attendees.meetingId, id));

  for (const serverId of new Set([before.serverId, after.serverId])) {
    if (serverId) work.afterCommit((parts) => commandEngine(parts, serverId, planOf(after, serverId)));
  }
  tellRoom(work, before, after, cause);
  if (cause.details || before.state !== after.state) await announceMeeting(work, id);
  else if (rosterChanged) {
    work.publish(await peopleInvited(work, id), {
      type: "meeting.room",
      meetingId: id,
      companyId,
      room: roomView(after),
    });
  }
  return after;
}

/** For changes that nobody asked for: the clock's, a socket's, the media engine's. */
export function changeMeetingById(
  parts: Parts,
  meetingId: string,
  change: (draft: MeetingRow, work: Work) => void = () => {},
): Promise<void> {
  return transact(parts, async (work) => {
    const [meeting] = await lockMeetings(work, eq(meetings.id, meetingId));
    if (meeting) await changeMeeting(work, meeting, (draft) => change(draft, work));
  });
}
