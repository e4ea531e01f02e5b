import * as z from "zod";
import { Id } from "./common";
import { limits } from "./limits";
import { requiredLine } from "./text";

export const TeamInput = z.object({ name: requiredLine("The team name", limits.teamName) });

export const Team = z.object({
  id: Id,
  companyId: Id,
  name: z.string(),
  memberIds: z.array(Id).describe("Card ids, sorted"),
});
export type Team = z.infer<typeof Team>;

export const teamServerEvents = [
  z
    .object({ type: z.literal("teams.changed"), companyId: Id })
    .describe("Somebody else joined or left one of your teams, or one was renamed"),
  z
    .object({ type: z.literal("access.changed"), companyId: Id, lostTeamIds: z.array(Id) })
    .describe("You joined the company, or were added to or removed from teams in it"),
] as const;

/** Two names with the same key name the same team. */
export const teamNameKey = (name: string): string => name.normalize().trim().replaceAll(/\s+/g, " ").toLowerCase();
