import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { users } from "../accounts/schema";
import { cards, type CardRow } from "../cards/schema";
import { companies } from "../companies/schema";
import { isAnyOf } from "../db/columns";
import type { Work } from "../db/work";
import { found, notFound } from "../http/refusal";
import type { Parts } from "../parts";
import { teamMembers, teams, type TeamRow } from "../teams/schema";

/** The person's card in the company. Without one, the company does not exist for them. */
export async function ownCard({ db }: Parts, userId: string, companyId: string): Promise<CardRow> {
  const [card] = await db
    .select()
    .from(cards)
    .where(and(eq(cards.userId, userId), eq(cards.companyId, companyId)));
  return found(card, "Company");
}

/** One of the person's teams, with the card that they hold in it. */
export async function ownTeam(
  { db }: Parts,
  userId: string,
  teamId: string,
): Promise<{ team: TeamRow; card: CardRow }> {
  const [row] = await db
    .select({ team: teams, card: cards })
    .from(teams)
    .innerJoin(cards, and(eq(cards.companyId, teams.companyId), eq(cards.userId, userId)))
    .where(and(eq(teams.id, teamId), isInTeam(cards.id, teams.id)));
  return found(row, "Team");
}

export const isInTeam = (cardId: SQLWrapper | string, teamId: SQLWrapper | string): SQL<boolean> =>
  sql`exists (select from ${teamMembers} seat where seat.card_id = ${cardId} and seat.team_id = ${teamId})`;

/** The one rule for who sees whom inside a company. */
export const sharesTeam = (cardId: SQLWrapper | string, otherCardId: SQLWrapper | string): SQL<boolean> =>
  sql`exists (
    select from ${teamMembers} mine join ${teamMembers} theirs using (team_id)
    where mine.card_id = ${cardId} and theirs.card_id = ${otherCardId})`;

export async function visibleCard({ db }: Parts, viewer: CardRow, cardId: string): Promise<CardRow> {
  const [card] = await db
    .select()
    .from(cards)
    .where(and(eq(cards.id, cardId), sharesTeam(viewer.id, cards.id)));
  return found(card, "Member");
}

/** Refuses unless every one of the cards is in the team. */
export async function requireInTeam({ db }: Parts, teamId: string, cardIds: readonly string[]): Promise<void> {
  const inside = await db.$count(
    teamMembers,
    and(eq(teamMembers.teamId, teamId), isAnyOf(teamMembers.cardId, cardIds)),
  );
  if (inside !== new Set(cardIds).size) throw notFound("Member");
}

/** Changes to who belongs to a company take turns. Take this before any other lock in that company. */
export async function lockMemberships(work: Work, companyId: string): Promise<void> {
  await work.db.select({ id: companies.id }).from(companies).where(eq(companies.id, companyId)).for("no key update");
}

/** Keeps an account from being deleted meanwhile. Deleting locks it before its companies, so do the same. */
export async function holdAccount(work: Work, userId: string): Promise<void> {
  const [user] = await work.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("key share");
  found(user, "Account");
}
