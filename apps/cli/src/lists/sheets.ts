import { readFile, stat } from "node:fs/promises";
import { getBOMEncoding, labelToName, legacyHookDecode } from "@exodus/bytes/encoding.js";
import { SetupError } from "@partners/api/system/setup-error";
import { invitationLimits } from "@partners/contracts/host-invitations";
import { detect } from "chardetng-wasm";
import { unzipSync } from "fflate";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/node";
import { isHeader } from "./columns";

const DELIMITERS = [",", ";", "\t", "|"];
const UNPACKED_BYTES = 10 * invitationLimits.importBytes;
const UNREADABLE = /[\u0080-\u009F\uFFFD]/;
const NO_HEADER = "No header row with an e-mail column was found. Use the headers Name, E-mail, Kind, Teams.";

export interface SheetOptions {
  sheet?: string;
  encoding?: string;
}

export interface Sheet {
  cells: string[][];
  /** Set when the file does not say how it is encoded, and is not Unicode. */
  guessedEncoding?: string;
}

export function requireRowLimit(rows: number): void {
  if (rows > invitationLimits.importRows)
    throw new SetupError(`A list can have at most ${invitationLimits.importRows} rows.`);
}

function readCsv(bytes: Buffer, named: string | undefined): Sheet {
  // Lines with an address are counted first, since decoding and parsing a huge list takes seconds.
  requireRowLimit(bytes.toString("latin1").match(/@.*/g)?.length ?? 0);
  const encoding = labelToName(named ?? detect(bytes));
  if (!encoding) throw new SetupError(`"${named}" is not an encoding. Try one like windows-1252, big5 or macintosh.`);
  const text = legacyHookDecode(bytes, encoding).replaceAll(/\r\n?/g, "\n");
  // The separator is the one that splits the header best: title rows and team lists mislead a count over the file.
  const headerWidth = (delimiter: string): number =>
    Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: 100 }).data.find(isHeader)?.length ?? 0;
  const [delimiter] = DELIMITERS.toSorted((a, b) => headerWidth(b) - headerWidth(a));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  if (!data.some(isHeader)) throw new SetupError(NO_HEADER);
  if (errors[0])
    throw new SetupError(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`);
  const garbled = data.findIndex((cells) => cells.some((cell) => UNREADABLE.test(cell)));
  if (garbled >= 0) {
    throw new SetupError(
      `Row ${garbled + 1} has characters that cannot be read. Name the file's encoding with --encoding, or save it as XLSX.`,
    );
  }
  const isCertain = named !== undefined || encoding === "UTF-8" || getBOMEncoding(bytes) !== null;
  return { cells: data, guessedEncoding: isCertain ? undefined : encoding };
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

async function chooseSheet(bytes: Buffer, wanted: string | undefined): Promise<Sheet> {
  const sheets = await readSheets(bytes).catch((error: Error) => {
    throw new SetupError(`This workbook cannot be read (${error.message}). Save it as XLSX or CSV.`);
  });
  const lists = sheets.filter(({ cells }) => cells.some(isHeader));
  const [chosen, another] = lists.filter(({ name }) => wanted === undefined || name === wanted);
  if (lists.length === 0) throw new SetupError(NO_HEADER);
  if (!chosen || another)
    throw new SetupError(`Choose a sheet with --sheet: ${lists.map(({ name }) => name).join(", ")}.`);
  return chosen;
}

/** The cells of a CSV or XLSX file, by row. One of the rows is a header. */
export async function readSheet(path: string, { sheet, encoding }: SheetOptions): Promise<Sheet> {
  if ((await stat(path)).size > invitationLimits.importBytes) {
    throw new SetupError(`A list can be at most ${invitationLimits.importBytes / 2 ** 20} MB.`);
  }
  const bytes = await readFile(path);
  if (bytes.length === 0) throw new SetupError(`${path} is empty.`);
  if (/\.(xls|ods|numbers)$/i.test(path)) throw new SetupError("Save the list as XLSX or CSV.");
  return bytes.toString("latin1", 0, 4) === "PK\u0003\u0004" ? chooseSheet(bytes, sheet) : readCsv(bytes, encoding);
}
