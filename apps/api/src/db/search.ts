import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { index, text, type IndexBuilder } from "drizzle-orm/pg-core";

// Two functions in the database serve searching, with no extension and in any locale. `search_form` drops case and
// accents in every script. `letter_pairs` gives what an index needs to find any part of a text.

/** A column that holds the search form of others. It is cut so that an index entry can hold it. */
export function searchFormOf(...columns: string[]) {
  const joined = columns.map((name) => `coalesce(${name}, '')`).join(" || chr(10) || ");
  return text()
    .notNull()
    .generatedAlwaysAs(sql.raw(`left(search_form(${joined}), 500)`));
}

export const searchIndex = (name: string, searchForm: SQLWrapper): IndexBuilder =>
  index(name).using("gin", sql`letter_pairs(${searchForm})`);

export const mentions = (searchForm: SQLWrapper, typed: string): SQL =>
  sql`(strpos(${searchForm}, search_form(${typed})) > 0
    and letter_pairs(${searchForm}) @> letter_pairs(search_form(${typed})))`;
