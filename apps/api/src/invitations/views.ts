import type { HostInvitation } from "@partners/contracts/host-invitations";
import type { Invitation, InvitationOffer } from "@partners/contracts/invitations";
import { sql } from "drizzle-orm";
import { companies } from "../companies/schema";
import type { Parts } from "../parts";
import { imageUrl } from "../storage/images";
import { teams } from "../teams/schema";
import { stageOf } from "./lifetime";
import { invitations, type InvitationRow } from "./schema";

/** What every view is made from. Select it from invitations joined to companies. */
export const offerColumns = {
  invitation: invitations,
  company: companies,
  teams: sql<InvitationOffer["teams"]>`(
    select coalesce(json_agg(json_build_object('id', team.id, 'name', team.name)
      order by array_position(${invitations.teamIds}, team.id)), '[]')
    from ${teams} team where team.id = any(${invitations.teamIds}))`,
};

export interface Offer {
  invitation: InvitationRow;
  company: typeof companies.$inferSelect;
  teams: InvitationOffer["teams"];
}

/** An offer with what it means to one person. */
export interface ReceivedOffer extends Offer {
  mayAnswer: boolean;
  acceptedByViewer: boolean;
  awaitsCard: boolean;
  ownCardId: string | null;
}

export const invitationLink = (parts: Parts, code: string): string => `${parts.publicUrl}/i/${code}`;

function offerView(parts: Parts, { invitation, company, teams: offered }: Offer): InvitationOffer {
  const stage = stageOf(invitation, parts.clock.now());
  return {
    id: invitation.id,
    code: invitation.code,
    companyId: company.id,
    companyName: company.name,
    inviterName: invitation.inviterName,
    note: invitation.note,
    teamIds: offered.map((team) => team.id),
    teams: offered,
    expiresAt: invitation.expiresAt.toISOString(),
    accessEndsAt: invitation.accessEndsAt?.toISOString() ?? null,
    status: stage === "lapsed" || stage === "withdrawn" ? "expired" : stage,
    staff: invitation.staff,
    recipientOnly: invitation.recipientOnly,
    renewalAskedAt: invitation.renewalAskedAt?.toISOString() ?? null,
  };
}

function obstacle({ invitation, mayAnswer, acceptedByViewer }: ReceivedOffer): Invitation["reason"] {
  if (invitation.state === "withdrawn") return "withdrawn";
  if (invitation.state === "accepted") return acceptedByViewer ? null : "used";
  return mayAnswer ? null : "addressed_to_another";
}

export function partnerView(parts: Parts, offer: ReceivedOffer): Invitation {
  const reason = obstacle(offer);
  const view = offerView(parts, offer);
  const needsCard = offer.acceptedByViewer && offer.awaitsCard;
  return {
    ...view,
    note: reason ? null : view.note,
    companyLogoUrl: imageUrl(parts, offer.company.logoKey),
    reason,
    membership: offer.ownCardId ? "member" : needsCard ? "needs_card" : "none",
    canAskForRenewal: view.status === "expired" && !reason && !view.renewalAskedAt,
  };
}

export function hostView(parts: Parts, offer: Offer): HostInvitation {
  const { invitation } = offer;
  return {
    ...offerView(parts, offer),
    link: invitationLink(parts, invitation.code),
    reason: invitation.state === "withdrawn" ? "withdrawn" : null,
    email: invitation.email,
    name: invitation.name,
    cardId: invitation.cardId,
    partyKind: invitation.partyKind,
    createdAt: invitation.createdAt.toISOString(),
    answeredAt: invitation.answeredAt?.toISOString() ?? null,
    memberCardId: invitation.memberCardId,
    mailStatus: invitation.mailStatus,
    mailError: invitation.mailError,
  };
}
