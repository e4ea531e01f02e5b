import { Refusal } from "@partners/client/errors";
import type { DehydratedState, Query, QueryClient } from "@tanstack/react-query";
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { throttle } from "es-toolkit/function";
import * as z from "zod";
import { companyOfKey } from "./queries";
import { companyPrefix, type DeviceStorage } from "./storage";

const KEPT_MS = 45 * 24 * 60 * 60 * 1000;
const SAVE_EVERY_MS = 1000;
// In characters. Android stores 2 MB an entry and 6 MB in all, and the send queue needs its share.
const ENTRY_LIMIT = 500_000;
const TOTAL_LIMIT = 1_800_000;
const ENTRY_KEYS = /^(company\/[^/]+\/)?cache\//;

type StoredQuery = DehydratedState["queries"][number];

const StoredQuery = z.custom<StoredQuery>(
  (value) =>
    z
      .object({ queryKey: z.array(z.unknown()), queryHash: z.string(), state: z.object({ dataUpdatedAt: z.number() }) })
      .safeParse(value).success,
);

const isPaged = (data: unknown): data is { pages: unknown[]; pageParams: unknown[] } =>
  typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;

/** The last good answer, without any later failure. Of a paged list, only the first page. */
function storedForm({ state, ...query }: StoredQuery): StoredQuery {
  const data = isPaged(state.data)
    ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
    : state.data;
  return {
    ...query,
    state: { ...state, data, status: "success", fetchStatus: "idle", error: null, fetchFailureReason: null },
  };
}

function storageKey({ queryKey, queryHash }: StoredQuery): string {
  const companyId = companyOfKey(queryKey);
  return `${companyId ? companyPrefix(companyId) : ""}cache/${queryHash}`;
}

const isStored = ({ queryKey, meta, state }: Query): boolean =>
  (queryKey[0] === "account" || queryKey[0] === "company") &&
  meta?.persist !== false &&
  state.data !== undefined &&
  !(state.error instanceof Refusal && state.error.status === 404);

/** Lists that span companies come first, then the most recently updated. */
const rank = (query: StoredQuery): number => query.state.dataUpdatedAt * (companyOfKey(query.queryKey) ? 1 : 2);

/** One storage entry a query, under its company's prefix, rewritten only when its data changed. */
function splitPersister(storage: DeviceStorage): Persister {
  const written = new Map<string, unknown>();
  const sizes = new Map<string, { data: unknown; size: number }>();

  function sizeOf(key: string, query: StoredQuery): number {
    const known = sizes.get(key);
    if (known && known.data === query.state.data) return known.size;
    const size = JSON.stringify(storedForm(query)).length + key.length;
    sizes.set(key, { data: query.state.data, size });
    return size;
  }

  async function keepOnly(queries: StoredQuery[]): Promise<void> {
    const kept = new Map<string, StoredQuery>();
    let room = TOTAL_LIMIT;
    for (const query of [...queries].sort((a, b) => rank(b) - rank(a))) {
      const key = storageKey(query);
      const size = sizeOf(key, query);
      if (size > Math.min(room, ENTRY_LIMIT)) continue;
      room -= size;
      kept.set(key, query);
    }
    const dropped = [...written.keys()].filter((key) => !kept.has(key));
    const changed = [...kept].filter(([key, query]) => written.get(key) !== query.state.data);
    for (const key of dropped) for (const record of [written, sizes]) record.delete(key);
    for (const [key, query] of changed) written.set(key, query.state.data);
    await Promise.all([
      ...dropped.map((key) => storage.remove(key)),
      ...changed.map(([key, query]) => storage.set(key, storedForm(query))),
    ]);
  }

  return {
    persistClient: ({ clientState }) => keepOnly(clientState.queries),
    removeClient: () => keepOnly([]),
    async restoreClient() {
      const entries = await storage.find(ENTRY_KEYS, StoredQuery);
      for (const [key, query] of entries) written.set(key, query.state.data);
      const queries = [...entries.values()].filter((query) => Date.now() - query.state.dataUpdatedAt < KEPT_MS);
      return { timestamp: Date.now(), buster: "", clientState: { queries, mutations: [] } };
    },
  };
}

export interface Persistence {
  /** Fills the cache from the device, and saves its changes from then on. */
  start(signal: AbortSignal): Promise<void>;
  save(): Promise<void>;
}

export function persistCache(queryClient: QueryClient, storage: DeviceStorage): Persistence {
  const persister = splitPersister(storage);
  const dehydrateOptions = { shouldDehydrateQuery: isStored, shouldDehydrateMutation: () => false };
  // A full or broken store costs only the offline copy.
  const save = (): Promise<void> =>
    persistQueryClientSave({ queryClient, persister, dehydrateOptions }).catch(console.warn);
  return {
    save,
    async start(signal) {
      await persistQueryClientRestore({ queryClient, persister }).catch(console.warn);
      const saveSoon = throttle(() => void save(), SAVE_EVERY_MS, { signal, edges: ["trailing"] });
      const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        if (event.type === "removed" || (event.type === "updated" && event.action.type !== "fetch")) saveSoon();
      });
      signal.addEventListener("abort", unsubscribe);
    },
  };
}
