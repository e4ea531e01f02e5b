import { join } from "node:path";
import { migrate } from "drizzle-orm/postgres-js/migrator";
import { runMigrations } from "graphile-worker";
import type { Logger } from "pino";
import { queueOptions } from "../jobs/queue";
import { connect } from "./connect";

const migrationsFolder = join(import.meta.dirname, "../../drizzle");

export async function migrateDatabase(url: string, log: Logger): Promise<void> {
  const { db, client } = connect(url, 1);
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client`select pg_advisory_lock(hashtext('partners migrations'))`;
    await migrate(db, { migrationsFolder });
    await runMigrations(queueOptions(url, log));
  } finally {
    await client.end();
  }
}
