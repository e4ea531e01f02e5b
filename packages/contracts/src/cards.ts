import * as z from "zod";
import { Id, Timestamp } from "./common";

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

export const cardServerEvents = [z.object({ type: z.literal("card.updated"), card: ProfileCard })] as const;
