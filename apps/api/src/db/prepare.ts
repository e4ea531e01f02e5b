import type { SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Database } from "./connect";

export interface Statement<Row> {
  execute(placeholders: Record<string, unknown>): Promise<Row[]>;
}

/** For the hottest paths: rows come as the driver decodes them. Drizzle's mapping of each cell costs more than the query. */
export const prepare = <Row>(db: Database, name: string, statement: SQL): Statement<Row> =>
  db._.session.prepareQuery<{ execute: Row[]; all: unknown; values: unknown }>(
    new PgDialect({ casing: "snake_case" }).sqlToQuery(statement),
    undefined,
    name,
    false,
  );
