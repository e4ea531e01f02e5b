import { afterAll, expect, test } from "bun:test";
import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { Caller } from "@partners/testkit/caller";
import { teamChat } from "@partners/testkit/chats";
import { upload } from "@partners/testkit/files";
import { eventually } from "@partners/testkit/mail";
import { launch, runCli, scratchFolder } from "@partners/testkit/process";
import { startSeaweed } from "./seaweed";

const running = new AsyncDisposableStack();
afterAll(() => running.disposeAsync());
const seaweed = running.use(await startSeaweed());
const settings = { ...seaweed.environment, DATA_DIR: running.use(scratchFolder()).path };
const server = running.use(await launch(["serve"], settings));
const { host, team, ann, bob } = await teamChat(server);

const linkOf = async (person, { id }) => (await person.get(`/attachments/${id}`)).downloadUrl;
const download = async (url, headers = {}) => Buffer.from(await (await fetch(url, { headers })).arrayBuffer());

test.each([0, 1000, 23 << 20])("%d bytes go to the bucket and come back the same", async (size) => {
  const bytes = randomBytes(size);
  const file = await upload(ann, host.id, "plan.bin", bytes);
  expect((await download(await linkOf(ann, file))).equals(bytes)).toBe(true);
  expect(existsSync(join(settings.DATA_DIR, "files"))).toBe(false);
});

test("access is checked on every download, ranges work, and deleting empties the bucket of it", async () => {
  const before = await seaweed.keys();
  const file = await upload(ann, host.id, "terms.txt", "0123456789");
  const key = (await seaweed.keys()).find((each) => !before.includes(each));
  expect((await fetch(`${settings.S3_URL}/${key}`)).status).toBe(403);
  expect((await bob.call("GET", `/attachments/${file.id}`)).status).toBe(404);

  const topic = await ann.post(`/teams/${team.id}/topics`, { title: "Terms", body: "", attachmentIds: [file.id] });
  const link = await linkOf(bob, file);
  expect((await download(link, { range: "bytes=2-5" })).toString()).toBe("2345");
  await bob.delete(`/companies/${host.id}/membership`);
  expect((await fetch(link)).status).toBe(404);

  await ann.delete(`/topics/${topic.id}`);
  await eventually("the file's removal", async () => !(await seaweed.keys()).includes(key));
});

test.each([10, 12 << 20])("an upload that ends early, after %d bytes, leaves nothing in the bucket", async (size) => {
  const before = await seaweed.keys();
  const file = { companyId: host.id, fileName: "cut.bin", mimeType: "", sizeBytes: size + 1 };
  const { uploadUrl } = await ann.post("/attachments", file);
  const body = new Blob([randomBytes(size)]).stream().pipeThrough(new TransformStream());
  expect((await fetch(uploadUrl, { method: "PUT", body })).status).toBeWithin(400, 500);
  expect(await seaweed.keys()).toEqual(before);
});

test("a backup of a bucket restores onto a disk", async () => {
  const file = await upload(ann, host.id, "kept.txt");
  using folder = scratchFolder();
  const restored = { DATA_DIR: join(folder.path, "data") };
  expect(await runCli(["backup", join(folder.path, "backup")], settings)).toMatchObject({ code: 0 });
  expect(await runCli(["restore", join(folder.path, "backup")], restored)).toMatchObject({ code: 0 });
  await using second = await launch(["serve"], restored);
  expect((await download(await linkOf(new Caller(second.url, ann.token), file))).toString()).toBe("kept.txt");
});

test("a wrong secret is refused at the start, in one line", async () => {
  const { stderr } = await runCli(["serve"], { ...settings, S3_SECRET_ACCESS_KEY: "wrong" });
  expect(stderr).toMatch(/^partners: Cannot read the bucket at S3_URL: .*\n$/);
});
