import { found } from "../http/refusal";
import type { Parts } from "../parts";
import { readToken, signToken } from "../tokens";
import { readableAttachment } from "./access";
import type { AttachmentRow } from "./schema";

/** How long each kind of link may be used to begin a transfer. */
const MINUTES = { uploads: 60, downloads: 10, thumbnails: 10 };
type LinkKind = keyof typeof MINUTES;

export async function signLink(parts: Parts, kind: LinkKind, attachmentId: string, cardId: string): Promise<string> {
  const token = await signToken(parts, kind, { jti: attachmentId, sub: cardId }, MINUTES[kind] * 60);
  return `${parts.publicUrl}/${kind}/${token}`;
}

/** A link only says who asked for it. Whether they may have the file is decided afresh. */
export async function followLink(parts: Parts, kind: LinkKind, token: string): Promise<AttachmentRow> {
  const claims = await readToken(parts, kind, token);
  const cardId = found(claims?.sub, "File");
  return (await readableAttachment(parts, { cardId }, found(claims?.jti, "File"))).attachment;
}
