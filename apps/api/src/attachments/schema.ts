import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";
import { teams } from "../teams/schema";

export const attachments = pgTable(
  "attachments",
  {
    id: id(),
    companyId: companyReference(),
    uploadedBy: text().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    /** Set once the bytes are durable. */
    storageKey: text(),
    thumbnail: jsonb().$type<{ width: number; height: number }>(),
    /** The message, topic or reply that carries it. Its readers are then a team, or the two cards of a direct chat. */
    carrierId: text(),
    position: integer(),
    teamId: text().references(() => teams.id),
    cardIds: text().array(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.carrierId),
    index().on(table.teamId),
    index("attachments_unused")
      .on(table.createdAt)
      .where(sql`${table.carrierId} is null`),
  ],
);

export type AttachmentRow = typeof attachments.$inferSelect;

export const thumbnailKey = (storageKey: string): string => `${storageKey}.webp`;
