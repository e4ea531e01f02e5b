import { insertMany } from "../db/insert-many";
import type { Work } from "../db/work";
import { newId } from "../secrets";
import { queueWebhooks } from "../webhooks/delivery";
import { auditEntries } from "./schema";

/** Who acts, and in which company. */
export interface Actor {
  companyId: string;
  name: `key:${string}` | "operator" | "partner" | "schedule";
}

/** Details hold ids and what the company itself wrote: the log outlives a membership, and a card must not. */
interface Subject {
  id: string;
  details?: Record<string, unknown>;
}

/** Writes one entry per subject, and passes it to the webhooks that asked for this action. */
export async function record(work: Work, actor: Actor, action: string, subjects: readonly Subject[]): Promise<void> {
  const entries = subjects.map(({ id, details = {} }) => ({
    id: newId(),
    companyId: actor.companyId,
    at: work.now,
    actor: actor.name,
    action,
    subjectId: id,
    details,
  }));
  if (entries.length === 0) return;
  await insertMany(work, auditEntries, entries);
  await queueWebhooks(work, actor.companyId, action, entries);
}
