import { Id, type Page, type PageQuery } from "@partners/contracts/common";
import { toCsv } from "@partners/contracts/csv";
import type { AuditEntry, AuditFilter } from "@partners/contracts/hosts";
import { and, desc, eq, gte, lt, sql, type SQL } from "drizzle-orm";
import { readCursor, toPage } from "../http/paging";
import type { Parts } from "../parts";
import { auditEntries } from "./schema";

const EXPORT_BATCH = 2000;

/** Newest first. */
export async function listAudit(
  { db }: Parts,
  companyId: string,
  { cursor, limit, action, subjectId, since, until }: AuditFilter & PageQuery,
): Promise<Page<AuditEntry>> {
  const own = eq(auditEntries.companyId, companyId);
  const lastId = readCursor(cursor, Id);
  // A period is read in the order of the index that finds it.
  const order = since || until ? [auditEntries.at, auditEntries.position] : [auditEntries.position];
  const key = sql.join(order, sql`, `);
  const follows = (id: string): SQL =>
    sql`(${key}) < (select ${key} from ${auditEntries} where ${and(own, eq(auditEntries.id, id))})`;
  const rows = await db
    .select()
    .from(auditEntries)
    .where(
      and(
        own,
        lastId ? follows(lastId) : undefined,
        action ? eq(auditEntries.action, action) : undefined,
        subjectId ? eq(auditEntries.subjectId, subjectId) : undefined,
        since ? gte(auditEntries.at, new Date(since)) : undefined,
        until ? lt(auditEntries.at, new Date(until)) : undefined,
      ),
    )
    .orderBy(...order.map(desc))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.id,
    (row) => ({
      id: row.id,
      at: row.at.toISOString(),
      actor: row.actor,
      action: row.action,
      subjectId: row.subjectId,
      details: row.details,
    }),
  );
}

export async function* auditAsCsv(parts: Parts, companyId: string, filter: AuditFilter): AsyncGenerator<Uint8Array> {
  yield Buffer.from(toCsv([["Time", "Actor", "Action", "Subject", "Details", "Entry"]], { startsFile: true }));
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listAudit(parts, companyId, { ...filter, cursor, limit: EXPORT_BATCH });
    const lines = items.map((entry) => [
      entry.at,
      entry.actor,
      entry.action,
      entry.subjectId,
      JSON.stringify(entry.details),
      entry.id,
    ]);
    yield Buffer.from(toCsv(lines));
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
