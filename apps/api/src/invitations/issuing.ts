import type { HostInvitation, InvitationInput } from "@partners/contracts/host-invitations";
import { and, eq } from "drizzle-orm";
import type { Actor } from "../audit/record";
import { insertMany } from "../db/insert-many";
import type { Work } from "../db/work";
import { requireMembers, requireTeams } from "../hosts/access";
import { inCompany } from "../hosts/turns";
import { Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { digest, newId } from "../secrets";
import { findOffers, issuedOffer } from "./access";
import { announce } from "./changes";
import { newCode, termFrom } from "./lifetime";
import { mailQueued } from "./mailing";
import { invitations } from "./schema";
import { hostView } from "./views";

/** A new invitation, not yet stored. */
export const draft = (work: Work, host: Actor, input: InvitationInput) => ({
  id: newId(),
  companyId: host.companyId,
  code: newCode(),
  teamIds: [...new Set(input.teamIds)],
  inviterName: input.inviterName,
  note: input.note?.trim() || null,
  email: input.email ?? null,
  name: input.name || null,
  cardId: input.cardId ?? null,
  partyKind: input.partyKind ?? null,
  staff: input.staff,
  recipientOnly: input.recipientOnly,
  createdAt: work.now,
  ...termFrom(work.now, input),
  sendMail: input.sendMail,
  mailStatus: input.email && input.sendMail ? ("queued" as const) : ("none" as const),
});
export type Draft = ReturnType<typeof draft>;

/** Stores, records and mails the drafts. One whose code is taken gets another. */
export async function issue(work: Work, host: Actor, drafts: readonly Draft[]): Promise<void> {
  let unstored = drafts;
  while (unstored.length > 0) {
    const stored = await insertMany(work, invitations, unstored);
    unstored = unstored.filter(({ id }) => !stored.has(id));
    for (const clashing of unstored) clashing.code = newCode();
  }
  await announce(work, host, "created", drafts);
  await mailQueued(work, drafts);
}

export function createInvitation(
  parts: Parts,
  host: Actor,
  input: InvitationInput,
  retryKey: string | undefined,
): Promise<HostInvitation> {
  return inCompany(parts, host, async (work) => {
    const idempotencyKey = retryKey ? digest(retryKey) : null;
    const requestDigest = digest(JSON.stringify(input));
    const sameKey =
      idempotencyKey && and(eq(invitations.companyId, host.companyId), eq(invitations.idempotencyKey, idempotencyKey));
    const [earlier] = sameKey ? await findOffers(work, sameKey, 1) : [];
    if (earlier?.invitation.requestDigest === requestDigest) return hostView(work, earlier);
    if (earlier)
      throw new Refusal(422, "idempotency_key_reused", "This Idempotency-Key was used for a different invitation");

    await requireTeams(work, host.companyId, input.teamIds);
    if (input.cardId) await requireMembers(work, host.companyId, [input.cardId]);
    const created = { ...draft(work, host, input), idempotencyKey, requestDigest };
    await issue(work, host, [created]);
    return hostView(work, await issuedOffer(work, host.companyId, created.id));
  });
}
