import { index, pgTable, text } from "drizzle-orm/pg-core";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";

export const companyKeys = pgTable(
  "company_keys",
  { id: id(), companyId: companyReference(), hash: text().notNull().unique(), createdAt: moment().notNull() },
  (table) => [index().on(table.companyId)],
);
