import { TZDate } from "@date-fns/tz";
import { forcedEndOf, isOver, meetingLimits } from "@partners/contracts/meeting-rules";
import type { Answer, Meeting, MeetingChange, MeetingInput } from "@partners/contracts/meetings";
import { and, eq } from "drizzle-orm";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import { forbidden, invalid } from "../http/refusal";
import { lockMemberships, ownTeam, requireInTeam } from "../memberships/access";
import type { Parts } from "../parts";
import { newId } from "../secrets";
import { teamMembers } from "../teams/schema";
import { lockOwnMeeting, ownMeeting, requireHost } from "./access";
import { announceMeeting, changeMeeting } from "./change";
import { invite, inviteesOf, uninvite } from "./invitees";
import { mailMeetings } from "./mail";
import { attendees, meetings, type MeetingRow } from "./schema";
import { freeSeats, overRefusal } from "./seating";
import { viewMeeting } from "./views";

const planning = { name: "meetings", points: 600, seconds: 60 * 60 };

function comingStart(work: Work, startAt: string): Date {
  const start = new Date(startAt);
  if (start.getTime() < work.now.getTime() - meetingLimits.lateStartMs)
    throw invalid({ startAt: "The start is in the past" });
  return start;
}

/** The same time on that zone's clock, whatever the clock does in between. */
function weeksLater(start: Date, weeks: number, timeZone: string): Date {
  if (weeks === 0) return start;
  const local = new TZDate(start, timeZone);
  local.setDate(local.getDate() + 7 * weeks);
  return new Date(local.getTime());
}

async function chosenInvitees(work: Work, teamId: string, hostCardId: string, cardIds?: string[]): Promise<string[]> {
  if (cardIds) await requireInTeam(work, teamId, cardIds);
  const chosen =
    cardIds ??
    (await work.db.select().from(teamMembers).where(eq(teamMembers.teamId, teamId))).map(({ cardId }) => cardId);
  return [...new Set(chosen)].filter((cardId) => cardId !== hostCardId);
}

/** Returns the first occurrence. */
export async function createMeeting(
  parts: Parts,
  userId: string,
  teamId: string,
  input: MeetingInput,
): Promise<Meeting> {
  const { team, card } = await ownTeam(parts, userId, teamId);
  await parts.rateLimits.spend(planning, card.id);
  const { startAt, occurrences = 1, timeZone = "UTC" } = input;
  if (!startAt && occurrences > 1) throw invalid({ startAt: "A weekly meeting needs a start" });

  return transact(parts, async (work) => {
    await lockMemberships(work, team.companyId);
    await ownTeam(work, userId, teamId);
    const invitees = await chosenInvitees(work, teamId, card.id, input.inviteeCardIds);
    const first = startAt ? comingStart(work, startAt) : work.now;
    const shared = {
      companyId: team.companyId,
      teamId,
      hostCardId: card.id,
      seriesId: occurrences > 1 ? newId() : null,
      title: input.title ?? `${card.displayName}’s meeting`,
      durationMin: input.durationMin ?? (startAt ? meetingLimits.defaultDurationMin : meetingLimits.maxDurationMin),
      timeZone,
      state: startAt ? "scheduled" : "live",
    } as const;
    const planned = Array.from({ length: occurrences }, (_, week) => {
      const occurrence = { ...shared, startAt: weeksLater(first, week, timeZone) };
      return { ...occurrence, dueAt: new Date(forcedEndOf(occurrence)) };
    });
    const created = await work.db.insert(meetings).values(planned).returning();
    const ids = created.map(({ id }) => id);
    await invite(work, created, [card.id, ...invitees]);
    for (const id of ids) await announceMeeting(work, id);
    if (startAt) await mailMeetings(work, "invited", created, invitees);
    return viewMeeting(work, only(ids));
  });
}

export async function editMeeting(
  parts: Parts,
  userId: string,
  meetingId: string,
  change: MeetingChange,
): Promise<Meeting> {
  const attendance = await ownMeeting(parts, userId, meetingId);
  requireHost(attendance, "change a meeting");
  await parts.rateLimits.spend(planning, attendance.card.id);

  return transact(parts, async (work) => {
    await lockMemberships(work, attendance.meeting.companyId);
    const { meeting } = await lockOwnMeeting(work, userId, meetingId);
    if (isOver(meeting)) throw overRefusal(meeting.state);
    const { inviteeCardIds, startAt, ...fields } = change;
    const isMoved = startAt !== undefined && Date.parse(startAt) !== meeting.startAt.getTime();
    if (isMoved && meeting.state === "live") throw invalid({ startAt: "A meeting that has begun cannot be moved" });
    const next = { ...meeting, ...fields, startAt: isMoved ? comingStart(work, startAt) : meeting.startAt };
    const isRevised = isMoved || next.title !== meeting.title || next.durationMin !== meeting.durationMin;

    const former = new Set(await inviteesOf(work, meeting));
    const invitees = inviteeCardIds
      ? new Set(await chosenInvitees(work, meeting.teamId, meeting.hostCardId, inviteeCardIds))
      : former;
    const [added, dropped] = [invitees.difference(former), former.difference(invitees)];
    await invite(work, [meeting], [...added]);
    await uninvite(work, meeting, [...dropped]);
    // An answer was given for the old time.
    if (isMoved) await work.db.update(attendees).set({ answer: null }).where(eq(attendees.meetingId, meetingId));

    const revise = (draft: MeetingRow): void => {
      if (isOver(draft)) throw overRefusal(draft.state);
      Object.assign(draft, fields, { startAt: next.startAt, edition: meeting.edition + 1 });
      freeSeats(draft, (seat) => dropped.has(seat.cardId));
    };
    const edited = await changeMeeting(work, meeting, revise, {
      details: true,
      reason: isMoved ? undefined : "removed",
    });
    if (edited.state === "scheduled") {
      await mailMeetings(work, "invited", [edited], [...added]);
      await mailMeetings(work, "uninvited", [edited], [...dropped]);
      if (isRevised) await mailMeetings(work, "changed", [edited], [...invitees.intersection(former)]);
    }
    return viewMeeting(work, meetingId);
  });
}

export function answerMeeting(parts: Parts, userId: string, meetingId: string, answer: Answer): Promise<Meeting> {
  return transact(parts, async (work) => {
    const { meeting, card } = await lockOwnMeeting(work, userId, meetingId);
    if (card.id === meeting.hostCardId) throw forbidden("The host does not answer their own invitation");
    if (isOver(meeting)) throw overRefusal(meeting.state);
    await work.db
      .update(attendees)
      .set({ answer })
      .where(and(eq(attendees.meetingId, meetingId), eq(attendees.cardId, card.id)));
    await changeMeeting(work, meeting, () => {}, { details: true });
    return viewMeeting(work, meetingId);
  });
}
