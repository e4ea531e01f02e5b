import { eq } from "drizzle-orm";
import { attachTo, detach } from "../attachments/carry";
import type { CardRow } from "../cards/schema";
import { only } from "../db/columns";
import type { Work } from "../db/work";
import type { RateRule } from "../http/rate-limits";
import { topics, type TopicRow } from "./schema";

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

export const updateTopic = async (work: Work, topicId: string, values: Partial<TopicRow>): Promise<TopicRow> =>
  only(await work.db.update(topics).set(values).where(eq(topics.id, topicId)).returning());
