import { expect, setDefaultTimeout, test } from "bun:test";
import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { Caller } from "@partners/testkit/caller";
import { sendFrame, teamChat } from "@partners/testkit/chats";
import { upload } from "@partners/testkit/files";
import { launch, runCli, scratchFolder } from "@partners/testkit/process";

setDefaultTimeout(120_000);

const contentsOf = (dataDir) =>
  Object.fromEntries(
    ["*.key", "files/**"]
      .flatMap((pattern) => [...new Bun.Glob(pattern).scanSync(dataDir)])
      .map((name) => [name, readFileSync(join(dataDir, name), "hex")]),
  );

/** A channel's members come in no particular order. */
const listed = async (caller, path) =>
  (await caller.list(path)).map((item) => ({ ...item, memberIds: new Set(item.memberIds) }));

test("a running server's backup restores into an empty folder, and only there", async () => {
  using folder = scratchFolder();
  const [original, backup, restored] = ["original", "backup", "restored"].map((name) => join(folder.path, name));
  await using first = await launch(["serve"], { DATA_DIR: original });
  const { host, team, ann, bob, channel } = await teamChat(first);
  const file = await upload(ann, host.id, "terms.txt");
  await sendFrame(await ann.connect(), { channelId: channel.id, text: "条款", attachmentIds: [file.id] });
  await ann.post(`/teams/${team.id}/topics`, { title: "Rates", body: "For next year" });

  expect(await runCli(["backup", backup], { DATA_DIR: original })).toMatchObject({ code: 0, stderr: "" });
  expect((await runCli(["backup", backup], { DATA_DIR: original })).stderr).toContain("is not empty");
  expect((await runCli(["restore", backup], { DATA_DIR: original })).stderr).toContain("is not empty");
  expect(await runCli(["restore", backup], { DATA_DIR: restored })).toMatchObject({ code: 0, stderr: "" });
  expect(Object.keys(contentsOf(restored))).toHaveLength(3);
  expect(contentsOf(restored)).toEqual(contentsOf(original));

  await using second = await launch(["serve"], { DATA_DIR: restored });
  const bobThere = new Caller(second.url, bob.token);
  const lists = ["members", "channels", "topics"].map((list) => `/companies/${host.id}/${list}`);
  for (const path of ["/companies", `/channels/${channel.id}/messages`, ...lists]) {
    expect(await listed(bobThere, path)).toEqual(await listed(bob, path));
  }
  expect(await bobThere.get((await bobThere.get(`/attachments/${file.id}`)).downloadUrl)).toBe("terms.txt");

  const elsewhere = { DATA_DIR: join(folder.path, "elsewhere") };
  rmSync(join(backup, "files"), { recursive: true });
  expect((await runCli(["restore", backup], elsewhere)).stderr).toContain("holds 0 of its 1 files");
  rmSync(join(backup, "backup.json"));
  expect((await runCli(["restore", backup], elsewhere)).stderr).toContain("is not a finished backup");
});
