import type { Attachment } from "@partners/contracts/attachments";
import { and, eq, not, sql, type SQL } from "drizzle-orm";
import { isAnyOf, textArray } from "../db/columns";
import type { Work } from "../db/work";
import { invalid, notFound } from "../http/refusal";
import type { Parts } from "../parts";
import { discardStored } from "../storage/discard";
import { attachments, thumbnailKey } from "./schema";
import { attachmentView } from "./views";

/** A message, topic or reply: in a team, or between the two cards of a direct chat. */
export interface Carrier {
  id: string;
  teamId?: string;
  cardIds?: string[];
}

/** The files must be the card's own uploads, ready, and carried by nothing else. */
export async function attachTo(
  work: Work,
  card: { id: string },
  attachmentIds: readonly string[],
  carrier: Carrier,
): Promise<Attachment[]> {
  if (attachmentIds.length === 0) return [];
  const own = and(isAnyOf(attachments.id, attachmentIds), eq(attachments.uploadedBy, card.id));
  const rows = await work.db.select().from(attachments).where(own).orderBy(attachments.id).for("update");
  if (rows.length < attachmentIds.length) throw notFound("File");
  for (const { fileName, storageKey, carrierId } of rows) {
    if (!storageKey) throw invalid({ attachmentIds: `${fileName} has not finished uploading` });
    if (carrierId && carrierId !== carrier.id) throw invalid({ attachmentIds: `${fileName} was already sent` });
  }
  const position = sql`array_position(${textArray(attachmentIds)}, ${attachments.id})`;
  await work.db
    .update(attachments)
    .set({ carrierId: carrier.id, teamId: carrier.teamId, cardIds: carrier.cardIds, position })
    .where(own);
  return rows.sort((a, b) => attachmentIds.indexOf(a.id) - attachmentIds.indexOf(b.id)).map(attachmentView);
}

/** By carrier id, in the order in which they were attached. */
export async function attachmentsOf({ db }: Parts, carrierIds: readonly string[]): Promise<Map<string, Attachment[]>> {
  const byCarrier = new Map<string, Attachment[]>();
  if (carrierIds.length === 0) return byCarrier;
  const carried = isAnyOf(attachments.carrierId, carrierIds);
  for (const row of await db.select().from(attachments).where(carried).orderBy(attachments.position)) {
    if (row.carrierId) byCarrier.set(row.carrierId, [...(byCarrier.get(row.carrierId) ?? []), attachmentView(row)]);
  }
  return byCarrier;
}

export async function discardAttachments(work: Work, matching: SQL): Promise<void> {
  const gone = await work.db.delete(attachments).where(matching).returning();
  const keys = gone.flatMap(({ storageKey, thumbnail }) => {
    if (!storageKey) return [];
    return thumbnail ? [storageKey, thumbnailKey(storageKey)] : [storageKey];
  });
  await discardStored(work, keys);
}

/** Deletes the files that these carry, except those to keep. Their links die with the commit. */
export const detach = (work: Work, carrierIds: readonly string[], keep: readonly string[] = []): Promise<void> =>
  discardAttachments(
    work,
    sql`${isAnyOf(attachments.carrierId, carrierIds)} and ${not(isAnyOf(attachments.id, keep))}`,
  );

export const discardTeamFiles = (work: Work, teamId: string): Promise<void> =>
  discardAttachments(work, eq(attachments.teamId, teamId));
