import type { ServerEvent } from "@partners/contracts/events";
import type { Parts } from "../parts";

/** The server's parts inside one transaction: `db` is that transaction. */
export interface Work extends Parts {
  readonly now: Date;
  /** Sent once the transaction has committed, and never if it fails. */
  publish(userIds: readonly string[], event: ServerEvent): void;
  afterCommit(effect: (parts: Parts) => Promise<unknown> | void): void;
}

export async function transact<Result>(parts: Parts, perform: (work: Work) => Promise<Result>): Promise<Result> {
  const effects: Array<(parts: Parts) => Promise<unknown> | void> = [];
  const result = await parts.db.transaction((db) =>
    perform({
      ...parts,
      db,
      now: parts.clock.now(),
      publish: (userIds, event) => effects.push(() => parts.hub.publish(userIds, event)),
      afterCommit: (effect) => effects.push(effect),
    }),
  );
  // All effects start before any is awaited, so that events leave in the order of their commits.
  for (const outcome of await Promise.allSettled(effects.map(async (effect) => effect(parts)))) {
    if (outcome.status === "rejected") parts.log.error({ err: outcome.reason }, "an effect failed after its commit");
  }
  return result;
}
