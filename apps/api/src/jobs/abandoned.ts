import { sql } from "drizzle-orm";
import type { Sweep } from "./sweeps";

const LONGEST_JOB_SECONDS = 10 * 60;

/**
 * Frees the jobs that a killed server was running, which the queue would otherwise hold for four hours.
 * On a private cluster there is no other server, so whatever was locked before this process began is free.
 */
export const abandonedJobsSweep: Sweep = {
  name: "abandoned jobs",
  everyMs: 60_000,
  async run({ db, settings }) {
    const seconds = settings.DATABASE_URL ? LONGEST_JOB_SECONDS : Math.min(process.uptime(), LONGEST_JOB_SECONDS);
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - make_interval(secs => ${seconds})))`);
  },
};
