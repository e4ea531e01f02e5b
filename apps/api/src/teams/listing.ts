import type { Page, PageQuery } from "@partners/contracts/common";
import type { Team } from "@partners/contracts/teams";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { NameCursor, readCursor, toPage } from "../http/paging";
import { rostersOf, stampedTeam } from "../memberships/rosters";
import type { Parts } from "../parts";
import { teams } from "./schema";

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
    .select({ ...stampedTeam, name: teams.name, sortName })
    .from(teams)
    .where(and(eq(teams.companyId, companyId), matching, after && sql`${sortName} > ${after[0]}`))
    .orderBy(sortName)
    .limit(query.limit + 1);
  const rosterOf = await rostersOf(parts, rows);
  return toPage(
    rows,
    query.limit,
    (row) => [row.sortName, row.id],
    ({ id, name }) => ({ id, companyId, name, memberIds: rosterOf(id).cardIds }),
  );
}
