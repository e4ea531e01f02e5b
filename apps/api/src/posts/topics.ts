import type { Page } from "@partners/contracts/common";
import type { Topic, TopicChange, TopicInput, TopicQuery } from "@partners/contracts/posts";
import { and, desc, eq, sql } from "drizzle-orm";
import { attachmentsOf, attachTo, detach } from "../attachments/carry";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import { readCursor, TimeCursor, toPage } from "../http/paging";
import { found } from "../http/refusal";
import { ownCard, ownTeam } from "../memberships/access";
import { peopleInTeams } from "../memberships/audience";
import type { Parts } from "../parts";
import { teamMembers } from "../teams/schema";
import { isUnreadBy, lockedTopic, readableTopic, requireAuthor, requireStanding } from "./access";
import { topics, type TopicRow } from "./schema";
import { recordRead } from "./unread";
import { topicView } from "./views";
import { postWrites, replaceFiles, updateTopic } from "./writing";

/** Merges the newest of each of the person's teams, so that its cost does not grow with the company's topics. */
export async function listTopics(
  parts: Parts,
  userId: string,
  companyId: string,
  query: TopicQuery,
): Promise<Page<Topic>> {
  const card = await ownCard(parts, userId, companyId);
  if (query.teamId) {
    const { team } = await ownTeam(parts, userId, query.teamId);
    found(team.companyId === companyId ? team : undefined, "Team");
  }
  const before = readCursor(query.cursor, TimeCursor);
  const newest = sql`(
    select * from ${topics} one where one.team_id = ${teamMembers.teamId}
    ${before && sql`and (one.last_activity_at, one.id) < (${before[0]}::timestamptz, ${before[1]})`}
    order by one.last_activity_at desc, one.id desc limit ${query.limit + 1})`;
  const pageIds = sql`array(
    select newest.id from ${teamMembers}, lateral ${newest} newest
    where ${and(eq(teamMembers.cardId, card.id), query.teamId ? eq(teamMembers.teamId, query.teamId) : undefined)}
    order by newest.last_activity_at desc, newest.id desc limit ${query.limit + 1})`;
  const rows = await parts.db
    .select({ topic: topics, unread: isUnreadBy(card.id) })
    .from(topics)
    .innerJoin(teamMembers, and(eq(teamMembers.teamId, topics.teamId), eq(teamMembers.cardId, card.id)))
    .where(sql`${topics.id} = any(${pageIds})`)
    .orderBy(desc(topics.lastActivityAt), desc(topics.id));
  const files = await attachmentsOf(
    parts,
    rows.map(({ topic }) => topic.id),
  );
  return toPage(
    rows,
    query.limit,
    ({ topic }) => [topic.lastActivityAt, topic.id],
    ({ topic, unread }) => topicView(topic, files, unread),
  );
}

export async function getTopic(parts: Parts, userId: string, topicId: string): Promise<Topic> {
  const { topic, unread } = await readableTopic(parts, userId, topicId);
  return topicView(topic, await attachmentsOf(parts, [topicId]), unread);
}

async function announce(work: Work, type: "topic.new" | "topic.changed", row: TopicRow): Promise<Topic> {
  const topic = topicView(row, await attachmentsOf(work, [row.id]));
  work.publish(await peopleInTeams(work, [row.teamId]), { type, topic });
  return topic;
}

export function createTopic(parts: Parts, userId: string, teamId: string, input: TopicInput): Promise<Topic> {
  return transact(parts, async (work) => {
    const { card } = await ownTeam(work, userId, teamId);
    await work.rateLimits.spend(postWrites, card.id);
    const { title, body, clientId, attachmentIds } = input;
    const times = { createdAt: work.now, lastActivityAt: work.now };
    const [row] = await work.db
      .insert(topics)
      .values({ companyId: card.companyId, teamId, authorCardId: card.id, title, body, clientId, seq: 1, ...times })
      .onConflictDoNothing()
      .returning();
    if (!row) {
      const sent = and(
        eq(topics.teamId, teamId),
        eq(topics.authorCardId, card.id),
        eq(topics.clientId, clientId ?? ""),
      );
      return getTopic(work, userId, only(await work.db.select().from(topics).where(sent)).id);
    }
    await attachTo(work, card, attachmentIds, row);
    await recordRead(work, card.id, row.id, row.seq);
    return announce(work, "topic.new", row);
  });
}

export function editTopic(parts: Parts, userId: string, topicId: string, change: TopicChange): Promise<Topic> {
  return transact(parts, async (work) => {
    const { topic, card } = await lockedTopic(work, userId, topicId);
    requireAuthor(topic, card);
    requireStanding(topic);
    await work.rateLimits.spend(postWrites, card.id);
    if (change.attachmentIds) await replaceFiles(work, card, topic, change.attachmentIds);
    const edited = await updateTopic(work, topicId, { title: change.title, body: change.body, editedAt: work.now });
    return announce(work, "topic.changed", edited);
  });
}

/** A placeholder stays, with other people's replies under it. */
export function deleteTopic(parts: Parts, userId: string, topicId: string): Promise<Topic> {
  return transact(parts, async (work) => {
    const { topic, card } = await lockedTopic(work, userId, topicId);
    requireAuthor(topic, card);
    await detach(work, [topicId]);
    return announce(work, "topic.changed", await updateTopic(work, topicId, { title: "", body: "", deleted: true }));
  });
}
