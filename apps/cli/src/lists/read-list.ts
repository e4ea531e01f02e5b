import { SetupError } from "@partners/api/system/setup-error";
import type { ListRow } from "@partners/contracts/host-invitations";
import { teamNameKey } from "@partners/contracts/teams";
import { fieldOf, headingKey, isHeader, type Field } from "./columns";
import { readSheet, requireRowLimit, type SheetOptions } from "./sheets";

// "Acme, Inc." is one team. Split, it would put every "Inc." of the list into a team together.
const BETWEEN_TEAMS =
  /[;|\n、，；]|,(?!\s*(?:inc|ltd|llc|llp|l\.?p|plc|corp|co|gmbh|ag|s\.?a|s\.?l|b\.?v|lda|ltda|limited|incorporated)\b(?!-))/i;
const NAMED_ADDRESS = /^"?([^<>@"]*)"?\s*<([^<>]+)>$/;

export interface ListOptions extends SheetOptions {
  /** A column each of whose cells is the name of exactly one team. */
  teamColumn?: string;
  /** Teams for every row. */
  team?: string[];
}

export interface List {
  rows: ListRow[];
  ignoredColumns: string[];
  guessedEncoding?: string;
}

const tidy = (cell: string): string =>
  cell
    .replaceAll(/[\u200B\uFEFF]/g, "")
    .replaceAll(/[^\S\n]+/g, " ")
    .trim()
    .normalize();

function assignColumns(
  header: readonly string[],
  { teamColumn, team }: ListOptions,
): Array<Field | "ownTeam" | undefined> {
  const fields = header.map((heading) =>
    teamColumn && headingKey(heading) === headingKey(teamColumn) ? "ownTeam" : fieldOf(heading),
  );
  const repeated = fields.find((field, index) => field && field !== "teams" && fields.indexOf(field) < index);
  if (repeated) {
    const rivals = header.filter((_, index) => fields[index] === repeated);
    throw new SetupError(`The columns "${rivals.join('" and "')}" mean the same. Remove or rename one.`);
  }
  if (teamColumn && !fields.includes("ownTeam")) throw new SetupError(`The list has no column "${teamColumn}".`);
  if (!team && !teamColumn && !fields.includes("teams")) {
    throw new SetupError("The list has no Teams column. Add one, or use --team or --team-column.");
  }
  return fields;
}

/** `knownTeams` are never split, whatever their names hold. */
export async function readList(path: string, options: ListOptions, knownTeams: readonly string[]): Promise<List> {
  const sheet = await readSheet(path, options);
  const grid = sheet.cells.map((cells) => cells.map(tidy));
  const headerIndex = grid.findIndex(isHeader);
  const header = grid[headerIndex] ?? [];
  const fields = assignColumns(header, options);
  const known = new Set(knownTeams.map(teamNameKey));
  const splitTeams = (cell: string): string[] => (known.has(teamNameKey(cell)) ? [cell] : cell.split(BETWEEN_TEAMS));
  const last = header.findLastIndex(Boolean);

  const rows = grid.flatMap((cells, index): ListRow[] => {
    const row = index + 1;
    if (index <= headerIndex || !cells.some(Boolean) || cells.join() === header.join()) return [];
    const stray = cells.find((cell, column) => cell && column > last);
    if (stray)
      throw new SetupError(
        `Row ${row}: "${stray}" is in a column without a header. Put a cell that holds the separator in quotes.`,
      );
    const all = (field: (typeof fields)[number]): string[] =>
      cells.filter((cell, column) => cell && fields[column] === field);
    const [typed = ""] = all("email");
    const [, shownName, address = typed] = NAMED_ADDRESS.exec(typed) ?? [];
    const teams = [...all("teams").flatMap(splitTeams), ...all("ownTeam"), ...(options.team ?? [])];
    // Beside a first name, a plain "Name" column holds the family name, unless there is one for that too.
    const hasFullName = all("name").length > 0 && (fields.includes("lastName") || !fields.includes("firstName"));
    const nameParts = hasFullName ? all("name") : [...all("firstName"), ...all("lastName"), ...all("name")];
    return [
      {
        row,
        email: address.replace(/^mailto:/i, ""),
        name: nameParts.join(" ").replaceAll("\n", " ") || shownName,
        teams: teams.map((team) => team.replaceAll("\n", " ").trim()).filter(Boolean),
        partyKind: all("partyKind")[0],
        note: all("note")[0],
      },
    ];
  });
  requireRowLimit(rows.length);
  const ignoredColumns = header.filter((heading, column) => heading && !fields[column]);
  return { rows, ignoredColumns, guessedEncoding: sheet.guessedEncoding };
}
