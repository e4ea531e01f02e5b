import { pgTable, text } from "drizzle-orm/pg-core";
import { id, moment } from "../db/columns";

export const companies = pgTable("companies", {
  id: id(),
  name: text().notNull(),
  logoKey: text(),
  createdAt: moment().notNull(),
});

export const companyReference = () =>
  text()
    .notNull()
    .references(() => companies.id, { onDelete: "cascade" });
