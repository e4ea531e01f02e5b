import type { Page } from "@partners/contracts/common";
import type { HostInvitation, HostInvitationQuery } from "@partners/contracts/host-invitations";
import { normaliseCode } from "@partners/contracts/invitations";
import { and, arrayContains, eq, isNotNull, lte, or, type SQL } from "drizzle-orm";
import type { Actor } from "../audit/record";
import { mentions } from "../db/search";
import type { Work } from "../db/work";
import { requireMembers } from "../hosts/access";
import { inCompany } from "../hosts/turns";
import { readCursor, TimeCursor, toPage } from "../http/paging";
import type { RateRule } from "../http/rate-limits";
import { conflict } from "../http/refusal";
import type { Parts } from "../parts";
import { findOffers, issuedOffer, olderThan, pageKey } from "./access";
import { announce, tellRecipients, withdrawWhere } from "./changes";
import { closedRefusal, futureMoment, isOpen, newCode, stageOf, termFrom } from "./lifetime";
import { mailQueued } from "./mailing";
import { invitations, type InvitationRow } from "./schema";
import { hostView, type Offer } from "./views";

const resends: RateRule = { name: "resend", points: 5, seconds: 60 * 60 };

function hasStatus(status: NonNullable<HostInvitationQuery["status"]>, now: Date): SQL | undefined {
  const lapsed = and(eq(invitations.state, "pending"), lte(invitations.expiresAt, now));
  if (status === "pending") return isOpen(now);
  if (status === "expired") return or(lapsed, eq(invitations.state, "withdrawn"));
  if (status === "renewal-asked") return isNotNull(invitations.renewalAskedAt);
  return eq(invitations.state, status);
}

export async function listIssued(
  parts: Parts,
  companyId: string,
  { status, teamId, partyKind, q, cursor, limit }: HostInvitationQuery,
): Promise<Page<HostInvitation>> {
  const matching = and(
    eq(invitations.companyId, companyId),
    status && hasStatus(status, parts.clock.now()),
    teamId ? arrayContains(invitations.teamIds, [teamId]) : undefined,
    partyKind && eq(invitations.partyKind, partyKind),
    q ? or(mentions(invitations.searchText, q), eq(invitations.code, normaliseCode(q))) : undefined,
    olderThan(readCursor(cursor, TimeCursor)),
  );
  return toPage(await findOffers(parts, matching, limit + 1), limit, pageKey, (offer) => hostView(parts, offer));
}

export const getIssued = async (parts: Parts, companyId: string, id: string): Promise<HostInvitation> =>
  hostView(parts, await issuedOffer(parts, companyId, id));

function manage(
  parts: Parts,
  host: Actor,
  id: string,
  decide: (work: Work, offer: Offer) => Promise<unknown>,
): Promise<HostInvitation> {
  return inCompany(parts, host, async (work) => {
    await decide(work, await issuedOffer(work, host.companyId, id));
    return getIssued(work, host.companyId, id);
  });
}

async function rewrite(
  work: Work,
  host: Actor,
  id: string,
  verb: string,
  values: Partial<InvitationRow>,
): Promise<void> {
  const rows = await work.db.update(invitations).set(values).where(eq(invitations.id, id)).returning();
  await announce(work, host, verb, rows);
  if (values.mailStatus) await mailQueued(work, rows);
}

function renewedTerm(
  work: Work,
  { accessEndsAt }: InvitationRow,
  expiresAt: string | undefined,
): Partial<InvitationRow> {
  if (expiresAt) futureMoment("expiresAt", expiresAt, work.now);
  return { ...termFrom(work.now, { expiresAt, accessEndsAt }), renewalAskedAt: null };
}

const mailAgain = ({ email, sendMail }: InvitationRow): Partial<InvitationRow> =>
  email && sendMail ? { mailStatus: "queued", mailError: null } : {};

/** Also stops somebody who has accepted and not yet saved a card. */
export const withdraw = (parts: Parts, host: Actor, id: string): Promise<HostInvitation> =>
  manage(parts, host, id, (work, { invitation }) => {
    if (invitation.memberCardId) {
      throw conflict(
        "invitation_used",
        `This invitation has been used. Remove the member ${invitation.memberCardId} instead.`,
      );
    }
    return withdrawWhere(work, host, eq(invitations.id, id));
  });

export const reissue = (parts: Parts, host: Actor, id: string, expiresAt?: string): Promise<HostInvitation> =>
  manage(parts, host, id, async (work, { invitation, teams }) => {
    if (invitation.state === "accepted") throw closedRefusal("accepted");
    if (teams.length === 0) throw conflict("no_teams", "The teams of this invitation have been deleted");
    if (invitation.cardId) await requireMembers(work, host.companyId, [invitation.cardId]);
    await tellRecipients(work, [invitation]);
    const fresh = {
      code: newCode(),
      state: "pending",
      acceptedBy: null,
      answeredAt: null,
      mailStatus: "none",
      mailError: null,
    } as const;
    await rewrite(work, host, id, "reissued", {
      ...fresh,
      ...renewedTerm(work, invitation, expiresAt),
      ...mailAgain(invitation),
    });
  });

/** Keeps the code. Somebody who asked for a renewal is told by mail. */
export const extend = (parts: Parts, host: Actor, id: string, expiresAt?: string): Promise<HostInvitation> =>
  manage(parts, host, id, (work, { invitation }) => {
    if (invitation.state !== "pending") throw closedRefusal(invitation.state);
    const term = renewedTerm(work, invitation, expiresAt);
    if (term.expiresAt && term.expiresAt < invitation.expiresAt && !expiresAt) {
      throw conflict(
        "not_later",
        `This invitation is already good until ${invitation.expiresAt.toISOString()}. Give a date.`,
      );
    }
    return rewrite(work, host, id, "extended", { ...term, ...(invitation.renewalAskedAt && mailAgain(invitation)) });
  });

export async function resend(parts: Parts, host: Actor, id: string): Promise<HostInvitation> {
  await parts.rateLimits.spend(resends, `${host.companyId} ${id}`);
  return manage(parts, host, id, (work, { invitation }) => {
    const stage = stageOf(invitation, work.now);
    if (stage !== "pending") throw closedRefusal(stage);
    if (!invitation.email) throw conflict("no_address", "This invitation has no e-mail address");
    return rewrite(work, host, id, "resent", { sendMail: true, mailStatus: "queued", mailError: null });
  });
}
