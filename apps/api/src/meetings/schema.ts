import type { Answer, MeetingState } from "@partners/contracts/meetings";
import { sql } from "drizzle-orm";
import { bigint, index, integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { cardReference } from "../cards/schema";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";
import { teamReference } from "../teams/schema";
import type { SeatState, ShareState } from "./seating";

/** The room is part of its meeting's row, so that one row lock settles every race for seats, share and board. */
export const meetings = pgTable(
  "meetings",
  {
    id: id(),
    companyId: companyReference(),
    teamId: teamReference(),
    hostCardId: text().notNull(),
    seriesId: text(),
    title: text().notNull(),
    startAt: moment().notNull(),
    durationMin: integer().notNull(),
    timeZone: text().notNull(),
    state: text().$type<MeetingState>().notNull(),
    /** The SEQUENCE of its calendar entry. */
    edition: integer().notNull().default(0),
    revision: integer().notNull().default(0),
    seats: jsonb().$type<SeatState[]>().notNull().default([]),
    share: jsonb().$type<ShareState>(),
    /** The server whose media engine carries the room. */
    serverId: text(),
    /** When the clock next changes something. Null once the meeting is over. */
    dueAt: moment(),
    boardEpoch: integer().notNull().default(0),
    /** Since the last clear. */
    strokeCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.teamId),
    index().on(table.seriesId),
    index()
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    index()
      .on(table.serverId)
      .where(sql`${table.serverId} is not null`),
    index("meetings_live")
      .on(table.companyId)
      .where(sql`${table.state} = 'live'`),
  ],
);
export type MeetingRow = typeof meetings.$inferSelect;

export const meetingReference = () =>
  text()
    .notNull()
    .references(() => meetings.id, { onDelete: "cascade" });

/** The host and the invitees: all for whom the meeting exists. */
export const attendees = pgTable(
  "attendees",
  {
    meetingId: meetingReference(),
    cardId: cardReference(),
    answer: text().$type<Answer>(),
    /** The meeting's place in lists, copied here so that one index serves a card's page. */
    place: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.meetingId, table.cardId] }),
    index().on(table.cardId, table.place, table.meetingId),
  ],
);

/** A server that carries rooms shows here, by the database's clock, that it is alive. */
export const roomServers = pgTable("room_servers", { id: text().primaryKey(), seenAt: moment().notNull() });
