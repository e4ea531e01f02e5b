import { chmod, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Parts } from "@partners/api/parts";
import { readSettings } from "@partners/api/settings";
import { startServer } from "@partners/api/start";
import postgres from "postgres";
import type { Deployment } from "./people";

export interface TestServer extends Deployment {
  dataDir: string;
  /** The settings it runs with, for starting another server on the same data. */
  environment: Record<string, string>;
  readonly parts: Parts;
  now(): Date;
  /** Moves the server's clock on, and runs everything that depends on it. */
  advance(ms: number): Promise<void>;
  /** Stops and starts again on the same port and data. */
  restart(whileDown?: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** A database of its own in the cluster that a whole test run shares. */
async function scratchDatabase(clusterUrl: string, cleanup: AsyncDisposableStack): Promise<string> {
  const name = `test_${crypto.randomUUID().replaceAll("-", "")}`;
  const admin = cleanup.adopt(postgres(clusterUrl, { max: 1, idle_timeout: 1 }), (sql) => sql.end());
  await admin`create database ${admin(name)}`;
  cleanup.defer(async () => {
    await admin`drop database ${admin(name)} with (force)`;
  });
  const url = new URL(clusterUrl);
  url.pathname = name;
  return url.href;
}

/** The real server in this process, on a free port and fresh data, with a clock that can be moved. */
export async function startTestServer(settings: Record<string, string> = {}): Promise<TestServer> {
  const cleanup = new AsyncDisposableStack();
  const dataDir = cleanup.adopt(await mkdtemp(join(tmpdir(), "partners-")), (path) =>
    rm(path, { recursive: true, force: true }),
  );
  await chmod(dataDir, 0o711);
  const shared = settings.DATABASE_URL ? undefined : process.env.TEST_DATABASE_URL;
  const environment: Record<string, string> = {
    PORT: "0",
    DATA_DIR: dataDir,
    LOG_LEVEL: "error",
    ...(shared && { DATABASE_URL: await scratchDatabase(shared, cleanup) }),
    ...settings,
  };
  let aheadMs = 0;
  const clock = { now: (): Date => new Date(Date.now() + aheadMs) };
  let running = await startServer(readSettings(environment), { clock });
  cleanup.defer(() => running.stop());

  return {
    url: running.url,
    operatorKey: running.parts.keys.operator,
    dataDir,
    environment,
    get parts() {
      return running.parts;
    },
    now: clock.now,
    advance(ms) {
      aheadMs += ms;
      return running.sweepNow();
    },
    async restart(whileDown) {
      await running.stop();
      await whileDown?.();
      running = await startServer(readSettings({ ...environment, PORT: new URL(running.url).port }), { clock });
    },
    stop: () => cleanup.disposeAsync(),
  };
}
