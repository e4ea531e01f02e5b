import { expect, test } from "bun:test";
import { readdir, stat } from "node:fs/promises";
import { connect } from "node:net";
import { join } from "node:path";
import { limits } from "@partners/contracts/limits";
import { Caller } from "@partners/testkit/caller";
import { teamChat } from "@partners/testkit/chats";
import { upload } from "@partners/testkit/files";
import { mailTo } from "@partners/testkit/mail";
import { serverForFile } from "@partners/testkit/suite";

const server = await serverForFile({ TRUSTED_PROXIES: "127.0.0.1" });
const nobody = new Caller(server.url);
const { host, team, ann } = await teamChat(server);
const { host: serverHost, hostname, port } = new URL(server.url);

/** Sends a request's head and no body, and resolves to the status. */
function statusOfHead(line, headers) {
  const fields = Object.entries({ host: serverHost, ...headers }).map((field) => field.join(": "));
  return new Promise((resolve, reject) => {
    const socket = connect(Number(port), hostname).on("error", reject);
    socket.write([`${line} HTTP/1.1`, ...fields, "", ""].join("\r\n"));
    socket.once("data", (data) => {
      socket.destroy();
      resolve(Number(data.toString().split(" ")[1]));
    });
  });
}

test("answers, refusals and pages allow no injected script, framing, sniffing, caching or other origin", async () => {
  const { code } = await host.invite([team]);
  const file = await upload(ann, host.id, "page.html", "<script>alert(1)</script>", "text/html");
  const { downloadUrl } = await ann.get(`/attachments/${file.id}`);
  for (const path of ["/companies", "/host/teams", "/nowhere", `/i/${code}`, downloadUrl]) {
    const { headers } = await ann.call("GET", path, undefined, { origin: "https://other.example" });
    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
      "content-security-policy": expect.stringMatching(/default-src 'none'.*frame-ancestors 'none'/),
    });
    expect(headers.get("content-security-policy")).not.toMatch(/unsafe|\*|'self'/);
    expect(headers.has("access-control-allow-origin")).toBe(false);
  }
  const { headers } = await nobody.call("GET", downloadUrl);
  expect(headers.get("content-type")).toBe("application/octet-stream");
  expect(headers.get("content-disposition")).toStartWith("attachment");
});

test("the socket opens for the server's own origin and for programs, and for no other site", async () => {
  const upgrade = (origin) =>
    statusOfHead(`GET /ws?token=${ann.token}`, {
      connection: "Upgrade",
      upgrade: "websocket",
      "sec-websocket-version": "13",
      "sec-websocket-key": btoa("sixteen letters."),
      ...(origin && { origin }),
    });
  const origins = [undefined, server.url, "https://other.example", `http://${hostname}:1`, "null"];
  expect(await Promise.all(origins.map(upgrade))).toEqual([101, 101, 403, 403, 403]);
});

test("a body that a form on another site could send signs nobody in", async () => {
  const body = new TextEncoder().encode(JSON.stringify({ email: ann.email, password: ann.password, cookie: true }));
  for (const type of ["text/plain", "application/x-www-form-urlencoded"]) {
    expect((await nobody.call("POST", "/auth/login", body, { "content-type": type })).status).toBe(415);
  }
});

test("a common password is refused beside its field", async () => {
  const { status, body } = await nobody.call("POST", "/auth/signup", { email: "a@b.example", password: "Password1" });
  expect([status, body.error.fields]).toEqual([400, { password: expect.stringContaining("too common") }]);
});

test("guessing from one IPv6 network is throttled as one, and locks nobody else out", async () => {
  const signInFrom = async (address, password) =>
    (await nobody.call("POST", "/auth/login", { email: ann.email, password }, { "x-forwarded-for": address })).status;
  await Promise.all(Array.from({ length: 10 }, (_, turn) => signInFrom(`2001:db8::${turn}`, "wrong")));
  expect(await signInFrom("2001:db8::ffff", ann.password)).toBe(429);
  for (const other of ["2001:db8:0:1::1", "::ffff:192.0.2.1", "fe80::1%eth0"]) {
    expect(await signInFrom(other, ann.password)).toBe(200);
  }
});

test("an oversized body is refused before a byte of it is sent", async () => {
  const facts = { companyId: host.id, fileName: "a", mimeType: "a/b", sizeBytes: 1 };
  const { uploadUrl } = await ann.post("/attachments", facts);
  const announce = (line, { token }, bytes) =>
    statusOfHead(line, {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
      "content-length": bytes,
    });
  expect(await announce("POST /auth/login", nobody, limits.jsonBodyBytes + 1)).toBe(413);
  expect(await announce(`PUT /companies/${host.id}/card/photo`, ann, limits.photoBytes + 1)).toBe(413);
  expect(await announce("PUT /host/company/logo", host, limits.photoBytes + 1)).toBe(413);
  expect(await announce("POST /host/invitations/import", host, limits.attachmentBytes)).toBe(413);
  expect(await announce("POST /host/invitations/import", nobody, 1000)).toBe(401);
  expect(await announce(`PUT ${new URL(uploadUrl).pathname}`, nobody, limits.attachmentBytes)).toBe(400);
});

test("a body of unstated length is refused at the limit", async () => {
  const body = new Blob([" ".repeat(limits.jsonBodyBytes + 1)]).stream();
  const headers = { "content-type": "application/json" };
  const response = await fetch(`${server.url}/auth/login`, { method: "POST", headers, body, keepalive: false });
  expect(response.status).toBe(413);
});

test("an oversized frame closes its own socket and no other", async () => {
  const [socket, other] = [await ann.connect(), await ann.connect()];
  socket.send({ type: "ping", padding: "x".repeat(limits.frameBytes) });
  await socket.closed;
  await other.settle();
  expect(socket.ofType("pong")).toEqual([]);
});

test("keys, files and mail on disk are their owner's alone", async () => {
  await upload(ann, host.id, "a.pdf");
  await nobody.post("/auth/forgot", { email: ann.email });
  await mailTo(server, ann.email);
  const names = (await readdir(server.dataDir, { recursive: true })).filter((name) =>
    /\.key$|\.eml$|attachments\//.test(name),
  );
  expect(names).toEqual(expect.arrayContaining(["operator.key", "signing.key"]));
  expect(names.length).toBeGreaterThan(3);
  for (const name of names) expect([name, (await stat(join(server.dataDir, name))).mode & 0o077]).toEqual([name, 0]);
});
