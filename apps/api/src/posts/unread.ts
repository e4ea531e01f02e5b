import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { transact, type Work } from "../db/work";
import type { Parts } from "../parts";
import { teamMembers } from "../teams/schema";
import { isUnreadBy, readableTopic } from "./access";
import { topicReads, topics } from "./schema";

export const unreadTopicsOf = (cardId: SQLWrapper): SQL<number> => sql`(
  select count(*)::int from ${teamMembers} join ${topics} on ${topics.teamId} = ${teamMembers.teamId}
  where ${teamMembers.cardId} = ${cardId} and ${isUnreadBy(cardId)})`;

export const lastPostFor = (cardId: SQLWrapper): SQL => sql`(
  select max((select max(${topics.lastActivityAt}) from ${topics} where ${topics.teamId} = ${teamMembers.teamId}))
  from ${teamMembers} where ${teamMembers.cardId} = ${cardId})`;

export async function recordRead(work: Work, cardId: string, topicId: string, seq: number): Promise<void> {
  await work.db
    .insert(topicReads)
    .values({ cardId, topicId, seq })
    .onConflictDoUpdate({
      target: [topicReads.cardId, topicReads.topicId],
      set: { seq: sql`greatest(${topicReads.seq}, ${seq})` },
    });
}

export function markRead(parts: Parts, userId: string, topicId: string, seq = Infinity): Promise<void> {
  return transact(parts, async (work) => {
    const { topic, card } = await readableTopic(work, userId, topicId);
    await recordRead(work, card.id, topicId, Math.min(seq, topic.seq));
    work.publish([userId], { type: "topic.read", companyId: topic.companyId, topicId });
  });
}
