import { index, integer, pgTable, text } from "drizzle-orm/pg-core";
import { moment } from "../db/columns";

export const rateCounts = pgTable(
  "rate_counts",
  {
    /** A digest, since keys are addresses of people and machines. */
    key: text().primaryKey(),
    spent: integer().notNull(),
    resetsAt: moment().notNull(),
  },
  (table) => [index().on(table.resetsAt)],
);
