import type { ClientEventOf } from "@partners/contracts/events";
import type { UnseatReason } from "@partners/contracts/meeting-room";
import { eq } from "drizzle-orm";
import { cards } from "../cards/schema";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import { notFound, Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import type { Link } from "../realtime/link";
import { digest, newId } from "../secrets";
import { lockOwnMeeting, requireSeat } from "./access";
import { changeMeeting, changeMeetingById, tellSeat } from "./change";
import { commandEngine, ownServerId } from "./engine-commands";
import type { MeetingRow } from "./schema";
import { holdSeat, holdShare, seatOf, type SeatState } from "./seating";
import { showAlive } from "./servers";

/** Where a socket's signals go. Null where it only asked for the share. */
type Route = { cardId: string; serverId: string } | null;

const socketState = (): { routes: WeakMap<Link, Map<string, Route>>; closing: Set<Promise<unknown>> } => ({
  routes: new WeakMap(),
  closing: new Set(),
});

function routesOf(parts: Parts, link: Link): Map<string, Route> {
  const { routes } = parts.once(socketState);
  const own = routes.get(link) ?? new Map<string, Route>();
  routes.set(link, own);
  return own;
}

function whyUnseated({ state }: MeetingRow, seat: SeatState | undefined): UnseatReason {
  if (state === "ended" || state === "cancelled") return state;
  return seat ? "moved" : "timed_out";
}

function giveSeatTo(work: Work, link: Link, draft: MeetingRow, seat: SeatState): void {
  if (seat.linkId !== link.id) tellSeat(work, seat, { type: "meeting.unseated", meetingId: draft.id, reason: "moved" });
  const isNewCall = seat.opening !== null && seat.opening.tokenHash !== seat.tokenHash;
  if (isNewCall) holdSeat(draft, seat, work.now.getTime());
  if (draft.share?.cardId === seat.cardId) draft.share = isNewCall ? null : { ...draft.share, linkId: link.id };
  seat.linkId = link.id;
  seat.opening = { id: newId(), tokenHash: seat.tokenHash };
}

export async function openMedia(
  parts: Parts,
  link: Link,
  { meetingId, roomToken }: ClientEventOf<"media.open">,
): Promise<void> {
  const turnAway = (reason: UnseatReason): void => link.send({ type: "meeting.unseated", meetingId, reason });
  try {
    await transact(parts, async (work) => {
      const { meeting, card } = await lockOwnMeeting(work, link.userId, meetingId);
      const serverId = meeting.serverId ?? ownServerId(work);
      if (!meeting.serverId) await showAlive(work);
      await changeMeeting(work, meeting, (draft) => {
        const seat = seatOf(draft, card.id);
        if (seat?.tokenHash !== digest(roomToken)) return turnAway(whyUnseated(draft, seat));
        giveSeatTo(work, link, draft, seat);
        draft.serverId = serverId;
        routesOf(parts, link).set(meetingId, { cardId: card.id, serverId });
      });
    });
  } catch (error) {
    if (error instanceof Refusal) turnAway("removed");
    throw error;
  }
}

export function relaySignal(parts: Parts, link: Link, { meetingId, signal }: ClientEventOf<"media.signal">): void {
  const route = routesOf(parts, link).get(meetingId);
  if (!route) throw notFound("Call");
  commandEngine(parts, route.serverId, { kind: "signal", meetingId, cardId: route.cardId, linkId: link.id, signal });
}

export function requestShare(parts: Parts, link: Link, { meetingId }: ClientEventOf<"share.request">): Promise<void> {
  return transact(parts, async (work) => {
    const { meeting, card } = await lockOwnMeeting(work, link.userId, meetingId);
    const { share } = await changeMeeting(work, meeting, (draft) => {
      requireSeat(draft, card.id);
      if (!draft.share || draft.share.cardId === card.id)
        draft.share = { cardId: card.id, linkId: link.id, heldUntil: null };
    });
    if (share && share.cardId !== card.id) {
      const sharer = only(await work.db.select().from(cards).where(eq(cards.id, share.cardId)));
      return link.send({ type: "share.refused", meetingId, cardId: sharer.id, sharerName: sharer.displayName });
    }
    const routes = routesOf(parts, link);
    routes.set(meetingId, routes.get(meetingId) ?? null);
    if (meeting.share?.cardId === card.id) link.send({ type: "share.granted", meetingId, cardId: card.id });
  });
}

export function stopShare(parts: Parts, link: Link, { meetingId }: ClientEventOf<"share.stop">): Promise<void> {
  return transact(parts, async (work) => {
    const { meeting, card } = await lockOwnMeeting(work, link.userId, meetingId);
    await changeMeeting(work, meeting, (draft) => {
      if (draft.share?.cardId === card.id) draft.share = null;
    });
  });
}

/** Whatever a closed socket had is held for its return. */
export function holdForSocket(parts: Parts, link: Link): Promise<void> {
  const { routes, closing } = parts.once(socketState);
  const holding = link.inOrder(async () => {
    for (const meetingId of routes.get(link)?.keys() ?? []) {
      await changeMeetingById(parts, meetingId, (draft, work) => {
        if (draft.share?.linkId === link.id) holdShare(draft.share, work.now.getTime());
        const seat = draft.seats.find(({ linkId }) => linkId === link.id);
        if (!seat) return;
        seat.linkId = null;
        holdSeat(draft, seat, work.now.getTime());
      });
    }
  });
  closing.add(holding);
  return holding.finally(() => closing.delete(holding));
}

export const socketsClosed = (parts: Parts): Promise<unknown> => Promise.allSettled(parts.once(socketState).closing);
