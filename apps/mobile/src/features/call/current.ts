import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { perSession, useSession } from "../../session";
import type { MeetingCall } from "./meeting-call";

interface CurrentCall {
  /** A device is in one call at most. */
  call: MeetingCall | null;
  /** Whether the room is on screen. Otherwise the call floats over the app. */
  inRoom: boolean;
  /** The meeting that this device has just started, and enters without the lobby. */
  startedId: string | null;
}

export const currentCallOf = perSession(() =>
  createStore<CurrentCall>(() => ({ call: null, inRoom: false, startedId: null })),
);

export const useCurrentCall = <Part>(select: (current: CurrentCall) => Part): Part =>
  useStore(currentCallOf(useSession()), select);
