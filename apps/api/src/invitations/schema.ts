import type { HostInvitation } from "@partners/contracts/host-invitations";
import type { PartyKind } from "@partners/contracts/hosts";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, primaryKey, text, uniqueIndex } from "drizzle-orm/pg-core";
import { users } from "../accounts/schema";
import { companyReference } from "../companies/schema";
import { id, moment } from "../db/columns";
import { searchFormOf, searchIndex } from "../db/search";

export const invitations = pgTable(
  "invitations",
  {
    id: id(),
    companyId: companyReference(),
    code: text().notNull().unique(),
    /** Expiry is no state: it is read off the clock. */
    state: text().$type<"pending" | "accepted" | "declined" | "withdrawn">().notNull().default("pending"),
    teamIds: text().array().notNull(),
    inviterName: text().notNull(),
    note: text(),
    email: text(),
    name: text(),
    cardId: text(),
    partyKind: text().$type<PartyKind>(),
    staff: boolean().notNull(),
    recipientOnly: boolean().notNull(),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
    accessEndsAt: moment(),
    answeredAt: moment(),
    acceptedBy: text().references(() => users.id, { onDelete: "set null" }),
    /** Set when the teams were granted, and kept after the card is gone: an invitation grants once. */
    memberCardId: text(),
    renewalAskedAt: moment(),
    sendMail: boolean().notNull(),
    mailStatus: text().$type<HostInvitation["mailStatus"]>().notNull(),
    mailError: text(),
    remindAt: moment(),
    idempotencyKey: text(),
    requestDigest: text(),
    searchText: searchFormOf("email", "name"),
  },
  (table) => [
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.companyId, table.state, table.createdAt, table.id),
    index("invitations_by_kind")
      .on(table.companyId, table.partyKind, table.createdAt, table.id)
      .where(sql`${table.partyKind} is not null`),
    index("invitations_to_renew")
      .on(table.companyId, table.createdAt, table.id)
      .where(sql`${table.renewalAskedAt} is not null`),
    index("invitations_by_expiry")
      .on(table.companyId, table.expiresAt)
      .where(sql`${table.state} = 'pending'`),
    index("invitations_by_team").using("gin", table.teamIds),
    searchIndex("invitations_by_text", table.searchText),
    index().on(table.email),
    index()
      .on(table.cardId)
      .where(sql`${table.cardId} is not null`),
    index()
      .on(table.acceptedBy)
      .where(sql`${table.acceptedBy} is not null`),
    index()
      .on(table.memberCardId)
      .where(sql`${table.memberCardId} is not null`),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    uniqueIndex()
      .on(table.companyId, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;

/** Codes that a person has entered. They hold the code and not the invitation, so that a reissue voids them. */
export const redemptions = pgTable(
  "redemptions",
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    code: text().notNull(),
    /** The person hid the invitation while it had this expiry. Extending it brings it back. */
    hiddenExpiry: moment(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] }), index().on(table.code)],
);
