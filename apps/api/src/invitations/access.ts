import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import { verifiedEmails } from "../accounts/schema";
import { cards } from "../cards/schema";
import { companies } from "../companies/schema";
import { found } from "../http/refusal";
import type { Parts } from "../parts";
import { awaitsCard } from "./lifetime";
import { invitations, redemptions } from "./schema";
import { offerColumns, type Offer, type ReceivedOffer } from "./views";

const newestFirst = [desc(invitations.createdAt), desc(invitations.id)];

export const findOffers = ({ db }: Parts, matching: SQL | undefined, limit: number): Promise<Offer[]> =>
  db
    .select(offerColumns)
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .where(matching)
    .orderBy(...newestFirst)
    .limit(limit);

export async function issuedOffer(parts: Parts, companyId: string, id: string): Promise<Offer> {
  const [offer] = await findOffers(parts, and(eq(invitations.companyId, companyId), eq(invitations.id, id)), 1);
  return found(offer, "Invitation");
}

/** Those that the person redeemed or accepted, or that are addressed to one of their verified addresses or cards. */
export function findReceived(
  { db, clock }: Parts,
  userId: string,
  matching: SQL | undefined,
  limit: number,
): Promise<ReceivedOffer[]> {
  const ownAddresses = sql`array(select email from ${verifiedEmails} where user_id = ${userId})`;
  const reaches = sql`(
    ${invitations.code} = any(array(select code from ${redemptions} where user_id = ${userId}))
    or ${invitations.email} = any(${ownAddresses})
    or ${invitations.cardId} = any(array(select own.id from ${cards} own where own.user_id = ${userId}))
    or ${invitations.acceptedBy} = ${userId})`;
  return db
    .select({
      ...offerColumns,
      mayAnswer: sql<boolean>`case
        when ${invitations.cardId} is not null then ${invitations.cardId} is not distinct from ${cards.id}
        else not ${invitations.recipientOnly} or ${invitations.email} = any(${ownAddresses}) end`,
      acceptedByViewer: sql<boolean>`${invitations.acceptedBy} is not distinct from ${userId}`,
      awaitsCard: awaitsCard(clock.now()),
      ownCardId: cards.id,
    })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .leftJoin(cards, and(eq(cards.companyId, invitations.companyId), eq(cards.userId, userId)))
    .where(and(reaches, matching))
    .orderBy(...newestFirst)
    .limit(limit);
}

export async function receivedOffer(parts: Parts, userId: string, id: string): Promise<ReceivedOffer> {
  return found((await findReceived(parts, userId, eq(invitations.id, id), 1))[0], "Invitation");
}

export const pageKey = ({ invitation }: Offer): [Date, string] => [invitation.createdAt, invitation.id];

export const olderThan = (key: [string, string] | undefined): SQL | undefined =>
  key && sql`(${invitations.createdAt}, ${invitations.id}) < (${key[0]}::timestamptz, ${key[1]})`;
