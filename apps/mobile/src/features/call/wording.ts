import type { UnseatReason } from "@partners/contracts/meeting-room";
import { isolate } from "../../ui";

export const endings: Record<UnseatReason, string> = {
  left: "You left the meeting.",
  moved: "You joined this meeting on another device, so the call moved there.",
  removed: "You were removed from the meeting.",
  timed_out: "Your connection was gone for too long, and you could not be let back in.",
  ended: "The meeting has ended.",
  cancelled: "The host cancelled the meeting.",
};

export const screenOf = (name: string): string => `${isolate(name)}'s screen`;

export const youAs = (name: string): string => `${isolate(name)} (you)`;
