import { CODE_ALPHABET, CODE_LENGTH } from "@partners/contracts/invitations";
import { DAY_MS } from "@partners/contracts/limits";
import { and, eq, gt, isNull, or, sql, type SQL } from "drizzle-orm";
import { customAlphabet } from "nanoid";
import { conflict, invalid, type Refusal } from "../http/refusal";
import { invitations, type InvitationRow } from "./schema";

const LIFETIME_MS = 14 * DAY_MS;
const REMINDER_LEAD_MS = 3 * DAY_MS;

export const newCode: () => string = customAlphabet(CODE_ALPHABET, CODE_LENGTH);

/** Where an invitation stands at a moment. */
export function stageOf(row: InvitationRow, now: Date): InvitationRow["state"] | "lapsed" {
  return row.state === "pending" && row.expiresAt <= now ? "lapsed" : row.state;
}

export const isOpen = (now: Date): SQL | undefined =>
  and(eq(invitations.state, "pending"), gt(invitations.expiresAt, now));

/** Accepted, and waiting for the person's first card. */
export const awaitsCard = (now: Date): SQL<boolean> =>
  sql`${and(
    eq(invitations.state, "accepted"),
    isNull(invitations.memberCardId),
    or(isNull(invitations.accessEndsAt), gt(invitations.accessEndsAt, now)),
  )}`;

/** Might still let somebody in, at once or after being extended. */
export const isUnspent = sql`(${invitations.state} in ('pending', 'accepted') and ${invitations.memberCardId} is null)`;

export function closedRefusal(stage: Exclude<ReturnType<typeof stageOf>, "pending">): Refusal {
  const refusals = {
    lapsed: ["invitation_expired", "Invitation expired"],
    withdrawn: ["invitation_withdrawn", "This invitation was withdrawn"],
    accepted: ["invitation_used", "This invitation has already been used"],
    declined: ["invitation_declined", "This invitation was declined"],
  } as const;
  const [code, message] = refusals[stage];
  return conflict(code, message);
}

export function futureMoment(field: string, given: string | Date, now: Date): Date {
  const moment = new Date(given);
  if (moment <= now) throw invalid({ [field]: `${field} (${moment.toISOString()}) has passed` });
  return moment;
}

/** No invitation outlasts the access that it offers. One too short for a reminder gets none. */
export function termFrom(
  now: Date,
  asked: { expiresAt?: string; accessEndsAt?: string | Date | null },
): Pick<InvitationRow, "expiresAt" | "accessEndsAt" | "remindAt"> {
  const accessEndsAt = asked.accessEndsAt ? futureMoment("accessEndsAt", asked.accessEndsAt, now) : null;
  const wanted = asked.expiresAt ? Date.parse(asked.expiresAt) : now.getTime() + LIFETIME_MS;
  const expiry = Math.min(wanted, accessEndsAt?.getTime() ?? Infinity);
  const reminder = expiry - REMINDER_LEAD_MS;
  return {
    expiresAt: new Date(expiry),
    accessEndsAt,
    remindAt: reminder > now.getTime() + DAY_MS ? new Date(reminder) : null,
  };
}
