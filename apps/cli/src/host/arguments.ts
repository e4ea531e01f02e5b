import { SetupError } from "@partners/api/system/setup-error";
import { allPages, unwrap, type Api } from "@partners/client/http";
import { pageOf, TimestampInput } from "@partners/contracts/common";
import { HostInvitation } from "@partners/contracts/host-invitations";
import { PARTY_KINDS } from "@partners/contracts/hosts";
import { InvitationCode } from "@partners/contracts/invitations";
import { DAY_MS } from "@partners/contracts/limits";
import { Team, teamNameKey } from "@partners/contracts/teams";
import { InvalidArgumentError, Option } from "commander";

export const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];

export const kindOption = (description: string): Option =>
  new Option("--kind <kind>", description).choices(PARTY_KINDS);

/** A number of days from now, a day (to its end, in UTC) or a full time. */
export function moment(typed: string): string {
  if (/^\d{1,4}d$/.test(typed)) return new Date(Date.now() + Number.parseInt(typed) * DAY_MS).toISOString();
  const { data } = TimestampInput.safeParse(typed.includes("T") ? typed : `${typed}T23:59:59Z`);
  if (!data) throw new InvalidArgumentError("Write it like 30d, 2030-01-31 or 2030-01-31T17:00:00+01:00.");
  return data;
}

export const allTeams = (api: Api): Promise<Team[]> => allPages((query) => api.host.teams.$get({ query }), Team);

export function pickTeam(teams: readonly Team[], nameOrId: string): Team {
  const team = teams.find(({ id, name }) => id === nameOrId || teamNameKey(name) === teamNameKey(nameOrId));
  if (!team) throw new SetupError(`No team is named "${nameOrId}". See \`partners teams list\`.`);
  return team;
}

export const teamId = async (api: Api, nameOrId: string): Promise<string> => pickTeam(await allTeams(api), nameOrId).id;

/** From an id, a code or a link. */
export async function invitationId(api: Api, typed: string): Promise<string> {
  const { data: code } = InvitationCode.safeParse(typed);
  if (!code) return typed;
  const { items } = await unwrap(api.host.invitations.$get({ query: { q: code } }), pageOf(HostInvitation));
  const match = items.find((invitation) => invitation.code === code);
  if (!match) throw new SetupError(`No invitation has the code ${code}.`);
  return match.id;
}
