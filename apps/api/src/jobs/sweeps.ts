import type { Parts } from "../parts";

/** Brings the database in line with the clock. Every server runs every sweep, so it must be safe to run twice at once. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(parts: Parts): Promise<void>;
}

export interface Sweeper {
  /** Runs each sweep now, after any run that is under way. */
  sweepNow(): Promise<void>;
  stop(): Promise<void>;
}

function keepSweeping(parts: Parts, sweep: Sweep): Sweeper {
  let running = Promise.resolve();
  let waiting = 0;
  function sweepNow(): Promise<void> {
    waiting += 1;
    running = running
      .then(() => sweep.run(parts))
      .catch((error: unknown) => parts.log.error({ err: error, sweep: sweep.name }, "a sweep failed"))
      .finally(() => (waiting -= 1));
    return running;
  }
  const timer = setInterval(() => waiting === 0 && void sweepNow(), sweep.everyMs);
  void sweepNow();
  return {
    sweepNow,
    stop() {
      clearInterval(timer);
      return running;
    },
  };
}

export function runSweeps(parts: Parts, sweeps: readonly Sweep[]): Sweeper {
  const sweepers = sweeps.map((sweep) => keepSweeping(parts, sweep));
  return {
    async sweepNow() {
      for (const sweeper of sweepers) await sweeper.sweepNow();
    },
    async stop() {
      await Promise.all(sweepers.map((sweeper) => sweeper.stop()));
    },
  };
}
