import type { Page, PageQuery } from "@partners/contracts/common";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { mentions } from "../db/search";
import { NameCursor, readCursor, toPage } from "../http/paging";
import type { Parts } from "../parts";
import { teamMembers } from "../teams/schema";
import { cards, type CardRow } from "./schema";

interface Selection<Item> {
  companyId: string;
  matching: SQL | undefined;
  /** Which of a card's teams the reader may know of. Without it, all. */
  shownTeams?: SQL;
  view(card: CardRow, teamIds: string[]): Item;
}

/** A company's cards, by name. */
export async function pageOfCards<Item>(
  { db }: Parts,
  { q, cursor, limit }: PageQuery & { q?: string },
  selection: Selection<Item>,
): Promise<Page<Item>> {
  const after = readCursor(cursor, NameCursor);
  const teamIds = sql<string[]>`array(
    select team_id from ${teamMembers} where ${and(sql`card_id = cards.id`, selection.shownTeams)}
    order by joined_at, team_id)`;
  const rows = await db
    .select({ card: cards, teamIds })
    .from(cards)
    .where(
      and(
        eq(cards.companyId, selection.companyId),
        selection.matching,
        q ? mentions(cards.searchText, q) : undefined,
        after && sql`(${cards.sortName}, ${cards.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(cards.sortName, cards.id)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ card }) => [card.sortName, card.id],
    (row) => selection.view(row.card, row.teamIds),
  );
}
