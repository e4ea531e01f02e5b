import { afterAll, expect, test } from "bun:test";
import { isPublicAddress } from "@partners/api/webhooks/address-guard";
import { eventually } from "@partners/testkit/mail";
import { createCompany } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { Webhook } from "standardwebhooks";

const inbox = [];
const greylisted = new Set(["grey@people.example"]);
let smtpIsDown = false;
const smtp = new SMTPServer({
  onMailFrom: (_address, _session, done) =>
    done(smtpIsDown ? Object.assign(new Error("Shutting down"), { responseCode: 421 }) : undefined),
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  closeTimeout: 100,
  onRcptTo({ address }, _session, done) {
    const responseCode = address.startsWith("nobody") ? 550 : greylisted.delete(address) ? 451 : 0;
    done(responseCode ? Object.assign(new Error("Not here"), { responseCode }) : undefined);
  },
  onData(stream, _session, done) {
    void simpleParser(stream).then((mail) => done(null, String(inbox.push(mail))));
  },
});
await new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve));

const posted = [];
const endpoint = Bun.serve({
  hostname: "127.0.0.1",
  port: 0,
  async fetch(request) {
    posted.push({ headers: Object.fromEntries(request.headers), body: await request.text() });
    return new Response(null, { status: posted.length === 1 ? 503 : 204 });
  },
});

const server = await serverForFile({
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  WEBHOOK_PRIVATE_ADDRESSES: "allow",
});
afterAll(async () => {
  smtp.close();
  await endpoint.stop(true);
});
const host = await createCompany(server, "Northwind");
const team = await host.team("Packaging");

const retryNow = () =>
  server.parts.db.execute(
    `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now()), pg_notify('jobs:insert', '{"count":1}')`,
  );

const mailStatusOf = ({ id }) =>
  eventually("a final mail status", async () => {
    await retryNow();
    const invitation = await host.get(`/host/invitations/${id}`);
    return invitation.mailStatus !== "queued" && invitation;
  });

test("the invitation arrives by SMTP as text and HTML, with the host's words kept as text", async () => {
  const made = await host.invite([team], { email: "jo@people.example", name: "Jörg", note: "<b>Hello</b>" });
  expect(await mailStatusOf(made)).toMatchObject({ mailStatus: "sent" });
  const mail = inbox.find(({ to }) => to.text === "jo@people.example");
  expect(mail.subject).toBe("Robin Host invites you to work with Northwind");
  for (const part of [mail.text, mail.html])
    for (const text of [made.link, "Jörg", "Packaging"]) expect(part).toContain(text);
  expect(mail.html).toContain("&lt;b&gt;Hello");
});

test("a passing refusal is retried, and a lasting one is reported", async () => {
  expect(await mailStatusOf(await host.invite([team], { email: "grey@people.example" }))).toMatchObject({
    mailStatus: "sent",
    mailError: null,
  });
  expect(greylisted.size).toBe(0);
  expect(await mailStatusOf(await host.invite([team], { email: "nobody@people.example" }))).toMatchObject({
    mailStatus: "failed",
    mailError: "550 Not here",
  });
});

test("mail waits for an SMTP server that is out of service, and then arrives once", async () => {
  smtpIsDown = true;
  const made = await host.invite([team], { email: "patient@people.example" });
  await eventually("a failed attempt", async () => (await host.get(`/host/invitations/${made.id}`)).mailError);
  smtpIsDown = false;
  expect(await mailStatusOf(made)).toMatchObject({ mailStatus: "sent" });
  expect(inbox.filter(({ to }) => to.text === "patient@people.example")).toHaveLength(1);
});

test("a webhook is signed, and retried under the same id", async () => {
  const { id, secret } = await host.post("/host/webhooks", {
    url: `http://localhost:${endpoint.port}/`,
    events: ["member.left"],
  });
  const member = await host.member("Mei", [team]);
  await member.delete("/account");
  await eventually("the retry", () => retryNow().then(() => posted.length >= 2));
  expect(posted[1].headers["webhook-id"]).toBe(posted[0].headers["webhook-id"]);
  expect(new Webhook(secret).verify(posted[1].body, posted[1].headers)).toMatchObject({
    type: "member.left",
    data: { id: member.card.id },
  });
  expect(posted[1].body).not.toContain(member.id);
  await host.delete(`/host/webhooks/${id}`);
});

test("an endpoint that does not answer holds one worker, and no other company's mail", async () => {
  const [answer, waiting] = [Promise.withResolvers(), []];
  const silent = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    fetch: (request) => waiting.push(request) && answer.promise.then(() => new Response()),
  });
  const other = await createCompany(server, "Silent");
  for (let count = 0; count < 5; count++) await other.post("/host/webhooks", { url: silent.url.href });
  await other.member("Sam", [await other.team("Press")]);
  await eventually("the first delivery", async () => waiting.length > 0);
  await mailStatusOf(await host.invite([team], { email: "prompt@people.example" }));
  expect(waiting).toHaveLength(1);
  answer.resolve();
  await eventually("the rest", async () => waiting.length === 10);
  await silent.stop();
});

test("by default a loopback endpoint is refused when it is added, and again before each delivery", async () => {
  await host.post("/host/webhooks", { url: endpoint.url.href });
  server.environment.WEBHOOK_PRIVATE_ADDRESSES = "";
  await server.restart();
  const before = posted.length;
  expect((await host.call("POST", "/host/webhooks", { url: endpoint.url.href })).status).toBe(400);
  await host.member("Sam", [team]);
  expect(await eventually("an attempt", async () => (await host.list("/host/webhooks"))[0].lastError)).toContain(
    "public address",
  );
  expect(posted).toHaveLength(before);
});

test("reserved ranges are told from public ones, without any connection", () => {
  const reserved = [
    "127.0.0.1",
    "0.0.0.0",
    "10.1.2.3",
    "172.16.0.9",
    "192.168.7.7",
    "169.254.7.7",
    "100.64.0.7",
    "::1",
    "::ffff:10.1.2.3",
    "::a01:203",
    "fd00::7",
    "fe80::7",
    "64:ff9b::a01:203",
  ];
  expect(reserved.filter(isPublicAddress)).toEqual([]);
  expect(["172.32.0.9", "2a00::7"].every(isPublicAddress)).toBe(true);
});
