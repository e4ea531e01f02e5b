const MINUTE = 60_000;

export const meetingLimits = {
  title: 80,
  minDurationMin: 15,
  maxDurationMin: 240,
  defaultDurationMin: 60,
  occurrences: 52,
  invitees: 10_000,
  videoSeats: 16,
  seats: 50,
  opensEarlyMs: 10 * MINUTE,
  overrunMs: 30 * MINUTE,
  endWarningMs: 5 * MINUTE,
  /** How far back a start may lie: a form takes a while to fill in, and devices' clocks are a little off. */
  lateStartMs: 5 * MINUTE,
  seatHoldMs: 30_000,
  shareHoldMs: 5000,
} as const;

interface Timed {
  startAt: string | Date;
  durationMin: number;
}

interface Stated extends Timed {
  state: string;
}

export const startOf = (meeting: Timed): number => new Date(meeting.startAt).getTime();
export const opensAt = (meeting: Timed): number => startOf(meeting) - meetingLimits.opensEarlyMs;
export const plannedEndOf = (meeting: Timed): number => startOf(meeting) + meeting.durationMin * MINUTE;
export const forcedEndOf = (meeting: Timed): number => plannedEndOf(meeting) + meetingLimits.overrunMs;

export type JoinWindow = "early" | "open" | "ended" | "cancelled";

/** `now` is the server's clock. */
export function joinWindow(meeting: Stated, now: number): JoinWindow {
  if (meeting.state === "cancelled") return "cancelled";
  if (meeting.state === "ended" || now >= forcedEndOf(meeting)) return "ended";
  return now < opensAt(meeting) ? "early" : "open";
}

export const isOver = (meeting: { state: string }): boolean =>
  meeting.state === "ended" || meeting.state === "cancelled";

/** Back-to-back meetings do not clash. */
export const overlaps = (one: Timed, other: Timed): boolean =>
  startOf(one) < plannedEndOf(other) && startOf(other) < plannedEndOf(one);
