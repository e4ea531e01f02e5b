import type { Page, PageQuery } from "@partners/contracts/common";
import type { Invitation } from "@partners/contracts/invitations";
import { DAY_MS } from "@partners/contracts/limits";
import { and, eq, or, sql } from "drizzle-orm";
import { cards } from "../cards/schema";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import { announceBadge } from "../hosts/badge";
import { readCursor, TimeCursor, toPage } from "../http/paging";
import type { RateRule } from "../http/rate-limits";
import { conflict, Refusal } from "../http/refusal";
import { holdAccount, lockMemberships } from "../memberships/access";
import type { Parts } from "../parts";
import { findReceived, olderThan, pageKey, receivedOffer } from "./access";
import { grant, standingAfter } from "./admission";
import { announce } from "./changes";
import { awaitsCard, closedRefusal, isOpen, stageOf } from "./lifetime";
import { invitations, redemptions, type InvitationRow } from "./schema";
import { partnerView, type ReceivedOffer } from "./views";

const LISTED_AFTER_EXPIRY_MS = 14 * DAY_MS;
const guessesOfAccount: RateRule = { name: "code-account", points: 25, seconds: 15 * 60 };
const guessesOfAddress: RateRule = { name: "code-address", points: 200, seconds: 15 * 60 };

/** What waits for the person: open invitations, those that lapsed lately, and those that still need a card. */
export async function listReceived(parts: Parts, userId: string, query: PageQuery): Promise<Page<Invitation>> {
  const now = parts.clock.now();
  const hidden = sql`exists (select from ${redemptions} own
    where own.user_id = ${userId} and own.code = ${invitations.code} and own.hidden_expiry = ${invitations.expiresAt})`;
  const waiting = or(
    isOpen(new Date(now.getTime() - LISTED_AFTER_EXPIRY_MS)),
    and(eq(invitations.acceptedBy, userId), awaitsCard(now)),
  );
  const matching = and(waiting, sql`not ${hidden}`, olderThan(readCursor(query.cursor, TimeCursor)));
  const offers = await findReceived(parts, userId, matching, query.limit + 1);
  return toPage(offers, query.limit, pageKey, (offer) => partnerView(parts, offer));
}

export const getReceived = async (parts: Parts, userId: string, id: string): Promise<Invitation> =>
  partnerView(parts, await receivedOffer(parts, userId, id));

async function holdCode(parts: Parts, userId: string, code: string, hiddenExpiry: Date | null): Promise<void> {
  await parts.db
    .insert(redemptions)
    .values({ userId, code, hiddenExpiry })
    .onConflictDoUpdate({ target: [redemptions.userId, redemptions.code], set: { hiddenExpiry } });
}

/** Spends nothing, and leaves no trace that the company can see. */
export async function redeem(parts: Parts, userId: string, code: string, address: string): Promise<Invitation> {
  await parts.rateLimits.spend(guessesOfAccount, userId);
  await parts.rateLimits.spend(guessesOfAddress, address);
  const [match] = await parts.db.select({ id: invitations.id }).from(invitations).where(eq(invitations.code, code));
  if (!match) throw new Refusal(404, "not_found", "No invitation has this code. Check it, or ask for a new one.");
  await parts.rateLimits.refund(guessesOfAccount, userId);
  await parts.rateLimits.refund(guessesOfAddress, address);
  await holdCode(parts, userId, code, null);
  parts.hub.publish([userId], { type: "invitations.changed" });
  return getReceived(parts, userId, match.id);
}

export async function hide(parts: Parts, userId: string, id: string): Promise<void> {
  const { invitation } = await receivedOffer(parts, userId, id);
  await holdCode(parts, userId, invitation.code, invitation.expiresAt);
  parts.hub.publish([userId], { type: "invitations.changed" });
}

/** `decide` sees the invitation as it is once all earlier changes in its company have committed. */
function answer(
  parts: Parts,
  userId: string,
  id: string,
  decide: (work: Work, offer: ReceivedOffer) => Promise<void>,
): Promise<Invitation> {
  return transact(parts, async (work) => {
    await holdAccount(work, userId);
    await lockMemberships(work, (await receivedOffer(work, userId, id)).company.id);
    await decide(work, await receivedOffer(work, userId, id));
    return getReceived(work, userId, id);
  });
}

function requireStage(work: Work, offer: ReceivedOffer, needed: "pending" | "lapsed"): void {
  const stage = stageOf(offer.invitation, work.clock.now());
  if (stage !== needed) {
    throw stage === "pending"
      ? conflict("invitation_open", "This invitation can still be accepted")
      : closedRefusal(stage);
  }
  if (!offer.mayAnswer) throw new Refusal(403, "addressed_to_another", "This invitation is for another account");
}

async function change(work: Work, id: string, verb: string, values: Partial<InvitationRow>): Promise<InvitationRow> {
  const row = only(await work.db.update(invitations).set(values).where(eq(invitations.id, id)).returning());
  await announce(work, { companyId: row.companyId, name: "partner" }, verb, [row]);
  return row;
}

export const accept = (parts: Parts, userId: string, id: string): Promise<Invitation> =>
  answer(parts, userId, id, async (work, offer) => {
    if (offer.acceptedByViewer && offer.invitation.state === "accepted") return;
    requireStage(work, offer, "pending");
    await holdCode(work, userId, offer.invitation.code, null);
    const accepted = await change(work, id, "accepted", {
      state: "accepted",
      acceptedBy: userId,
      answeredAt: work.now,
    });
    if (!offer.ownCardId) return;
    const own = eq(cards.id, offer.ownCardId);
    const standing = standingAfter(only(await work.db.select().from(cards).where(own)), accepted);
    const card = only(await work.db.update(cards).set(standing).where(own).returning());
    await grant(work, card, [accepted], "member.teams_added");
    if (accepted.staff) await announceBadge(work, card);
  });

export const decline = (parts: Parts, userId: string, id: string): Promise<Invitation> =>
  answer(parts, userId, id, async (work, offer) => {
    if (offer.mayAnswer && offer.invitation.state === "declined") return;
    requireStage(work, offer, "pending");
    await change(work, id, "declined", { state: "declined", answeredAt: work.now });
  });

export const askForRenewal = (parts: Parts, userId: string, id: string): Promise<Invitation> =>
  answer(parts, userId, id, async (work, offer) => {
    requireStage(work, offer, "lapsed");
    if (!offer.invitation.renewalAskedAt) await change(work, id, "renewal_asked", { renewalAskedAt: work.now });
  });
