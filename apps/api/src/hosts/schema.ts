import { index, pgTable, text } from "drizzle-orm/pg-core";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";

export const companyKeys = pgTable(
  "company_keys",
  {
    id: id(),
    companyId: companyReference(),
    name: text().notNull(),
    hash: text().notNull().unique(),
    endsWith: text().notNull(),
    createdAt: moment().notNull(),
    lastUsedAt: moment(),
  },
  (table) => [index().on(table.companyId)],
);
