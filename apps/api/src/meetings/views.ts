import type { Room } from "@partners/contracts/meeting-room";
import type { Answer, Meeting } from "@partners/contracts/meetings";
import { eq, sql } from "drizzle-orm";
import { only } from "../db/columns";
import type { Parts } from "../parts";
import { attendees, meetings, type MeetingRow } from "./schema";

type Invitees = Array<[cardId: string, answer: Answer | null]>;

export const withInvitees = {
  meeting: meetings,
  invitees: sql<Invitees>`(
    select coalesce(json_agg(json_build_array(invitee.card_id, invitee.answer) order by invitee.card_id), '[]')
    from ${attendees} invitee where invitee.meeting_id = meetings.id and invitee.card_id <> meetings.host_card_id)`,
};

export const meetingLink = ({ publicUrl }: Parts, meeting: MeetingRow): string =>
  `${publicUrl}/app/c/${meeting.companyId}/meetings/${meeting.id}`;

export const roomView = (meeting: MeetingRow): Room => ({
  revision: meeting.revision,
  seats: meeting.seats.map(({ cardId, video, heldUntil }) => ({ cardId, video, held: heldUntil !== null })),
  sharerCardId: meeting.share?.cardId ?? null,
});

export function meetingView(parts: Parts, { meeting, invitees }: { meeting: MeetingRow; invitees: Invitees }): Meeting {
  return {
    id: meeting.id,
    companyId: meeting.companyId,
    teamId: meeting.teamId,
    hostCardId: meeting.hostCardId,
    title: meeting.title,
    startAt: meeting.startAt.toISOString(),
    durationMin: meeting.durationMin,
    inviteeCardIds: invitees.map(([cardId]) => cardId),
    answers: Object.fromEntries(invitees.flatMap(([cardId, answer]) => (answer ? [[cardId, answer]] : []))),
    state: meeting.state,
    roomId: meeting.id,
    room: roomView(meeting),
    seriesId: meeting.seriesId,
    boardEpoch: meeting.boardEpoch,
    hasBoard: meeting.strokeCount > 0,
    link: meetingLink(parts, meeting),
  };
}

export const viewMeeting = async (parts: Parts, meetingId: string): Promise<Meeting> =>
  meetingView(parts, only(await parts.db.select(withInvitees).from(meetings).where(eq(meetings.id, meetingId))));
