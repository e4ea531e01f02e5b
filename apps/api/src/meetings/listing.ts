import { Id, type Page } from "@partners/contracts/common";
import type { Meeting, MeetingQuery } from "@partners/contracts/meetings";
import { and, eq, gte, lt, sql, type SQL } from "drizzle-orm";
import * as z from "zod";
import { cards } from "../cards/schema";
import { readCursor, toPage } from "../http/paging";
import { ownCard } from "../memberships/access";
import type { Parts } from "../parts";
import { ownMeeting } from "./access";
import { FIRST_PAST_PLACE, placeOf } from "./place";
import { attendees, meetings } from "./schema";
import { meetingView, viewMeeting, withInvitees } from "./views";

const PlaceCursor = z.tuple([z.int(), Id]);
const periods = { upcoming: lt(attendees.place, FIRST_PAST_PLACE), past: gte(attendees.place, FIRST_PAST_PLACE) };

/** The person's meetings in one company, or in all. */
export async function listMeetings(
  parts: Parts,
  userId: string,
  query: MeetingQuery,
  companyId?: string,
): Promise<Page<Meeting>> {
  const card = companyId === undefined ? undefined : await ownCard(parts, userId, companyId);
  const after = readCursor(query.cursor, PlaceCursor);
  const nextOfCard = parts.db
    .select({ meetingId: attendees.meetingId, place: attendees.place })
    .from(attendees)
    .where(
      and(
        eq(attendees.cardId, cards.id),
        query.when && periods[query.when],
        after && sql`(${attendees.place}, ${attendees.meetingId}) > (${after[0]}::bigint, ${after[1]})`,
      ),
    )
    .orderBy(attendees.place, attendees.meetingId)
    .limit(query.limit + 1)
    .as("next_of_card");
  const rows = await parts.db
    .select(withInvitees)
    .from(cards)
    .crossJoinLateral(nextOfCard)
    .innerJoin(meetings, eq(meetings.id, nextOfCard.meetingId))
    .where(card ? eq(cards.id, card.id) : eq(cards.userId, userId))
    .orderBy(nextOfCard.place, nextOfCard.meetingId)
    .limit(query.limit + 1);
  return toPage(
    rows,
    query.limit,
    ({ meeting }) => [placeOf(meeting), meeting.id],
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
