import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { chownSync, closeSync, openSync, realpathSync } from "node:fs";
import { dirname } from "node:path";
import { findCopies } from "../system/programs";
import { SetupError } from "../system/setup-error";

const oldestMajor = 15;

function majorVersion(postgres: string): number {
  return Number(/\d+/.exec(execFileSync(postgres, ["--version"], { encoding: "utf8" }))?.[0]);
}

/** The folder of PostgreSQL's programs. A cluster only opens with the major version that made it. */
export function findPostgresFolder(major?: number): string {
  const suits = (version: number): boolean => (major ? version === major : version >= oldestMajor);
  const postgres = findCopies("postgres").find((copy) => suits(majorVersion(copy)));
  if (!postgres) {
    throw new SetupError(
      `PostgreSQL ${major ?? `${oldestMajor} or later`} is not installed. Install it, then try again.`,
    );
  }
  return dirname(realpathSync(postgres));
}

/** PostgreSQL refuses to run as root, so root lends it an ordinary account. */
function lentAccount(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const entries = Bun.spawnSync(["getent", "passwd", "postgres", "nobody"]).stdout.toString();
  const [, , uid, gid] = entries.split(":");
  return { uid: Number(uid), gid: Number(gid) };
}

export function handToPostgres(folder: string): void {
  const account = lentAccount();
  if (account) chownSync(folder, account.uid, account.gid);
}

/**
 * Runs `initdb` or `postgres` on a cluster's folder, outside our process group, so that Ctrl-C reaches
 * the database only after the server has drained. A lent account may be unable to walk down to the
 * folder (under /root, say), so it gets the folder as an open descriptor.
 */
export function spawnOnCluster(command: [string, ...string[]], clusterDir: string, logFile: string): ChildProcess {
  const [program, ...args] = command;
  const account = lentAccount();
  const log = openSync(logFile, "a", 0o600);
  const folder = openSync(clusterDir, "r");
  try {
    return spawn(program, args, {
      ...account,
      cwd: "/",
      detached: true,
      env: { PATH: process.env.PATH, LC_ALL: "C", PGDATA: account ? "/proc/self/fd/3" : clusterDir },
      stdio: ["pipe", log, log, folder],
    });
  } finally {
    closeSync(log);
    closeSync(folder);
  }
}
