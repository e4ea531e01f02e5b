import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex } from "drizzle-orm/pg-core";
import { cardReference } from "../cards/schema";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";
import { teams } from "../teams/schema";

export const channels = pgTable("channels", {
  id: id(),
  companyId: companyReference(),
  teamId: text()
    .unique("channels_one_per_team")
    .references(() => teams.id, { onDelete: "cascade" }),
  /** The two cards of a direct chat, sorted. It outlives either. */
  pair: text().array().unique("channels_one_per_pair"),
  lastSeq: integer().notNull().default(0),
  lastActivityAt: moment().notNull(),
});

const channelReference = () =>
  text()
    .notNull()
    .references(() => channels.id, { onDelete: "cascade" });

/** Who may read a channel. The card's owner is repeated here, so that checking and addressing a message need no join. */
export const channelMembers = pgTable(
  "channel_members",
  {
    channelId: channelReference(),
    userId: text().notNull(),
    cardId: cardReference(),
    /** The last message from before they joined: not unread, and not read either. */
    startSeq: integer().notNull().default(0),
    readSeq: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.channelId, table.userId] }),
    index().on(table.cardId, table.channelId),
    index("read_marks")
      .on(table.channelId, table.readSeq, table.cardId)
      .where(sql`${table.readSeq} > 0`),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: text().primaryKey(),
    channelId: channelReference(),
    seq: integer().notNull(),
    senderCardId: text().notNull(),
    clientId: text().notNull(),
    text: text(),
    attachmentIds: text().array(),
    deleted: boolean().notNull().default(false),
    sentAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex("messages_in_order").on(table.channelId, table.seq),
    index("messages_by_sender").on(table.senderCardId, table.channelId, table.seq),
    index("messages_deleted")
      .on(table.channelId, table.seq)
      .where(sql`${table.deleted}`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
