import type { Tokens } from "@partners/contracts/accounts";
import { and, eq, inArray, lt, ne, sql, type SQL } from "drizzle-orm";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import type { RateRule } from "../http/rate-limits";
import type { Parts } from "../parts";
import { digest, newSecret } from "../secrets";
import { ACCESS_SECONDS, sessionEnded, signAccessToken, signedOut } from "./access-tokens";
import { refreshTokens, sessions, users } from "./schema";
import { userView, type UserRow } from "./views";

export const SESSION_IDLE_SECONDS = 90 * 24 * 60 * 60;

const refreshes: RateRule = { name: "refresh", points: 120, seconds: 60, perServer: true };

export type IssuedTokens = Required<Tokens>;

async function issueTokens(work: Work, user: UserRow, sessionId: string, parentHash?: string): Promise<IssuedTokens> {
  const refreshToken = newSecret();
  await work.db.insert(refreshTokens).values({ hash: digest(refreshToken), sessionId, parentHash });
  const accessToken = await signAccessToken(work, sessionId);
  return { accessToken, refreshToken, expiresIn: ACCESS_SECONDS, user: userView(user) };
}

export async function openSession(work: Work, user: UserRow, deviceName: string | undefined): Promise<IssuedTokens> {
  const values = { userId: user.id, deviceName, createdAt: work.now, refreshedAt: work.now };
  const session = only(await work.db.insert(sessions).values(values).returning({ id: sessions.id }));
  work.publish([user.id], { type: "account.changed" });
  return issueTokens(work, user, session.id);
}

const holding = ({ db }: Parts, hash: string): SQL =>
  inArray(
    sessions.id,
    db.select({ id: refreshTokens.sessionId }).from(refreshTokens).where(eq(refreshTokens.hash, hash)),
  );

/** A token stays good until one of its successors is used, so a lost answer signs nobody out. */
export function refreshSession(parts: Parts, refreshToken: string): Promise<IssuedTokens> {
  const hash = digest(refreshToken);
  return transact(parts, async (work) => {
    const [session] = await work.db
      .update(sessions)
      .set({ refreshedAt: work.now })
      .where(holding(work, hash))
      .returning();
    // Read again under the session's lock: a successor may have been used while this request waited for it.
    if (!session || (await work.db.$count(refreshTokens, eq(refreshTokens.hash, hash))) === 0) throw signedOut();
    await work.rateLimits.spend(refreshes, session.id);
    await work.db
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, session.id),
          ne(refreshTokens.hash, hash),
          sql`${refreshTokens.parentHash} is distinct from ${hash}`,
        ),
      );
    const user = only(await work.db.select().from(users).where(eq(users.id, session.userId)));
    return issueTokens(work, user, session.id, hash);
  });
}

/** Ends the matching sessions everywhere: their tokens stop working and their sockets close. Returns how many. */
export async function endSessions(work: Work, matching: SQL): Promise<number> {
  const ended = await work.db
    .delete(sessions)
    .where(matching)
    .returning({ sessionId: sessions.id, userId: sessions.userId });
  work.afterCommit(({ hub }) => ended.forEach((identity) => hub.signal(sessionEnded, identity)));
  work.publish([...new Set(ended.map(({ userId }) => userId))], { type: "account.changed" });
  return ended.length;
}

export async function signOut(parts: Parts, refreshToken: string): Promise<void> {
  await transact(parts, (work) => endSessions(work, holding(work, digest(refreshToken))));
}

export async function endIdleSessions(parts: Parts): Promise<void> {
  const oldest = new Date(parts.clock.now().getTime() - SESSION_IDLE_SECONDS * 1000);
  await transact(parts, (work) => endSessions(work, lt(sessions.refreshedAt, oldest)));
}
