import { createTeamChannels } from "../chats/team-channels";
import type { Work } from "../db/work";
import { teams, type TeamRow } from "./schema";

/** Returns the teams that are new: a name that the company already uses is passed over. */
export async function createTeams(work: Work, companyId: string, names: readonly string[]): Promise<TeamRow[]> {
  const created = await work.db
    .insert(teams)
    .values(names.map((name) => ({ companyId, name, createdAt: work.now })))
    .onConflictDoNothing()
    .returning();
  await createTeamChannels(work, created);
  return created;
}
