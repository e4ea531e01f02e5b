import { and, eq } from "drizzle-orm";
import { cards, type CardRow } from "../cards/schema";
import { only } from "../db/columns";
import type { Work } from "../db/work";
import { notFound } from "../http/refusal";
import { addToTeams } from "../memberships/service";
import { invitations } from "./schema";

/** Creates the first card of a person who accepted an invitation. The company's memberships are locked. */
export async function admit(work: Work, values: typeof cards.$inferInsert): Promise<CardRow> {
  const accepted = await work.db
    .update(invitations)
    .set({ admitted: true })
    .where(
      and(
        eq(invitations.companyId, values.companyId),
        eq(invitations.acceptedBy, values.userId),
        eq(invitations.admitted, false),
      ),
    )
    .returning();
  if (accepted.length === 0) throw notFound("Company");
  const staff = accepted.some((invitation) => invitation.staff);
  const card = only(
    await work.db
      .insert(cards)
      .values({ ...values, staff })
      .returning(),
  );
  await addToTeams(
    work,
    card.companyId,
    [card.id],
    accepted.flatMap((invitation) => invitation.teamIds),
  );
  return card;
}
