import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { SetupError } from "@partners/api/system/setup-error";
import { unwrap } from "@partners/client/http";
import { toCsv } from "@partners/contracts/csv";
import { HostInvitation, ImportReport, type ImportedRow } from "@partners/contracts/host-invitations";
import type { PartyKind } from "@partners/contracts/hosts";
import { Option, type Command } from "commander";
import { allTeams, collect, kindOption, moment, pickTeam } from "../host/arguments";
import { connected, remoteCommand, type Connection } from "../host/connection";
import { plain, progress, table } from "../host/output";
import type { ListOptions } from "../lists/read-list";
import { describeInvitation } from "./invitations";

const ROWS_SHOWN = 200;

interface InviteOptions extends ListOptions {
  inviter: string;
  name?: string;
  card?: string;
  kind?: PartyKind;
  note?: string;
  expires?: string;
  accessEnds?: string;
  recipientOnly?: boolean;
  staff?: boolean;
  mail: boolean;
  from?: string;
  dryRun?: boolean;
  createTeams?: boolean;
  addStaff?: string[];
  again?: boolean;
  out?: string;
}

const termsOf = (options: InviteOptions) => ({
  inviterName: options.inviter,
  partyKind: options.kind,
  note: options.note,
  expiresAt: options.expires,
  accessEndsAt: options.accessEnds,
  recipientOnly: options.recipientOnly,
  staff: options.staff,
  sendMail: options.mail,
});

async function inviteOne({ api, print }: Connection, email: string | undefined, options: InviteOptions): Promise<void> {
  const { dryRun, createTeams, addStaff, again, out, teamColumn, sheet, encoding } = options;
  if ([dryRun, createTeams, addStaff, again, out, teamColumn, sheet, encoding].some(Boolean)) {
    throw new SetupError("The options for lists need --from.");
  }
  if (!options.team) throw new SetupError("Name a team with --team, or a list with --from.");
  const teams = await allTeams(api);
  const teamIds = options.team.map((name) => pickTeam(teams, name).id);
  const json = { ...termsOf(options), teamIds, email, name: options.name, cardId: options.card };
  const invitation = await unwrap(api.host.invitations.$post({ json }), HostInvitation);
  print(invitation, describeInvitation(invitation));
}

const problemsOf = ({ errors, message }: ImportedRow): string | undefined =>
  errors
    ? Object.entries(errors)
        .map(([column, problem]) => `${column === "partyKind" ? "kind" : column}: ${problem}`)
        .join("; ")
    : message;

function describeImport({ rows, newTeams }: ImportReport, dryRun: boolean): string {
  const bad = rows.filter((row) => row.outcome === "error");
  const notable = bad.length > 0 ? bad : rows.length > ROWS_SHOWN ? rows.filter((row) => row.message) : rows;
  const counts = [...Map.groupBy(rows, (row) => row.outcome)].map(([outcome, own]) => `${own.length} ${outcome}`);
  const lines = [
    notable.length > 0 &&
      table(notable.slice(0, ROWS_SHOWN), {
        ROW: (row) => row.row,
        "E-MAIL": (row) => row.email,
        NAME: (row) => row.name,
        TEAMS: (row) => row.teams.join(" | "),
        OUTCOME: (row) => row.outcome,
        REMARK: problemsOf,
      }),
    notable.length > ROWS_SHOWN && `and ${notable.length - ROWS_SHOWN} more, which --json lists`,
    newTeams.length > 0 && `New teams: ${plain(newTeams.join(" | "))}`,
    bad.some((row) => row.errors?.teams?.startsWith("No team")) && "--create-teams creates the teams that are missing.",
    `${counts.join(", ")}.${dryRun || bad.length > 0 ? " Nothing was created." : ""}`,
  ];
  return lines.filter(Boolean).join("\n");
}

