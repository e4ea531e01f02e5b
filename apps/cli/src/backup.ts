import { existsSync, readdirSync } from "node:fs";
import { cp, mkdir, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { findPostgresFolder } from "@partners/api/db/postgres-programs";
import { openPrivateCluster } from "@partners/api/db/private-cluster";
import { readSettings, type Settings } from "@partners/api/settings";
import { diskStorage } from "@partners/api/storage/disk";
import { openStorage } from "@partners/api/storage/open";
import type { Storage } from "@partners/api/storage/storage";
import { SetupError, setupStep } from "@partners/api/system/setup-error";
import * as z from "zod";
import { ensureProgram } from "./install-program";

/** Written last, so a backup that was interrupted has none. */
const MANIFEST = "backup.json";
const DUMP = "database.dump";
const Manifest = z.object({ format: z.literal(1), madeAt: z.string(), files: z.number() });

const isEmpty = (folder: string): boolean => !existsSync(folder) || readdirSync(folder).length === 0;

async function openDatabase(settings: Settings, opened: AsyncDisposableStack): Promise<string> {
  ensureProgram("postgres");
  return settings.DATABASE_URL ?? opened.adopt(await openPrivateCluster(settings.DATA_DIR), (open) => open.stop()).url;
}

async function runTool(tool: string, databaseUrl: string, args: string[]): Promise<string> {
  // Any user can read a command line, so the password goes by the environment.
  const password = /^[^/]+\/\/[^:/@]*(:[^/]*)@/.exec(databaseUrl)?.[1];
  const url = password ? databaseUrl.replace(`${password}@`, "@") : databaseUrl;
  const result = await Bun.$`${join(findPostgresFolder(), tool)} --dbname=${url} ${args}`
    .env({ ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password.slice(1)) }) })
    .quiet()
    .nothrow();
  if (result.exitCode !== 0) throw new SetupError(result.stderr.toString().split("\n")[0]);
  return result.text().trim();
}

/** Copies the keys that are not yet in `done`. One that was deleted meanwhile is left out. */
async function copyStored(from: Storage, to: Storage, done: Set<string> = new Set()): Promise<Set<string>> {
  for await (const key of from.keys()) {
    const body = !done.has(key) && (await from.read(key));
    if (!body) continue;
    await to.write(key, body instanceof Blob ? body.stream() : body);
    done.add(key);
  }
  return done;
}

async function copyKeysAndMail(from: string, to: string): Promise<void> {
  for (const name of readdirSync(from).filter((each) => each.endsWith(".key") || each === "mail")) {
    // A mail that is still being written is renamed in a moment.
    await cp(join(from, name), join(to, name), { recursive: true, filter: (path) => !path.endsWith(".part") });
  }
}

export async function backUp(environment: NodeJS.ProcessEnv, folder: string): Promise<void> {
  const settings = readSettings(environment);
  if (!existsSync(join(settings.DATA_DIR, "signing.key"))) {
    throw new SetupError(`No server has kept its data in ${settings.DATA_DIR}. Set DATA_DIR as the server has it.`);
  }
  await setupStep("The backup failed", async () => {
    if (!isEmpty(folder)) throw new SetupError(`${folder} is not empty. Name a new folder.`);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    process.umask(0o077);
    await using opened = new AsyncDisposableStack();
    const databaseUrl = await openDatabase(settings, opened);
    const [storage, copies] = [await openStorage(settings), diskStorage(join(folder, "files"))];

    // Files go before the dump and again after it, to catch both those deleted and those added while it runs.
    const files = await copyStored(storage, copies);
    await runTool("pg_dump", databaseUrl, ["--format=custom", `--file=${join(folder, DUMP)}`]);
    await copyStored(storage, copies, files);
    await copyKeysAndMail(settings.DATA_DIR, folder);
    const manifest: z.infer<typeof Manifest> = { format: 1, madeAt: new Date().toISOString(), files: files.size };
    await writeFile(join(folder, MANIFEST), JSON.stringify(manifest), { flush: true });
    console.log(`Backed up the database, the keys and ${files.size} files to ${resolve(folder)}`);
  });
}

export async function restore(environment: NodeJS.ProcessEnv, folder: string): Promise<void> {
  const settings = readSettings(environment);
  const written: unknown = await Bun.file(join(folder, MANIFEST))
    .json()
    .catch(() => undefined);
  const manifest = Manifest.safeParse(written).data;
  if (!manifest) throw new SetupError(`${folder} is not a finished backup that this version of Partners can read.`);

  await setupStep("The restore failed", async () => {
    const copies = diskStorage(join(folder, "files"));
    const present = (await Array.fromAsync(copies.keys())).length;
    if (present < manifest.files) throw new SetupError(`${folder} holds ${present} of its ${manifest.files} files.`);
    if (!isEmpty(settings.DATA_DIR)) throw new SetupError(`${settings.DATA_DIR} is not empty. Set a new DATA_DIR.`);
    await using opened = new AsyncDisposableStack();
    const storage = await openStorage(settings);
    const databaseUrl = await openDatabase(settings, opened);
    const tables = await runTool("psql", databaseUrl, ["-XAtc", "select count(*) from pg_stat_user_tables"]);
    if (tables !== "0") throw new SetupError("The database at DATABASE_URL is not empty. Name a new one.");

    await runTool("pg_restore", databaseUrl, ["--single-transaction", "--no-owner", "--no-acl", join(folder, DUMP)]);
    await runTool("psql", databaseUrl, ["-Xc", "analyze"]);
    await copyStored(copies, storage);
    await copyKeysAndMail(folder, settings.DATA_DIR);
    console.log(`Restored the backup of ${manifest.madeAt} into ${settings.DATA_DIR}`);
  });
}
