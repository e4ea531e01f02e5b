import { overlaps, plannedEndOf } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import { formatTime } from "../../ui";

type Slot = Pick<Meeting, "startAt" | "durationMin">;

export const deviceZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const zoneNote = (): string => `Times are in ${deviceZone().replaceAll("_", " ")}`;

export const formatSpan = (slot: Slot): string => `${formatTime(slot.startAt)} – ${formatTime(plannedEndOf(slot))}`;

export function formatLength(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(" ");
}

export const clashesOf = (slots: Slot[], agenda: Meeting[], ownId?: string): Meeting[] =>
  agenda.filter((other) => other.id !== ownId && slots.some((slot) => overlaps(slot, other)));
