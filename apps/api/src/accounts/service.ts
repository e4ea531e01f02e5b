import type { SignInInput, SignUpInput } from "@partners/contracts/accounts";
import { and, eq } from "drizzle-orm";
import { cards } from "../cards/schema";
import { transact } from "../db/work";
import type { RateRule } from "../http/rate-limits";
import { Refusal } from "../http/refusal";
import { endMemberships } from "../memberships/service";
import type { Parts } from "../parts";
import { refuseCommonPassword } from "./common-passwords";
import { hashPassword, passwordMatches } from "./passwords";
import { sessions, users } from "./schema";
import { endSessions, openSession, type IssuedTokens } from "./sessions";

// Hundreds of one company's people may arrive from one office address within the hour.
const signUps: RateRule = { name: "sign-up", points: 1000, seconds: 60 * 60 };
const failuresOfAddress: RateRule = { name: "sign-in-address", points: 200, seconds: 15 * 60 };
const failuresOfPair: RateRule = { name: "sign-in-pair", points: 10, seconds: 15 * 60 };
const failuresOfAccount: RateRule = { name: "sign-in-account", points: 100, seconds: 60 * 60 };

const wrongCredentials = (): Refusal => new Refusal(401, "wrong_credentials", "Wrong e-mail or password");

export async function signUp(parts: Parts, input: SignUpInput, address: string): Promise<IssuedTokens> {
  await parts.rateLimits.spend(signUps, address);
  await refuseCommonPassword("password", input.password);
  const passwordHash = await hashPassword(input.password);
  return transact(parts, async (work) => {
    const [user] = await work.db
      .insert(users)
      .values({ email: input.email, passwordHash, createdAt: work.now })
      .onConflictDoNothing()
      .returning();
    const taken = "An account with this e-mail exists. Sign in instead.";
    if (!user) throw new Refusal(409, "email_taken", taken, { fields: { email: taken } });
    return openSession(work, user, input.deviceName);
  });
}

export async function signIn(parts: Parts, input: SignInInput, address: string): Promise<IssuedTokens> {
  const counted = [
    [failuresOfAddress, address],
    [failuresOfPair, `${address} ${input.email}`],
    [failuresOfAccount, input.email],
  ] as const;
  for (const [rule, key] of counted) await parts.rateLimits.spend(rule, key);
  const [user] = await parts.db.select().from(users).where(eq(users.email, input.email));
  if (!(await passwordMatches(input.password, user?.passwordHash)) || !user) throw wrongCredentials();
  await Promise.all(counted.map(([rule, key]) => parts.rateLimits.refund(rule, key)));
  return transact(parts, async (work) => {
    // A password change that committed during the check must not be outlived by this session.
    const unchanged = and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
    const [current] = await work.db.select().from(users).where(unchanged).for("share");
    if (!current) throw wrongCredentials();
    return openSession(work, current, input.deviceName);
  });
}

/** To each company this looks like leaving. */
export function deleteAccount(parts: Parts, userId: string): Promise<void> {
  return transact(parts, async (work) => {
    await work.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");
    const own = await work.db.select().from(cards).where(eq(cards.userId, userId)).orderBy(cards.companyId);
    for (const card of own) await endMemberships(work, card.companyId, [card.id], "left");
    await endSessions(work, eq(sessions.userId, userId));
    await work.db.delete(users).where(eq(users.id, userId));
  });
}
