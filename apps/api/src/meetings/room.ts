import type { Admission } from "@partners/contracts/meeting-room";
import { transact } from "../db/work";
import { found, invalid } from "../http/refusal";
import type { Parts } from "../parts";
import { digest, newSecret } from "../secrets";
import { lockOwnMeeting, ownMeeting, requireHost, requireSeat } from "./access";
import { capsOf, changeMeeting } from "./change";
import { commandEngine } from "./engine-commands";
import { uninvite } from "./invitees";
import { freeSeats, seatOf, takeSeat } from "./seating";
import { roomView } from "./views";

export function joinMeeting(parts: Parts, userId: string, meetingId: string): Promise<Admission> {
  return transact(parts, async (work) => {
    const { meeting, card } = await lockOwnMeeting(work, userId, meetingId);
    const roomToken = newSecret();
    const person = { cardId: card.id, userId, tokenHash: digest(roomToken) };
    const joined = await changeMeeting(work, meeting, (draft) =>
      takeSeat(draft, person, work.now.getTime(), capsOf(work)),
    );
    const { video } = requireSeat(joined, card.id);
    return { roomToken, video, room: roomView(joined), boardEpoch: joined.boardEpoch };
  });
}

export function leaveMeeting(parts: Parts, userId: string, meetingId: string, roomToken?: string): Promise<void> {
  return transact(parts, async (work) => {
    const { meeting, card } = await lockOwnMeeting(work, userId, meetingId);
    if (roomToken && seatOf(meeting, card.id)?.tokenHash !== digest(roomToken)) return;
    await changeMeeting(work, meeting, (draft) => freeSeats(draft, (seat) => seat.cardId === card.id), {
      reason: "left",
    });
  });
}

export async function muteSeat(parts: Parts, userId: string, meetingId: string, cardId: string): Promise<void> {
  const attendance = await ownMeeting(parts, userId, meetingId);
  requireHost(attendance, "mute someone");
  found(seatOf(attendance.meeting, cardId), "Participant");
  const { serverId } = attendance.meeting;
  if (serverId) commandEngine(parts, serverId, { kind: "mute", meetingId, cardId });
}

/** The invitation goes with the seat, so that the person stays out until invited again. */
export function removeSeat(parts: Parts, userId: string, meetingId: string, cardId: string): Promise<void> {
  return transact(parts, async (work) => {
    const attendance = await lockOwnMeeting(work, userId, meetingId);
    const { meeting } = attendance;
    requireHost(attendance, "remove someone");
    if (cardId === meeting.hostCardId) throw invalid({ cardId: "The host cannot be removed. Leave instead" });
    found(seatOf(meeting, cardId), "Participant");
    await uninvite(work, meeting, [cardId]);
    const cause = { reason: "removed", details: true } as const;
    await changeMeeting(work, meeting, (draft) => freeSeats(draft, (seat) => seat.cardId === cardId), cause);
  });
}
