import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

/** The testkit's server in a process of its own, with the same ways to move its clock and restart it. */
export async function spawnServer(name: string, settings: Record<string, string>) {
  const script = fileURLToPath(new URL("server-process.ts", import.meta.url));
  const child = spawn("bun", [script, JSON.stringify(settings)], { stdio: ["pipe", "inherit", "inherit", "ipc"] });
  const exited = once(child, "exit");
  let latest: { url: string; operatorKey: string; dataDir: string; aheadMs: number };

  async function report() {
    [latest] = await Promise.race([
      once(child, "message"),
      exited.then(() => Promise.reject(new Error(`The ${name} server ended`))),
    ]);
    return latest;
  }

  async function order(line: string | number) {
    child.stdin?.write(`${line}\n`);
    await report();
  }

  const { url, operatorKey, dataDir } = await report();
  return {
    url,
    operatorKey,
    dataDir,
    now: () => new Date(Date.now() + latest.aheadMs),
    advance: (ms: number) => order(ms),
    async restart(whileDown?: () => Promise<void>) {
      await order("down");
      try {
        await whileDown?.();
      } finally {
        await order("up");
      }
    },
    async stop() {
      child.stdin?.end();
      await exited;
    },
  };
}

export type Server = Awaited<ReturnType<typeof spawnServer>>;
