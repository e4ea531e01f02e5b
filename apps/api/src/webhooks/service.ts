import { randomBytes } from "node:crypto";
import type { Page } from "@partners/contracts/common";
import type { NewWebhook, Webhook, WebhookInput } from "@partners/contracts/hosts";
import { and, eq } from "drizzle-orm";
import { record, type Actor } from "../audit/record";
import { only } from "../db/columns";
import { inCompany } from "../hosts/turns";
import { conflict, found } from "../http/refusal";
import type { Parts } from "../parts";
import { allowedAddresses } from "./address-guard";
import { webhooks } from "./schema";

const WEBHOOKS_PER_COMPANY = 10;

const webhookView = (row: typeof webhooks.$inferSelect): Webhook => ({
  id: row.id,
  url: row.url,
  events: row.events,
  createdAt: row.createdAt.toISOString(),
  lastAttemptAt: row.lastAttemptAt?.toISOString() ?? null,
  lastError: row.lastError,
});

export async function listWebhooks({ db }: Parts, companyId: string): Promise<Page<Webhook>> {
  const rows = await db.select().from(webhooks).where(eq(webhooks.companyId, companyId)).orderBy(webhooks.createdAt);
  return { items: rows.map(webhookView), nextCursor: null };
}

export async function addWebhook(parts: Parts, host: Actor, input: WebhookInput): Promise<NewWebhook> {
  const url = new URL(input.url);
  await allowedAddresses(parts, url);
  return inCompany(parts, host, async (work) => {
    if ((await work.db.$count(webhooks, eq(webhooks.companyId, host.companyId))) >= WEBHOOKS_PER_COMPANY) {
      throw conflict("too_many", `A company can have at most ${WEBHOOKS_PER_COMPANY} webhooks`);
    }
    const secret = `whsec_${randomBytes(32).toString("base64")}`;
    const values = { ...input, companyId: host.companyId, secret, createdAt: work.now };
    const row = only(await work.db.insert(webhooks).values(values).returning());
    // The rest of a URL often holds a token.
    await record(work, host, "webhook.added", [{ id: row.id, details: { origin: url.origin, events: row.events } }]);
    return { ...webhookView(row), secret };
  });
}

export function removeWebhook(parts: Parts, host: Actor, id: string): Promise<void> {
  return inCompany(parts, host, async (work) => {
    const own = and(eq(webhooks.companyId, host.companyId), eq(webhooks.id, id));
    found((await work.db.delete(webhooks).where(own).returning())[0], "Webhook");
    await record(work, host, "webhook.removed", [{ id }]);
  });
}
