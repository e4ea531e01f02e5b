import * as z from "zod";
import { Id, PageQuery, Timestamp } from "./common";
import { limits } from "./limits";
import { line } from "./text";

export const FORMER_MEMBER = "Former member";

/** How a person appears inside one company. */
export const ProfileCard = z.object({
  id: Id,
  userId: Id.optional().describe("Only on your own card"),
  companyId: Id,
  displayName: z.string(),
  title: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  staff: z.boolean().describe("Works for the company itself"),
  updatedAt: Timestamp,
});
export type ProfileCard = z.infer<typeof ProfileCard>;

export const Member = ProfileCard.extend({ teamIds: z.array(Id).describe("The teams that you share") });
export type Member = z.infer<typeof Member>;

export const MemberQuery = PageQuery.extend({
  teamId: Id.optional(),
  q: line("The search", 100).optional().describe("Part of the name, job title or address on the card"),
  ids: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(Id).max(limits.pageMax))
    .optional()
    .describe("Only these cards, separated by commas. One that is not returned is a former member"),
});
export type MemberQuery = z.infer<typeof MemberQuery>;

export const cardServerEvents = [z.object({ type: z.literal("card.updated"), card: ProfileCard })] as const;
