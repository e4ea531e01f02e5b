import type { Meeting } from "@partners/contracts/meetings";
import { and, eq, gte, isNotNull, or } from "drizzle-orm";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import type { Parts } from "../parts";
import { lockMeetings, ownMeeting, requireHost } from "./access";
import { changeMeeting } from "./change";
import { inviteesOf } from "./invitees";
import { mailMeetings } from "./mail";
import { meetings, type MeetingRow } from "./schema";
import { overRefusal } from "./seating";
import { viewMeeting } from "./views";

/** The rows must be locked. Each invitee gets one mail, about those of them that they were invited to. */
export async function cancelAll(work: Work, rows: readonly MeetingRow[]): Promise<void> {
  const cancel = (draft: MeetingRow): void =>
    void Object.assign(draft, { state: "cancelled", edition: draft.edition + 1 });
  const byInvitee = new Map<string, MeetingRow[]>();
  for (const row of rows.toSorted((a, b) => a.startAt.getTime() - b.startAt.getTime())) {
    const cancelled = await changeMeeting(work, row, cancel);
    if (row.state !== "scheduled") continue;
    for (const cardId of await inviteesOf(work, row))
      byInvitee.set(cardId, [...(byInvitee.get(cardId) ?? []), cancelled]);
  }
  for (const group of Map.groupBy(byInvitee, ([, theirs]) => theirs.map(({ id }) => id).join()).values()) {
    const [, theirs] = only(group);
    await mailMeetings(
      work,
      "cancelled",
      theirs,
      group.map(([cardId]) => cardId),
    );
  }
}

export function cancelMeeting(
  parts: Parts,
  userId: string,
  meetingId: string,
  scope: "one" | "rest",
): Promise<Meeting> {
  return transact(parts, async (work) => {
    const attendance = await ownMeeting(work, userId, meetingId);
    requireHost(attendance, "cancel a meeting");
    const { seriesId, startAt, state } = attendance.meeting;
    if (state === "ended") throw overRefusal(state);
    const later =
      scope === "rest" && seriesId ? and(eq(meetings.seriesId, seriesId), gte(meetings.startAt, startAt)) : undefined;
    await cancelAll(
      work,
      await lockMeetings(work, and(isNotNull(meetings.dueAt), or(eq(meetings.id, meetingId), later))),
    );
    return viewMeeting(work, meetingId);
  });
}
