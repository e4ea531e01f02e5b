import { afterAll, expect, test } from "bun:test";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openPrivateCluster } from "@partners/api/db/private-cluster";
import postgres from "postgres";

// mkdtemp makes the folder 0700, like a home, and the path is too long to hold a socket.
const home = mkdtempSync(join(tmpdir(), "partners-home-"));
const dataDir = join(home, "a folder with a long name ".repeat(5), "data");
const postmasterPid = () => parseInt(readFileSync(join(dataDir, "postgres/postmaster.pid"), "utf8"));
afterAll(() => rmSync(home, { recursive: true }));

async function query(url: string, text: string) {
  const sql = postgres(url);
  try {
    return [...(await sql.unsafe(text))];
  } finally {
    await sql.end();
  }
}

test("a cluster under a closed home is durable, off the network, and keeps its data", async () => {
  const first = await openPrivateCluster(dataDir);
  await query(first.url, "create table kept as select '合作' as word");
  const settings = "select current_setting('fsync') fsync, current_setting('listen_addresses') addresses";
  expect(await query(first.url, settings)).toEqual([{ fsync: "on", addresses: "" }]);
  await first.stop();
  expect(existsSync(join(dataDir, "postgres/postmaster.pid"))).toBe(false);

  const second = await openPrivateCluster(dataDir);
  expect(await query(second.url, "select word, length(word) from kept")).toEqual([{ word: "合作", length: 2 }]);
  await second.stop();
});

test("a second opener borrows the cluster and leaves it running", async () => {
  const owner = await openPrivateCluster(dataDir);
  const borrower = await openPrivateCluster(dataDir);
  await borrower.stop();
  expect(await query(borrower.url, "select 1 as one")).toEqual([{ one: 1 }]);
  await owner.stop();
});

test("a cluster whose owner was killed is adopted", async () => {
  const script = `const { openPrivateCluster } = await import("@partners/api/db/private-cluster");
    await openPrivateCluster(${JSON.stringify(dataDir)});
    process.kill(process.pid, "SIGKILL");`;
  await Bun.spawn([process.execPath, "-e", script], { cwd: import.meta.dir }).exited;
  const orphan = postmasterPid();

  const adopted = await openPrivateCluster(dataDir);
  expect(postmasterPid()).toBe(orphan);
  await adopted.stop();
  expect(existsSync(join(dataDir, "postgres/postmaster.pid"))).toBe(false);
});
