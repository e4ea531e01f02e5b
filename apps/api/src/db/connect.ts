import type { PgDatabase } from "drizzle-orm/pg-core";
import { drizzle, type PostgresJsQueryResultHKT } from "drizzle-orm/postgres-js";
import postgres from "postgres";

/** The pool, or one transaction on it. */
export type Database = PgDatabase<PostgresJsQueryResultHKT>;

export interface Connection {
  db: Database;
  client: postgres.Sql;
}

export function connect(url: string, poolSize = 10): Connection {
  const client = postgres(url, { max: poolSize, onnotice: () => {}, connection: { jit: "off" } });
  return { db: drizzle(client, { casing: "snake_case" }), client };
}
