import { sql } from "drizzle-orm";
import { Logger as QueueLogger, run, type Runner, type RunnerOptions, type Task } from "graphile-worker";
import type { Logger } from "pino";
import type * as z from "zod";
import type { Work } from "../db/work";
import type { Parts } from "../parts";

/** Durable work that is retried, with growing pauses, until it succeeds or its attempts run out. */
export interface Job<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
  maxAttempts?: number;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
  run(parts: Parts, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}

/** The jobs exist if and only if the transaction commits. Those of one `lane` run one at a time. */
export async function enqueue<Payload>(
  work: Work,
  job: Job<Payload>,
  payloads: readonly Payload[],
  lane?: string,
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    max_attempts: job.maxAttempts,
    priority: job.priority,
    queue_name: lane,
  }));
  await work.db.execute(sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)))`);
}

export const queueOptions = (url: string, log: Logger): RunnerOptions => ({
  connectionString: url,
  noHandleSignals: true,
  maxPoolSize: 4,
  concurrency: 4,
  logger: new QueueLogger(() => (level, message) => log[level === "error" ? "warn" : "debug"](message)),
});

export function runJobs(parts: Parts, url: string, jobs: readonly Job[]): Promise<Runner> {
  const taskOf =
    (job: Job): Task =>
    (payload, helpers) =>
      job.run(parts, job.payload.parse(payload), { isLast: helpers.job.attempts >= helpers.job.max_attempts });
  const taskList = Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)]));
  return run({ ...queueOptions(url, parts.log), taskList, parsedCronItems: [] });
}
