import type { Page } from "@partners/contracts/common";
import { PartyKind, type HostMember, type HostMemberQuery, type MemberChange } from "@partners/contracts/hosts";
import { and, eq, ilike, lte, or, sql, type SQL } from "drizzle-orm";
import { record, type Actor } from "../audit/record";
import { cards, type CardRow } from "../cards/schema";
import { cardView } from "../cards/views";
import { containing, only } from "../db/columns";
import type { Work } from "../db/work";
import { NameCursor, readCursor, toPage } from "../http/paging";
import { found } from "../http/refusal";
import { futureMoment } from "../invitations/lifetime";
import type { Sweep } from "../jobs/sweeps";
import { isInTeam } from "../memberships/access";
import { endMemberships } from "../memberships/service";
import type { Parts } from "../parts";
import { teamMembers } from "../teams/schema";
import { requireMembers, requireTeams } from "./access";
import { announceBadge } from "./badge";
import { noteDepartures } from "./departures";
import { inCompany } from "./turns";

const sortName = sql<string>`lower(${cards.displayName})`;

const findMembers = ({ db }: Parts, companyId: string, matching: SQL | undefined, limit: number) =>
  db
    .select({
      card: cards,
      sortName,
      teamIds: sql<
        string[]
      >`array(select team_id from ${teamMembers} where card_id = cards.id order by joined_at, team_id)`,
    })
    .from(cards)
    .where(and(eq(cards.companyId, companyId), matching))
    .orderBy(sortName, cards.id)
    .limit(limit);

const memberView = (parts: Parts, { card, teamIds }: { card: CardRow; teamIds: string[] }): HostMember => ({
  ...cardView(parts, card),
  teamIds,
  partyKind: PartyKind.nullable().parse(card.partyKind),
  joinedAt: card.joinedAt.toISOString(),
  accessEndsAt: card.accessEndsAt?.toISOString() ?? null,
});

export async function listAllMembers(
  parts: Parts,
  companyId: string,
  { teamId, partyKind, q, cursor, limit }: HostMemberQuery,
): Promise<Page<HostMember>> {
  if (teamId) await requireTeams(parts, companyId, [teamId]);
  const after = readCursor(cursor, NameCursor);
  const matching = and(
    teamId ? isInTeam(cards.id, teamId) : undefined,
    partyKind && eq(cards.partyKind, partyKind),
    q ? or(ilike(cards.displayName, containing(q)), ilike(cards.email, containing(q))) : undefined,
    after && sql`(${sortName}, ${cards.id}) > (${after[0]}, ${after[1]})`,
  );
  const rows = await findMembers(parts, companyId, matching, limit + 1);
  return toPage(
    rows,
    limit,
    (row) => [row.sortName, row.card.id],
    (row) => memberView(parts, row),
  );
}

export async function getMember(parts: Parts, companyId: string, id: string): Promise<HostMember> {
  return memberView(parts, found((await findMembers(parts, companyId, eq(cards.id, id), 1))[0], "Member"));
}

export function changeMember(parts: Parts, host: Actor, id: string, change: MemberChange): Promise<HostMember> {
  return inCompany(parts, host, async (work) => {
    const before = only(await requireMembers(work, host.companyId, [id]));
    const { partyKind, staff = before.staff, accessEndsAt: end } = change;
    const accessEndsAt = typeof end === "string" ? futureMoment("accessEndsAt", end, work.now) : end;
    const card = only(
      await work.db.update(cards).set({ partyKind, staff, accessEndsAt }).where(eq(cards.id, id)).returning(),
    );
    await record(work, host, "member.changed", [{ id, details: change }]);
    if (staff !== before.staff) await announceBadge(work, card);
    return getMember(work, host.companyId, id);
  });
}

async function expel(work: Work, actor: Actor, cardIds: readonly string[]): Promise<void> {
  await noteDepartures(work, actor, await endMemberships(work, actor.companyId, cardIds, "removed"));
}

/** All of them or, if one is not a member, none. */
export function removeMembers(parts: Parts, host: Actor, cardIds: readonly string[]): Promise<void> {
  return inCompany(parts, host, async (work) => {
    await requireMembers(work, host.companyId, cardIds);
    await expel(work, host, cardIds);
  });
}

export const accessEndSweep: Sweep = {
  name: "access-ends",
  everyMs: 1000,
  async run(parts) {
    const isDue = lte(cards.accessEndsAt, parts.clock.now());
    for (const { companyId } of await parts.db
      .selectDistinct({ companyId: cards.companyId })
      .from(cards)
      .where(isDue)) {
      const schedule: Actor = { companyId, name: "schedule" };
      await inCompany(parts, schedule, async (work) => {
        const due = await work.db
          .select({ id: cards.id })
          .from(cards)
          .where(and(eq(cards.companyId, companyId), isDue));
        await expel(
          work,
          schedule,
          due.map(({ id }) => id),
        );
      });
    }
  },
};
