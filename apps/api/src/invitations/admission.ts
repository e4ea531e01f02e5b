import { and, eq } from "drizzle-orm";
import { record } from "../audit/record";
import { cards, type CardRow } from "../cards/schema";
import { isAnyOf, only } from "../db/columns";
import type { Work } from "../db/work";
import { notFound } from "../http/refusal";
import { addToTeams } from "../memberships/service";
import { tellRecipients } from "./changes";
import { awaitsCard } from "./lifetime";
import { invitations, type InvitationRow } from "./schema";

type Standing = Pick<CardRow, "staff" | "partyKind" | "accessEndsAt">;

/** A later invitation's label and end date replace earlier ones. One that names none changes nothing. */
export const standingAfter = (before: Standing, invitation: Standing): Standing => ({
  staff: before.staff || invitation.staff,
  partyKind: invitation.partyKind ?? before.partyKind,
  accessEndsAt: invitation.accessEndsAt ?? before.accessEndsAt,
});

/** Spends accepted invitations on a card. The company's memberships are locked. */
export async function grant(
  work: Work,
  card: CardRow,
  accepted: readonly InvitationRow[],
  action: string,
): Promise<void> {
  const invitationIds = accepted.map(({ id }) => id);
  await work.db.update(invitations).set({ memberCardId: card.id }).where(isAnyOf(invitations.id, invitationIds));
  const offered = accepted.flatMap(({ teamIds }) => teamIds);
  const places = await addToTeams(work, card.companyId, [card.id], offered);
  const details = { invitationIds, teamIds: places.map(({ teamId }) => teamId), partyKind: card.partyKind };
  await record(work, { companyId: card.companyId, name: "partner" }, action, [{ id: card.id, details }]);
}

/** Creates the first card of a person who accepted an invitation. The company's memberships are locked. */
export async function admit(work: Work, values: typeof cards.$inferInsert): Promise<CardRow> {
  const accepted = await work.db
    .select()
    .from(invitations)
    .where(
      and(eq(invitations.companyId, values.companyId), eq(invitations.acceptedBy, values.userId), awaitsCard(work.now)),
    )
    .orderBy(invitations.createdAt);
  if (accepted.length === 0) throw notFound("Company");
  const standing = accepted.reduce<Standing>(standingAfter, { staff: false, partyKind: null, accessEndsAt: null });
  const card = only(
    await work.db
      .insert(cards)
      .values({ ...values, ...standing })
      .returning(),
  );
  await grant(work, card, accepted, "member.joined");
  await tellRecipients(work, accepted);
  return card;
}
