import * as z from "zod";
import type { Work } from "../db/work";
import { enqueue, type Job } from "../jobs/queue";

export const discardJob: Job<{ key: string }> = {
  name: "discard_stored",
  payload: z.object({ key: z.string() }),
  run: ({ storage }, { key }) => storage.remove(key),
};

/** Removes stored bytes once the rows that named them are gone for good. */
export const discardStored = (work: Work, keys: readonly string[]): Promise<void> =>
  enqueue(
    work,
    discardJob,
    keys.map((key) => ({ key })),
  );
