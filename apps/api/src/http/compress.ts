import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { MiddlewareHandler } from "hono";
import { accepts } from "hono/accepts";

/** What fits in one packet gains nothing. */
const SMALLEST_BYTES = 1400;
/** Past the longest page, an answer is mostly the random ids of large teams: slow to compress, for little gain. */
const LARGEST_BYTES = 100_000;
const gzipOffThread = promisify(gzip);
const FILE_HEADERS = ["content-disposition", "content-encoding"];
const codings = { header: "Accept-Encoding" as const, supports: ["gzip"], default: "identity" };

/**
 * Gzips the API's JSON, which makes a page of a list a quarter of its size. That also keeps it under 15 kB, past
 * which Bun sends each piece of each header as a packet of its own. Hono's middleware costs twice as much.
 *
 * Only for requests with a token: another site cannot make a browser send those, to guess at a secret from the size.
 */
export const compressJson: MiddlewareHandler = async (c, next) => {
  await next();
  const plain = c.res;
  if (plain.headers.get("content-type") !== "application/json") return;
  if (FILE_HEADERS.some((name) => plain.headers.has(name))) return;
  if (!c.req.header("authorization") || accepts(c, codings) !== "gzip") return;
  const body = await plain.bytes();
  const isWorthIt = body.length >= SMALLEST_BYTES && body.length <= LARGEST_BYTES;
  if (isWorthIt) plain.headers.set("content-encoding", "gzip");
  c.res = undefined;
  c.res = new Response(isWorthIt ? await gzipOffThread(body, { level: 1 }) : body, plain);
};
