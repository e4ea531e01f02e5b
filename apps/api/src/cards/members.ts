import type { Member, MemberQuery } from "@partners/contracts/cards";
import type { Page } from "@partners/contracts/common";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { isAnyOf } from "../db/columns";
import { notFound } from "../http/refusal";
import { ownCard } from "../memberships/access";
import type { Parts } from "../parts";
import { teamMembers } from "../teams/schema";
import { pageOfCards } from "./directory";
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

  const isAmong = (teamIds: string[]): SQL => isAnyOf(sql`team_id`, teamIds);
  const sharesOne = sql`exists (
    select from ${teamMembers} where card_id = cards.id and ${isAmong(query.teamId ? [query.teamId] : ownTeamIds)})`;
  return pageOfCards(parts, query, {
    companyId,
    matching: and(places.length > 0 ? sharesOne : eq(cards.id, viewer.id), query.ids && isAnyOf(cards.id, query.ids)),
    shownTeams: isAmong(ownTeamIds),
    view: (card, teamIds) => ({ ...(card.id === viewer.id ? ownCardView : cardView)(parts, card), teamIds }),
  });
}
