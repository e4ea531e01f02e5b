import { and, eq, sql } from "drizzle-orm";
import { cards, type CardRow } from "../cards/schema";
import { joinTeamChannels, leaveTeamChannel } from "../chats/team-channels";
import { companies } from "../companies/schema";
import { isAnyOf, only } from "../db/columns";
import type { Work } from "../db/work";
import { noteDepartures } from "../hosts/departures";
import { leaveMeetings } from "../meetings/departures";
import { discardImages } from "../storage/images";
import { teamMembers, teams } from "../teams/schema";
import { lockMemberships } from "./access";
import { ownersOfCards, peopleInTeams } from "./audience";
import { restamp } from "./rosters";

/** One card's place in one team. */
export interface Place {
  teamId: string;
  cardId: string;
}

const place = { teamId: teamMembers.teamId, cardId: teamMembers.cardId };
const distinct = (places: readonly Place[], key: keyof Place): string[] => [...new Set(places.map((one) => one[key]))];

async function recordTeamChange(work: Work, companyId: string, places: readonly Place[]): Promise<void> {
  const teamIds = distinct(places, "teamId");
  await restamp(work, teamIds);
  work.publish(await peopleInTeams(work, teamIds), { type: "teams.changed", companyId });
}

/** Adds every card to every team, passing over ids that are not this company's. Returns the places that are new. */
export async function addToTeams(
  work: Work,
  companyId: string,
  cardIds: readonly string[],
  teamIds: readonly string[],
): Promise<Place[]> {
  await lockMemberships(work, companyId);
  const joinedAt = sql<Date>`${work.now.toISOString()}::timestamptz`.as("joined_at");
  const added = await work.db
    .insert(teamMembers)
    .select(
      work.db
        .select({ teamId: teams.id, cardId: cards.id, joinedAt })
        .from(teams)
        .innerJoin(cards, eq(cards.companyId, teams.companyId))
        .where(and(eq(teams.companyId, companyId), isAnyOf(teams.id, teamIds), isAnyOf(cards.id, cardIds))),
    )
    .onConflictDoNothing()
    .returning(place);
  if (added.length === 0) return added;
  await joinTeamChannels(work, added);
  const newcomers = await ownersOfCards(work, distinct(added, "cardId"));
  work.publish(newcomers, { type: "access.changed", companyId, lostTeamIds: [] });
  await recordTeamChange(work, companyId, added);
  return added;
}

/** Every way of losing a team passes through here: removal, leaving, and deleting the team or the account. */
async function takePlaces(
  work: Work,
  companyId: string,
  cardIds: readonly string[],
  teamId?: string,
): Promise<Place[]> {
  const lost = await work.db
    .delete(teamMembers)
    .where(and(isAnyOf(teamMembers.cardId, cardIds), teamId ? eq(teamMembers.teamId, teamId) : undefined))
    .returning(place);
  await leaveTeamChannel(work, cardIds, teamId);
  await leaveMeetings(work, cardIds, teamId);
  await recordTeamChange(work, companyId, lost);
  return lost;
}

/** `teamId` must be the company's. Returns the ids of the cards that were in it. */
export async function removeFromTeam(
  work: Work,
  companyId: string,
  teamId: string,
  cardIds: readonly string[],
): Promise<string[]> {
  await lockMemberships(work, companyId);
  const removed = distinct(await takePlaces(work, companyId, cardIds, teamId), "cardId");
  work.publish(await ownersOfCards(work, removed), { type: "access.changed", companyId, lostTeamIds: [teamId] });
  return removed;
}

/** Deletes those of the cards that are the company's, and returns them. What their owners wrote stays. */
export async function endMemberships(
  work: Work,
  companyId: string,
  cardIds: readonly string[],
  cause: "left" | "removed",
): Promise<CardRow[]> {
  await lockMemberships(work, companyId);
  const ending = and(eq(cards.companyId, companyId), isAnyOf(cards.id, cardIds));
  const ended = await work.db.select().from(cards).where(ending).for("no key update");
  if (ended.length === 0) return ended;
  const endedIds = ended.map((card) => card.id);
  await takePlaces(work, companyId, endedIds);
  if (cause === "left") await noteDepartures(work, { companyId, name: "partner" }, ended);
  await work.db.delete(cards).where(ending);
  await discardImages(
    work,
    ended.map((card) => card.photoKey),
  );
  const company = only(await work.db.select().from(companies).where(eq(companies.id, companyId)));
  work.publish(
    ended.map((card) => card.userId),
    { type: "company.left", companyId, companyName: company.name, removed: cause === "removed" },
  );
  return ended;
}
