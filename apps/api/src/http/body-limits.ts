import { limits } from "@partners/contracts/limits";
import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { Refusal } from "./refusal";

export const tooLarge = (what: string, maxBytes: number): Refusal =>
  new Refusal(413, "too_large", `${what} can be at most ${maxBytes / 2 ** 20} MB`);

export const limitBody = (what: string, maxSize: number): MiddlewareHandler =>
  bodyLimit({
    maxSize,
    onError() {
      throw tooLarge(what, maxSize);
    },
  });

/** A small binary body, such as a photo, whole. */
export async function readBytes(c: Context, what: string, maxSize: number): Promise<Uint8Array> {
  await limitBody(what, maxSize)(c, async () => {});
  return new Uint8Array(await c.req.arrayBuffer());
}

const limitJson = limitBody("A request", limits.jsonBodyBytes);

/** The small limit of every route but those on the matching paths, which set their own. */
export const limitBodiesExcept =
  (ownLimit: RegExp): MiddlewareHandler =>
  (c, next) =>
    c.req.method === "GET" || ownLimit.test(c.req.path) ? next() : limitJson(c, next);
