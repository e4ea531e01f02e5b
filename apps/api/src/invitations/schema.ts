import { boolean, pgTable, text } from "drizzle-orm/pg-core";
import { companyReference } from "../companies/schema";
import { id } from "../db/columns";

export const invitations = pgTable("invitations", {
  id: id(),
  companyId: companyReference(),
  code: text().notNull().unique(),
  teamIds: text().array().notNull(),
  staff: boolean().notNull().default(false),
  acceptedBy: text(),
  admitted: boolean().notNull().default(false),
});
