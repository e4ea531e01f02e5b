import { expect, test } from "bun:test";
import { once } from "node:events";
import { mkdirSync, readFileSync } from "node:fs";
import { connect } from "node:net";
import { join } from "node:path";
import { Caller } from "@partners/testkit/caller";
import { say, teamChat } from "@partners/testkit/chats";
import { upload } from "@partners/testkit/files";
import { mailTo } from "@partners/testkit/mail";
import { enter } from "@partners/testkit/meetings";
import { cli, freePort, launch, scratchFolder, sharedDatabase } from "@partners/testkit/process";
import { expectNothingLostOrDoubled, keepSending } from "./load";

const underLoad = ({ ann, bob, channel }) => [ann, bob, ann, bob].map((person) => keepSending(person, channel));
const allSendMore = (senders) => Promise.all(senders.map((sender) => sender.sendMore(30)));

test.each(["SIGKILL", "SIGTERM"])("%s of the API under load loses and doubles nothing", async (signal) => {
  using folder = scratchFolder();
  const settings = { DATA_DIR: folder.path, PORT: await freePort(), RATE_LIMITS: "off" };
  await using servers = new AsyncDisposableStack();
  let server = servers.use(await launch(["serve"], settings));
  const chat = await teamChat(server);
  const senders = underLoad(chat);
  for (let round = 0; round < 3; round++) {
    await allSendMore(senders);
    await server.signal(signal);
    server = servers.use(await launch(["serve"], settings));
  }
  await allSendMore(senders);
  await expectNothingLostOrDoubled(chat.ann, chat.channel, senders);
});

test("SIGKILL of PostgreSQL under load loses and doubles nothing, and the server brings it back", async () => {
  using folder = scratchFolder();
  await using server = await launch(["serve"], { DATA_DIR: folder.path, RATE_LIMITS: "off" });
  const chat = await teamChat(server);
  const senders = underLoad(chat);
  for (let round = 0; round < 2; round++) {
    await allSendMore(senders);
    const postmaster = parseInt(readFileSync(join(folder.path, "postgres/postmaster.pid"), "utf8"));
    const workers = await Bun.$`ps -o pid= --ppid ${postmaster}`.text();
    for (const pid of [postmaster, ...workers.trim().split(/\s+/)]) await Bun.$`kill -9 ${pid}`.quiet().nothrow();
  }
  await allSendMore(senders);
  await expectNothingLostOrDoubled(chat.ann, chat.channel, senders);
  expect(await chat.ann.get("/health")).toEqual({ status: "ok" });

  const email = "after-the-crash@people.example";
  await chat.host.invite([chat.team], { email });
  expect((await mailTo({ dataDir: folder.path }, email)).subject).toContain(chat.host.name);
});

test("a full disk refuses the upload, keeps no part of it, and harms nothing", async () => {
  await using database = await sharedDatabase();
  const files = join(database.environment.DATA_DIR, "files");
  mkdirSync(files);
  const unshare = ["unshare", "--mount", ...(process.getuid() === 0 ? [] : ["--map-root-user"])];
  const onSmallDisk = [...unshare, "sh", "-c", 'mount -t tmpfs -o size=2m tmpfs "$0" && exec "$@"', files, ...cli];
  await using server = await launch(["serve"], database.environment, onSmallDisk);
  const { host, ann } = await teamChat(server);
  const earlier = await upload(ann, host.id, "earlier.txt");

  const bytes = new Uint8Array(3 << 20);
  const file = { companyId: host.id, fileName: "large.bin", mimeType: "", sizeBytes: bytes.length };
  const { id, uploadUrl } = await ann.post("/attachments", file);
  expect(await new Caller(server.url).call("PUT", uploadUrl, bytes)).toMatchObject({
    status: 507,
    body: { error: { code: "storage_full" } },
  });
  expect((await ann.get(`/attachments/${id}`)).downloadUrl).toBeNull();
  expect((await upload(ann, host.id, "fits.bin", new Uint8Array(1.5 * (1 << 20)))).state).toBe("ready");
  expect(await ann.get((await ann.get(`/attachments/${earlier.id}`)).downloadUrl)).toBe("earlier.txt");
});

test("a socket that stops reading is dropped, and the others go on", async () => {
  using folder = scratchFolder();
  const settings = { DATA_DIR: folder.path, RATE_LIMITS: "off", METRICS_PORT: await freePort() };
  await using server = await launch(["serve"], settings);
  const { ann, bob, channel } = await teamChat(server);
  const stalled = connect(Number(new URL(server.url).port), "127.0.0.1").on("error", () => {});
  const headers = "Host: x\r\nUpgrade: websocket\r\nConnection: Upgrade\r\nSec-WebSocket-Version: 13";
  stalled.write(`GET /ws?token=${bob.token} HTTP/1.1\r\n${headers}\r\nSec-WebSocket-Key: ${"A".repeat(22)}==\r\n\r\n`);
  await once(stalled, "data");
  stalled.pause();

  const metrics = new Caller(`http://127.0.0.1:${settings.METRICS_PORT}`);
  const socket = await ann.connect();
  const text = "合".repeat(4000);
  let sent = 0;
  // The server holds 4 MB for a socket, and the kernel a few more.
  while ((await metrics.get("/metrics")).includes("partners_sockets 2") && sent < 2000) {
    await Promise.all(Array.from({ length: 25 }, () => say(socket, channel, text)));
    sent += 25;
  }
  expect(sent).toBeGreaterThan(300);
  expect(sent).toBeLessThan(2000);
  expect((await say(socket, channel, "still here")).seq).toBe(sent + 1);
  stalled.destroy();
});

test("SIGKILL of the media process under load costs no seat and no message, and the room comes back", async () => {
  using folder = scratchFolder();
  await using server = await launch(["serve"], { DATA_DIR: folder.path, RATE_LIMITS: "off" });
  const chat = await teamChat(server);
  const senders = underLoad(chat);
  const { id } = await chat.ann.post(`/teams/${chat.team.id}/meetings`);
  const sockets = [await enter(chat.ann, id), await enter(chat.bob, id)];
  process.kill(parseInt(await Bun.$`pgrep -P ${server.pid} -f worker`.text()), "SIGKILL");

  for (const socket of sockets) await socket.next("media.signal", ({ signal }) => signal.kind === "welcome");
  await allSendMore(senders);
  await expectNothingLostOrDoubled(chat.ann, chat.channel, senders);
  expect((await chat.ann.get(`/meetings/${id}`)).room.seats).toHaveLength(2);
});
