import type { CallSnapshot } from "@partners/client/call/snapshot";
import type { Room } from "@partners/contracts/meeting-room";
import { forcedEndOf, meetingLimits } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Stream } from "../../platform/call/webrtc";
import { useSession, useSessionState } from "../../session";
import { useMeeting } from "../meetings/queries";
import type { MeetingCall } from "./meeting-call";

const TICK_MS = 5000;

export const useMedia = <Part>({ media }: MeetingCall, select: (snapshot: CallSnapshot<Stream>) => Part): Part =>
  useSyncExternalStore(media.subscribe, () => select(media.getSnapshot()));

/** The call's meeting, and the newer of its roster and the one that came with the seat. */
export function useRoster(call: MeetingCall): { meeting: Meeting | undefined; room: Room; hasVideo: boolean } {
  const { data: meeting } = useMeeting(call.companyId, call.meetingId);
  const admitted = useStore(call.state, ({ admission }) => admission.room);
  const room = meeting && meeting.room.revision > admitted.revision ? meeting.room : admitted;
  return { meeting, room, hasVideo: room.seats.find(({ cardId }) => cardId === call.cardId)?.video ?? true };
}

export function useReconnecting(call: MeetingCall): boolean {
  const socketLost = useSessionState((state) => state.socketLost);
  return useMedia(call, ({ status }) => status === "reconnecting") || socketLost;
}

export function useServerTime(): number {
  const { socket } = useSession();
  const [now, setNow] = useState(() => socket.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(socket.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [socket]);
  return now;
}

/** Whole minutes until the server ends the meeting, once that is near. */
export function useMinutesLeft(meeting: Meeting | undefined): number | undefined {
  const now = useServerTime();
  const left = meeting ? forcedEndOf(meeting) - now : Infinity;
  return left > meetingLimits.endWarningMs ? undefined : Math.max(1, Math.ceil(left / 60_000));
}
