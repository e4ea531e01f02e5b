import { formatCode } from "@partners/contracts/invitations";
import { and, eq, inArray, lte } from "drizzle-orm";
import * as z from "zod";
import { transact, type Work } from "../db/work";
import { enqueue, type Job } from "../jobs/queue";
import type { Sweep } from "../jobs/sweeps";
import { layOut } from "../mail/layout";
import { deliver, MAIL_ATTEMPTS, retryIfQueued, type Mail } from "../mail/transport";
import type { Parts } from "../parts";
import { findOffers } from "./access";
import { stageOf } from "./lifetime";
import { invitations, type InvitationRow } from "./schema";
import { invitationLink, type Offer } from "./views";

const Errand = z.object({ code: z.string(), isReminder: z.boolean() });
type Errand = z.infer<typeof Errand>;

function invitationMail(parts: Parts, { invitation, company, teams }: Offer, to: string, isReminder: boolean): Mail {
  const expiry = invitation.expiresAt.toLocaleString("en-GB", {
    dateStyle: "long",
    timeStyle: "short",
    timeZone: "UTC",
  });
  const invites = `${invitation.inviterName} invites you to work with ${company.name}`;
  return {
    to,
    subject: isReminder ? `Reminder: your invitation from ${company.name} expires soon` : invites,
    ...layOut({
      heading: invites,
      paragraphs: [
        invitation.name ? `Hello ${invitation.name},` : "Hello,",
        `${company.name} keeps its posts, chats, files and video meetings with outside partners in the Partners app. ` +
          "It sees the card that you make for it, and nothing of any other company that you work with.",
      ],
      quote: invitation.note,
      action: { label: "View invitation", url: invitationLink(parts, invitation.code) },
      facts: [
        [teams.length === 1 ? "Team" : "Teams", teams.map((team) => team.name).join(", ")],
        ["Invite code", formatCode(invitation.code)],
        ["Expires", `${expiry} UTC`],
      ],
      footer: `${
        invitation.recipientOnly
          ? "Only an account that has verified this e-mail address can accept."
          : "Whoever has the link or the code can accept, once, so keep this mail to yourself."
      } Opening the link commits you to nothing. If you did not expect this, ignore it.`,
    }),
  };
}

/** The mail is written when it is sent, so that none goes out for a code that has died in the meantime. */
export const invitationMailJob: Job<Errand> = {
  name: "invitation-mail",
  payload: Errand,
  maxAttempts: MAIL_ATTEMPTS,
  // A list of thousands must not hold up somebody's password reset.
  priority: 2,
  async run(parts, { code, isReminder }, attempt) {
    const byCode = eq(invitations.code, code);
    const [offer] = await findOffers(parts, byCode, 1);
    if (!offer?.invitation.email) return;
    if (stageOf(offer.invitation, parts.clock.now()) !== "pending") {
      await parts.db
        .update(invitations)
        .set({ mailStatus: "none" })
        .where(and(byCode, eq(invitations.mailStatus, "queued")));
      return;
    }
    const delivery = await deliver(parts, invitationMail(parts, offer, offer.invitation.email, isReminder), attempt);
    if (!isReminder) {
      await parts.db
        .update(invitations)
        .set({ mailStatus: delivery.status, mailError: delivery.error ?? null })
        .where(byCode);
    }
    retryIfQueued(delivery);
  },
};

export const mailQueued = (
  work: Work,
  rows: ReadonlyArray<Pick<InvitationRow, "code" | "mailStatus">>,
): Promise<void> =>
  enqueue(
    work,
    invitationMailJob,
    rows.filter((row) => row.mailStatus === "queued").map(({ code }) => ({ code, isReminder: false })),
  );

export const reminderSweep: Sweep = {
  name: "invitation-reminders",
  everyMs: 60_000,
  run: (parts) =>
    transact(parts, async (work) => {
      const isDue = lte(invitations.remindAt, work.now);
      const free = work.db
        .select({ id: invitations.id })
        .from(invitations)
        .where(isDue)
        .for("update", { skipLocked: true });
      const due = await work.db
        .update(invitations)
        .set({ remindAt: null })
        .where(inArray(invitations.id, free))
        .returning();
      const mailed = due.filter((row) => row.state === "pending" && ["sent", "not-sent"].includes(row.mailStatus));
      await enqueue(
        work,
        invitationMailJob,
        mailed.map(({ code }) => ({ code, isReminder: true })),
      );
    }),
};
