import type { Logger } from "pino";
import type { Database } from "./db/connect";
import type { RateLimits } from "./http/rate-limits";
import type { Keys } from "./keys";
import type { Hub } from "./realtime/hub";
import type { Settings } from "./settings";
import type { Storage } from "./storage/storage";

export interface Clock {
  now(): Date;
}

/** What one running server is assembled from. Services take it as their first argument. */
export interface Parts {
  settings: Settings;
  /** Without a trailing slash. */
  publicUrl: string;
  keys: Keys;
  clock: Clock;
  log: Logger;
  db: Database;
  hub: Hub;
  storage: Storage;
  rateLimits: RateLimits;
  /** A feature's own state (a cache, a queue, a prepared statement), made on first use and kept with the server. */
  once<State>(create: (parts: Parts) => State): State;
}

export function assembleParts(given: Omit<Parts, "once">): Parts {
  const states = new Map<unknown, unknown>();
  const parts: Parts = {
    ...given,
    once<State>(create: (parts: Parts) => State): State {
      if (!states.has(create)) states.set(create, create(parts));
      return states.get(create) as State;
    },
  };
  return parts;
}
