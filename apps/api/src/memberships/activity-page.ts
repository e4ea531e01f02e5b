import type { Page } from "@partners/contracts/common";
import { toPage } from "../http/paging";

/**
 * For a person's companies and chats. Pages are cut by id, so that activity between two requests neither drops nor
 * repeats an item. Only within a page does the most recent come first: a reader of several sorts them together.
 */
export function toActivityPage<Item extends { id: string; lastActivityAt: string }>(
  byId: readonly Item[],
  limit: number,
): Page<Item> {
  const page = toPage(
    byId,
    limit,
    ({ id }) => id,
    (item) => item,
  );
  page.items.sort((a, b) => Date.parse(b.lastActivityAt) - Date.parse(a.lastActivityAt));
  return page;
}
