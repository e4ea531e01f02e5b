import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, unique } from "drizzle-orm/pg-core";
import { users } from "../accounts/schema";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";
import { searchFormOf, searchIndex } from "../db/search";

/** A card is the membership. Leaving deletes it, and with it all that references it. */
export const cards = pgTable(
  "cards",
  {
    id: id(),
    companyId: companyReference(),
    userId: text()
      .notNull()
      .references(() => users.id),
    displayName: text().notNull(),
    title: text(),
    email: text(),
    phone: text(),
    photoKey: text(),
    staff: boolean().notNull().default(false),
    partyKind: text(),
    accessEndsAt: moment(),
    muted: boolean().notNull().default(false),
    meetingMail: boolean().notNull().default(true),
    joinedAt: moment().notNull(),
    updatedAt: moment().notNull(),
    sortName: searchFormOf("display_name"),
    searchText: searchFormOf("display_name", "title", "email"),
  },
  (table) => [
    unique("cards_one_per_company").on(table.userId, table.companyId),
    index("cards_in_order").on(table.companyId, table.sortName, table.id),
    searchIndex("cards_by_text", table.searchText),
    index("cards_by_kind")
      .on(table.companyId, table.partyKind, table.sortName, table.id)
      .where(sql`${table.partyKind} is not null`),
    index()
      .on(table.accessEndsAt)
      .where(sql`${table.accessEndsAt} is not null`),
  ],
);

/** For what ends with the membership. What a person wrote outlives it, and keeps a plain card id instead. */
export const cardReference = () =>
  text()
    .notNull()
    .references(() => cards.id, { onDelete: "cascade" });

export type CardRow = typeof cards.$inferSelect;
