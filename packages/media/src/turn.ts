import { createHmac, randomUUID } from "node:crypto";
import type { IceServer } from "@partners/contracts/media";
import type { MediaSettings } from "./engine";

/** Outlasts the longest meeting, since a relay is renewed with the credentials that opened it. */
const LIFETIME_SECONDS = 5 * 60 * 60;

/** Credentials in the form of coturn's `use-auth-secret`. They name nobody. */
export function iceServersFor(turn: MediaSettings["turn"]): IceServer[] {
  if (!turn) return [];
  const username = `${Math.floor(Date.now() / 1000) + LIFETIME_SECONDS}:${randomUUID()}`;
  return [{ urls: turn.urls, username, credential: createHmac("sha1", turn.secret).update(username).digest("base64") }];
}
