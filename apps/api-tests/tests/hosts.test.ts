import { expect, test } from "bun:test";
import { Caller } from "@partners/testkit/caller";
import { createCompany } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";
import jsQR from "jsqr";
import sharp from "sharp";

const server = await serverForFile();
const host = await createCompany(server, "Northwind");
const team = await host.team("Packaging");

test("a key is shown once and stops at rotation, and the last one cannot be revoked", async () => {
  const [first] = await host.list("/host/keys");
  expect((await host.call("DELETE", `/host/keys/${first.id}`)).status).toBe(409);
  const made = await host.post("/host/keys", { name: "Purchasing" });
  const rotated = await new Caller(server.url, made.apiKey).post(`/host/keys/${made.id}/rotate`);
  expect((await new Caller(server.url, made.apiKey).call("GET", "/host/teams")).status).toBe(401);
  expect(JSON.stringify(await new Caller(server.url, rotated.apiKey).list("/host/keys"))).not.toContain(rotated.apiKey);
});

test("an Idempotency-Key makes one invitation, however the retries race", async () => {
  const send = (inviterName) =>
    host.call("POST", "/host/invitations", { teamIds: [team.id], inviterName }, { "idempotency-key": "order-7" });
  const answers = await Promise.all([send("Robin"), send("Robin"), send("Robin")]);
  expect(new Set(answers.map(({ body }) => body.code)).size).toBe(1);
  expect(answers[0].status).toBe(200);
  expect((await send("Somebody else")).status).toBe(422);
});

test("the QR code holds the link", async () => {
  const { id, link } = await host.invite([team]);
  const png = await fetch(`${server.url}/host/invitations/${id}/qr.png`, {
    headers: { authorization: `Bearer ${host.token}` },
  });
  const { data, info } = await sharp(await png.bytes())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height).data).toBe(link);
});

test("a team is deleted only by its name, with its posts and the invitations that offered nothing else", async () => {
  const press = await host.team("Press");
  const member = await host.member("Sam", [press, team]);
  const topic = await member.post(`/teams/${press.id}/topics`, { title: "Embargo", body: "" });
  const [sole, both] = [await host.invite([press]), await host.invite([press, team])];
  expect((await host.call("DELETE", `/host/teams/${press.id}`)).status).toBe(400);
  await host.delete(`/host/teams/${press.id}?confirm=Press`);
  expect((await member.call("GET", `/topics/${topic.id}`)).status).toBe(404);
  expect(await host.get(`/host/invitations/${sole.id}`)).toMatchObject({ reason: "withdrawn" });
  expect(await host.get(`/host/invitations/${both.id}`)).toMatchObject({ status: "pending", teamIds: [team.id] });
});

test("another company's ids answer like missing ones, and a bulk removal is all or nothing", async () => {
  const other = await createCompany(server, "Contoso");
  const own = await other.member("Own", [await other.team("Own")]);
  const { card } = await host.member("Mei", [team]);
  const { id } = await host.invite([team]);
  const refused = [
    await other.call("POST", "/host/invitations", { teamIds: [team.id], inviterName: "X" }),
    await other.call("POST", `/host/invitations/${id}/withdraw`),
    await other.call("POST", "/host/members/remove", { cardIds: [own.card.id, card.id] }),
    await other.call("PATCH", `/host/teams/${team.id}`, { name: "Ours" }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await other.list("/host/members")).toHaveLength(1);
});

test("access ends on its date, and the log tells the whole story and cannot be changed", async () => {
  const member = await host.member("Noor Private", [team]);
  await host.patch(`/host/members/${member.card.id}`, {
    accessEndsAt: new Date(server.now().getTime() + 60_000).toISOString(),
  });
  await server.advance(61_000);
  expect(await member.list("/companies")).toEqual([]);
  expect(await host.list(`/host/audit?limit=1&subjectId=${member.card.id}`)).toMatchObject([
    { action: "member.removed", actor: "schedule" },
    { action: "member.changed", actor: expect.stringMatching(/^key:/) },
    { action: "member.joined", actor: "partner" },
  ]);
  const csv = await host.get("/host/audit.csv");
  expect(csv.trim().split("\r\n")).toHaveLength((await host.list("/host/audit")).length + 1);
  expect(csv).not.toContain("Noor Private");
  const failure = await server.parts.db.execute("delete from audit_entries").catch((error) => error.cause.message);
  expect(failure).toContain("append-only");
});

test("a period of the audit log is paged without gaps, also through entries of one moment", async () => {
  const own = await createCompany(server, "Paged");
  const rows = ["Ägir", "Bo", "Cy"].map((name, n) => ({ email: `${n}@mill.example`, name, teams: ["Design"] }));
  await own.post("/host/invitations/import", { rows, inviterName: "Robin", createTeams: true });
  const all = await own.list("/host/audit?action=invitation.created");
  expect(all).toHaveLength(3);
  expect(await own.list(`/host/audit?action=invitation.created&since=${all[0].at}&limit=1`)).toEqual(all);
  expect(await own.list("/host/invitations?q=ägi")).toMatchObject([{ name: "Ägir" }]);
});

test("a list's kinds are read as people write them, and a plain supplier is asked about", async () => {
  const own = await createCompany(server, "Kinds");
  const rows = ["PRESS", "Investors", "news media", "Clients", "Project_partner", "Suppliers"].map((partyKind, n) => ({
    email: `p${n}@list.example`,
    teams: ["All"],
    partyKind,
  }));
  const report = await own.post("/host/invitations/import", { rows, inviterName: "Robin", createTeams: true });
  expect(report.rows.map((row) => row.partyKind ?? row.errors.partyKind)).toEqual([
    "media",
    "shareholder",
    "media",
    "customer",
    "project-partner",
    'Write "upstream supplier" or "downstream supplier"',
  ]);
});
