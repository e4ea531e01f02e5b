import { attachTo, detach } from "../attachments/carry";
import type { CardRow } from "../cards/schema";
import type { Work } from "../db/work";
import type { RateRule } from "../http/rate-limits";

export const postWrites: RateRule = { name: "post", points: 300, seconds: 60, perServer: true };

/** Makes these the files of a topic or reply, deleting any others that it had. */
export async function replaceFiles(
  work: Work,
  card: CardRow,
  post: { id: string; teamId: string },
  attachmentIds: readonly string[],
): Promise<void> {
  await detach(work, [post.id], attachmentIds);
  await attachTo(work, card, attachmentIds, post);
}
