import { afterAll, expect, test } from "bun:test";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readList } from "@partners/cli/lists/read-list";
import { createCompany } from "@partners/testkit/people";
import { runCli } from "@partners/testkit/process";
import { serverForFile } from "@partners/testkit/suite";
import { strToU8, zipSync } from "fflate";

const server = await serverForFile();
const folder = await mkdtemp(join(tmpdir(), "partners-lists-"));
afterAll(() => rm(folder, { recursive: true }));

async function file(content) {
  const path = join(folder, crypto.randomUUID());
  await writeFile(path, content);
  return path;
}

const partners = (key, ...args) => runCli(args, { PARTNERS_URL: server.url, PARTNERS_KEY: key });

const inviteFrom = (host, list, ...args) =>
  partners(host.token, "invite", "--from", list, "--inviter", "Robin", "--create-teams", ...args);

function workbook(rows) {
  const cell = (text, column, row) => `<c r="${"ABCD"[column]}${row + 1}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const data = rows.map(
    (cells, row) => `<row r="${row + 1}">${cells.map((text, column) => cell(text, column, row)).join("")}</row>`,
  );
  const relations = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  return zipSync({
    "xl/workbook.xml": strToU8(
      `<workbook xmlns:r="${relations}"><sheets><sheet name="List" sheetId="1" r:id="r1"/></sheets></workbook>`,
    ),
    "xl/_rels/workbook.xml.rels": strToU8(
      `<Relationships><Relationship Id="r1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    "xl/worksheets/sheet1.xml": strToU8(`<worksheet><sheetData>${data.join("")}</sheetData></worksheet>`),
  });
}

const CLEAN = 'Name,E-mail,Kind,Teams\nRené Müller,rene@mill.example,Customer,"Design, Freight"\n';

test.each([
  ["plain CSV", CLEAN],
  ["Windows-1252", Buffer.from(CLEAN, "latin1")],
  [
    "UTF-16 with tabs",
    Buffer.from(
      "\uFEFFName\tE-mail\tKind\tTeams\r\nRené Müller\trene@mill.example\tCustomer\tDesign, Freight\r\n",
      "utf16le",
    ),
  ],
  [
    "a title, semicolons and other headers",
    "Suppliers, 2030\n;;\nLast name;First name;EMAIL ADDRESS;Type;Team 1;Team 2\nMüller;René; rene@mill.example ;Customer;Design;Freight\n;;;\n",
  ],
  [
    "XLSX",
    workbook([
      ["Our list"],
      ["Full name", "Email", "Kind", "Teams"],
      ["René Müller", "rene@mill.example", "Customer", "Design; Freight"],
    ]),
  ],
])("reads %s", async (_form, content) => {
  expect((await readList(await file(content), {}, [])).rows).toMatchObject([
    { name: "René Müller", email: "rene@mill.example", partyKind: "Customer", teams: ["Design", "Freight"] },
  ]);
});

test.each([
  ["Big5", "b3afa9c9a767", "陳怡君"],
  ["GBK", "d5d4c0f6bbaa", "赵丽华"],
  ["Shift_JIS", "8db293a12091be9859", "佐藤 太郎"],
  ["EUC-KR", "b1e8b9cec1d8", "김민준"],
  ["windows-1250", "5a64656eec6b2052f99e69e86b61", "Zdeněk Růžička"],
  ["windows-1251", "c8e2e0ed20cfe5f2f0eee2", "Иван Петров"],
])("reads a short list in %s", async (guessedEncoding, hex, name) => {
  const path = await file(
    Buffer.concat([Buffer.from("Email,Teams,Name\na@b.example,Design,"), Buffer.from(`${hex}0a`, "hex")]),
  );
  expect(await readList(path, {}, [])).toMatchObject({ rows: [{ name }], guessedEncoding });
});

