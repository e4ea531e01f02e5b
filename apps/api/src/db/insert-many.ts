import { sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Work } from "./work";

/**
 * Any number of rows as one JSON parameter: a parameter per value is slow, and a statement holds only 65,535.
 * The rows all have the same keys, an `id` among them. Returns the ids of those that met no conflict.
 */
export async function insertMany<Table extends PgTable>(
  work: Work,
  table: Table,
  rows: ReadonlyArray<Table["$inferInsert"] & { id: string }>,
): Promise<Set<string>> {
  const keys = Object.keys(rows[0] ?? {});
  if (keys.length === 0) return new Set();
  const names = keys.map(toSnakeCase);
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(keys.map((key, index) => [names[index], row[key]])),
  );
  const columns = sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
  const inserted = await work.db.execute<{ id: string }>(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::json)
    on conflict do nothing returning id`);
  return new Set(inserted.map(({ id }) => id));
}
