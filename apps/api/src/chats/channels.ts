import type { Channel } from "@partners/contracts/chats";
import { Id, type Page, type PageQuery } from "@partners/contracts/common";
import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import type { CardRow } from "../cards/schema";
import { only } from "../db/columns";
import { transact } from "../db/work";
import { readCursor } from "../http/paging";
import { invalid } from "../http/refusal";
import { lockMemberships, ownCard, visibleCard } from "../memberships/access";
import { toActivityPage } from "../memberships/activity-page";
import { rostersOf, stampedTeam } from "../memberships/rosters";
import type { Parts } from "../parts";
import { teamMembers, teams } from "../teams/schema";
import { channelMembers, channels, messages } from "./schema";
import { seenSeq, unreadInChannel } from "./unread";
import { loadFiles, messageView } from "./views";

async function channelsOf(parts: Parts, card: CardRow, matching: SQL | undefined, limit: number): Promise<Channel[]> {
  const rows = await parts.db
    .select({
      channel: channels,
      last: messages,
      unread: unreadInChannel,
      readSeq: seenSeq,
      team: stampedTeam,
      sharedTeamIds: sql<string[]>`array(
        select team_id from ${teamMembers} one join ${teamMembers} other using (team_id)
        where one.card_id = channels.pair[1] and other.card_id = channels.pair[2] order by team_id)`,
    })
    .from(channelMembers)
    .innerJoin(channels, eq(channels.id, channelMembers.channelId))
    .leftJoin(teams, eq(teams.id, channels.teamId))
    .leftJoin(messages, and(eq(messages.channelId, channels.id), eq(messages.seq, channels.lastSeq)))
    .where(and(eq(channelMembers.cardId, card.id), matching))
    .orderBy(channelMembers.channelId)
    .limit(limit);
  const rosterOf = await rostersOf(
    parts,
    rows.flatMap(({ team }) => team ?? []),
  );
  const views = rows.map(({ channel, last, unread, readSeq, sharedTeamIds }): Channel => ({
    id: channel.id,
    companyId: channel.companyId,
    kind: channel.teamId ? "team" : "direct",
    teamId: channel.teamId,
    teamIds: channel.teamId ? [channel.teamId] : sharedTeamIds,
    memberIds: channel.pair ?? rosterOf(channel.teamId ?? "").cardIds,
    readOnly: !channel.teamId && sharedTeamIds.length === 0,
    unread,
    readSeq,
    lastMessage: last && messageView({ ...last, sentAt: last.sentAt.toISOString() }, channel),
    lastActivityAt: channel.lastActivityAt.toISOString(),
  }));
  await loadFiles(
    parts,
    views.flatMap((channel) => channel.lastMessage ?? []),
  );
  return views;
}

export async function listChannels(
  parts: Parts,
  userId: string,
  companyId: string,
  query: PageQuery,
): Promise<Page<Channel>> {
  const card = await ownCard(parts, userId, companyId);
  const after = readCursor(query.cursor, Id);
  const rows = await channelsOf(parts, card, after ? gt(channelMembers.channelId, after) : undefined, query.limit + 1);
  return toActivityPage(rows, query.limit);
}

/** Finds or makes the one chat between two cards. */
export function openDirectChannel(parts: Parts, userId: string, companyId: string, cardId: string): Promise<Channel> {
  return transact(parts, async (work) => {
    await lockMemberships(work, companyId);
    const own = await ownCard(work, userId, companyId);
    if (cardId === own.id) throw invalid({ cardId: "Choose somebody other than yourself" });
    const other = await visibleCard(work, own, cardId);
    const pair = [own.id, other.id].sort();
    const [made] = await work.db
      .insert(channels)
      .values({ companyId, pair, lastActivityAt: work.now })
      .onConflictDoNothing()
      .returning();
    if (made) {
      const members = [own, other].map((card) => ({ channelId: made.id, userId: card.userId, cardId: card.id }));
      await work.db.insert(channelMembers).values(members);
    }
    return only(await channelsOf(work, own, eq(channels.pair, pair), 1));
  });
}
