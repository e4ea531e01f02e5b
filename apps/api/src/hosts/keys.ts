import type { Page } from "@partners/contracts/common";
import type { CompanyKey, NewCompanyKey } from "@partners/contracts/hosts";
import { and, eq, isNull, lte, or } from "drizzle-orm";
import { record, type Actor } from "../audit/record";
import { only } from "../db/columns";
import type { Work } from "../db/work";
import { conflict, found } from "../http/refusal";
import type { Parts } from "../parts";
import { digest, newSecret } from "../secrets";
import { companyKeys } from "./schema";
import { inCompany } from "./turns";

const KEYS_PER_COMPANY = 50;
const USE_RECORDED_EVERY_MS = 60 * 60 * 1000;

type KeyRow = typeof companyKeys.$inferSelect;

const keyView = (key: KeyRow): CompanyKey => ({
  id: key.id,
  name: key.name,
  endsWith: key.endsWith,
  createdAt: key.createdAt.toISOString(),
  lastUsedAt: key.lastUsedAt?.toISOString() ?? null,
});

/** Every write names its key in the audit log. Reading shows there as one `key.used` an hour. */
export async function identifyHost(parts: Parts, apiKey: string, address: string): Promise<Actor | undefined> {
  const [key] = await parts.db
    .select()
    .from(companyKeys)
    .where(eq(companyKeys.hash, digest(apiKey)));
  if (!key) return undefined;
  const host: Actor = { companyId: key.companyId, name: `key:${key.id}` };
  const stale = new Date(parts.clock.now().getTime() - USE_RECORDED_EVERY_MS);
  if (key.lastUsedAt && key.lastUsedAt > stale) return host;
  await inCompany(parts, host, async (work) => {
    const unrecorded = and(
      eq(companyKeys.id, key.id),
      or(isNull(companyKeys.lastUsedAt), lte(companyKeys.lastUsedAt, stale)),
    );
    const used = await work.db.update(companyKeys).set({ lastUsedAt: work.now }).where(unrecorded).returning();
    await record(
      work,
      host,
      "key.used",
      used.map(({ id, name }) => ({ id, details: { name, address } })),
    );
  });
  return host;
}

export async function listKeys({ db }: Parts, companyId: string): Promise<Page<CompanyKey>> {
  const rows = await db
    .select()
    .from(companyKeys)
    .where(eq(companyKeys.companyId, companyId))
    .orderBy(companyKeys.createdAt);
  return { items: rows.map(keyView), nextCursor: null };
}

const countKeys = (work: Work, companyId: string): Promise<number> =>
  work.db.$count(companyKeys, eq(companyKeys.companyId, companyId));

export async function mintKey(work: Work, actor: Actor, name: string): Promise<NewCompanyKey> {
  if ((await countKeys(work, actor.companyId)) >= KEYS_PER_COMPANY && actor.name !== "operator") {
    throw conflict("too_many", `A company can have at most ${KEYS_PER_COMPANY} keys`);
  }
  const apiKey = `partners_${newSecret()}`;
  const values = {
    companyId: actor.companyId,
    name,
    hash: digest(apiKey),
    endsWith: apiKey.slice(-4),
    createdAt: work.now,
  };
  const key = only(await work.db.insert(companyKeys).values(values).returning());
  await record(work, actor, "key.created", [{ id: key.id, details: { name } }]);
  return { ...keyView(key), apiKey };
}

async function dropKey(work: Work, host: Actor, id: string): Promise<KeyRow> {
  const own = and(eq(companyKeys.companyId, host.companyId), eq(companyKeys.id, id));
  const key = found((await work.db.delete(companyKeys).where(own).returning())[0], "Key");
  await record(work, host, "key.revoked", [{ id, details: { name: key.name } }]);
  return key;
}

export const createKey = (parts: Parts, host: Actor, name: string): Promise<NewCompanyKey> =>
  inCompany(parts, host, (work) => mintKey(work, host, name));

export const rotateKey = (parts: Parts, host: Actor, id: string): Promise<NewCompanyKey> =>
  inCompany(parts, host, async (work) => mintKey(work, host, (await dropKey(work, host, id)).name));

export const revokeKey = (parts: Parts, host: Actor, id: string): Promise<void> =>
  inCompany(parts, host, async (work) => {
    await dropKey(work, host, id);
    if ((await countKeys(work, host.companyId)) === 0)
      throw conflict("last_key", "This is the company's only key. Rotate it instead.");
  });
