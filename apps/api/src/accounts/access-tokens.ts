import { closeCodes } from "@partners/contracts/events";
import { eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import * as z from "zod";
import { Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import type { Signal } from "../realtime/hub";
import type { Identity } from "../realtime/link";
import { readToken, signToken, type Signer } from "../tokens";
import { sessions } from "./schema";

export const ACCESS_SECONDS = 15 * 60;
const AUDIENCE = "access";

export const sessionEnded: Signal<Identity> = {
  name: "session.ended",
  payload: z.object({ userId: z.string(), sessionId: z.string() }),
};

export const signedOut = (): Refusal => new Refusal(401, "unauthorized", "Sign in again");

export const signAccessToken = (parts: Signer, sessionId: string): Promise<string> =>
  signToken(parts, AUDIENCE, { sub: sessionId }, ACCESS_SECONDS);

/** Checked tokens are remembered, so that a request costs no signature check and no query. */
export function tokenMemory({ hub }: Parts) {
  const checked = new LRUCache<string, Identity & { expiresAt: number }>({ max: 20_000 });
  const ended = new Map<string, number>();
  hub.onSignal(sessionEnded, ({ userId, sessionId }) => {
    const now = Date.now();
    for (const [old, endedAt] of ended) {
      if (now - endedAt <= ACCESS_SECONDS * 1000) break;
      ended.delete(old);
    }
    ended.set(sessionId, now);
    for (const link of hub.linksOf(userId)) {
      if (link.sessionId === sessionId) link.close(closeCodes.signedOut, "Signed out");
    }
  });
  hub.onReset(() => checked.clear());
  return { checked, ended };
}

async function checkToken(parts: Parts, token: string): Promise<Identity & { expiresAt: number }> {
  const claims = await readToken(parts, AUDIENCE, token);
  if (!claims?.sub || !claims.exp) throw signedOut();
  const [session] = await parts.db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.id, claims.sub));
  if (!session) throw signedOut();
  return { userId: session.userId, sessionId: claims.sub, expiresAt: claims.exp * 1000 };
}

export async function authenticate(parts: Parts, token: string | undefined): Promise<Identity> {
  if (!token) throw signedOut();
  const { checked, ended } = parts.once(tokenMemory);
  let identity = checked.get(token);
  if (!identity) {
    identity = await checkToken(parts, token);
    checked.set(token, identity);
  }
  if (identity.expiresAt <= parts.clock.now().getTime() || ended.has(identity.sessionId)) throw signedOut();
  return identity;
}
