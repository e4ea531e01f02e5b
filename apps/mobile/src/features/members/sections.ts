import type { Member } from "@partners/contracts/cards";
import type { Company } from "@partners/contracts/companies";

export type MemberListItem =
  | { kind: "team"; key: string; name: string; count: number }
  | { kind: "member"; key: string; member: Member };

/** A heading and its members for each team that has any. Somebody in two of the teams appears under both. */
export const groupByTeam = (members: Member[], teams: Company["teams"]): MemberListItem[] =>
  teams.flatMap(({ id, name }): MemberListItem[] => {
    const rows = members
      .filter(({ teamIds }) => teamIds.includes(id))
      .map((member) => ({ kind: "member", key: `${id} ${member.id}`, member }) as const);
    return rows.length > 0 ? [{ kind: "team", key: id, name, count: rows.length }, ...rows] : [];
  });
