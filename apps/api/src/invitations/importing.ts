import type { ImportInput, ImportReport } from "@partners/contracts/host-invitations";
import { teamNameKey } from "@partners/contracts/teams";
import { and, eq } from "drizzle-orm";
import type { Actor } from "../audit/record";
import { cards } from "../cards/schema";
import { isAnyOf } from "../db/columns";
import type { Work } from "../db/work";
import { requireMembers } from "../hosts/access";
import { inCompany } from "../hosts/turns";
import { invalid } from "../http/refusal";
import type { Parts } from "../parts";
import { openTeams, seatMembers } from "../teams/hosting";
import { teams } from "../teams/schema";
import { draft, issue } from "./issuing";
import { futureMoment, stageOf, termFrom } from "./lifetime";
import { checkRows, type Invitee } from "./list-rows";
import { invitations, type InvitationRow } from "./schema";
import { invitationLink } from "./views";

interface Earlier {
  invitation: InvitationRow;
  presentCardId: string | null;
}

const CLOSED = { declined: "Declined earlier", withdrawn: "Withdrawn earlier", gone: "Left or was removed" };

function outcomeOf({ invitation, presentCardId }: Earlier, now: Date): ReturnType<typeof stageOf> | "gone" {
  return invitation.memberCardId && !presentCardId ? "gone" : stageOf(invitation, now);
}

async function historyOf(work: Work, companyId: string, addresses: string[]): Promise<Map<string | null, Earlier[]>> {
  const rows = await work.db
    .select({ invitation: invitations, presentCardId: cards.id })
    .from(invitations)
    .leftJoin(cards, eq(cards.id, invitations.memberCardId))
    .where(and(eq(invitations.companyId, companyId), isAnyOf(invitations.email, addresses)))
    .orderBy(invitations.createdAt);
  return Map.groupBy(rows, (row) => row.invitation.email);
}

/**
 * Takes off the invitee the teams that were offered before, so that a second run undoes no decision made since:
 * whoever declined, was withdrawn or is gone stays out, unless `again` is set.
 */
function settle(
  work: Work,
  invitee: Invitee,
  history: Earlier[],
  keyOfTeam: Map<string, string>,
  again: boolean,
): void {
  const outcomes = history.map((earlier) => outcomeOf(earlier, work.now));
  const live = history.filter((_, index) => outcomes[index] === "pending" || outcomes[index] === "accepted");
  const last = outcomes.at(-1);
  const listed = invitee.teamKeys.size;
  if (live.length === 0 && !again && (last === "declined" || last === "withdrawn" || last === "gone")) {
    invitee.teamKeys.clear();
    invitee.report.message = CLOSED[last];
  }
  const settled = again ? live : history.filter((_, index) => live.length > 0 && outcomes[index] !== "lapsed");
  for (const id of settled.flatMap(({ invitation }) => invitation.teamIds))
    invitee.teamKeys.delete(keyOfTeam.get(id) ?? "");
  if (invitee.teamKeys.size > 0) {
    if (invitee.teamKeys.size < listed) invitee.report.message = "Only to the teams that were not offered before";
    return;
  }
  invitee.report.outcome = "already-invited";
  const open = live.findLast(({ invitation }) => invitation.state === "pending")?.invitation;
  if (open) Object.assign(invitee.report, reference(work, open));
}

const reference = (parts: Parts, { id, code }: { id: string; code: string }) => ({
  invitationId: id,
  code,
  link: invitationLink(parts, code),
});

/** All or nothing, in a fixed number of statements. */
export function importList(parts: Parts, host: Actor, input: ImportInput): Promise<ImportReport> {
  return inCompany(parts, host, async (work) => {
    if (input.expiresAt) futureMoment("expiresAt", input.expiresAt, work.now);
    termFrom(work.now, input);
    const staff = await requireMembers(work, host.companyId, input.staffCardIds);
    // An outside party in every supplier's team would see them all.
    const outsider = staff.find((card) => !card.staff);
    if (outsider) throw invalid({ staffCardIds: `${outsider.displayName} is not staff` });

    const existing = await work.db.select().from(teams).where(eq(teams.companyId, host.companyId));
    const keyOfTeam = new Map(existing.map(({ id, name }) => [id, teamNameKey(name)]));
    const known = new Map(existing.map(({ name }) => [teamNameKey(name), name]));
    const { rows, invitees, teamNames } = checkRows(input, known);
    const history = await historyOf(work, host.companyId, [...invitees.keys()]);
    for (const [email, invitee] of invitees) settle(work, invitee, history.get(email) ?? [], keyOfTeam, input.again);

    const waiting = [...invitees.values()].filter(({ teamKeys }) => teamKeys.size > 0);
    const needed = new Set(waiting.flatMap(({ teamKeys }) => [...teamKeys]));
    const newTeams = [...teamNames].filter(([key]) => needed.has(key) && !known.has(key)).map(([, name]) => name);
    if (input.dryRun || rows.some((row) => row.outcome === "error")) return { rows, newTeams };

    const allTeams = [...existing, ...(await openTeams(work, host, newTeams))];
    const idOfTeam = new Map(allTeams.map(({ id, name }) => [teamNameKey(name), id]));
    const idsOf = (keys: Iterable<string>): string[] => [...keys].flatMap((key) => idOfTeam.get(key) ?? []);
    await seatMembers(work, host, input.staffCardIds, idsOf(teamNames.keys()));
    const drafts = new Map(
      waiting.map(({ report, teamKeys, note }) => {
        const { email, name, partyKind } = report;
        return [
          report,
          draft(work, host, { ...input, email, name, partyKind, note: note || input.note, teamIds: idsOf(teamKeys) }),
        ];
      }),
    );
    await issue(work, host, [...drafts.values()]);
    for (const [report, issued] of drafts) Object.assign(report, { outcome: "invited" }, reference(work, issued));
    return { rows, newTeams };
  });
}
