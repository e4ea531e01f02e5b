import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { openPrivateCluster } from "@partners/api/db/private-cluster";
import type { Deployment } from "./people";

type Environment = Record<string, string>;

export const cli: string[] = [
  process.execPath,
  fileURLToPath(new URL("../../../apps/cli/src/main.ts", import.meta.url)),
];

export interface ServerProcess extends Deployment, AsyncDisposable {
  pid: number;
  /** All that it has printed. */
  output(): string;
  /** Resolves to the exit code. */
  signal(name: NodeJS.Signals): Promise<number>;
}

/** The tester's own settings must never reach a server under test. */
const spawnCli = (command: string[], environment: Environment) =>
  Bun.spawn(command, {
    env: { PATH: process.env.PATH, HOME: process.env.HOME, PORT: "0", ...environment },
    stdout: "pipe",
    stderr: "pipe",
  });

export async function runCli(args: string[], environment: Environment, command: string[] = cli) {
  const child = spawnCli([...command, ...args], environment);
  const [stdout, stderr, code] = await Promise.all([
    new Response(child.stdout).text(),
    new Response(child.stderr).text(),
    child.exited,
  ]);
  return { stdout, stderr, code };
}

/** `partners serve` or `partners demo` as a process of its own, once it is ready. */
export async function launch(
  args: string[],
  environment: Environment & { DATA_DIR: string },
  command: string[] = cli,
): Promise<ServerProcess> {
  const child = spawnCli([...command, ...args], environment);
  const ready = Promise.withResolvers<string>();
  let output = "";
  async function collect(stream: ReadableStream<Uint8Array>): Promise<void> {
    for await (const chunk of stream) {
      output += Buffer.from(chunk).toString();
      const url = /running at (\S+)\/app\/[^]*Ctrl-C/.exec(output)?.[1];
      if (url) ready.resolve(url);
    }
  }
  void Promise.all([collect(child.stdout), collect(child.stderr)]).then(() =>
    ready.reject(new Error(`The server did not start:\n${output}`)),
  );
  const signal = (name: NodeJS.Signals): Promise<number> => {
    child.kill(name);
    return child.exited;
  };
  return {
    url: await ready.promise,
    operatorKey: environment.OPERATOR_KEY ?? readFileSync(join(environment.DATA_DIR, "operator.key"), "utf8"),
    pid: child.pid,
    output: () => output,
    signal,
    async [Symbol.asyncDispose]() {
      await signal("SIGTERM");
    },
  };
}

export function scratchFolder(): { path: string } & Disposable {
  const path = mkdtempSync(join(tmpdir(), "partners-"));
  return { path, [Symbol.dispose]: () => rmSync(path, { recursive: true, force: true }) };
}

/** A PostgreSQL of its own, and the settings with which several servers share it. */
export async function sharedDatabase() {
  const folder = scratchFolder();
  const cluster = await openPrivateCluster(folder.path);
  return {
    environment: { DATA_DIR: folder.path, DATABASE_URL: cluster.url },
    async [Symbol.asyncDispose]() {
      await cluster.stop();
      folder[Symbol.dispose]();
    },
  };
}

export async function freePort(): Promise<string> {
  const server = Bun.serve({ hostname: "127.0.0.1", port: 0, fetch: () => new Response() });
  const { port } = server.url;
  await server.stop(true);
  return port;
}
