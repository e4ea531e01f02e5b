import { eq } from "drizzle-orm";
import { transact, type Work } from "../db/work";
import type { RateRule } from "../http/rate-limits";
import { invalid } from "../http/refusal";
import type { Parts } from "../parts";
import { signedOut } from "./access-tokens";
import { passwordMatches } from "./passwords";
import { users } from "./schema";
import type { UserRow } from "./views";

const passwordGuesses: RateRule = { name: "password-check", points: 10, seconds: 15 * 60 };

/** With `lock`, changes to one account's addresses, links and password take turns. */
export async function ownUser({ db }: Parts, userId: string, lock?: "lock"): Promise<UserRow> {
  const query = db.select().from(users).where(eq(users.id, userId));
  const [user] = await (lock ? query.for("no key update") : query);
  if (!user) throw signedOut();
  return user;
}

/** For changes that somebody who picked up an unlocked phone must not be able to make. */
export async function withPassword<Result>(
  parts: Parts,
  userId: string,
  password: string,
  perform: (work: Work, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const wrong = invalid({ password: "This is not your current password" });
  await parts.rateLimits.spend(passwordGuesses, userId);
  const { passwordHash } = await ownUser(parts, userId);
  if (!(await passwordMatches(password, passwordHash))) throw wrong;
  await parts.rateLimits.refund(passwordGuesses, userId);
  return transact(parts, async (work) => {
    const user = await ownUser(work, userId, "lock");
    if (user.passwordHash !== passwordHash) throw wrong;
    return perform(work, user);
  });
}
