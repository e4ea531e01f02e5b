import { boolean, index, integer, pgTable, primaryKey, text, unique } from "drizzle-orm/pg-core";
import { cardReference } from "../cards/schema";
import { id, moment } from "../db/columns";
import { teamReference } from "../teams/schema";

const post = () => ({
  id: id(),
  companyId: text().notNull(),
  authorCardId: text().notNull(),
  clientId: text(),
  body: text().notNull(),
  seq: integer().notNull(),
  createdAt: moment().notNull(),
  editedAt: moment(),
  deleted: boolean().notNull().default(false),
});

export const topics = pgTable(
  "topics",
  {
    ...post(),
    teamId: teamReference(),
    title: text().notNull(),
    replyCount: integer().notNull().default(0),
    lastActivityAt: moment().notNull(),
  },
  (table) => [
    // The last two let unread topics be counted from the index alone.
    index("topics_by_activity").on(table.teamId, table.lastActivityAt, table.id, table.seq, table.deleted),
    unique("topics_once").on(table.teamId, table.authorCardId, table.clientId),
  ],
);

const topicReference = () =>
  text()
    .notNull()
    .references(() => topics.id, { onDelete: "cascade" });

export const replies = pgTable("replies", { ...post(), topicId: topicReference(), parentReplyId: text() }, (table) => [
  unique("replies_in_order").on(table.topicId, table.seq),
  unique("replies_once").on(table.topicId, table.authorCardId, table.clientId),
]);

export const topicReads = pgTable(
  "topic_reads",
  { cardId: cardReference(), topicId: topicReference(), seq: integer().notNull() },
  (table) => [primaryKey({ columns: [table.cardId, table.topicId] }), index().on(table.topicId)],
);

export type TopicRow = typeof topics.$inferSelect;
export type ReplyRow = typeof replies.$inferSelect;
