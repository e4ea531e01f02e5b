import { and, eq, inArray, isNotNull } from "drizzle-orm";
import { isAnyOf } from "../db/columns";
import type { Work } from "../db/work";
import { lockMeetings } from "./access";
import { cancelAll } from "./cancelling";
import { changeMeeting } from "./change";
import { attendees, meetings } from "./schema";
import { freeSeats } from "./seating";

/** The cards have lost that team, or all their teams: its meetings are gone for them, and their media stops. */
export async function leaveMeetings(work: Work, cardIds: readonly string[], teamId?: string): Promise<void> {
  const theirs = isAnyOf(attendees.cardId, cardIds);
  const inTeam = teamId ? eq(meetings.teamId, teamId) : undefined;
  const attended = work.db.select({ id: attendees.meetingId }).from(attendees).where(theirs);
  const open = await lockMeetings(work, and(isNotNull(meetings.dueAt), inTeam, inArray(meetings.id, attended)));
  const ofTeam =
    inTeam && inArray(attendees.meetingId, work.db.select({ id: meetings.id }).from(meetings).where(inTeam));
  await work.db.delete(attendees).where(and(theirs, ofTeam));

  const leaving = new Set(cardIds);
  const hostless = open.filter((meeting) => meeting.state === "scheduled" && leaving.has(meeting.hostCardId));
  await cancelAll(work, hostless);
  for (const meeting of open) {
    if (hostless.includes(meeting)) continue;
    const cause = { reason: "removed", details: true } as const;
    await changeMeeting(work, meeting, (draft) => freeSeats(draft, (seat) => leaving.has(seat.cardId)), cause);
  }
}
