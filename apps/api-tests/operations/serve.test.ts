import { expect, setDefaultTimeout, test } from "bun:test";
import { existsSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Caller } from "@partners/testkit/caller";
import { say, teamChat } from "@partners/testkit/chats";
import { eventually } from "@partners/testkit/mail";
import { freePort, launch, runCli, scratchFolder } from "@partners/testkit/process";

setDefaultTimeout(120_000);

test.each([
  [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535."],
  [{ S3_URL: "http://127.0.0.1:1/files" }, "S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY too."],
  [{ DATABASE_URL: "mysql://root:secret@db" }, "DATABASE_URL must be an address that starts with postgresql://."],
])("the bad setting %j gets one line", async (settings, line) => {
  expect(await runCli(["serve"], settings)).toEqual({ code: 1, stdout: "", stderr: `partners: ${line}\n` });
});

test("a taken port gets one line", async () => {
  using folder = scratchFolder();
  using taken = Bun.serve({ hostname: "127.0.0.1", port: 0, fetch: () => new Response() });
  const { code, stderr } = await runCli(["serve"], { DATA_DIR: folder.path, PORT: taken.url.port });
  expect(code).toBe(1);
  expect(stderr).toMatch(new RegExp(`^partners: Port ${taken.port} of 127.0.0.1 is in use.*\n$`));
});

test("the demo stays out of a folder that holds other data", async () => {
  using folder = scratchFolder();
  writeFileSync(join(folder.path, "signing.key"), "real");
  expect((await runCli(["demo"], { DATA_DIR: folder.path })).stderr).toContain("holds other data");
});

test("the demo prints working sign-ins and codes, ignores a real database, stops whole and keeps its data", async () => {
  using folder = scratchFolder();
  const settings = { DATA_DIR: folder.path, DATABASE_URL: "postgresql://127.0.0.1:1/real" };
  const signIn = async ({ url, output }) => {
    const [, email, password] = /(maya@\S+) +(\S+)/.exec(output());
    return new Caller(url, (await new Caller(url).post("/auth/login", { email, password })).accessToken);
  };
  const codeOf = (server, kind) => ({ code: new RegExp(`${kind} +(\\w{8})`).exec(server.output())[1] });

  await using first = await launch(["demo"], settings);
  const maya = await signIn(first);
  const companies = await maya.list("/companies");
  expect(companies.map(({ card }) => card.title).sort((a, b) => a.localeCompare(b))).toEqual([
    "Food Safety Adviser",
    "Supply Chain Lead",
  ]);
  expect(companies.every(({ logoUrl, card, unread }) => logoUrl && card.photoUrl && unread > 0)).toBe(true);
  expect(await maya.list("/meetings")).toHaveLength(2);
  expect((await maya.post("/invitations/redeem", codeOf(first, "Expired"))).status).toBe("expired");
  await maya.post(`/invitations/${(await maya.post("/invitations/redeem", codeOf(first, "Pending"))).id}/decline`);
  expect(await first.signal("SIGINT")).toBe(0);
  expect(existsSync(join(folder.path, "postgres/postmaster.pid"))).toBe(false);

  await using second = await launch(["demo"], settings);
  const again = await signIn(second);
  expect((await again.list("/companies")).map(({ id }) => id)).toEqual(companies.map(({ id }) => id));
  expect((await again.post("/invitations/redeem", codeOf(second, "Pending"))).status).toBe("pending");
});

test("a server keeps its secrets, serves metrics apart, and drains on SIGTERM", async () => {
  using folder = scratchFolder();
  const settings = { DATA_DIR: join(folder.path, "data"), METRICS_PORT: await freePort(), LOG_LEVEL: "debug" };
  await using server = await launch(["serve"], settings);
  const modes = ["", "operator.key", "signing.key"].map((name) => statSync(join(settings.DATA_DIR, name)).mode & 0o777);
  expect(modes).toEqual([0o700, 0o600, 0o600]);
  expect((await runCli(["serve"], settings)).stderr).toContain("Another server is using");

  const { host, ann, channel } = await teamChat(server);
  const socket = await ann.connect();
  await say(socket, channel, "a confidential price");
  const metrics = await new Caller(`http://127.0.0.1:${settings.METRICS_PORT}`).get("/metrics");
  expect(metrics).toContain("partners_sockets 1");
  expect(metrics).toContain("partners_jobs_failing 0");
  expect(metrics).toMatch(
    /partners_request_seconds_count\{method="PUT",route="\/companies\/:id\/card",status="200"\} 2/,
  );
  expect((await ann.call("GET", "/metrics")).status).toBe(404);

  const file = { companyId: host.id, fileName: "slow.txt", mimeType: "text/plain", sizeBytes: 8 };
  const body = new TransformStream();
  const writer = body.writable.getWriter();
  const uploaded = fetch((await ann.post("/attachments", file)).uploadUrl, { method: "PUT", body: body.readable });
  await writer.write(Buffer.from("half"));
  await eventually("the upload to begin", async () => [...new Bun.Glob("files/**").scanSync(settings.DATA_DIR)][0]);
  const exited = server.signal("SIGTERM");
  expect(await socket.closed).toBe(1012);
  await writer.write(Buffer.from("done"));
  await writer.close();
  expect(await (await uploaded).json()).toMatchObject({ state: "ready" });
  expect(await exited).toBe(0);
  for (const secret of [ann.token, ann.password, ann.email, host.token, server.operatorKey, "confidential"]) {
    expect(server.output()).not.toContain(secret);
  }
});
