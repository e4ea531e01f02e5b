import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";
import type { Settings } from "../settings";
import { Refusal } from "./refusal";

export interface RateRule {
  name: string;
  points: number;
  seconds: number;
  /** Counted by each server alone, for rules on paths too hot for a database write. */
  perServer?: boolean;
}

export interface RateLimits {
  /** Refuses with 429 once the key has used up the rule's points. */
  spend(rule: RateRule, key: string): Promise<void>;
  /** Gives a point back, for rules that count only failures. */
  refund(rule: RateRule, key: string): Promise<void>;
}

export function tooOften(seconds: number): Refusal {
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} second${seconds === 1 ? "" : "s"}`;
  return new Refusal(429, "rate_limited", `Too many attempts. Try again in ${wait}.`, { retryAfterSeconds: seconds });
}

export function createRateLimits(settings: Settings): RateLimits {
  if (settings.RATE_LIMITS === "off") return { spend: async () => {}, refund: async () => {} };
  const limiters = new Map<string, RateLimiterMemory>();
  function limiterOf({ name, points, seconds }: RateRule): RateLimiterMemory {
    const limiter = limiters.get(name) ?? new RateLimiterMemory({ points, duration: seconds });
    limiters.set(name, limiter);
    return limiter;
  }
  return {
    async spend(rule, key) {
      await limiterOf(rule)
        .consume(key)
        .catch((error: unknown) => {
          throw error instanceof RateLimiterRes ? tooOften(Math.max(1, Math.ceil(error.msBeforeNext / 1000))) : error;
        });
    },
    async refund(rule, key) {
      await limiterOf(rule).reward(key);
    },
  };
}
