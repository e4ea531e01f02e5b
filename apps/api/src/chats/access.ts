import { and, eq, sql, type SQL } from "drizzle-orm";
import { found } from "../http/refusal";
import { sharesTeam } from "../memberships/access";
import { rostersOf, stampedTeam } from "../memberships/rosters";
import type { Parts } from "../parts";
import { teams } from "../teams/schema";
import { channelMembers, channels } from "./schema";

/** A direct chat is read-only once its two cards share no team. */
export const isWritable: SQL<boolean> = sql`(channels.pair is null or ${sharesTeam(sql`channels.pair[1]`, sql`channels.pair[2]`)})`;

/** The user ids to which a channel's events go. */
export const audienceOf = (channelId: SQL): SQL<string[]> =>
  sql`(select json_agg(reader.user_id) from ${channelMembers} reader where reader.channel_id = ${channelId})`;

/** Joins a prepared statement's `channelId` to the membership of its `userId`. */
export const isOwnChannel = and(
  eq(channels.id, sql.placeholder("channelId")),
  eq(channelMembers.channelId, channels.id),
  eq(channelMembers.userId, sql.placeholder("userId")),
);

interface ChannelAccess {
  companyId: string;
  cardId: string;
  writable: boolean;
}

const accessFields = { companyId: channels.companyId, cardId: channelMembers.cardId, writable: isWritable };

const accessQuery = ({ db }: Parts) =>
  db.select(accessFields).from(channelMembers).innerJoin(channels, isOwnChannel).prepare("channel_access");

const audienceQuery = ({ db }: Parts) =>
  db
    .select({
      access: accessFields,
      team: stampedTeam,
      pairAudience: sql<string[]>`case when channels.team_id is null then ${audienceOf(sql`channels.id`)} end`,
    })
    .from(channelMembers)
    .innerJoin(channels, isOwnChannel)
    .leftJoin(teams, eq(teams.id, channels.teamId))
    .prepare("channel_audience");

export async function channelAccess(parts: Parts, userId: string, channelId: string): Promise<ChannelAccess> {
  return found((await parts.once(accessQuery).execute({ userId, channelId }))[0], "Chat");
}

/** For a caller that goes on to publish. */
export async function ownChannel(
  parts: Parts,
  userId: string,
  channelId: string,
): Promise<ChannelAccess & { audience: string[] }> {
  const [row] = await parts.once(audienceQuery).execute({ userId, channelId });
  const { access, team, pairAudience } = found(row, "Chat");
  return { ...access, audience: team ? (await rostersOf(parts, [team]))(team.id).userIds : pairAudience };
}
