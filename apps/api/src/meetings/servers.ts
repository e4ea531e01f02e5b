import { and, eq, isNotNull, ne, sql, type SQL } from "drizzle-orm";
import type { Parts } from "../parts";
import { changeMeetingById, tellSeat } from "./change";
import { ownServerId } from "./engine-commands";
import { meetings, roomServers } from "./schema";
import { holdSeat } from "./seating";

const hasFallenSilent = sql`not exists (
  select from ${roomServers} server
  where server.id = meetings.server_id and server.seen_at > clock_timestamp() - interval '5 seconds')`;

export async function showAlive(parts: Parts): Promise<void> {
  const seenAt = sql`clock_timestamp()`;
  await parts.db
    .insert(roomServers)
    .values({ id: ownServerId(parts), seenAt })
    .onConflictDoUpdate({ target: roomServers.id, set: { seenAt } });
}

export async function showGone(parts: Parts): Promise<void> {
  await parts.db.delete(roomServers).where(eq(roomServers.id, ownServerId(parts)));
}

/** Their people are asked to present their tokens again. The first server to get one takes the room. */
async function releaseRooms(parts: Parts, matching: SQL | undefined): Promise<void> {
  const lost = await parts.db.select({ id: meetings.id, serverId: meetings.serverId }).from(meetings).where(matching);
  for (const { id, serverId } of lost) {
    await changeMeetingById(parts, id, (draft, work) => {
      if (draft.serverId !== serverId) return;
      for (const seat of draft.seats) {
        seat.opening = null;
        holdSeat(draft, seat, work.now.getTime());
        tellSeat(work, seat, { type: "media.reopen", meetingId: id });
      }
    });
  }
}

export const releaseOrphanedRooms = (parts: Parts): Promise<void> =>
  releaseRooms(parts, and(isNotNull(meetings.serverId), ne(meetings.serverId, ownServerId(parts)), hasFallenSilent));

/** The time that a server was down counts against nobody's hold. */
export async function resumeRooms(parts: Parts, holdUntil: number): Promise<void> {
  const renewed = sql`(
    select jsonb_agg(
      case when seat->>'heldUntil' is null then seat else seat || jsonb_build_object('heldUntil', ${holdUntil}::bigint) end
      order by place)
    from jsonb_array_elements(${meetings.seats}) with ordinality as room(seat, place))`;
  await parts.db
    .update(meetings)
    .set({ seats: renewed })
    .where(and(isNotNull(meetings.dueAt), sql`${meetings.seats} <> '[]'`));
  await releaseRooms(parts, eq(meetings.serverId, ownServerId(parts)));
  await releaseOrphanedRooms(parts);
}
