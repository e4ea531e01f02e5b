import { bigint, index, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";

/** Append-only: a trigger refuses every other statement. */
export const auditEntries = pgTable(
  "audit_entries",
  {
    id: id(),
    /** Counts across companies, so it stays out of answers and cursors. */
    position: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    companyId: companyReference(),
    at: moment().notNull(),
    actor: text().notNull(),
    action: text().notNull(),
    subjectId: text().notNull(),
    details: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  (table) => [
    index().on(table.companyId, table.position),
    index().on(table.companyId, table.at, table.position),
    index().on(table.companyId, table.action, table.position),
    index().on(table.subjectId),
  ],
);
