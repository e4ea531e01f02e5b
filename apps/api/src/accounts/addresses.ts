import type { Account, Address, SignInAddressInput } from "@partners/contracts/accounts";
import { and, eq, sql } from "drizzle-orm";
import { transact, type Work } from "../db/work";
import type { RateRule } from "../http/rate-limits";
import { conflict, invalid, Refusal } from "../http/refusal";
import { queueMail } from "../mail/outbox";
import type { Parts } from "../parts";
import { ownUser, withPassword } from "./access";
import { dropLinks, findLink, issueLink, liveLinks } from "./links";
import { signInMovedMail, verificationMail } from "./mails";
import { accountLinks, users, verifiedEmails } from "./schema";
import { userView } from "./views";

const MAX_ADDRESSES = 250;

const mailsOfAccount: RateRule = { name: "verify-account", points: 20, seconds: 60 * 60 };
const mailsToAddress: RateRule = { name: "verify-address", points: 10, seconds: 60 * 60 };

export async function readAccount(parts: Parts, userId: string): Promise<Account> {
  const { db } = parts;
  const user = await ownUser(parts, userId);
  const rows = await db
    .select({ email: verifiedEmails.email, verified: sql<boolean>`true` })
    .from(verifiedEmails)
    .where(eq(verifiedEmails.userId, userId))
    .union(
      db
        .select({ email: accountLinks.email, verified: sql<boolean>`false` })
        .from(accountLinks)
        .where(and(eq(accountLinks.userId, userId), liveLinks(parts, "verify"))),
    )
    .orderBy(verifiedEmails.email);
  const known = rows.map(({ email, verified }): Address => ({ email, verified, linkSent: !verified }));
  const first = known.find(({ email }) => email === user.email) ?? {
    email: user.email,
    verified: false,
    linkSent: false,
  };
  return { ...userView(user), addresses: [first, ...known.filter((address) => address !== first)] };
}

function announce(work: Work, userId: string): Promise<Account> {
  work.publish([userId], { type: "account.changed" });
  work.publish([userId], { type: "invitations.changed" });
  return readAccount(work, userId);
}

/** Answers the same whether or not another account holds the address. */
export async function requestVerification(parts: Parts, userId: string, email: string): Promise<Account> {
  await parts.rateLimits.spend(mailsOfAccount, userId);
  await parts.rateLimits.spend(mailsToAddress, email);
  return transact(parts, async (work) => {
    await ownUser(work, userId, "lock");
    const account = await readAccount(work, userId);
    const known = account.addresses.find((address) => address.email === email);
    if (known?.verified) return account;
    if (!known && account.addresses.length >= MAX_ADDRESSES) {
      throw invalid({ email: `An account can have at most ${MAX_ADDRESSES} addresses. Remove one first` });
    }
    const { link } = await issueLink(work, "verify", userId, email);
    await queueMail(work, [verificationMail(email, link)]);
    return announce(work, userId);
  });
}

/** Only the account that asked may spend the link, or a stranger's request plus one click would hand them the address. */
export function verifyAddress(parts: Parts, userId: string, token: string): Promise<Address> {
  return transact(parts, async (work) => {
    await ownUser(work, userId, "lock");
    const link = await findLink(work, "verify", token);
    if (link?.userId !== userId) {
      throw new Refusal(404, "link_unusable", "This link has expired, was used, or was asked for by another account.");
    }
    await dropLinks(work, userId, "verify", link.email);
    await work.db.insert(verifiedEmails).values({ userId, email: link.email, verifiedAt: work.now });
    await announce(work, userId);
    return { email: link.email, verified: true, linkSent: false };
  });
}

const held = (userId: string, email: string) => and(eq(verifiedEmails.userId, userId), eq(verifiedEmails.email, email));

export function removeAddress(parts: Parts, userId: string, email: string): Promise<Account> {
  return transact(parts, async (work) => {
    const user = await ownUser(work, userId, "lock");
    if (user.email === email) throw conflict("sign_in_address", "Choose another address to sign in with first");
    await dropLinks(work, userId, "verify", email);
    await work.db.delete(verifiedEmails).where(held(userId, email));
    return announce(work, userId);
  });
}

export function changeSignInAddress(parts: Parts, userId: string, input: SignInAddressInput): Promise<Account> {
  const { email, password } = input;
  return withPassword(parts, userId, password, async (work, user) => {
    if (user.email === email) return readAccount(work, userId);
    if ((await work.db.$count(verifiedEmails, held(userId, email))) === 0) {
      throw invalid({ email: "Verify this address first" });
    }
    if ((await work.db.$count(users, eq(users.email, email))) > 0) {
      throw conflict("email_taken", "Another account signs in with this address");
    }
    await work.db.update(users).set({ email }).where(eq(users.id, userId));
    // A reset link in the former mailbox must no longer open the account.
    await dropLinks(work, userId, "reset");
    await queueMail(work, [signInMovedMail(user.email)]);
    return announce(work, userId);
  });
}
