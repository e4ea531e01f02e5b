import { sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { cards } from "../cards/schema";
import { isAnyOf } from "../db/columns";
import type { Work } from "../db/work";
import type { Parts } from "../parts";
import { newId } from "../secrets";
import { teamMembers, teams, type TeamRow } from "../teams/schema";

// A team's members are read far more often than they change, so each server remembers them. A copy counts only while
// the team's row carries the stamp that it was read with. Stamps are random: one that was rolled back never returns.

export type StampedTeam = Pick<TeamRow, "id" | "rosterStamp">;

/** Shared between requests, and so never to be changed. */
export interface Roster {
  /** In order. */
  cardIds: string[];
  userIds: string[];
}

const PLACES_REMEMBERED = 50_000;

export const stampedTeam = { id: teams.id, rosterStamp: teams.rosterStamp };

const memory = (): LRUCache<string, Roster & StampedTeam> =>
  new LRUCache({ maxSize: PLACES_REMEMBERED, sizeCalculation: ({ cardIds }) => cardIds.length + 5 });

async function load({ db }: Parts, teamIds: readonly string[]): Promise<Array<Roster & StampedTeam>> {
  const members = sql<Roster>`(
    select json_build_object(
      'cardIds', coalesce(json_agg(card.id order by card.id), '[]'), 'userIds', coalesce(json_agg(card.user_id), '[]'))
    from ${teamMembers} place join ${cards} card on card.id = place.card_id where place.team_id = teams.id)`;
  const rows = await db.select({ team: stampedTeam, members }).from(teams).where(isAnyOf(teams.id, teamIds));
  return rows.map((row) => ({ ...row.team, ...row.members }));
}

/** Returns a look-up by team id. A team that was deleted meanwhile has nobody. */
export async function rostersOf(parts: Parts, wanted: readonly StampedTeam[]): Promise<(teamId: string) => Roster> {
  const remembered = parts.once(memory);
  const rosters = new Map<string, Roster>();
  const missing: string[] = [];
  for (const { id, rosterStamp } of wanted) {
    const roster = remembered.get(id);
    if (roster?.rosterStamp === rosterStamp) rosters.set(id, roster);
    else missing.push(id);
  }
  for (const roster of missing.length > 0 ? await load(parts, missing) : []) {
    remembered.set(roster.id, roster);
    rosters.set(roster.id, roster);
  }
  return (teamId) => rosters.get(teamId) ?? { cardIds: [], userIds: [] };
}

/** Follows every change to who is in these teams, in its transaction. */
export async function restamp(work: Work, teamIds: readonly string[]): Promise<void> {
  await work.db.update(teams).set({ rosterStamp: newId() }).where(isAnyOf(teams.id, teamIds));
}
