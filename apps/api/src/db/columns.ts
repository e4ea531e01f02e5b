import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { text, timestamp } from "drizzle-orm/pg-core";
import { newId } from "../secrets";

export const id = () => text().primaryKey().$defaultFn(newId);

/** Has no default: every time comes from the server's clock. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** A list as one array parameter, whatever its length. */
export const textArray = (values: readonly string[]): SQL => sql`${sql.param(values)}::text[]`;

export const isAnyOf = (column: SQLWrapper, values: readonly string[]): SQL =>
  sql`${column} = any(${textArray(values)})`;

/** The row of a statement that always returns one. */
export function only<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}
