import type { Attachment, Upload, UploadInput } from "@partners/contracts/attachments";
import { DAY_MS } from "@partners/contracts/limits";
import { and, eq, isNull, lt, sql } from "drizzle-orm";
import { only } from "../db/columns";
import { transact } from "../db/work";
import type { RateRule } from "../http/rate-limits";
import { Refusal } from "../http/refusal";
import { ownCard } from "../memberships/access";
import type { Parts } from "../parts";
import { newId } from "../secrets";
import { openPicture } from "../storage/pictures";
import { discardAttachments } from "./carry";
import { followLink, signLink } from "./links";
import { attachments, thumbnailKey, type AttachmentRow } from "./schema";
import { attachmentView } from "./views";

const uploadStarts: RateRule = { name: "upload", points: 600, seconds: 10 * 60 };
const THUMBNAIL_SIDE = 640;
const THUMBNAIL_SOURCE_BYTES = 25 * 2 ** 20;

export async function startUpload(parts: Parts, userId: string, input: UploadInput): Promise<Upload> {
  const card = await ownCard(parts, userId, input.companyId);
  await parts.rateLimits.spend(uploadStarts, card.id);
  const values = { ...input, uploadedBy: card.id, createdAt: parts.clock.now() };
  const row = only(await parts.db.insert(attachments).values(values).returning());
  return { ...attachmentView(row), uploadUrl: await signLink(parts, "uploads", row.id, card.id) };
}

async function* exactly(sizeBytes: number, request: Request): AsyncGenerator<Uint8Array> {
  const wrongSize = new Refusal(400, "wrong_size", `The upload must be exactly the ${sizeBytes} bytes declared`);
  if (Number(request.headers.get("content-length") ?? sizeBytes) !== sizeBytes) throw wrongSize;
  let received = 0;
  try {
    for await (const chunk of request.body ?? []) {
      received += chunk.length;
      if (received > sizeBytes) break;
      yield chunk;
    }
  } catch {
    throw new Refusal(400, "interrupted", "The upload was interrupted");
  }
  if (received !== sizeBytes) throw wrongSize;
}

/** A file that claims to be a picture and is not one simply has no thumbnail. */
async function makeThumbnail({ storage }: Parts, row: AttachmentRow, key: string): Promise<Attachment["thumbnail"]> {
  if (!row.mimeType.startsWith("image/") || row.sizeBytes > THUMBNAIL_SOURCE_BYTES) return null;
  const picture = await openPicture(await new Response(await storage.read(key)).bytes());
  const small = await picture
    ?.resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "inside", withoutEnlargement: true })
    .webp({ effort: 1 })
    .toBuffer({ resolveWithObject: true })
    .catch(() => undefined);
  if (!small) return null;
  await storage.write(thumbnailKey(key), small.data);
  return { width: small.info.width, height: small.info.height };
}

/** The first complete upload is the file. A later one, such as a retry after a lost answer, changes nothing. */
export async function receiveUpload(parts: Parts, token: string, request: Request): Promise<Attachment> {
  const row = await followLink(parts, "uploads", token);
  if (row.storageKey) return attachmentView(row);
  const storageKey = `attachments/${newId()}`;
  await parts.storage.write(storageKey, exactly(row.sizeBytes, request));
  const thumbnail = await makeThumbnail(parts, row, storageKey);
  const [ready] = await parts.db
    .update(attachments)
    .set({ storageKey, thumbnail })
    .where(and(eq(attachments.id, row.id), isNull(attachments.storageKey)))
    .returning();
  if (ready) return attachmentView(ready);
  await Promise.all([storageKey, thumbnailKey(storageKey)].map((key) => parts.storage.remove(key)));
  return attachmentView(await followLink(parts, "uploads", token));
}

/** Unfinished uploads go after a day. Finished ones that nothing carries wait a month, for a device that is offline. */
export async function clearAbandoned(parts: Parts): Promise<void> {
  const daysAgo = (days: number): Date => new Date(parts.clock.now().getTime() - days * DAY_MS);
  const abandoned = sql`${isNull(attachments.carrierId)} and ${lt(attachments.createdAt, daysAgo(1))}
    and (${isNull(attachments.storageKey)} or ${lt(attachments.createdAt, daysAgo(30))})`;
  await transact(parts, (work) => discardAttachments(work, abandoned));
  await parts.storage.clearUnfinished?.(daysAgo(1));
}
