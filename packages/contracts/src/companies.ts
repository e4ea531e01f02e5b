import * as z from "zod";
import { ProfileCard } from "./cards";
import { Id, Timestamp } from "./common";
import { limits } from "./limits";
import { requiredLine } from "./text";

export const CompanyInput = z.object({ name: requiredLine("The company name", limits.companyName) });

/** A company as its host and the operator see it. */
export const CompanyProfile = z.object({ id: Id, name: z.string(), logoUrl: z.string().nullable() });
export type CompanyProfile = z.infer<typeof CompanyProfile>;

/** A company as one of its members sees it. */
export const Company = CompanyProfile.extend({
  joinedAt: Timestamp,
  muted: z.boolean(),
  meetingMail: z.boolean().describe("Whether meeting invitations also go to the card's verified address"),
  card: ProfileCard,
  teams: z.array(z.object({ id: Id, name: z.string() })),
  unread: z.number().describe("Unread messages, plus topics with unseen activity"),
  unreadTopics: z.number().describe("The topics' share of `unread`"),
  liveMeetings: z.number(),
  lastActivityAt: Timestamp,
});
export type Company = z.infer<typeof Company>;

export const MembershipInput = z.object({ muted: z.boolean().optional(), meetingMail: z.boolean().optional() });
export type MembershipInput = z.infer<typeof MembershipInput>;

export const companyServerEvents = [
  z
    .object({ type: z.literal("company.changed"), companyId: Id })
    .describe("Its name or logo, or your settings for it, changed"),
  z
    .object({ type: z.literal("company.left"), companyId: Id, companyName: z.string(), removed: z.boolean() })
    .describe("You left, or were removed"),
] as const;
