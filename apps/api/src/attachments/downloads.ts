import type { Download } from "@partners/contracts/attachments";
import { create as contentDisposition } from "content-disposition";
import { parse as parseRange } from "range-parser";
import { found, Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { readableAttachment } from "./access";
import { followLink, signLink } from "./links";
import { thumbnailKey } from "./schema";
import { attachmentView } from "./views";

const UNSATISFIABLE = 2;

export async function describeDownload(parts: Parts, userId: string, attachmentId: string): Promise<Download> {
  const { attachment, cardId } = await readableAttachment(parts, { userId }, attachmentId);
  return {
    ...attachmentView(attachment),
    downloadUrl: attachment.storageKey && (await signLink(parts, "downloads", attachmentId, cardId)),
    thumbnailUrl: attachment.thumbnail && (await signLink(parts, "thumbnails", attachmentId, cardId)),
  };
}

/** A malformed header, or one with several ranges, is answered with the whole file, as HTTP allows. */
function askedRange(header: string | undefined, size: number): { start: number; end: number } | undefined {
  const { code, type, ranges } = parseRange(size, header ?? "");
  if (type !== "bytes") return undefined;
  if (code === UNSATISFIABLE && ranges.length === 0) throw new Refusal(416, "bad_range", `The file has ${size} bytes`);
  const [range, another] = ranges;
  return range && !another ? { start: range.start, end: range.end + 1 } : undefined;
}

/** Always an opaque download, whatever its declared type, so that no upload is ever rendered on this origin. */
export async function serveDownload(parts: Parts, token: string, rangeHeader: string | undefined): Promise<Response> {
  const { storageKey, fileName, sizeBytes } = await followLink(parts, "downloads", token);
  const range = askedRange(rangeHeader, sizeBytes);
  return new Response(found(await parts.storage.read(found(storageKey, "File"), range), "File"), {
    status: range ? 206 : 200,
    headers: {
      "Content-Type": "application/octet-stream",
      "Content-Disposition": contentDisposition(fileName),
      "Content-Length": String(range ? range.end - range.start : sizeBytes),
      "Accept-Ranges": "bytes",
      ...(range && { "Content-Range": `bytes ${range.start}-${range.end - 1}/${sizeBytes}` }),
    },
  });
}

export async function serveThumbnail(parts: Parts, token: string): Promise<Response> {
  const { storageKey } = await followLink(parts, "thumbnails", token);
  const body = await parts.storage.read(thumbnailKey(found(storageKey, "File")));
  return new Response(found(body, "File"), { headers: { "Content-Type": "image/webp" } });
}
