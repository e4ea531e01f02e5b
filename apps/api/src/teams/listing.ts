import type { Page, PageQuery } from "@partners/contracts/common";
import type { Team } from "@partners/contracts/teams";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { NameCursor, readCursor, toPage } from "../http/paging";
import type { Parts } from "../parts";
import { teamMembers, teams } from "./schema";

/** The company's matching teams, by name. */
export async function listTeams(
  parts: Parts,
  companyId: string,
  query: PageQuery,
  matching?: SQL,
): Promise<Page<Team>> {
  const sortName = sql<string>`lower(${teams.name})`;
  const after = readCursor(query.cursor, NameCursor);
  const rows = await parts.db
    .select({
      team: teams,
      sortName,
      memberIds: sql<string[]>`array(select card_id from ${teamMembers} where team_id = teams.id)`,
    })
    .from(teams)
    .where(and(eq(teams.companyId, companyId), matching, after && sql`${sortName} > ${after[0]}`))
    .orderBy(sortName)
    .limit(query.limit + 1);
  return toPage(
    rows,
    query.limit,
    (row) => [row.sortName, row.team.id],
    ({ team, memberIds }) => ({ id: team.id, companyId, name: team.name, memberIds }),
  );
}
