import { and, eq, inArray, sql } from "drizzle-orm";
import { cards } from "../cards/schema";
import { isAnyOf, textArray } from "../db/columns";
import type { Work } from "../db/work";
import type { TeamRow, teamMembers } from "../teams/schema";
import { channelMembers, channels } from "./schema";

// A team's channel and its members follow the team, in the transaction that changes it.

export async function createTeamChannels(work: Work, teams: readonly TeamRow[]): Promise<void> {
  if (teams.length === 0) return;
  await work.db
    .insert(channels)
    .values(teams.map(({ id, companyId }) => ({ teamId: id, companyId, lastActivityAt: work.now })));
}

export async function joinTeamChannels(
  work: Work,
  places: ReadonlyArray<Pick<typeof teamMembers.$inferSelect, "teamId" | "cardId">>,
): Promise<void> {
  await work.db.execute(sql`
    insert into ${channelMembers} (channel_id, user_id, card_id, start_seq)
    select channels.id, cards.user_id, cards.id, channels.last_seq
    from unnest(${textArray(places.map((place) => place.teamId))}, ${textArray(places.map((place) => place.cardId))})
      as place (team_id, card_id)
    join ${channels} using (team_id) join ${cards} on cards.id = place.card_id`);
}

/** Without a team, the cards are about to be deleted, which takes them out of every channel. */
export async function leaveTeamChannel(work: Work, cardIds: readonly string[], teamId?: string): Promise<void> {
  if (!teamId) return;
  const channel = work.db.select({ id: channels.id }).from(channels).where(eq(channels.teamId, teamId));
  await work.db
    .delete(channelMembers)
    .where(and(isAnyOf(channelMembers.cardId, cardIds), inArray(channelMembers.channelId, channel)));
}
