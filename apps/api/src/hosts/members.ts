import type { Page } from "@partners/contracts/common";
import { PartyKind, type HostMember, type HostMemberQuery, type MemberChange } from "@partners/contracts/hosts";
import { and, eq, lte, type SQL } from "drizzle-orm";
import { record, type Actor } from "../audit/record";
import { pageOfCards } from "../cards/directory";
import { cards } from "../cards/schema";
import { cardView } from "../cards/views";
import { only } from "../db/columns";
import type { Work } from "../db/work";
import { found } from "../http/refusal";
import { futureMoment } from "../invitations/lifetime";
import type { Sweep } from "../jobs/sweeps";
import { isInTeam } from "../memberships/access";
import { endMemberships } from "../memberships/service";
import type { Parts } from "../parts";
import { requireMembers, requireTeams } from "./access";
import { announceBadge } from "./badge";
import { noteDepartures } from "./departures";
import { inCompany } from "./turns";

const membersWhere = (
  parts: Parts,
  companyId: string,
  query: HostMemberQuery,
  matching: SQL | undefined,
): Promise<Page<HostMember>> =>
  pageOfCards(parts, query, {
    companyId,
    matching,
    view: (card, teamIds) => ({
      ...cardView(parts, card),
      teamIds,
      partyKind: PartyKind.nullable().parse(card.partyKind),
      joinedAt: card.joinedAt.toISOString(),
      accessEndsAt: card.accessEndsAt?.toISOString() ?? null,
    }),
  });

export async function listAllMembers(
  parts: Parts,
  companyId: string,
  query: HostMemberQuery,
): Promise<Page<HostMember>> {
  const { teamId, partyKind } = query;
  if (teamId) await requireTeams(parts, companyId, [teamId]);
  const matching = and(teamId ? isInTeam(cards.id, teamId) : undefined, partyKind && eq(cards.partyKind, partyKind));
  return membersWhere(parts, companyId, query, matching);
}

export async function getMember(parts: Parts, companyId: string, id: string): Promise<HostMember> {
  return found((await membersWhere(parts, companyId, { limit: 1 }, eq(cards.id, id))).items[0], "Member");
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
