import { FORMER_MEMBER } from "@partners/contracts/cards";
import { plannedEndOf } from "@partners/contracts/meeting-rules";
import { and, eq } from "drizzle-orm";
import { cards } from "../cards/schema";
import { companies } from "../companies/schema";
import { only } from "../db/columns";
import type { Parts } from "../parts";
import { ownMeeting } from "./access";
import { type MeetingRow } from "./schema";
import { meetingLink } from "./views";

export interface Names {
  company: string;
  host: string;
}

export async function namesOf({ db }: Parts, meeting: MeetingRow): Promise<Names> {
  const rows = await db
    .select({ company: companies.name, host: cards.displayName })
    .from(companies)
    .leftJoin(cards, and(eq(cards.companyId, companies.id), eq(cards.id, meeting.hostCardId)))
    .where(eq(companies.id, meeting.companyId));
  const { company, host } = only(rows);
  return { company, host: host ?? FORMER_MEMBER };
}

interface Addressing {
  method: "PUBLISH" | "REQUEST" | "CANCEL";
  /** The only attendee that the file names. */
  recipient?: { name: string; email: string };
  /** The meetings go on, but no longer for the recipient. */
  withdrawn?: boolean;
}

export async function calendarOf(
  parts: Parts,
  rows: readonly MeetingRow[],
  names: Names,
  { method, recipient, withdrawn }: Addressing,
): Promise<string> {
  const { default: ical, ICalCalendarMethod, ICalEventStatus } = await import("ical-generator");
  const calendar = ical({ prodId: "//Partners//Meetings//EN", method: ICalCalendarMethod[method] });
  for (const meeting of rows) {
    const link = meetingLink(parts, meeting);
    calendar.createEvent({
      id: `${meeting.id}@partners`,
      sequence: meeting.edition,
      stamp: parts.clock.now(),
      start: meeting.startAt,
      end: new Date(plannedEndOf(meeting)),
      summary: meeting.title,
      description: `Video meeting at ${names.company}, hosted by ${names.host}.\n${link}`,
      location: link,
      url: link,
      status: withdrawn || meeting.state === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      // The host's own address is theirs to give. Answers are given in the app.
      organizer: { name: names.company, email: `no-reply@${new URL(parts.publicUrl).hostname}` },
      attendees: recipient && method !== "PUBLISH" ? [{ ...recipient, rsvp: false }] : [],
    });
  }
  return `${calendar.toString()}\r\n`;
}

export async function calendarFile(parts: Parts, userId: string, meetingId: string): Promise<string> {
  const { meeting } = await ownMeeting(parts, userId, meetingId);
  return calendarOf(parts, [meeting], await namesOf(parts, meeting), { method: "PUBLISH" });
}
