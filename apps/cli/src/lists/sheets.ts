import { readFile, stat } from "node:fs/promises";
import { SetupError } from "@partners/api/system/setup-error";
import { invitationLimits } from "@partners/contracts/host-invitations";
import { detect } from "chardet";
import { unzipSync } from "fflate";
import iconv from "iconv-lite";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/node";
import { isHeader } from "./columns";

const DELIMITERS = [",", ";", "\t", "|"];
const UNPACKED_BYTES = 10 * invitationLimits.importBytes;
const NO_HEADER = "No header row with an e-mail column was found. Use the headers Name, E-mail, Kind, Teams.";

export interface SheetOptions {
  sheet?: string;
  encoding?: string;
}

export function requireRowLimit(rows: number): void {
  if (rows > invitationLimits.importRows)
    throw new SetupError(`A list can have at most ${invitationLimits.importRows} rows.`);
}

function csvCells(bytes: Buffer, named: string | undefined): string[][] {
  // Lines with an address are counted first, since decoding and parsing a huge list takes seconds.
  requireRowLimit(bytes.toString("latin1").match(/@.*/g)?.length ?? 0);
  const encoding = named ?? detect(bytes) ?? "utf-8";
  if (!iconv.encodingExists(encoding)) throw new SetupError("Name the file's encoding, as in --encoding windows-1252.");
  const text = iconv.decode(bytes, encoding).replaceAll(/\r\n?/g, "\n");
  // The separator is the one that splits the header best: title rows and team lists mislead a count over the file.
  const headerWidth = (delimiter: string): number =>
    Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: 100 }).data.find(isHeader)?.length ?? 0;
  const [delimiter] = DELIMITERS.toSorted((a, b) => headerWidth(b) - headerWidth(a));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  if (!data.some(isHeader)) throw new SetupError(NO_HEADER);
  if (errors[0])
    throw new SetupError(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`);
  return data;
}

async function readSheets(bytes: Buffer): Promise<Array<{ name: string; cells: string[][] }>> {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > UNPACKED_BYTES) throw new Error(`it unpacks to more than ${UNPACKED_BYTES / 2 ** 20} MB`);
  return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    cells: data.map((row) =>
      row.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ""))),
    ),
  }));
}

async function workbookCells(bytes: Buffer, wanted: string | undefined): Promise<string[][]> {
  const sheets = await readSheets(bytes).catch((error: Error) => {
    throw new SetupError(`This workbook cannot be read (${error.message}). Save it as XLSX or CSV.`);
  });
  const lists = sheets.filter(({ cells }) => cells.some(isHeader));
  const [chosen, another] = lists.filter(({ name }) => wanted === undefined || name === wanted);
  if (lists.length === 0) throw new SetupError(NO_HEADER);
  if (!chosen || another)
    throw new SetupError(`Choose a sheet with --sheet: ${lists.map(({ name }) => name).join(", ")}.`);
  return chosen.cells;
}

/** The cells of a CSV or XLSX file, by row. One of the rows is a header. */
export async function readCells(path: string, { sheet, encoding }: SheetOptions): Promise<string[][]> {
  if ((await stat(path)).size > invitationLimits.importBytes) {
    throw new SetupError(`A list can be at most ${invitationLimits.importBytes / 2 ** 20} MB.`);
  }
  const bytes = await readFile(path);
  if (bytes.length === 0) throw new SetupError(`${path} is empty.`);
  if (/\.(xls|ods|numbers)$/i.test(path)) throw new SetupError("Save the list as XLSX or CSV.");
  return bytes.toString("latin1", 0, 4) === "PK\u0003\u0004" ? workbookCells(bytes, sheet) : csvCells(bytes, encoding);
}
