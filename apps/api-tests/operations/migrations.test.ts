import { afterAll, expect, test } from "bun:test";
import { cpSync } from "node:fs";
import { join } from "node:path";
import { migrateDatabase } from "@partners/api/db/migrate";
import { signUp } from "@partners/testkit/people";
import { runCli, scratchFolder, sharedDatabase } from "@partners/testkit/process";
import { serverForFile } from "@partners/testkit/suite";
import postgres from "postgres";

const database = await sharedDatabase();
const databaseUrl = database.environment.DATABASE_URL;
const server = await serverForFile(database.environment);
afterAll(() => database[Symbol.asyncDispose]());

/** This release's migrations, and one more. */
async function nextRelease(...statements: string[]) {
  const folder = scratchFolder();
  cpSync(join(import.meta.dir, "../../api/drizzle"), folder.path, { recursive: true });
  const journalFile = Bun.file(join(folder.path, "meta/_journal.json"));
  const journal = await journalFile.json();
  const last = journal.entries.at(-1);
  journal.entries.push({ ...last, idx: last.idx + 1, when: last.when + 1, tag: "next" });
  await Bun.write(journalFile, JSON.stringify(journal));
  await Bun.write(join(folder.path, "next.sql"), statements.join("--> statement-breakpoint"));
  return folder;
}

test("a migration that fails halfway leaves the database as it was", async () => {
  const person = await signUp(server);
  using release = await nextRelease("create table half (id int)", "delete from sessions", "select 1 / 0");
  await server.restart(async () => {
    const failure = await migrateDatabase(databaseUrl, server.parts.log, release.path).catch((error) => error);
    expect(failure.cause.message).toBe("division by zero");
  });
  expect(await person.list("/companies")).toEqual([]);
  const sql = postgres(databaseUrl);
  expect([...(await sql`select to_regclass('half') as found`)]).toEqual([{ found: null }]);
  await sql.end();
});

test("a database from a newer release is refused in one line", async () => {
  using release = await nextRelease("create table future (id int)");
  await migrateDatabase(databaseUrl, server.parts.log, release.path);
  const { code, stderr } = await runCli(["serve"], database.environment);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^partners: The database was written by a newer version of Partners.*\n$/);
});
