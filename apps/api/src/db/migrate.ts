import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/postgres-js/migrator";
import { runMigrations } from "graphile-worker";
import type { Logger } from "pino";
import type { Sql } from "postgres";
import { queueOptions } from "../jobs/queue";
import { SetupError } from "../system/setup-error";
import { connect } from "./connect";

const ownMigrations = fileURLToPath(new URL("../../drizzle", import.meta.url));

async function refuseNewerDatabase(client: Sql, migrationsFolder: string): Promise<void> {
  const [journal] = await client`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`;
  if (!journal) return;
  const known = readMigrationFiles({ migrationsFolder }).map((migration) => migration.hash);
  const applied = await client<Array<{ hash: string }>>`select hash from drizzle.__drizzle_migrations`;
  if (applied.some(({ hash }) => !known.includes(hash))) {
    throw new SetupError(
      "The database was written by a newer version of Partners. Run that version, or restore a backup.",
    );
  }
}

/** Applies all pending migrations in one transaction, so that a failure leaves the database as it was. */
export async function migrateDatabase(
  url: string,
  log: Logger,
  migrationsFolder: string = ownMigrations,
): Promise<void> {
  const { db, client } = connect(url, 1);
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client`select pg_advisory_lock(hashtext('partners migrations'))`;
    await refuseNewerDatabase(client, migrationsFolder);
    await migrate(db, { migrationsFolder });
    await runMigrations(queueOptions(url, log));
  } finally {
    await client.end();
  }
}
