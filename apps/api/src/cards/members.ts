import type { Member, MemberQuery } from "@partners/contracts/cards";
import type { Page } from "@partners/contracts/common";
import { and, eq, ilike, or, sql } from "drizzle-orm";
import { containing, isAnyOf, textArray } from "../db/columns";
import { NameCursor, readCursor, toPage } from "../http/paging";
import { notFound } from "../http/refusal";
import { ownCard } from "../memberships/access";
import type { Parts } from "../parts";
import { teamMembers } from "../teams/schema";
import { cards } from "./schema";
import { cardView, ownCardView } from "./views";

/** The cards that share a team with the person, their own among them, by name. */
export async function listMembers(
  parts: Parts,
  userId: string,
  companyId: string,
  query: MemberQuery,
): Promise<Page<Member>> {
  const viewer = await ownCard(parts, userId, companyId);
  const places = await parts.db.select().from(teamMembers).where(eq(teamMembers.cardId, viewer.id));
  const ownTeamIds = places.map(({ teamId }) => teamId);
  if (query.teamId && !ownTeamIds.includes(query.teamId)) throw notFound("Team");

  const placesIn = (teamIds: string[]) =>
    sql`select team_id from ${teamMembers} where card_id = cards.id and team_id = any(${textArray(teamIds)})`;
  const sortName = sql<string>`lower(${cards.displayName})`;
  const after = readCursor(query.cursor, NameCursor);
  const rows = await parts.db
    .select({ card: cards, sortName, teamIds: sql<string[]>`array(${placesIn(ownTeamIds)})` })
    .from(cards)
    .where(
      and(
        eq(cards.companyId, companyId),
        places.length > 0
          ? sql`exists (${placesIn(query.teamId ? [query.teamId] : ownTeamIds)})`
          : eq(cards.id, viewer.id),
        query.ids && isAnyOf(cards.id, query.ids),
        query.q
          ? or(ilike(cards.displayName, containing(query.q)), ilike(cards.title, containing(query.q)))
          : undefined,
        after && sql`(${sortName}, ${cards.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(sortName, cards.id)
    .limit(query.limit + 1);
  return toPage(
    rows,
    query.limit,
    (row) => [row.sortName, row.card.id],
    ({ card, teamIds }) => ({ ...(card.id === viewer.id ? ownCardView : cardView)(parts, card), teamIds }),
  );
}