const mailMerge = (rows: readonly ImportedRow[]): string =>
  toCsv(
    [
      ["Name", "E-mail", "Kind", "Teams", "Outcome", "Code", "Link"],
      ...rows.map((row) =>
        [row.name, row.email, row.partyKind, row.teams.join(", "), row.outcome, row.code, row.link].map(
          (cell) => cell ?? "",
        ),
      ),
    ],
    { startsFile: true },
  );

async function inviteList({ api, print }: Connection, path: string, options: InviteOptions): Promise<void> {
  const { dryRun = false, createTeams, again, addStaff: staffCardIds } = options;
  const bar = progress(3);
  try {
    bar.step("Reading the list");
    const { readList } = await import("../lists/read-list");
    const teams = await allTeams(api);
    const { rows, ignoredColumns, guessedEncoding } = await readList(
      path,
      options,
      teams.map(({ name }) => name),
    );
    bar.step(`${dryRun ? "Checking" : "Inviting"} ${rows.length} rows`);
    const json = { ...termsOf(options), rows, dryRun, createTeams, again, staffCardIds };
    if (options.out && existsSync(options.out))
      throw new SetupError(`${options.out} exists. Choose another name for --out.`);
    const report = await unwrap(api.host.invitations.import.$post({ json }), ImportReport);
    const isBad = report.rows.some((row) => row.outcome === "error");
    bar.step("Writing the report");
    if (options.out && !isBad && !dryRun) await writeFile(options.out, mailMerge(report.rows), { mode: 0o600 });
    bar.done();
    if (guessedEncoding) console.error(`Read as ${guessedEncoding}. If names look wrong, pass --encoding.`);
    if (ignoredColumns.length > 0) console.error(`Columns not read: ${plain(ignoredColumns.join(", "))}`);
    print(report, describeImport(report, dryRun));
    if (isBad) process.exitCode = 1;
  } finally {
    bar.done();
  }
}

export function addInviteCommand(program: Command): void {
  remoteCommand(
    program,
    "invite [email]",
    "Invite one person, or everybody in a CSV or XLSX list",
    'invite mei@supplier.example --team Packaging --inviter "Robin Hale"\n  partners invite --from partners.csv --inviter "Robin Hale" --create-teams --dry-run',
  )
    .requiredOption("--inviter <name>", "who invites, as the person will read it")
    .option("--team <name>", "a team to join; can be repeated", collect)
    .option("--name <name>", "the person's name, for the mail")
    .option("--card <id>", "offer the teams to this member instead of an address")
    .addOption(kindOption("your own label for the party"))
    .option("--note <text>", "a note to the person")
    .option("--expires <when>", "such as 30d or 2030-01-31 (default: 14d)", moment)
    .option("--access-ends <when>", "end the membership by itself", moment)
    .option("--recipient-only", "admit only an account that has verified the address")
    .option("--staff", "give the company's badge")
    .option("--no-mail", "send no mail: you pass the link on")
    .optionsGroup("Options for lists:")
    .addOption(
      new Option("--from <file>", "a list with the columns Name, E-mail, Kind, Teams").conflicts(["name", "card"]),
    )
    .option("--dry-run", "check, and create nothing")
    .option("--create-teams", "create the teams that are missing")
    .option("--team-column <header>", "a column, such as Company, that names one team a row")
    .option("--add-staff <card>", "add this staff member to each team of the list; can be repeated", collect)
    .option("--again", "also invite those who declined, were withdrawn, left or were removed")
    .option("--out <file>", "write each row's code and link to a new CSV file, for a mail merge")
    .option("--sheet <name>", "the workbook's sheet, if several hold a list")
    .option("--encoding <name>", "the CSV file's encoding, such as windows-1252")
    .action(
      connected((connection, email: string | undefined, options: InviteOptions) => {
        if (options.from && email) throw new SetupError("Give an address or --from, not both.");
        return options.from ? inviteList(connection, options.from, options) : inviteOne(connection, email, options);
      }),
    );
}
