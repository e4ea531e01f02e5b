import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { simpleParser, type ParsedMail } from "mailparser";

const PATIENCE_MS = 20_000;

/** Asks again until there is an answer. */
export async function eventually<Value>(what: string, look: () => Promise<Value | undefined | false>): Promise<Value> {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const value = await look();
    if (value) return value;
    await pause(25);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** What a server without SMTP has written to the address so far, oldest first. */
export async function allMailTo({ dataDir }: { dataDir: string }, address: string): Promise<ParsedMail[]> {
  const folder = join(dataDir, "mail");
  const names = existsSync(folder) ? (await readdir(folder)).filter((name) => name.endsWith(".eml")).sort() : [];
  const sources = await Promise.all(names.map((name) => readFile(join(folder, name), "utf8")));
  const addressed = sources.filter((source) => /^To:\s+<?([^\s>]+)/m.exec(source)?.[1] === address);
  return Promise.all(addressed.map((source) => simpleParser(source)));
}

/** The newest mail to the address that matches, waiting for it if need be. */
export const mailTo = (
  server: { dataDir: string },
  address: string,
  matches: (mail: ParsedMail) => boolean = () => true,
): Promise<ParsedMail> =>
  eventually(`mail to ${address}`, async () => (await allMailTo(server, address)).findLast(matches));
