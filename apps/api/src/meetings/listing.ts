import { Id, type Page } from "@partners/contracts/common";
import type { Meeting, MeetingQuery } from "@partners/contracts/meetings";
import { and, eq, isNotNull, isNull, sql, type SQL } from "drizzle-orm";
import * as z from "zod";
import { cards } from "../cards/schema";
import { readCursor, toPage } from "../http/paging";
import { ownCard } from "../memberships/access";
import type { Parts } from "../parts";
import { ownMeeting } from "./access";
import { attendees, meetings } from "./schema";
import { meetingView, viewMeeting, withInvitees } from "./views";

const startMs = sql`(extract(epoch from ${meetings.startAt}) * 1000)::bigint`;
/** Meetings to come count up from their start. Past ones follow them, counting down from a far larger number. */
const place = sql`case when ${meetings.dueAt} is null then 1000000000000000 - ${startMs} else ${startMs} end`;
const PlaceCursor = z.tuple([z.int(), Id]);
const periods = { upcoming: isNotNull(meetings.dueAt), past: isNull(meetings.dueAt) };

/** The person's meetings in one company, or in all. */
export async function listMeetings(
  parts: Parts,
  userId: string,
  query: MeetingQuery,
  companyId?: string,
): Promise<Page<Meeting>> {
  const card = companyId === undefined ? undefined : await ownCard(parts, userId, companyId);
  const after = readCursor(query.cursor, PlaceCursor);
  const rows = await parts.db
    .select({ ...withInvitees, place: sql`${place}`.mapWith(Number) })
    .from(cards)
    .innerJoin(attendees, eq(attendees.cardId, cards.id))
    .innerJoin(meetings, eq(meetings.id, attendees.meetingId))
    .where(
      and(
        card ? eq(cards.id, card.id) : eq(cards.userId, userId),
        query.when && periods[query.when],
        after && sql`(${place}, ${meetings.id}) > (${after[0]}::bigint, ${after[1]})`,
      ),
    )
    .orderBy(place, meetings.id)
    .limit(query.limit + 1);
  return toPage(
    rows,
    query.limit,
    (row) => [row.place, row.meeting.id],
    (row) => meetingView(parts, row),
  );
}

export async function getMeeting(parts: Parts, userId: string, meetingId: string): Promise<Meeting> {
  await ownMeeting(parts, userId, meetingId);
  return viewMeeting(parts, meetingId);
}

/** For a statement over `cards`. */
export const liveMeetingCount: SQL<number> = sql`(
  select count(*)::int from ${meetings} live join ${attendees} invitee on invitee.meeting_id = live.id
  where live.company_id = cards.company_id and live.state = 'live' and invitee.card_id = cards.id)`;
