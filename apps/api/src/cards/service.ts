import type { CardInput } from "@partners/contracts/card-input";
import type { ProfileCard } from "@partners/contracts/cards";
import { and, eq, type SQL } from "drizzle-orm";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import type { RateRule } from "../http/rate-limits";
import { found } from "../http/refusal";
import { admit } from "../invitations/admission";
import { holdAccount, lockMemberships, ownCard } from "../memberships/access";
import { peopleWhoSee } from "../memberships/audience";
import type { Parts } from "../parts";
import { discardImages, storeImage } from "../storage/images";
import { cards, type CardRow } from "./schema";
import { cardView, ownCardView } from "./views";

const cardChanges: RateRule = { name: "card", points: 60, seconds: 60 };

const heldBy = (userId: string, companyId: string): SQL | undefined =>
  and(eq(cards.userId, userId), eq(cards.companyId, companyId));

async function announce(work: Work, card: CardRow): Promise<ProfileCard> {
  const others = (await peopleWhoSee(work, card.id)).filter((userId) => userId !== card.userId);
  work.publish(others, { type: "card.updated", card: cardView(work, card) });
  work.publish([card.userId], { type: "card.updated", card: ownCardView(work, card) });
  return ownCardView(work, card);
}

/** The first card of a person who accepted an invitation makes them a member. */
export async function saveCard(
  parts: Parts,
  userId: string,
  companyId: string,
  input: CardInput,
): Promise<ProfileCard> {
  await parts.rateLimits.spend(cardChanges, `${userId} ${companyId}`);
  return transact(parts, async (work) => {
    await holdAccount(work, userId);
    await lockMemberships(work, companyId);
    const values = { ...input, updatedAt: work.now };
    const [changed] = await work.db.update(cards).set(values).where(heldBy(userId, companyId)).returning();
    return announce(work, changed ?? (await admit(work, { ...values, userId, companyId, joinedAt: work.now })));
  });
}

/** `null` removes the photo. */
export async function setPhoto(
  parts: Parts,
  userId: string,
  companyId: string,
  bytes: Uint8Array | null,
): Promise<ProfileCard> {
  await parts.rateLimits.spend(cardChanges, `${userId} ${companyId}`);
  await ownCard(parts, userId, companyId);
  const photoKey = bytes && (await storeImage(parts, "photo", bytes));
  try {
    return await transact(parts, async (work) => {
      const [before] = await work.db.select().from(cards).where(heldBy(userId, companyId)).for("no key update");
      await discardImages(work, [found(before, "Company").photoKey]);
      const changed = work.db.update(cards).set({ photoKey, updatedAt: work.now }).where(heldBy(userId, companyId));
      return announce(work, only(await changed.returning()));
    });
  } catch (error) {
    if (photoKey) await parts.storage.remove(photoKey);
    throw error;
  }
}
