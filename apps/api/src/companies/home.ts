import { Id, type Page, type PageQuery } from "@partners/contracts/common";
import type { Company } from "@partners/contracts/companies";
import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import { cards } from "../cards/schema";
import { ownCardView } from "../cards/views";
import { lastMessageAt, unreadMessages } from "../chats/unread";
import { readCursor } from "../http/paging";
import { found } from "../http/refusal";
import { liveMeetingCount } from "../meetings/listing";
import { toActivityPage } from "../memberships/activity-page";
import type { Parts } from "../parts";
import { lastPostFor, unreadTopicsOf } from "../posts/unread";
import { teamMembers, teams } from "../teams/schema";
import { companies } from "./schema";
import { companyProfileView } from "./views";

/** One statement, however many companies the person has. */
async function memberships(parts: Parts, userId: string, matching: SQL | undefined, limit: number): Promise<Company[]> {
  const rows = await parts.db
    .select({
      company: companies,
      card: cards,
      teams: sql<Company["teams"]>`(
        select coalesce(json_agg(json_build_object('id', team.id, 'name', team.name) order by lower(team.name)), '[]')
        from ${teamMembers} place join ${teams} team on team.id = place.team_id where place.card_id = ${cards.id})`,
      unreadMessages: unreadMessages(cards.id),
      unreadTopics: unreadTopicsOf(cards.id),
      liveMeetings: liveMeetingCount,
      lastActivityAt: sql`greatest(${cards.joinedAt}, ${lastMessageAt(cards.id)}, ${lastPostFor(cards.id)})`.mapWith(
        cards.joinedAt,
      ),
    })
    .from(cards)
    .innerJoin(companies, eq(companies.id, cards.companyId))
    .where(and(eq(cards.userId, userId), matching))
    .orderBy(cards.companyId)
    .limit(limit);
  return rows.map(({ company, card, ...activity }) => ({
    ...companyProfileView(parts, company),
    joinedAt: card.joinedAt.toISOString(),
    muted: card.muted,
    meetingMail: card.meetingMail,
    card: ownCardView(parts, card),
    teams: activity.teams,
    unread: activity.unreadMessages + activity.unreadTopics,
    unreadTopics: activity.unreadTopics,
    liveMeetings: activity.liveMeetings,
    lastActivityAt: activity.lastActivityAt.toISOString(),
  }));
}

export async function listCompanies(parts: Parts, userId: string, query: PageQuery): Promise<Page<Company>> {
  const after = readCursor(query.cursor, Id);
  const rows = await memberships(parts, userId, after ? gt(cards.companyId, after) : undefined, query.limit + 1);
  return toActivityPage(rows, query.limit);
}

export async function getCompany(parts: Parts, userId: string, companyId: string): Promise<Company> {
  const [company] = await memberships(parts, userId, eq(cards.companyId, companyId), 1);
  return found(company, "Company");
}
