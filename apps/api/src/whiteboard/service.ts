import { Seq, type Page, type PageQuery } from "@partners/contracts/common";
import type { ClientEventOf, ServerEventOf } from "@partners/contracts/events";
import { board, type Stroke, type StrokeInput } from "@partners/contracts/whiteboard";
import { and, eq, gt, sql } from "drizzle-orm";
import * as z from "zod";
import { transact, type Work } from "../db/work";
import { readCursor, toPage } from "../http/paging";
import { conflict, found, Refusal } from "../http/refusal";
import { lockOwnMeeting, ownMeeting, peopleInRoom, requireHost, requireSeat } from "../meetings/access";
import { changeMeeting } from "../meetings/change";
import { meetings } from "../meetings/schema";
import type { Parts } from "../parts";
import type { Link } from "../realtime/link";
import { strokes } from "./schema";

type Outcome = ServerEventOf<"whiteboard.settled">["outcome"];
type StrokeRow = typeof strokes.$inferSelect;

const SeqCursor = z.tuple([z.int32(), Seq]);

const strokeView = ({ meetingId, authorCardId, seq, epoch, createdAt }: StrokeRow, ink: StrokeInput): Stroke => ({
  ...ink,
  meetingId,
  authorCardId,
  seq,
  epoch,
  createdAt: createdAt.toISOString(),
});

export async function listStrokes(
  parts: Parts,
  userId: string,
  meetingId: string,
  query: PageQuery,
): Promise<Page<Stroke>> {
  const { meeting } = await ownMeeting(parts, userId, meetingId);
  const [epoch, seq = 0] = readCursor(query.cursor, SeqCursor) ?? [];
  const after = epoch === meeting.boardEpoch ? seq : 0;
  const rows = await parts.db
    .select()
    .from(strokes)
    .where(and(eq(strokes.meetingId, meetingId), eq(strokes.epoch, meeting.boardEpoch), gt(strokes.seq, after)))
    .orderBy(strokes.seq)
    .limit(query.limit + 1);
  const inked = rows.flatMap((row) => (row.ink ? [strokeView(row, row.ink)] : []));
  return toPage(
    inked,
    query.limit,
    (stroke) => [stroke.epoch, stroke.seq],
    (stroke) => stroke,
  );
}

async function store(
  work: Work,
  userId: string,
  { meetingId, stroke, epoch }: ClientEventOf<"whiteboard.stroke">,
): Promise<Outcome> {
  const { meeting, card } = await lockOwnMeeting(work, userId, meetingId);
  requireSeat(meeting, card.id);
  if (epoch !== undefined && epoch < meeting.boardEpoch) return "cleared";
  const seq = meeting.strokeCount + 1;
  const row = {
    meetingId,
    id: stroke.id,
    authorCardId: card.id,
    epoch: meeting.boardEpoch,
    seq,
    ink: stroke,
    createdAt: work.now,
  };
  const inserted = await work.db.insert(strokes).values(row).onConflictDoNothing().returning({ id: strokes.id });
  if (inserted.length === 0) {
    const same = and(
      eq(strokes.meetingId, meetingId),
      eq(strokes.id, stroke.id),
      eq(strokes.epoch, meeting.boardEpoch),
    );
    return (await work.db.$count(strokes, same)) > 0 ? "stored" : "cleared";
  }
  if (seq > board.maxStrokes) throw conflict("board_full", "The whiteboard is full. The host can clear it");
  // Invitees hear of the first stroke, which gives the meeting a board.
  if (seq === 1) await changeMeeting(work, meeting, (draft) => void (draft.strokeCount = seq), { details: true });
  else await work.db.update(meetings).set({ strokeCount: seq }).where(eq(meetings.id, meetingId));
  work.publish(peopleInRoom(meeting), { type: "stroke", meetingId, stroke: strokeView(row, stroke) });
  return "stored";
}

export async function addStroke(parts: Parts, link: Link, event: ClientEventOf<"whiteboard.stroke">): Promise<void> {
  const answer = (outcome: Outcome): void =>
    link.send({ type: "whiteboard.settled", meetingId: event.meetingId, strokeId: event.stroke.id, outcome });
  try {
    answer(await transact(parts, (work) => store(work, link.userId, event)));
  } catch (error) {
    if (error instanceof Refusal) answer("refused");
    throw error;
  }
}

const roomQuery = ({ db }: Parts) =>
  db
    .select({ seats: meetings.seats, boardEpoch: meetings.boardEpoch })
    .from(meetings)
    .where(eq(meetings.id, sql.placeholder("meetingId")))
    .prepare("whiteboard_room");

export async function relayDrawing(
  parts: Parts,
  link: Link,
  { epoch, ...drawing }: ClientEventOf<"whiteboard.drawing">,
): Promise<void> {
  const [room] = await parts.once(roomQuery).execute({ meetingId: drawing.meetingId });
  const { cardId } = found(
    room?.seats.find((seat) => seat.userId === link.userId),
    "Call",
  );
  if (!room || (epoch !== undefined && epoch < room.boardEpoch)) return;
  const others = peopleInRoom(room).filter((userId) => userId !== link.userId);
  parts.hub.publish(others, { ...drawing, cardId });
}

export function clearBoard(parts: Parts, link: Link, { meetingId }: ClientEventOf<"whiteboard.clear">): Promise<void> {
  return transact(parts, async (work) => {
    const attendance = await lockOwnMeeting(work, link.userId, meetingId);
    const { meeting, card } = attendance;
    requireHost(attendance, "clear the whiteboard");
    requireSeat(meeting, card.id);
    await work.db
      .update(strokes)
      .set({ ink: null })
      .where(and(eq(strokes.meetingId, meetingId), eq(strokes.epoch, meeting.boardEpoch)));
    const boardEpoch = meeting.boardEpoch + 1;
    work.publish(peopleInRoom(meeting), { type: "whiteboard.cleared", meetingId, epoch: boardEpoch });
    await changeMeeting(work, meeting, (draft) => Object.assign(draft, { boardEpoch, strokeCount: 0 }), {
      details: true,
    });
  });
}
