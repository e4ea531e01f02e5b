import { jwtVerify, SignJWT } from "jose";
import { found } from "../http/refusal";
import type { Parts } from "../parts";
import { readableAttachment } from "./access";
import type { AttachmentRow } from "./schema";

/** How long each kind of link may be used to begin a transfer. */
const MINUTES = { uploads: 60, downloads: 10, thumbnails: 10 };
type LinkKind = keyof typeof MINUTES;

export async function signLink(parts: Parts, kind: LinkKind, attachmentId: string, cardId: string): Promise<string> {
  const token = await new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setAudience(kind)
    .setJti(attachmentId)
    .setSubject(cardId)
    .setExpirationTime(new Date(parts.clock.now().getTime() + MINUTES[kind] * 60_000))
    .sign(parts.keys.signing);
  return `${parts.publicUrl}/${kind}/${token}`;
}

/** A link only says who asked for it. Whether they may have the file is decided afresh. */
export async function followLink(parts: Parts, kind: LinkKind, token: string): Promise<AttachmentRow> {
  const options = { algorithms: ["HS256"], audience: kind, currentDate: parts.clock.now() };
  const claims = (await jwtVerify(token, parts.keys.signing, options).catch(() => undefined))?.payload;
  const cardId = found(claims?.sub, "File");
  return (await readableAttachment(parts, { cardId }, found(claims?.jti, "File"))).attachment;
}
