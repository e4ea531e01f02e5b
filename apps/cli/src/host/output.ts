type Cell = string | number | null | undefined;

/** Other people's text must not steer the terminal. */
export const plain = (cell: Cell): string => String(cell ?? "").replaceAll(/\p{Cc}/gu, " ");

export function table<Item>(items: readonly Item[], columns: Record<string, (item: Item) => Cell>): string {
  if (items.length === 0) return "None.";
  const cellsByColumn = Object.entries(columns).map(([head, read]) => {
    const cells = [head, ...items.map((item) => plain(read(item)))];
    const width = cells.reduce((widest, cell) => Math.max(widest, Bun.stringWidth(cell)), 0) + 2;
    return cells.map((cell) => cell + " ".repeat(width - Bun.stringWidth(cell)));
  });
  const line = (row: number): string =>
    cellsByColumn
      .map((cells) => cells[row])
      .join("")
      .trimEnd();
  return Array.from({ length: items.length + 1 }, (_, row) => line(row)).join("\n");
}

export const minute = (timestamp: string | null): string =>
  timestamp ? `${timestamp.slice(0, 16).replace("T", " ")}Z` : "";

export const keyNotice = ({ apiKey }: { apiKey: string }): string => `The key is shown only this once:\n${apiKey}`;

/** A bar on a terminal's error stream, which `done` erases. */
export function progress(steps: number): { step(label: string): void; done(): void } {
  let finished = 0;
  const draw = (text: string): void => {
    if (process.stderr.isTTY) process.stderr.write(`\r\u001B[K${text}`);
  };
  return {
    step(label) {
      draw(`[${"#".repeat(Math.round((24 * finished) / steps)).padEnd(24, "-")}] ${label}`);
      finished += 1;
    },
    done: () => draw(""),
  };
}
