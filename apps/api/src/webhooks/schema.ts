import { index, pgTable, text } from "drizzle-orm/pg-core";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";

export const webhooks = pgTable(
  "webhooks",
  {
    id: id(),
    companyId: companyReference(),
    url: text().notNull(),
    events: text().array().notNull(),
    secret: text().notNull(),
    createdAt: moment().notNull(),
    lastAttemptAt: moment(),
    lastError: text(),
  },
  (table) => [index().on(table.companyId)],
);
