import type { StrokeInput } from "@partners/contracts/whiteboard";
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { moment } from "../db/columns";
import { meetingReference } from "../meetings/schema";

export const strokes = pgTable(
  "strokes",
  {
    meetingId: meetingReference(),
    id: uuid().notNull(),
    authorCardId: text().notNull(),
    epoch: integer().notNull(),
    seq: integer().notNull(),
    /** A clear erases it and keeps the row, by which a replay is known. */
    ink: jsonb().$type<StrokeInput>(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.meetingId, table.id] }),
    index().on(table.meetingId, table.epoch, table.seq),
  ],
);
