import * as z from "zod";
import { Id, Timestamp } from "./common";

/** Without I, O, 0 and 1, which are taken for one another. */
export const CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const CODE_LENGTH = 8;

/** The code in what was typed or pasted: any case, with spaces or hyphens, or a whole link. */
export function normaliseCode(typed: string): string {
  const text = typed.normalize("NFKC");
  return (/\/i\/([a-z\d-]+)/i.exec(text)?.[1] ?? text).replaceAll(/[\s\p{Pd}\p{Cf}]/gu, "").toUpperCase();
}

/** As it is shown and read aloud: ABCD-EFGH. */
export const formatCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

export const InvitationCode = z
  .string("Enter the invite code")
  .max(2000, "This is too long for a code or a link")
  .overwrite(normaliseCode)
  .regex(/^[A-Z\d]{8}$/, `An invite code has ${CODE_LENGTH} letters and digits`);

export const RedeemInput = z.object({ code: InvitationCode });

/** What the host and the invited person both see. */
export const InvitationOffer = z.object({
  id: Id,
  code: z.string(),
  companyId: Id,
  companyName: z.string(),
  inviterName: z.string(),
  note: z.string().nullable(),
  teamIds: z.array(Id),
  teams: z.array(z.object({ id: Id, name: z.string() })),
  expiresAt: Timestamp,
  accessEndsAt: Timestamp.nullable().describe("When the membership that it leads to ends"),
  status: z.enum(["pending", "accepted", "declined", "expired"]),
  staff: z.boolean(),
  recipientOnly: z.boolean().describe("Accepting shows the company that you hold the address that it wrote to"),
  renewalAskedAt: Timestamp.nullable().describe("When a new invitation was asked for"),
});
export type InvitationOffer = z.infer<typeof InvitationOffer>;

export const Invitation = InvitationOffer.extend({
  companyLogoUrl: z.string().nullable(),
  reason: z
    .enum(["withdrawn", "used", "addressed_to_another"])
    .nullable()
    .describe("Why you cannot accept it, where `status` alone does not say. `used`: by another account"),
  membership: z
    .enum(["none", "needs_card", "member"])
    .describe(
      "Where you stand with the company. `needs_card`: you accepted this, and saving a card makes you a member",
    ),
  canAskForRenewal: z.boolean(),
});
export type Invitation = z.infer<typeof Invitation>;

export const invitationServerEvents = [
  z.object({ type: z.literal("invitations.changed") }).describe("One of your invitations arrived or changed"),
] as const;
