import { and, eq, sql } from "drizzle-orm";
import { cards } from "../cards/schema";
import { found } from "../http/refusal";
import { isInTeam } from "../memberships/access";
import type { Parts } from "../parts";
import { attachments, type AttachmentRow } from "./schema";

/** A file is read through what carries it, and until then only by its uploader. A link names its reader by card. */
export async function readableAttachment(
  { db }: Parts,
  reader: { userId: string } | { cardId: string },
  attachmentId: string,
): Promise<{ attachment: AttachmentRow; cardId: string }> {
  const isReader = "userId" in reader ? eq(cards.userId, reader.userId) : eq(cards.id, reader.cardId);
  const mayRead = sql`case
    when ${attachments.carrierId} is null then ${attachments.uploadedBy} = ${cards.id}
    when ${attachments.teamId} is null then ${cards.id} = any(${attachments.cardIds})
    else ${isInTeam(cards.id, attachments.teamId)} end`;
  const [row] = await db
    .select({ attachment: attachments, cardId: cards.id })
    .from(attachments)
    .innerJoin(cards, and(eq(cards.companyId, attachments.companyId), isReader))
    .where(and(eq(attachments.id, attachmentId), mayRead));
  return found(row, "File");
}
