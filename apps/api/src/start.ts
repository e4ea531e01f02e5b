import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { limits } from "@partners/contracts/limits";
import { createApp } from "./app";
import { connect } from "./db/connect";
import { migrateDatabase } from "./db/migrate";
import { openPrivateCluster } from "./db/private-cluster";
import { features } from "./features";
import { createRateLimits } from "./http/rate-limits";
import type { HttpParts } from "./http/router";
import { runJobs } from "./jobs/queue";
import { runSweeps } from "./jobs/sweeps";
import { loadKeys } from "./keys";
import { createLog } from "./log";
import { assembleParts, type Clock, type Parts } from "./parts";
import { Hub } from "./realtime/hub";
import { socketHandler, type SocketData } from "./realtime/socket";
import type { Settings } from "./settings";
import { diskStorage } from "./storage/disk";

export interface RunningServer {
  /** Where it listens. */
  url: string;
  parts: Parts;
  sweepNow(): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(settings: Settings, overrides: { clock?: Clock } = {}): Promise<RunningServer> {
  await using opened = new AsyncDisposableStack();
  const log = createLog(settings);
  await mkdir(settings.DATA_DIR, { recursive: true });
  const databaseUrl =
    settings.DATABASE_URL ?? opened.adopt(await openPrivateCluster(settings.DATA_DIR), (cluster) => cluster.stop()).url;
  await migrateDatabase(databaseUrl, log);
  const { db } = opened.adopt(connect(databaseUrl), ({ client }) => client.end({ timeout: 5 }));

  // Listening comes first, since the address is known only then if the port is 0.
  const server = Bun.serve<SocketData>({
    hostname: settings.HOST,
    port: settings.PORT,
    maxRequestBodySize: limits.attachmentBytes * 2,
    idleTimeout: 60,
    fetch: () => new Response(null, { status: 503 }),
    websocket: { message() {} },
  });
  opened.defer(() => server.stop(true));
  const parts = assembleParts({
    settings,
    publicUrl: new URL(settings.PUBLIC_URL ?? server.url).origin,
    keys: loadKeys(settings),
    clock: overrides.clock ?? { now: () => new Date() },
    log,
    db,
    hub: new Hub(),
    storage: diskStorage(join(settings.DATA_DIR, "files")),
    rateLimits: createRateLimits(settings),
  });

  for (const feature of features) {
    await feature.start?.(parts);
    opened.defer(async () => feature.stop?.(parts));
  }
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  opened.adopt(await runJobs(parts, databaseUrl, jobs), (runner) => runner.stop());
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
  const sweeper = opened.adopt(runSweeps(parts, sweeps), (running) => running.stop());

  const app = createApp();
  const httpParts: HttpParts = {
    ...parts,
    addressOf: (request) => server.requestIP(request)?.address ?? "unknown",
    upgrade: (request, data) => server.upgrade(request, { data }),
  };
  server.reload({ fetch: (request) => app.fetch(request, httpParts), websocket: socketHandler(parts, features) });
  opened.defer(() => server.stop(true));

  const running = opened.move();
  return { url: server.url.origin, parts, sweepNow: () => sweeper.sweepNow(), stop: () => running.disposeAsync() };
}
