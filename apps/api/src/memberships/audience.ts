import { eq, type SQL } from "drizzle-orm";
import { cards } from "../cards/schema";
import { isAnyOf } from "../db/columns";
import type { Parts } from "../parts";
import { teams } from "../teams/schema";
import { isInTeam } from "./access";
import { rostersOf, stampedTeam } from "./rosters";

// Events go to user ids. These are for addressing them, and never enter a payload.

async function owners({ db }: Parts, matching: SQL): Promise<string[]> {
  const rows = await db.select({ userId: cards.userId }).from(cards).where(matching);
  return rows.map(({ userId }) => userId);
}

export const ownersOfCards = (parts: Parts, cardIds: readonly string[]): Promise<string[]> =>
  owners(parts, isAnyOf(cards.id, cardIds));

async function teamMates(parts: Parts, matching: SQL): Promise<string[]> {
  const rows = await parts.db.select(stampedTeam).from(teams).where(matching);
  const rosterOf = await rostersOf(parts, rows);
  return [...new Set(rows.flatMap(({ id }) => rosterOf(id).userIds))];
}

export const peopleInTeams = (parts: Parts, teamIds: readonly string[]): Promise<string[]> =>
  teamMates(parts, isAnyOf(teams.id, teamIds));

export const peopleInCompany = (parts: Parts, companyId: string): Promise<string[]> =>
  owners(parts, eq(cards.companyId, companyId));

export const peopleWhoSee = (parts: Parts, cardId: string): Promise<string[]> =>
  teamMates(parts, isInTeam(cardId, teams.id));
