import type { PasswordChangeInput, PasswordResetInput, ResetLink } from "@partners/contracts/accounts";
import { eq } from "drizzle-orm";
import { transact, type Work } from "../db/work";
import type { RateRule } from "../http/rate-limits";
import { found, Refusal } from "../http/refusal";
import { queueMail } from "../mail/outbox";
import type { Parts } from "../parts";
import type { Identity } from "../realtime/link";
import { ownUser, withPassword } from "./access";
import { refuseCommonPassword } from "./common-passwords";
import { otherDevices } from "./devices";
import { dropLinks, findLink, issueLink } from "./links";
import { passwordChangedMail, resetMail } from "./mails";
import { hashPassword } from "./passwords";
import { sessions, users } from "./schema";
import { endSessions } from "./sessions";
import type { UserRow } from "./views";

const resetsFromAddress: RateRule = { name: "reset-address", points: 100, seconds: 60 * 60 };
const resetsOfAccount: RateRule = { name: "reset-account", points: 5, seconds: 60 * 60 };

async function setPassword(work: Work, { id: userId, email }: UserRow, password: string): Promise<void> {
  await refuseCommonPassword("newPassword", password);
  const passwordHash = await hashPassword(password);
  await work.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await dropLinks(work, userId, "reset");
  await queueMail(work, [passwordChangedMail(email)]);
}

export function changePassword(parts: Parts, identity: Identity, input: PasswordChangeInput): Promise<void> {
  return withPassword(parts, identity.userId, input.password, async (work, user) => {
    await setPassword(work, user, input.newPassword);
    await endSessions(work, otherDevices(identity));
  });
}

async function resetLinkFor(work: Work, email: string): Promise<ResetLink | undefined> {
  const [user] = await work.db.select({ id: users.id }).from(users).where(eq(users.email, email)).for("share");
  return user && issueLink(work, "reset", user.id, email);
}

/** Answers the same whether or not the address has an account. */
export async function mailResetLink(parts: Parts, email: string, address: string): Promise<void> {
  await parts.rateLimits.spend(resetsFromAddress, address);
  await parts.rateLimits.spend(resetsOfAccount, email);
  await transact(parts, async (work) => {
    const reset = await resetLinkFor(work, email);
    if (reset) await queueMail(work, [resetMail(email, reset.link)]);
  });
}

export const issueResetLink = (parts: Parts, email: string): Promise<ResetLink> =>
  transact(parts, async (work) => found(await resetLinkFor(work, email), "Account"));

async function accountToReset(work: Work, token: string): Promise<string> {
  const link = await findLink(work, "reset", token);
  if (!link) throw new Refusal(404, "link_unusable", "This link has expired or was used. Ask for a new one.");
  return link.userId;
}

export function resetPassword(parts: Parts, { token, newPassword }: PasswordResetInput): Promise<void> {
  return transact(parts, async (work) => {
    const user = await ownUser(work, await accountToReset(work, token), "lock");
    // Read again under the lock: another request may have spent the link meanwhile.
    await accountToReset(work, token);
    await setPassword(work, user, newPassword);
    await endSessions(work, eq(sessions.userId, user.id));
  });
}
