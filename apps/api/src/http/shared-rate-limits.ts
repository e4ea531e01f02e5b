import { eq, lte, sql } from "drizzle-orm";
import { only } from "../db/columns";
import type { Database } from "../db/connect";
import type { Sweep } from "../jobs/sweeps";
import { digest } from "../secrets";
import { type RateLimits, type RateRule, tooOften } from "./rate-limits";
import { rateCounts } from "./schema";

const keyOf = (rule: RateRule, key: string): string => digest(`${rule.name} ${key}`);
const isOver = lte(rateCounts.resetsAt, sql`now()`);

/**
 * Counts in the database, so that more servers do not mean more attempts. `db` is a pool of its own:
 * a caller may hold the main pool's last connection.
 */
export function sharedRateLimits(db: Database, local: RateLimits): RateLimits {
  return {
    async spend(rule, key) {
      if (rule.perServer) return local.spend(rule, key);
      const resetsAt = sql`now() + make_interval(secs => ${rule.seconds})`;
      const counted = await db
        .insert(rateCounts)
        .values({ key: keyOf(rule, key), spent: 1, resetsAt })
        .onConflictDoUpdate({
          target: rateCounts.key,
          set: {
            spent: sql`case when ${isOver} then 1 else ${rateCounts.spent} + 1 end`,
            resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounts.resetsAt} end`,
          },
        })
        .returning({ spent: rateCounts.spent, wait: sql<number>`ceil(extract(epoch from resets_at - now()))::int` });
      const { spent, wait } = only(counted);
      if (spent > rule.points) throw tooOften(Math.max(1, wait));
    },
    async refund(rule, key) {
      if (rule.perServer) return local.refund(rule, key);
      await db
        .update(rateCounts)
        .set({ spent: sql`greatest(spent - 1, 0)` })
        .where(eq(rateCounts.key, keyOf(rule, key)));
    },
  };
}

export const rateCountsSweep: Sweep = {
  name: "rate counts",
  everyMs: 10 * 60_000,
  async run({ db }) {
    await db.delete(rateCounts).where(isOver);
  },
};
