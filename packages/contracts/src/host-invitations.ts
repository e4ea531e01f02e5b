import * as z from "zod";
import { Id, PageQuery, Timestamp, TimestampInput } from "./common";
import { CardIds, PartyKind } from "./hosts";
import { InvitationOffer } from "./invitations";
import { EmailAddress, freeText, line, requiredLine } from "./text";

export const invitationLimits = { teams: 100, importRows: 50_000, importBytes: 20 * 1024 * 1024 } as const;

export const InviteeName = line("The name", 120);
export const InvitationNote = freeText("The note", 1000);

export const ExpiryInput = z.object({ expiresAt: TimestampInput.optional().describe("By default, in 14 days") });

const Terms = ExpiryInput.extend({
  inviterName: requiredLine("The inviter's name", 80),
  note: InvitationNote.nullish(),
  partyKind: PartyKind.nullish().describe("Your own label. It grants nothing, and the person never sees it"),
  staff: z.boolean().default(false).describe("Makes a member with the company's badge"),
  recipientOnly: z.boolean().default(false).describe("Only an account that has verified the address may accept"),
  accessEndsAt: TimestampInput.nullish().describe("The membership ends by itself at this time"),
  sendMail: z.boolean().default(true).describe("false: you pass the link on yourself"),
});

export const InvitationInput = Terms.extend({
  teamIds: z
    .array(Id, "Give the teams as a list of ids")
    .min(1, "Give at least one team")
    .max(invitationLimits.teams, `Give at most ${invitationLimits.teams} teams`),
  email: EmailAddress.nullish(),
  name: InviteeName.nullish(),
  cardId: Id.nullish().describe("Offers more teams to this member, and admits nobody else"),
})
  .refine((input) => !input.recipientOnly || input.email || input.cardId, {
    path: ["email"],
    error: "recipientOnly needs an e-mail address",
  })
  .refine((input) => !(input.email && input.cardId), {
    path: ["cardId"],
    error: "Give an address or a card, not both",
  });
export type InvitationInput = z.infer<typeof InvitationInput>;

export const HostInvitation = InvitationOffer.extend({
  link: z.string(),
  reason: z.literal("withdrawn").nullable(),
  email: z.string().nullable(),
  name: z.string().nullable(),
  cardId: Id.nullable(),
  partyKind: PartyKind.nullable(),
  createdAt: Timestamp,
  answeredAt: Timestamp.nullable(),
  memberCardId: Id.nullable().describe("The card of whoever accepted, once they have saved one"),
  mailStatus: z
    .enum(["none", "queued", "sent", "not-sent", "failed"])
    .describe("`sent`: the SMTP server took it. `not-sent`: the operator has set no SMTP server"),
  mailError: z.string().nullable(),
});
export type HostInvitation = z.infer<typeof HostInvitation>;

export const INVITATION_FILTERS = ["pending", "accepted", "declined", "expired", "withdrawn", "renewal-asked"] as const;

export const HostInvitationQuery = PageQuery.extend({
  status: z.enum(INVITATION_FILTERS, `status must be one of: ${INVITATION_FILTERS.join(", ")}`).optional(),
  teamId: Id.optional(),
  partyKind: PartyKind.optional(),
  q: line("The search", 254).optional().describe("A code, or part of a name or address"),
});
export type HostInvitationQuery = z.infer<typeof HostInvitationQuery>;

/** Loose on purpose: a bad value is reported with its row, beside all the others. */
const ListRow = z.object({
  row: z.int().optional().describe("Its number in your file, for messages"),
  email: z.string(),
  name: z.string().optional(),
  teams: z.array(z.string()).describe("Team names"),
  partyKind: z.string().optional(),
  note: z.string().optional(),
});
export type ListRow = z.infer<typeof ListRow>;

export const ImportInput = Terms.extend({
  rows: z
    .array(ListRow)
    .min(1, "The list has no rows")
    .max(invitationLimits.importRows, `A list can have at most ${invitationLimits.importRows} rows`),
  dryRun: z.boolean().default(false),
  createTeams: z.boolean().default(false),
  staffCardIds: CardIds.max(50, "Give at most 50 staff").default([]).describe("Staff to add to each team of the list"),
  again: z.boolean().default(false).describe("Also invite those who declined, were withdrawn, left or were removed"),
});
export type ImportInput = z.infer<typeof ImportInput>;

export const ImportedRow = z.object({
  row: z.number(),
  email: z.string(),
  name: z.string().nullable(),
  teams: z.array(z.string()),
  partyKind: PartyKind.nullable(),
  outcome: z
    .enum(["invited", "would-invite", "already-invited", "duplicate", "error"])
    .describe("While any row is an `error`, nothing is created and the good rows are `would-invite`"),
  message: z.string().optional(),
  errors: z.record(z.string(), z.string()).optional().describe("By column"),
  invitationId: Id.optional(),
  code: z.string().optional(),
  link: z.string().optional(),
});
export type ImportedRow = z.infer<typeof ImportedRow>;

export const ImportReport = z.object({ rows: z.array(ImportedRow), newTeams: z.array(z.string()) });
export type ImportReport = z.infer<typeof ImportReport>;
