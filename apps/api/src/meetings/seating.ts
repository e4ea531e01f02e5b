import { forcedEndOf, isOver, joinWindow, meetingLimits, startOf } from "@partners/contracts/meeting-rules";
import type { MeetingState } from "@partners/contracts/meetings";
import { conflict, type Refusal } from "../http/refusal";

export interface SeatState {
  cardId: string;
  userId: string;
  video: boolean;
  tokenHash: string;
  /** Null while media flows. */
  heldUntil: number | null;
  /** The socket that has the call. */
  linkId: string | null;
  /** The latest presenting of a room token. The media engine has a peer for the seat while there is one. */
  opening: { id: string; tokenHash: string } | null;
}

export interface ShareState {
  cardId: string;
  linkId: string;
  heldUntil: number | null;
}

/** What the rules of a room read and change. They change it in place, and touch nothing else. */
export interface Seating {
  state: MeetingState;
  hostCardId: string;
  startAt: Date;
  durationMin: number;
  seats: SeatState[];
  share: ShareState | null;
}

export interface Caps {
  seats: number;
  videoSeats: number;
}

export const seatOf = (room: Pick<Seating, "seats">, cardId: string): SeatState | undefined =>
  room.seats.find((seat) => seat.cardId === cardId);

export const hasLapsed = ({ heldUntil }: { heldUntil: number | null }, now: number): boolean =>
  heldUntil !== null && heldUntil <= now;

const hasFreeVideo = (room: Seating, caps: Caps): boolean =>
  room.seats.filter((seat) => seat.video).length < caps.videoSeats;

export const overRefusal = (state: string): Refusal =>
  state === "cancelled"
    ? conflict("meeting_cancelled", "This meeting was cancelled")
    : conflict("meeting_ended", "This meeting has ended");

/** Someone who has a seat keeps it, and its hold, under the new token. */
export function takeSeat(
  room: Seating,
  person: Pick<SeatState, "cardId" | "userId" | "tokenHash">,
  now: number,
  caps: Caps,
): SeatState {
  const window = joinWindow(room, now);
  if (window === "early") throw conflict("too_early", "The room opens 10 minutes before the start");
  if (window !== "open") throw overRefusal(window);
  const own = seatOf(room, person.cardId);
  if (own) return Object.assign(own, person);
  if (room.seats.length >= caps.seats)
    throw conflict("room_full", `This meeting is full: it holds ${caps.seats} people`);
  const heldUntil = now + meetingLimits.seatHoldMs;
  const seat = { ...person, video: hasFreeVideo(room, caps), heldUntil, linkId: null, opening: null };
  room.seats.push(seat);
  return seat;
}

export function freeSeats(room: Seating, leaving: (seat: SeatState) => boolean): void {
  const staying = room.seats.filter((seat) => !leaving(seat));
  if (room.state === "live" && room.seats.length > 0 && staying.length === 0) room.state = "ended";
  room.seats = staying;
}

export function holdShare(share: ShareState, now: number): void {
  share.heldUntil ??= now + meetingLimits.shareHoldMs;
}

export function holdSeat(room: Seating, seat: SeatState, now: number): void {
  seat.heldUntil ??= now + meetingLimits.seatHoldMs;
  if (room.share?.cardId === seat.cardId) holdShare(room.share, now);
}

export function releaseHold(room: Seating, seat: SeatState): void {
  seat.heldUntil = null;
  if (room.share?.cardId === seat.cardId) room.share.heldUntil = null;
}

/** Applies all that follows from the clock and from who is inside. */
export function settle(room: Seating, now: number, caps: Caps): void {
  if (!isOver(room) && now >= forcedEndOf(room)) room.state = "ended";
  const isOpen = joinWindow(room, now) === "open";
  freeSeats(room, (seat) => !isOpen || hasLapsed(seat, now));
  if (room.share && (hasLapsed(room.share, now) || !seatOf(room, room.share.cardId))) room.share = null;
  for (const seat of room.seats) seat.video ||= hasFreeVideo(room, caps);

  const hostHasCompany = room.seats.length > 1 && seatOf(room, room.hostCardId) !== undefined;
  if (hostHasCompany || (room.seats.length > 0 && now >= startOf(room))) room.state = "live";
}

/** When `settle` will next have something to do. */
export function nextDue(room: Seating): Date | null {
  if (isOver(room)) return null;
  const isAwaited = room.state === "scheduled" && room.seats.length > 0;
  const holds = [...room.seats, room.share].map((held) => held?.heldUntil ?? Infinity);
  return new Date(Math.min(forcedEndOf(room), isAwaited ? startOf(room) : Infinity, ...holds));
}
