import { WEBHOOK_EVENTS } from "@partners/contracts/hosts";
import { and, arrayContains, eq } from "drizzle-orm";
import * as z from "zod";
import type { auditEntries } from "../audit/schema";
import type { Work } from "../db/work";
import { enqueue, type Job } from "../jobs/queue";
import type { Parts } from "../parts";
import { allowedAddresses } from "./address-guard";
import { webhooks } from "./schema";

const TIMEOUT_MS = 10_000;

const Notice = z.object({ webhookId: z.string(), id: z.string(), body: z.string() });
type Notice = z.infer<typeof Notice>;

async function post(parts: Parts, webhook: typeof webhooks.$inferSelect, { id, body }: Notice): Promise<void> {
  const url = new URL(webhook.url);
  const addresses = await allowedAddresses(parts, url);
  const { Webhook: Signer } = await import("standardwebhooks");
  const { request } = url.protocol === "https:" ? await import("node:https") : await import("node:http");
  const sentAt = parts.clock.now();
  const headers = {
    "content-type": "application/json",
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
    "webhook-signature": new Signer(webhook.secret).sign(id, sentAt, body),
  };
  // Not fetch: this follows no redirect, and can be held to the addresses that were checked.
  const status = await new Promise<number>((resolve, reject) => {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const options = { method: "POST", headers, signal, agent: false, autoSelectFamily: true };
    request(url, { ...options, lookup: (_name, _options, answer) => answer(null, addresses) }, (response) => {
      resolve(response.statusCode ?? 0);
      response.destroy();
    })
      .on("error", (error) => reject(signal.aborted ? new Error(`No answer in ${TIMEOUT_MS / 1000} seconds`) : error))
      .end(body);
  });
  if (status < 200 || status > 299) throw new Error(`The endpoint answered ${status}`);
}

export const webhookJob: Job<Notice> = {
  name: "webhook",
  payload: Notice,
  maxAttempts: 13,
  priority: 1,
  async run(parts, notice, { isLast }) {
    const byId = eq(webhooks.id, notice.webhookId);
    const [webhook] = await parts.db.select().from(webhooks).where(byId);
    if (!webhook) return;
    const lastError = await post(parts, webhook, notice).then(
      () => null,
      (error: Error) => error.message || "The connection failed",
    );
    await parts.db.update(webhooks).set({ lastAttemptAt: parts.clock.now(), lastError }).where(byId);
    if (lastError && !isLast) throw new Error(lastError);
  },
};

export async function queueWebhooks(
  work: Work,
  companyId: string,
  type: string,
  entries: ReadonlyArray<Omit<typeof auditEntries.$inferSelect, "position">>,
): Promise<void> {
  if (!WEBHOOK_EVENTS.some((event) => event === type)) return;
  const listening = await work.db
    .select({ id: webhooks.id })
    .from(webhooks)
    .where(and(eq(webhooks.companyId, companyId), arrayContains(webhooks.events, [type])));
  const notices = listening.flatMap((webhook) =>
    entries.map(({ id, at, subjectId, details }) => ({
      webhookId: webhook.id,
      id,
      body: JSON.stringify({ type, timestamp: at, data: { id: subjectId, companyId, ...details } }),
    })),
  );
  // An endpoint that never answers must not take every worker, and with them other companies' mail.
  await enqueue(work, webhookJob, notices, `webhooks ${companyId}`);
}
