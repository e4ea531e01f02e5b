import { eq, inArray, type SQL } from "drizzle-orm";
import { cards } from "../cards/schema";
import { isAnyOf } from "../db/columns";
import type { Parts } from "../parts";
import { teamMembers } from "../teams/schema";
import { sharesTeam } from "./access";

// Events go to user ids. These are for addressing them, and never enter a payload.

async function owners({ db }: Parts, matching: SQL): Promise<string[]> {
  const rows = await db.select({ userId: cards.userId }).from(cards).where(matching);
  return rows.map(({ userId }) => userId);
}

export const ownersOfCards = (parts: Parts, cardIds: readonly string[]): Promise<string[]> =>
  owners(parts, isAnyOf(cards.id, cardIds));

export const peopleInTeams = (parts: Parts, teamIds: readonly string[]): Promise<string[]> =>
  owners(
    parts,
    inArray(
      cards.id,
      parts.db.select({ id: teamMembers.cardId }).from(teamMembers).where(isAnyOf(teamMembers.teamId, teamIds)),
    ),
  );

export const peopleInCompany = (parts: Parts, companyId: string): Promise<string[]> =>
  owners(parts, eq(cards.companyId, companyId));

export const peopleWhoSee = (parts: Parts, cardId: string): Promise<string[]> =>
  owners(parts, sharesTeam(cardId, cards.id));
