import { and, eq, sql, type SQL } from "drizzle-orm";
import { verifiedEmails } from "../accounts/schema";
import { record, type Actor } from "../audit/record";
import { cards } from "../cards/schema";
import { isAnyOf, textArray } from "../db/columns";
import type { Work } from "../db/work";
import { isUnspent } from "./lifetime";
import { invitations, redemptions, type InvitationRow } from "./schema";

export type Announced = Pick<
  InvitationRow,
  "id" | "code" | "email" | "name" | "cardId" | "partyKind" | "teamIds" | "inviterName" | "expiresAt" | "staff"
>;

/** Tells everybody whose list holds these invitations. */
export async function tellRecipients(work: Work, rows: readonly Announced[]): Promise<void> {
  const listed = (key: "code" | "email" | "cardId"): SQL => textArray(rows.flatMap((row) => row[key] ?? []));
  const recipients = sql`
    select user_id from ${redemptions} where code = any(${listed("code")})
    union select user_id from ${verifiedEmails} where email = any(${listed("email")})
    union select user_id from ${cards} where id = any(${listed("cardId")})`;
  const people = await work.db.execute<{ user_id: string }>(recipients);
  work.publish(
    people.map((person) => person.user_id),
    { type: "invitations.changed" },
  );
}

/** Every change to an invitation ends here: the audit log, webhooks, and the people that it reaches. */
export async function announce(work: Work, actor: Actor, verb: string, rows: readonly Announced[]): Promise<void> {
  if (rows.length === 0) return;
  const subjects = rows.map(({ id, email, name, cardId, partyKind, teamIds, inviterName, expiresAt, staff }) => ({
    id,
    details: { email, name, cardId, partyKind, teamIds, inviterName, expiresAt, staff },
  }));
  await record(work, actor, `invitation.${verb}`, subjects);
  await tellRecipients(work, rows);
}

/** Withdraws those of the company's matching invitations that might still let somebody in. */
export async function withdrawWhere(work: Work, actor: Actor, matching: SQL | undefined): Promise<void> {
  const withdrawn = await work.db
    .update(invitations)
    .set({ state: "withdrawn", remindAt: null, renewalAskedAt: null })
    .where(and(eq(invitations.companyId, actor.companyId), isUnspent, matching))
    .returning();
  await announce(work, actor, "withdrawn", withdrawn);
}

/**
 * Invitations to a card go with it. After a removal, so do the unused ones to an address through which the member
 * joined. Those to the person's other addresses stay: withdrawing them would show the company whose they are.
 */
export function withdrawFromFormerMembers(work: Work, actor: Actor, cardIds: readonly string[]): Promise<void> {
  const toCard = isAnyOf(invitations.cardId, cardIds);
  const joinedThrough = sql`select used.email from ${invitations} used where used.member_card_id = any(${textArray(cardIds)})`;
  const toAddress = sql`${invitations.email} = any(array(${joinedThrough}))`;
  return withdrawWhere(work, actor, actor.name === "partner" ? toCard : sql`(${toCard} or ${toAddress})`);
}
