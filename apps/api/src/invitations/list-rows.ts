import { fieldMessages } from "@partners/contracts/common";
import {
  invitationLimits,
  InvitationNote,
  InviteeName,
  type ImportedRow,
  type ImportInput,
} from "@partners/contracts/host-invitations";
import { PartyKind } from "@partners/contracts/hosts";
import { teamNameKey, TeamInput } from "@partners/contracts/teams";
import { EmailAddress } from "@partners/contracts/text";
import * as z from "zod";

const KIND_OF_SYNONYM = new Map<string, PartyKind>([
  ["client", "customer"],
  ["press", "media"],
  ["news-media", "media"],
  ["investor", "shareholder"],
  ["key-shareholder", "shareholder"],
]);

function kindOf(label: string): string | undefined {
  const singular = label
    .trim()
    .toLowerCase()
    .replaceAll(/[\s_-]+/g, "-")
    .replace(/(?<!s)s$/, "");
  return KIND_OF_SYNONYM.get(singular) ?? (singular || undefined);
}

const Cells = z.object({
  email: EmailAddress,
  name: InviteeName.optional(),
  teams: z
    .array(TeamInput.shape.name)
    .min(1, "Give at least one team")
    .max(invitationLimits.teams, `Give at most ${invitationLimits.teams} teams`),
  partyKind: z
    .string()
    .transform(kindOf)
    .refine((kind) => kind !== "supplier", 'Write "upstream supplier" or "downstream supplier"')
    .pipe(PartyKind.optional())
    .optional(),
  note: InvitationNote.optional(),
});

/** One address of a list, with the teams of all its rows. */
export interface Invitee {
  report: ImportedRow;
  teamKeys: Set<string>;
  note?: string;
}

export interface CheckedList {
  rows: ImportedRow[];
  invitees: Map<string, Invitee>;
  /** The spelling of each team in the list: the company's own, or else the first in the list. */
  teamNames: Map<string, string>;
}

function fail(report: ImportedRow, errors: Record<string, string>): void {
  Object.assign(report, { outcome: "error", errors, message: Object.values(errors).join(". ") });
}

function addRepeat(first: Invitee, report: ImportedRow, teamKeys: readonly string[]): void {
  const before = first.teamKeys.size;
  for (const key of teamKeys) first.teamKeys.add(key);
  const added = first.teamKeys.size > before ? ", whose invitation also has the teams of this row" : "";
  Object.assign(report, { outcome: "duplicate", message: `Same address as row ${first.report.row}${added}` });
}

/** Judges each row by itself and against the rows above it. `knownTeams` maps name keys to names. */
export function checkRows(input: ImportInput, knownTeams: ReadonlyMap<string, string>): CheckedList {
  const invitees = new Map<string, Invitee>();
  const teamNames = new Map<string, string>();
  const spell = (name: string): string => {
    const key = teamNameKey(name);
    const spelling = teamNames.get(key) ?? knownTeams.get(key) ?? name;
    teamNames.set(key, spelling);
    return spelling;
  };

  const rows = input.rows.map((given, index) => {
    const { data: cells, error } = Cells.safeParse(given);
    const report: ImportedRow = {
      row: given.row ?? index + 1,
      email: cells?.email ?? given.email,
      name: (cells ?? given).name || null,
      teams: cells ? [...new Set(cells.teams.map(spell))] : given.teams,
      partyKind: cells ? (cells.partyKind ?? input.partyKind ?? null) : null,
      outcome: "would-invite",
    };
    const errors = error ? fieldMessages(error) : {};
    const unknown = input.createTeams ? [] : report.teams.filter((name) => !knownTeams.has(teamNameKey(name)));
    if (unknown.length > 0) errors.teams ??= `No team is named ${unknown.map((name) => `"${name}"`).join(" or ")}`;

    const teamKeys = report.teams.map(teamNameKey);
    const first = invitees.get(report.email);
    if (Object.keys(errors).length > 0) fail(report, errors);
    else if (first) addRepeat(first, report, teamKeys);
    else invitees.set(report.email, { report, teamKeys: new Set(teamKeys), note: cells?.note });
    return report;
  });
  return { rows, invitees, teamNames };
}
