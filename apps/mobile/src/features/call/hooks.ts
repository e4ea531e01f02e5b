import type { CallSnapshot } from "@partners/client/call/snapshot";
import type { Room } from "@partners/contracts/meeting-room";
import type { Meeting } from "@partners/contracts/meetings";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Stream } from "../../platform/call/webrtc";
import { useSession } from "../../session";
import { useMeeting } from "../meetings/queries";
import type { MeetingCall } from "./meeting-call";

const TICK_MS = 5000;

export const useMedia = <Part>({ media }: MeetingCall, select: (snapshot: CallSnapshot<Stream>) => Part): Part =>
  useSyncExternalStore(media.subscribe, () => select(media.getSnapshot()));

/** The call's meeting, and the newer of its roster and the one that came with the seat. */
export function useRoster(call: MeetingCall): { meeting: Meeting | undefined; room: Room } {
  const { data: meeting } = useMeeting(call.companyId, call.meetingId);
  const admitted = useStore(call.state, ({ admission }) => admission.room);
  return { meeting, room: meeting && meeting.room.revision > admitted.revision ? meeting.room : admitted };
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
