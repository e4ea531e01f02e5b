import { teamNameKey, type Team } from "@partners/contracts/teams";
import { and, arrayContains, eq, sql } from "drizzle-orm";
import { discardTeamFiles } from "../attachments/carry";
import { record, type Actor } from "../audit/record";
import { only } from "../db/columns";
import type { Work } from "../db/work";
import { requireMembers, requireTeams } from "../hosts/access";
import { inCompany } from "../hosts/turns";
import { found, invalid, Refusal } from "../http/refusal";
import { withdrawWhere } from "../invitations/changes";
import { invitations } from "../invitations/schema";
import { peopleInTeams } from "../memberships/audience";
import { addToTeams, removeFromTeam } from "../memberships/service";
import type { Parts } from "../parts";
import { listTeams } from "./listing";
import { teams, type TeamRow } from "./schema";
import { createTeams } from "./service";

/** Keeps a statement's parameters under PostgreSQL's limit. */
const TEAMS_PER_STATEMENT = 5000;

export async function getTeam(parts: Parts, companyId: string, id: string): Promise<Team> {
  return found((await listTeams(parts, companyId, { limit: 1 }, eq(teams.id, id))).items[0], "Team");
}

export async function openTeams(work: Work, host: Actor, names: readonly string[]): Promise<TeamRow[]> {
  const created: TeamRow[] = [];
  for (let start = 0; start < names.length; start += TEAMS_PER_STATEMENT) {
    created.push(...(await createTeams(work, host.companyId, names.slice(start, start + TEAMS_PER_STATEMENT))));
  }
  await record(
    work,
    host,
    "team.created",
    created.map(({ id, name }) => ({ id, details: { name } })),
  );
  return created;
}

export async function seatMembers(
  work: Work,
  host: Actor,
  cardIds: readonly string[],
  teamIds: readonly string[],
): Promise<void> {
  const places = Map.groupBy(await addToTeams(work, host.companyId, cardIds, teamIds), (place) => place.cardId);
  const subjects = [...places].map(([id, own]) => ({ id, details: { teamIds: own.map(({ teamId }) => teamId) } }));
  await record(work, host, "member.teams_added", subjects);
}

async function requireFreeName(work: Work, companyId: string, name: string, ownId?: string): Promise<void> {
  const all = await work.db
    .select({ id: teams.id, name: teams.name })
    .from(teams)
    .where(eq(teams.companyId, companyId));
  const taken = all.find((team) => team.id !== ownId && teamNameKey(team.name) === teamNameKey(name));
  const message = `A team named "${taken?.name}" exists`;
  if (taken) throw new Refusal(409, "name_taken", message, { fields: { name: message } });
}

export const createTeam = (parts: Parts, host: Actor, name: string): Promise<Team> =>
  inCompany(parts, host, async (work) => {
    await requireFreeName(work, host.companyId, name);
    return getTeam(work, host.companyId, only(await openTeams(work, host, [name])).id);
  });

export const renameTeam = (parts: Parts, host: Actor, id: string, name: string): Promise<Team> =>
  inCompany(parts, host, async (work) => {
    const team = await getTeam(work, host.companyId, id);
    await requireFreeName(work, host.companyId, name, id);
    await work.db.update(teams).set({ name }).where(eq(teams.id, id));
    await record(work, host, "team.renamed", [{ id, details: { from: team.name, name } }]);
    work.publish(await peopleInTeams(work, [id]), { type: "teams.changed", companyId: host.companyId });
    return { ...team, name };
  });

export const addTeamMembers = (parts: Parts, host: Actor, id: string, cardIds: readonly string[]): Promise<Team> =>
  inCompany(parts, host, async (work) => {
    await requireTeams(work, host.companyId, [id]);
    await requireMembers(work, host.companyId, cardIds);
    await seatMembers(work, host, cardIds, [id]);
    return getTeam(work, host.companyId, id);
  });

export const removeTeamMembers = (parts: Parts, host: Actor, id: string, cardIds: readonly string[]): Promise<Team> =>
  inCompany(parts, host, async (work) => {
    await requireTeams(work, host.companyId, [id]);
    await requireMembers(work, host.companyId, cardIds);
    const removed = await removeFromTeam(work, host.companyId, id, cardIds);
    await record(
      work,
      host,
      "member.teams_removed",
      removed.map((cardId) => ({ id: cardId, details: { teamIds: [id] } })),
    );
    return getTeam(work, host.companyId, id);
  });

/** Takes the team's posts, channel, meetings and files with it, and invitations that offered nothing else. */
export const deleteTeam = (parts: Parts, host: Actor, id: string, typedName: string | undefined): Promise<void> =>
  inCompany(parts, host, async (work) => {
    const { name, memberIds } = await getTeam(work, host.companyId, id);
    if (typedName !== name)
      throw invalid({ confirm: `To delete this team and all its files, confirm with its name: ${name}` });
    await removeFromTeam(work, host.companyId, id, memberIds);
    await discardTeamFiles(work, id);
    await work.db.delete(teams).where(eq(teams.id, id));
    await record(work, host, "team.deleted", [{ id, details: { name, memberIds } }]);
    const offersNothing = sql`not exists (select from ${teams} team where team.id = any(${invitations.teamIds}))`;
    await withdrawWhere(work, host, and(arrayContains(invitations.teamIds, [id]), offersNothing));
  });
