import { and, eq, type SQL } from "drizzle-orm";
import { cards, type CardRow } from "../cards/schema";
import type { Work } from "../db/work";
import { conflict, forbidden, found } from "../http/refusal";
import type { Parts } from "../parts";
import { attendees, meetings, type MeetingRow } from "./schema";
import { seatOf, type SeatState } from "./seating";

export interface Attendance {
  meeting: MeetingRow;
  card: CardRow;
}

/** A meeting exists only for its host and invitees. */
export async function ownMeeting({ db }: Parts, userId: string, meetingId: string): Promise<Attendance> {
  const [row] = await db
    .select({ meeting: meetings, card: cards })
    .from(meetings)
    .innerJoin(cards, and(eq(cards.companyId, meetings.companyId), eq(cards.userId, userId)))
    .innerJoin(attendees, and(eq(attendees.meetingId, meetings.id), eq(attendees.cardId, cards.id)))
    .where(eq(meetings.id, meetingId));
  return found(row, "Meeting");
}

/** Several are always locked in the same order. */
export const lockMeetings = (work: Work, matching: SQL | undefined): Promise<MeetingRow[]> =>
  work.db.select().from(meetings).where(matching).orderBy(meetings.id).for("no key update");

/** Access is checked after the lock, so that a removal which held it is seen. */
export async function lockOwnMeeting(work: Work, userId: string, meetingId: string): Promise<Attendance> {
  await lockMeetings(work, eq(meetings.id, meetingId));
  return ownMeeting(work, userId, meetingId);
}

export function requireHost({ meeting, card }: Attendance, action: string): void {
  if (meeting.hostCardId !== card.id) throw forbidden(`Only the host can ${action}`);
}

export function requireSeat(meeting: Pick<MeetingRow, "seats">, cardId: string): SeatState {
  const seat = seatOf(meeting, cardId);
  if (!seat) throw conflict("not_in_room", "Join the meeting first");
  return seat;
}

export const peopleInRoom = (meeting: Pick<MeetingRow, "seats">): string[] => meeting.seats.map((seat) => seat.userId);

export async function peopleInvited({ db }: Parts, meetingId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: cards.userId })
    .from(attendees)
    .innerJoin(cards, eq(cards.id, attendees.cardId))
    .where(eq(attendees.meetingId, meetingId));
  return rows.map(({ userId }) => userId);
}
