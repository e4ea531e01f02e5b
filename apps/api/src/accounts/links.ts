import type { ResetLink } from "@partners/contracts/accounts";
import { and, eq, gt, lte, type SQL } from "drizzle-orm";
import type { Work } from "../db/work";
import type { Parts } from "../parts";
import { digest, newSecret } from "../secrets";
import { accountLinks } from "./schema";

type Purpose = (typeof accountLinks.$inferSelect)["purpose"];

export const linkHours: Record<Purpose, number> = { verify: 24, reset: 2 };

/** The link opens the app, which spends it with a POST: a mail scanner's visit changes nothing. */
export async function issueLink(work: Work, purpose: Purpose, userId: string, email: string): Promise<ResetLink> {
  const token = newSecret();
  const expiresAt = new Date(work.now.getTime() + linkHours[purpose] * 60 * 60 * 1000);
  await work.db.insert(accountLinks).values({ hash: digest(token), userId, purpose, email, expiresAt });
  return { link: `${work.publicUrl}/app/${purpose}/${token}`, expiresAt: expiresAt.toISOString() };
}

export const liveLinks = ({ clock }: Parts, purpose: Purpose): SQL | undefined =>
  and(eq(accountLinks.purpose, purpose), gt(accountLinks.expiresAt, clock.now()));

export async function findLink(
  parts: Parts,
  purpose: Purpose,
  token: string,
): Promise<typeof accountLinks.$inferSelect | undefined> {
  const wanted = and(eq(accountLinks.hash, digest(token)), liveLinks(parts, purpose));
  return (await parts.db.select().from(accountLinks).where(wanted))[0];
}

export async function dropLinks(work: Work, userId: string, purpose: Purpose, email?: string): Promise<void> {
  const own = and(eq(accountLinks.userId, userId), eq(accountLinks.purpose, purpose));
  await work.db.delete(accountLinks).where(and(own, email ? eq(accountLinks.email, email) : undefined));
}

export async function dropExpiredLinks({ db, clock }: Parts): Promise<void> {
  await db.delete(accountLinks).where(lte(accountLinks.expiresAt, clock.now()));
}
