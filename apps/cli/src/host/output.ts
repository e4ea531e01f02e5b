import Table from "cli-table3";

type Cell = string | number | null | undefined;

const BORDERS =
  "top top-mid top-left top-right bottom bottom-mid bottom-left bottom-right left left-mid mid mid-mid right right-mid middle";

/** Other people's text must not steer the terminal. */
export const plain = (cell: Cell): string => String(cell ?? "").replaceAll(/\p{Cc}/gu, " ");

export function table<Item>(items: readonly Item[], columns: Record<string, (item: Item) => Cell>): string {
  if (items.length === 0) return "None.";
  const grid = new Table({
    head: Object.keys(columns),
    chars: Object.fromEntries(BORDERS.split(" ").map((part) => [part, ""])),
    style: { head: [], border: [], "padding-left": 0, "padding-right": 2 },
  });
  for (const item of items) grid.push(Object.values(columns).map((read) => plain(read(item))));
  return grid.toString().replaceAll(/ +$/gm, "");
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
