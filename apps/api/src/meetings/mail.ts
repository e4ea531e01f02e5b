import { and, eq, sql } from "drizzle-orm";
import { verifiedEmails } from "../accounts/schema";
import { cards } from "../cards/schema";
import { isAnyOf, only } from "../db/columns";
import type { Work } from "../db/work";
import { layOut } from "../mail/layout";
import { queueMail } from "../mail/outbox";
import { calendarOf, namesOf } from "./calendar";
import type { MeetingRow } from "./schema";
import { meetingLink } from "./views";

const occasions = {
  invited: { subject: "Invitation", says: "You are invited to a video meeting.", method: "REQUEST" },
  changed: { subject: "Changed", says: "This video meeting has changed.", method: "REQUEST" },
  cancelled: { subject: "Cancelled", says: "This video meeting is cancelled.", method: "CANCEL" },
  uninvited: { subject: "Cancelled", says: "You are no longer invited to this video meeting.", method: "CANCEL" },
} as const;

function whenOf({ startAt, timeZone }: MeetingRow): string {
  const time = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeStyle: "short", timeZone }).format(startAt);
  return `${time} (${timeZone.replaceAll("_", " ")})`;
}

/** One mail to each of the cards that wants them and whose address its owner has verified. */
export async function mailMeetings(
  work: Work,
  occasion: keyof typeof occasions,
  rows: readonly MeetingRow[],
  cardIds: readonly string[],
): Promise<void> {
  if (cardIds.length === 0) return;
  const recipients = await work.db
    .select({ name: cards.displayName, email: verifiedEmails.email })
    .from(cards)
    .innerJoin(
      verifiedEmails,
      and(eq(verifiedEmails.userId, cards.userId), eq(verifiedEmails.email, sql`lower(${cards.email})`)),
    )
    .where(and(isAnyOf(cards.id, cardIds), eq(cards.meetingMail, true)));
  if (recipients.length === 0) return;

  const first = only(rows);
  const names = await namesOf(work, first);
  const { subject, says, method: ownMethod } = occasions[occasion];
  const withdrawn = ownMethod === "CANCEL";
  // A request or cancellation may carry only one UID, and each occurrence has its own.
  const method = rows.length > 1 ? "PUBLISH" : ownMethod;
  const letter = layOut({
    heading: first.title,
    paragraphs: [rows.length > 1 ? `${says} This concerns ${rows.length} dates, of which the first is below.` : says],
    facts: [
      ["When", whenOf(first)],
      ["Length", `${first.durationMin} minutes`],
      ["Company", names.company],
      ["Host", names.host],
    ],
    action: withdrawn ? undefined : { label: "Open the meeting", url: meetingLink(work, first) },
    footer: "You can turn off meeting mail for this company in the app's settings.",
  });
  const mails = recipients.map(async (recipient) => ({
    to: recipient.email,
    subject: `${subject}: ${first.title} (${names.company})`,
    ...letter,
    calendar: { method, content: await calendarOf(work, rows, names, { method, recipient, withdrawn }) },
  }));
  await queueMail(work, await Promise.all(mails));
}