test.each([
  ["Name,Email,Teams\nRen\uFFFD,a@b.example,Design\n", "Row 2 has characters that cannot be read"],
  ["Email,Teams\na@b.example,Design,Freight\n", 'Row 2: "Freight" is in a column without a header'],
  ["Email,Work email,Teams\n", "mean the same"],
  ['Email,Teams\na@b.example,"Design\nc@d.example,Freight\n', "Row 2 has a quotation mark"],
  ["a@b.example,Design\n", "No header row"],
])("names what is unclear in %j", async (content, message) => {
  expect((await readList(await file(content), {}, []).catch((error) => error)).message).toContain(message);
});

test("a list past the row limit is refused", async () => {
  const path = await file(`Email,Teams\n${"a@b.example,Design\n".repeat(50_001)}`);
  expect((await readList(path, {}, []).catch((error) => error)).message).toContain("at most 50000 rows");
});

test("a firm's name is one team", async () => {
  const path = await file('Email,Teams,Company\na@b.example,"Acme, Inc.","Smith, Jones and Sons"\n');
  expect((await readList(path, { teamColumn: "company" }, [])).rows[0].teams).toEqual([
    "Acme, Inc.",
    "Smith, Jones and Sons",
  ]);
});

test("a list with a bad row creates nothing, and says where", async () => {
  const host = await createCompany(server, "Northwind");
  const list = await file(`${CLEAN}Kim,kim@,Friend,Design\n`);
  const { stdout, code } = await inviteFrom(host, list, "--json");
  expect(code).toBe(1);
  expect(JSON.parse(stdout).rows).toMatchObject([
    { outcome: "would-invite" },
    { row: 3, outcome: "error", errors: { email: expect.any(String), partyKind: expect.any(String) } },
  ]);
  expect([await host.list("/host/invitations"), await host.list("/host/teams")]).toEqual([[], []]);
});

test("a list makes teams with staff in them and a mail merge without formulas", async () => {
  const host = await createCompany(server, "Northwind");
  const staff = await host.member("Robin", [await host.team("Design")]);
  await host.patch(`/host/members/${staff.card.id}`, { staff: true });
  const list = await file(`${CLEAN}=1+1,kim@mill.example,,design\nRené,RENE@mill.example,,Press\n`);
  const merge = join(folder, "merge.csv");
  const { stdout, code } = await inviteFrom(host, list, "--add-staff", staff.card.id, "--out", merge);
  expect([code, stdout.trim().split("\n").at(-1)]).toEqual([0, "2 invited, 1 duplicate."]);
  const [rene] = await host.list("/host/invitations?q=rene");
  expect(rene).toMatchObject({
    partyKind: "customer",
    teams: [{ name: "Design" }, { name: "Freight" }, { name: "Press" }],
  });
  expect((await host.get(`/host/members/${staff.card.id}`)).teamIds).toHaveLength(3);
  expect(await readFile(merge, "utf8")).toContain(`${rene.link}\r\n"'=1+1"`);
});

test("a second run invites nobody twice and undoes no withdrawal", async () => {
  const host = await createCompany(server, "Northwind");
  const rows = ["a", "b"].map((name) => ({ email: `${name}@mill.example`, teams: ["Design"] }));
  const run = async (options) =>
    (
      await host.post("/host/invitations/import", { rows, inviterName: "Robin", createTeams: true, ...options })
    ).rows.map((row) => row.outcome);
  expect(await run({ dryRun: true })).toEqual(["would-invite", "would-invite"]);
  expect(await run()).toEqual(["invited", "invited"]);
  const [{ code }] = await host.list("/host/invitations?q=b@mill");
  expect((await partners(host.token, "invitations", "withdraw", code.toLowerCase())).stdout).toContain("withdrawn");
  expect(await run()).toEqual(["already-invited", "already-invited"]);
  expect(await run({ again: true })).toEqual(["already-invited", "invited"]);
});

test("a refusal is one line and exit code 1", async () => {
  expect(await partners("wrong", "teams", "list")).toEqual({
    stdout: "",
    stderr: "partners: This needs a company key in PARTNERS_KEY.\n",
    code: 1,
  });
});
