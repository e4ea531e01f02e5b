import { afterAll, expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Caller } from "@partners/testkit/caller";
import { eventually } from "@partners/testkit/mail";
import { createCompany } from "@partners/testkit/people";
import { launch, scratchFolder, sharedDatabase } from "@partners/testkit/process";
import postgres from "postgres";
import { SMTPServer } from "smtp-server";
import { makeCertificate } from "./certificate";

const running = new AsyncDisposableStack();
afterAll(() => running.disposeAsync());
const { path: folder } = running.use(scratchFolder());
const { cert, key } = await makeCertificate(folder);
const { environment: shared } = running.use(await sharedDatabase());
const PASSWORD = "p@ss:w/rd ü";
const login = `mailer:${encodeURIComponent(PASSWORD)}@`;

/** While `stalls` is set, it takes a mail in and never answers. */
async function openSmtp(options) {
  const smtp = { logins: [], mails: 0, stalls: false };
  const server = new SMTPServer({
    cert: readFileSync(cert),
    key: readFileSync(key),
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      smtp.logins.push({ username, password, secure });
      done(null, { user: username });
    },
    onData(stream, _session, done) {
      stream.resume().on("end", () => {
        smtp.mails += 1;
        if (!smtp.stalls) done();
      });
    },
    ...options,
  }).on("error", () => {});
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  running.defer(() => server.close());
  return Object.assign(smtp, { address: `127.0.0.1:${server.server.address().port}` });
}

/** Invites somebody, and returns a way to read the invitation from any server. */
async function invite(server) {
  const host = await createCompany(server, "Northwind");
  const { id } = await host.invite([await host.team("Design")], { email: "mei@people.example" });
  return ({ url } = server) => new Caller(url, host.token).get(`/host/invitations/${id}`);
}

const sent = (read, server) => eventually("the mail", async () => (await read(server)).mailStatus === "sent");
const ownData = () => ({ DATA_DIR: join(folder, crypto.randomUUID()) });

test.each([
  ["STARTTLS", "smtp", {}],
  ["TLS from the start", "smtps", { secure: true }],
])("mail is sent with a password over %s", async (_how, scheme, options) => {
  const smtp = await openSmtp(options);
  const SMTP_URL = `${scheme}://${login}${smtp.address}`;
  await using server = await launch(["serve"], { ...ownData(), SMTP_URL, NODE_EXTRA_CA_CERTS: cert });
  await sent(await invite(server));
  expect(smtp).toMatchObject({ mails: 1, logins: [{ username: "mailer", password: PASSWORD, secure: true }] });
});

test.each([
  ["offers no STARTTLS", { disabledCommands: ["STARTTLS"], allowInsecureAuth: true }],
  ["has a certificate that is not trusted", {}],
])("a server that %s gets no password, and the mail waits", async (_why, options) => {
  const smtp = await openSmtp(options);
  await using server = await launch(["serve"], { ...ownData(), SMTP_URL: `smtp://${login}${smtp.address}` });
  const read = await invite(server);
  await eventually("an attempt", async () => (await read()).mailStatus !== "queued" || (await read()).mailError);
  expect([(await read()).mailStatus, smtp.logins]).toEqual(["queued", []]);
});

/** Leaves the mail's job locked. */
async function killWhileSending(data) {
  const smtp = Object.assign(await openSmtp({ disabledCommands: ["AUTH", "STARTTLS"] }), { stalls: true });
  const settings = { ...data, SMTP_URL: `smtp://${smtp.address}` };
  await using server = await launch(["serve"], settings);
  const read = await invite(server);
  await eventually("the attempt", async () => smtp.mails === 1);
  await server.signal("SIGKILL");
  smtp.stalls = false;
  return { smtp, settings, read };
}

test("a mail that a killed server was sending goes out at the next start", async () => {
  const { smtp, settings, read } = await killWhileSending(ownData());
  await using server = await launch(["serve"], settings);
  await sent(read, server);
  expect(smtp.mails).toBe(2);
});

test("on a shared database another server takes it up after ten minutes", async () => {
  const { smtp, settings, read } = await killWhileSending(shared);
  const sql = running.adopt(postgres(shared.DATABASE_URL), (client) => client.end());
  await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '10 minutes'`;
  await using server = await launch(["serve"], settings);
  await sent(read, server);
  expect(smtp.mails).toBe(2);
});
