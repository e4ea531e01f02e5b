import { opensAt } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import { QueryObserver } from "@tanstack/react-query";
import { cachedCompany, refreshCompanies, type Session } from "../../session";
import { formatTime } from "../../ui/format";
import { notifierOf } from "../notifications/notifier";
import { agendaQuery, cachedAgenda, cachedMeeting, meetingKey, reviseAgenda, storeMeeting } from "./queries";
import { awaits, declined } from "./standing";

const aboutMeeting = ({ companyId, id, title }: Meeting) =>
  ({ companyId, title, target: { name: "Meeting", params: { companyId, meetingId: id } } }) as const;

const ownCardId = (session: Session, meeting: Meeting): string | undefined =>
  cachedCompany(session, meeting.companyId)?.card.id;

function remind(session: Session, agenda: Meeting[]): void {
  notifierOf(session).setReminders(
    agenda
      .filter((meeting) => meeting.state === "scheduled" && !declined(meeting, ownCardId(session, meeting)))
      .map((meeting) => ({
        ...aboutMeeting(meeting),
        body: `The room is open. It starts at ${formatTime(meeting.startAt)}.`,
        at: opensAt(meeting),
      })),
  );
}

function hear(session: Session, meeting: Meeting): void {
  const wasLive = cachedAgenda(session).some(({ id, state }) => id === meeting.id && state === "live");
  storeMeeting(session, meeting);
  if (wasLive === (meeting.state === "live")) return;
  refreshCompanies(session);
  if (wasLive) notifierOf(session).dismiss(aboutMeeting(meeting).target);
  else if (awaits(meeting, ownCardId(session, meeting)))
    notifierOf(session).notify({ ...aboutMeeting(meeting), body: "The meeting has started." });
}

export function attachMeetings(session: Session): void {
  const { socket, queryClient } = session;
  const drop = (isGone: (meeting: Meeting) => boolean): void =>
    reviseAgenda(session, (agenda) => agenda.filter((meeting) => !isGone(meeting)));

  const agenda = new QueryObserver(queryClient, agendaQuery(session));
  session.onEnd(agenda.subscribe(({ data }) => data && remind(session, data)));

  socket.on("meeting.state", ({ meeting }) => hear(session, meeting));
  socket.on("meeting.room", ({ companyId, meetingId, room }) => {
    const meeting = cachedMeeting(session, companyId, meetingId);
    if (meeting) storeMeeting(session, { ...meeting, room });
  });
  socket.on("meeting.withdrawn", ({ companyId, meetingId }) => {
    drop(({ id }) => id === meetingId);
    void queryClient.invalidateQueries({ queryKey: meetingKey(companyId, meetingId) });
    refreshCompanies(session);
  });
  session.onPurge((purge) => {
    if (purge.scope === "company") drop(({ companyId }) => companyId === purge.companyId);
    if (purge.scope === "teams") drop(({ teamId }) => purge.teamIds.includes(teamId));
  });
}
