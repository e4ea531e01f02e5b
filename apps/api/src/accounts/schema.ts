import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { id, moment } from "../db/columns";
import { newId } from "../secrets";

export const users = pgTable("users", {
  id: id(),
  authUid: text().notNull().$defaultFn(newId),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: moment().notNull(),
});

const owner = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

/** Addresses that the person has shown to be theirs. */
export const verifiedEmails = pgTable(
  "verified_emails",
  { userId: owner(), email: text().notNull(), verifiedAt: moment().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.email] }), index().on(table.email)],
);

export const sessions = pgTable(
  "sessions",
  { id: id(), userId: owner(), deviceName: text(), createdAt: moment().notNull(), refreshedAt: moment().notNull() },
  (table) => [index().on(table.userId), index().on(table.refreshedAt)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    parentHash: text(),
  },
  (table) => [index().on(table.sessionId)],
);

/** Links that were mailed, or handed to the operator. Each is good once. */
export const accountLinks = pgTable(
  "account_links",
  {
    hash: text().primaryKey(),
    userId: owner(),
    purpose: text({ enum: ["verify", "reset"] }).notNull(),
    email: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
