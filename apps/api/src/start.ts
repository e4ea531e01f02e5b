import { mkdir } from "node:fs/promises";
import { createApp } from "./app";
import { connect, type Database } from "./db/connect";
import { migrateDatabase } from "./db/migrate";
import { openPrivateCluster } from "./db/private-cluster";
import { features } from "./features";
import { addressReader, drain, listen, reachableOrigin } from "./http/listen";
import { createRateLimits } from "./http/rate-limits";
import type { HttpParts } from "./http/router";
import { sharedRateLimits } from "./http/shared-rate-limits";
import { runJobs } from "./jobs/queue";
import { runSweeps } from "./jobs/sweeps";
import { loadKeys } from "./keys";
import { createLog } from "./log";
import { assembleParts, type Clock, type Parts } from "./parts";
import { Hub } from "./realtime/hub";
import { socketHandler, type SocketState } from "./realtime/socket";
import type { Settings } from "./settings";
import { openStorage } from "./storage/open";
import { SetupError, setupStep } from "./system/setup-error";

export interface RunningServer {
  /** Where it listens. */
  url: string;
  parts: Parts;
  sweepNow(): Promise<void>;
  stop(): Promise<void>;
}

async function openOwnCluster(dataDir: string, opened: AsyncDisposableStack): Promise<string> {
  const cluster = opened.adopt(await openPrivateCluster(dataDir), (open) => open.stop());
  if (!cluster.borrowed) return cluster.url;
  throw new SetupError(`Another server is using ${dataDir}. Give each its own DATA_DIR, or both one DATABASE_URL.`);
}

/** Whatever is opened here is closed in the reverse order, on `stop` or if a later step fails. */
export async function startServer(settings: Settings, overrides: { clock?: Clock } = {}): Promise<RunningServer> {
  await using opened = new AsyncDisposableStack();
  const openPool = (url: string, size?: number): Database =>
    opened.adopt(connect(url, size), ({ client }) => client.end({ timeout: 5 })).db;
  const log = createLog(settings);
  const server = opened.adopt(await listen<SocketState>(settings), (listening) => listening.stop(true));
  const keys = await setupStep("Cannot use DATA_DIR", async () => {
    await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    return loadKeys(settings);
  });
  const storage = await openStorage(settings);
  const databaseUrl = settings.DATABASE_URL ?? (await openOwnCluster(settings.DATA_DIR, opened));
  await setupStep("Cannot open the database", () => migrateDatabase(databaseUrl, log));

  const hub = new Hub();
  let rateLimits = createRateLimits(settings);
  if (settings.DATABASE_URL) {
    const relay = await hub.joinOthers(databaseUrl, (err) => log.error({ err }, "a relayed signal failed"));
    opened.defer(() => relay.close());
    if (settings.RATE_LIMITS === "on") rateLimits = sharedRateLimits(openPool(databaseUrl, 2), rateLimits);
  }
  const url = reachableOrigin(server.url);
  const parts = assembleParts({
    settings,
    publicUrl: new URL(settings.PUBLIC_URL ?? url).origin,
    keys,
    clock: overrides.clock ?? { now: () => new Date() },
    log,
    db: openPool(databaseUrl),
    hub,
    storage,
    rateLimits,
  });

  for (const feature of features) {
    await feature.start?.(parts);
    opened.defer(async () => feature.stop?.(parts));
  }
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  opened.adopt(await runJobs(parts, databaseUrl, jobs), (runner) => runner.stop());
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
  const sweeper = opened.adopt(runSweeps(parts, sweeps), (running) => running.stop());

  const metrics =
    settings.METRICS_PORT === undefined
      ? undefined
      : await setupStep("Cannot listen on METRICS_PORT", async () =>
          (await import("./site/metrics")).serveMetrics(parts),
        );
  opened.defer(() => metrics?.stop());

  const app = createApp(parts.publicUrl, metrics?.timeRequests);
  const httpParts: HttpParts = {
    ...parts,
    addressOf: addressReader(server, settings.TRUSTED_PROXIES),
    upgrade: (request, data) => server.upgrade(request, { data }),
  };
  server.reload({ fetch: (request) => app.fetch(request, httpParts), websocket: socketHandler(parts, features) });
  opened.defer(() => {
    const drained = drain(server);
    hub.dropLinks();
    return drained;
  });

  const running = opened.move();
  return { url, parts, sweepNow: () => sweeper.sweepNow(), stop: () => running.disposeAsync() };
}
