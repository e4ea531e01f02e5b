import Papa from "papaparse";

/** Lines for a spreadsheet, in which no cell is a formula. Excel reads UTF-8 only after a byte order mark. */
export function toCsv(rows: string[][], { startsFile = false }: { startsFile?: boolean } = {}): string {
  const lines = Papa.unparse(rows, { escapeFormulae: /^(\s*[=+\-@]|[\t\r])/ });
  return `${startsFile ? Papa.BYTE_ORDER_MARK : ""}${lines}${lines && "\r\n"}`;
}
