import { Id, TimestampInput, type Page } from "@partners/contracts/common";
import { freeText } from "@partners/contracts/text";
import * as z from "zod";
import { invalid } from "./refusal";

export const NameCursor = z.tuple([freeText("A name", 1000), Id]);
/** The time is written anew, since PostgreSQL refuses some offsets and fractions that ISO 8601 allows. */
export const TimeCursor = z.tuple([TimestampInput.transform((time) => new Date(time).toISOString()), Id]);

/** The sort key of the last row of the previous page. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalid({ cursor: "This cursor does not belong to this list" });
  }
}

/** `rows` were fetched with a limit of one more than the page holds. */
export function toPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  view: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => view(row)),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString("base64url"),
  };
}
