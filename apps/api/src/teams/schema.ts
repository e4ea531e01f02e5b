import { sql } from "drizzle-orm";
import { index, pgTable, primaryKey, text, uniqueIndex } from "drizzle-orm/pg-core";
import { cardReference } from "../cards/schema";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";

export const teams = pgTable(
  "teams",
  {
    id: id(),
    companyId: companyReference(),
    name: text().notNull(),
    createdAt: moment().notNull(),
    /** Changes whenever the members do. */
    rosterStamp: text().notNull().default(""),
  },
  (table) => [uniqueIndex("teams_by_name").on(table.companyId, sql`lower(${table.name})`)],
);

export const teamReference = () =>
  text()
    .notNull()
    .references(() => teams.id, { onDelete: "cascade" });

export const teamMembers = pgTable(
  "team_members",
  { teamId: teamReference(), cardId: cardReference(), joinedAt: moment().notNull() },
  (table) => [primaryKey({ columns: [table.teamId, table.cardId] }), index().on(table.cardId, table.teamId)],
);

export type TeamRow = typeof teams.$inferSelect;
