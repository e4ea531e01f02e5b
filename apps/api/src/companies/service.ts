import type { Company, MembershipInput } from "@partners/contracts/companies";
import { eq } from "drizzle-orm";
import { cards } from "../cards/schema";
import { transact } from "../db/work";
import { ownCard } from "../memberships/access";
import { endMemberships } from "../memberships/service";
import type { Parts } from "../parts";
import { getCompany } from "./home";

/** These settings are the person's own: the card's `updatedAt`, which the company sees, stays. */
export function changeMembership(
  parts: Parts,
  userId: string,
  companyId: string,
  { muted, meetingMail }: MembershipInput,
): Promise<Company> {
  return transact(parts, async (work) => {
    const card = await ownCard(work, userId, companyId);
    await work.db
      .update(cards)
      .set({ muted: muted ?? cards.muted, meetingMail: meetingMail ?? cards.meetingMail })
      .where(eq(cards.id, card.id));
    work.publish([userId], { type: "company.changed", companyId });
    return getCompany(work, userId, companyId);
  });
}

export function leaveCompany(parts: Parts, userId: string, companyId: string): Promise<void> {
  return transact(parts, async (work) => {
    const card = await ownCard(work, userId, companyId);
    await endMemberships(work, companyId, [card.id], "left");
  });
}
