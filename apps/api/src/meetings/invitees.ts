import { and, eq, sql } from "drizzle-orm";
import { isAnyOf, textArray } from "../db/columns";
import type { Work } from "../db/work";
import { ownersOfCards } from "../memberships/audience";
import { placeOf } from "./place";
import { attendees, type MeetingRow } from "./schema";

export async function invite(work: Work, rows: readonly MeetingRow[], cardIds: readonly string[]): Promise<void> {
  const [ids, places] = [rows.map(({ id }) => id), rows.map((row) => String(placeOf(row)))];
  await work.db.execute(sql`
    insert into ${attendees} (meeting_id, place, card_id)
    select meeting.id, meeting.place::bigint, card_id
    from unnest(${textArray(ids)}, ${textArray(places)}) meeting(id, place), unnest(${textArray(cardIds)}) card_id
    on conflict do nothing`);
}

export async function uninvite(work: Work, meeting: MeetingRow, cardIds: readonly string[]): Promise<void> {
  await work.db.delete(attendees).where(and(eq(attendees.meetingId, meeting.id), isAnyOf(attendees.cardId, cardIds)));
  const { id: meetingId, companyId } = meeting;
  work.publish(await ownersOfCards(work, cardIds), { type: "meeting.withdrawn", meetingId, companyId });
}

export async function inviteesOf(work: Work, meeting: MeetingRow): Promise<string[]> {
  const rows = await work.db.select().from(attendees).where(eq(attendees.meetingId, meeting.id));
  return rows.map(({ cardId }) => cardId).filter((cardId) => cardId !== meeting.hostCardId);
}
