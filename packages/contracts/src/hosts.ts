import * as z from "zod";
import { ProfileCard } from "./cards";
import { Id, PageQuery, Timestamp, TimestampInput } from "./common";
import { CompanyProfile } from "./companies";
import { line, requiredLine } from "./text";

export const PARTY_KINDS = [
  "customer",
  "upstream-supplier",
  "downstream-supplier",
  "media",
  "shareholder",
  "project-partner",
] as const;
export const PartyKind = z.enum(PARTY_KINDS, `The kind must be one of: ${PARTY_KINDS.join(", ")}`);
export type PartyKind = z.infer<typeof PartyKind>;

export const NewCompany = z.object({ company: CompanyProfile, apiKey: z.string().describe("Shown only here") });
export type NewCompany = z.infer<typeof NewCompany>;

export const KeyInput = z.object({ name: requiredLine("The key's name", 60) });
export const CompanyKey = z.object({
  id: Id,
  name: z.string(),
  endsWith: z.string(),
  createdAt: Timestamp,
  lastUsedAt: Timestamp.nullable().describe("To the hour"),
});
export type CompanyKey = z.infer<typeof CompanyKey>;
export const NewCompanyKey = CompanyKey.extend({ apiKey: z.string().describe("Shown only here") });
export type NewCompanyKey = z.infer<typeof NewCompanyKey>;

export const CardIds = z.array(Id).max(5000, "Give at most 5000 cards at a time");
export const CardIdsInput = z.object({ cardIds: CardIds.min(1, "Give at least one card") });

export const HostMember = ProfileCard.omit({ userId: true }).extend({
  teamIds: z.array(Id),
  partyKind: PartyKind.nullable(),
  joinedAt: Timestamp,
  accessEndsAt: Timestamp.nullable(),
});
export type HostMember = z.infer<typeof HostMember>;

export const HostMemberQuery = PageQuery.extend({
  teamId: Id.optional(),
  partyKind: PartyKind.optional(),
  q: line("The search", 100).optional().describe("Part of the name, job title or address on the card"),
});
export type HostMemberQuery = z.infer<typeof HostMemberQuery>;

export const MemberChange = z.object({
  partyKind: PartyKind.nullish(),
  staff: z.boolean().optional(),
  accessEndsAt: TimestampInput.nullish().describe("null: access does not end"),
});
export type MemberChange = z.infer<typeof MemberChange>;

export const AuditEntry = z.object({
  id: Id,
  at: Timestamp,
  actor: z.string().describe("`key:ID`, `operator`, `partner` or `schedule`"),
  action: z.string(),
  subjectId: Id.describe("The invitation, card, team, key, webhook or company"),
  details: z.record(z.string(), z.unknown()),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditFilter = z.object({
  action: line("The action", 60).optional(),
  subjectId: Id.optional(),
  since: TimestampInput.optional(),
  until: TimestampInput.optional(),
});
export type AuditFilter = z.infer<typeof AuditFilter>;

export const WEBHOOK_EVENTS = [
  "invitation.accepted",
  "invitation.declined",
  "invitation.renewal_asked",
  "member.joined",
  "member.left",
  "member.removed",
] as const;

export const WebhookInput = z.object({
  url: z.url({ protocol: /^https?$/, normalize: true, error: "Give an http or https URL" }).max(2000),
  events: z
    .array(z.enum(WEBHOOK_EVENTS, `The events are: ${WEBHOOK_EVENTS.join(", ")}`))
    .min(1, "Give at least one event")
    .max(WEBHOOK_EVENTS.length)
    .default([...WEBHOOK_EVENTS]),
});
export type WebhookInput = z.infer<typeof WebhookInput>;

export const Webhook = z.object({
  id: Id,
  url: z.string(),
  events: z.array(z.string()),
  createdAt: Timestamp,
  lastAttemptAt: Timestamp.nullable(),
  lastError: z.string().nullable().describe("null if the last attempt succeeded"),
});
export type Webhook = z.infer<typeof Webhook>;
export const NewWebhook = Webhook.extend({ secret: z.string().describe("Verifies signatures. Shown only here") });
export type NewWebhook = z.infer<typeof NewWebhook>;
