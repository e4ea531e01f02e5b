import type { ApiRoutes } from "@partners/api/routes";
import { pageOf, ProblemBody } from "@partners/contracts/common";
import { limits } from "@partners/contracts/limits";
import { hc } from "hono/client";
import type * as z from "zod";
import { Refusal, Unreachable } from "./errors";

const TIMEOUT_MS = 15_000;

export type Api = ReturnType<typeof hc<ApiRoutes>>;

export interface TokenSource {
  /** A token that is believed good. Passing one that the server rejected gets another. */
  accessToken(rejected?: string): Promise<string>;
}

interface ApiOptions {
  /** A company's or the operator's key, or a person's tokens. */
  auth?: string | TokenSource;
  timeoutMs?: number;
  /** Told after each request whether the server answered properly. */
  onReachable?: (reachable: boolean) => void;
}

export function createApi(server: string, { auth, timeoutMs = TIMEOUT_MS, onReachable }: ApiOptions = {}): Api {
  async function send(url: RequestInfo | URL, init: RequestInit, token: string | undefined): Promise<Response> {
    const headers = new Headers(init.headers);
    if (token) headers.set("authorization", `Bearer ${token}`);
    try {
      const response = await fetch(url, { ...init, headers, signal: init.signal ?? AbortSignal.timeout(timeoutMs) });
      if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
      onReachable?.(true);
      return response;
    } catch (cause) {
      if (!init.signal?.aborted) onReachable?.(false);
      throw new Unreachable(cause);
    }
  }

  async function authorized(url: RequestInfo | URL, init: RequestInit = {}): Promise<Response> {
    if (typeof auth !== "object") return send(url, init, auth);
    const token = await auth.accessToken();
    const response = await send(url, init, token);
    return response.status === 401 ? send(url, init, await auth.accessToken(token)) : response;
  }

  return hc<ApiRoutes>(server, { fetch: authorized });
}

interface Answer {
  ok: boolean;
  status: number;
  json(): Promise<unknown>;
}

async function read<Body>(answer: Answer, schema: z.ZodType<Body>): Promise<Body> {
  try {
    return schema.parse(await answer.json());
  } catch (cause) {
    throw new Unreachable(cause);
  }
}

/** The validated body of a request, or nothing without a schema. Throws a `Refusal` or `Unreachable`. */
export async function unwrap(request: Promise<Answer>): Promise<void>;
export async function unwrap<Body>(request: Promise<Answer>, schema: z.ZodType<Body>): Promise<Body>;
export async function unwrap<Body>(request: Promise<Answer>, schema?: z.ZodType<Body>): Promise<Body | void> {
  const answer = await request;
  if (!answer.ok) throw new Refusal(answer.status, (await read(answer, ProblemBody)).error);
  return schema && read(answer, schema);
}

/** Every item of a paged list. */
export async function allPages<Item>(
  request: (query: { cursor?: string; limit: string }) => Promise<Answer>,
  item: z.ZodType<Item>,
): Promise<Item[]> {
  const schema = pageOf(item);
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await unwrap(request({ cursor, limit: String(limits.pageMax) }), schema);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
