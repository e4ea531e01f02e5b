import { record, type Actor } from "../audit/record";
import type { CardRow } from "../cards/schema";
import type { Work } from "../db/work";
import { withdrawFromFormerMembers } from "../invitations/changes";

/** The company's side of memberships that end. A deleted account reads exactly like leaving. */
export async function noteDepartures(work: Work, actor: Actor, ended: readonly CardRow[]): Promise<void> {
  const subjects = ended.map(({ id, partyKind }) => ({ id, details: { partyKind } }));
  await record(work, actor, actor.name === "partner" ? "member.left" : "member.removed", subjects);
  await withdrawFromFormerMembers(
    work,
    actor,
    ended.map(({ id }) => id),
  );
}
