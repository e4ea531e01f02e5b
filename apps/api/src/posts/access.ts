import { and, eq, inArray, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { cards, type CardRow } from "../cards/schema";
import type { Work } from "../db/work";
import { conflict, forbidden, found } from "../http/refusal";
import type { Parts } from "../parts";
import { teamMembers } from "../teams/schema";
import { replies, topicReads, topics, type ReplyRow, type TopicRow } from "./schema";

/**
 * Of a topic joined to the card's place in its team. What happened before one joined the team is not news.
 * Given the card from outside that join, the planner can fetch its read marks once for all topics.
 */
export const isUnreadBy = (cardId: SQLWrapper | string): SQL<boolean> =>
  sql`(${topics.lastActivityAt} >= ${teamMembers.joinedAt} and not ${topics.deleted} and not exists (
    select from ${topicReads} seen
    where seen.card_id = ${cardId} and seen.topic_id = ${topics.id} and seen.seq >= ${topics.seq}))`;

export interface TopicAccess {
  topic: TopicRow;
  card: CardRow;
  unread: boolean;
}

/** A subquery, since as a join the planner may walk the whole team to find the card. */
const cardAtTopic = (userId: string): SQL =>
  sql`(select id from ${cards} own where own.user_id = ${userId} and own.company_id = ${topics.companyId})`;

const topicsOf = ({ db }: Parts, userId: string, matching: SQL) =>
  db
    .select({ topic: topics, card: cards, unread: isUnreadBy(cards.id) })
    .from(topics)
    .innerJoin(teamMembers, and(eq(teamMembers.teamId, topics.teamId), eq(teamMembers.cardId, cardAtTopic(userId))))
    .innerJoin(cards, eq(cards.id, teamMembers.cardId))
    .where(matching);

export const readableTopic = async (parts: Parts, userId: string, topicId: string): Promise<TopicAccess> =>
  found((await topicsOf(parts, userId, eq(topics.id, topicId)))[0], "Topic");

/** Writes to a topic and to its replies take turns. */
export const lockedTopic = async (work: Work, userId: string, topicId: string): Promise<TopicAccess> =>
  found((await topicsOf(work, userId, eq(topics.id, topicId)).for("no key update", { of: topics }))[0], "Topic");

export async function lockedReply(
  work: Work,
  userId: string,
  replyId: string,
): Promise<TopicAccess & { reply: ReplyRow }> {
  const holder = work.db.select({ id: replies.topicId }).from(replies).where(eq(replies.id, replyId));
  const [access] = await topicsOf(work, userId, inArray(topics.id, holder)).for("no key update", { of: topics });
  const [reply] = await work.db.select().from(replies).where(eq(replies.id, replyId));
  return { ...found(access, "Reply"), reply: found(reply, "Reply") };
}

export function requireAuthor(post: TopicRow | ReplyRow, card: CardRow): void {
  if (post.authorCardId !== card.id) throw forbidden("Only the author can change this");
}

export function requireStanding(post: TopicRow | ReplyRow): void {
  if (post.deleted) throw conflict("deleted", "This has been deleted");
}
