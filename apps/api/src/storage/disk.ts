import { existsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { Refusal } from "../http/refusal";
import { newId } from "../secrets";
import type { Storage } from "./storage";

const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && "code" in error && (error.code === "ENOSPC" || error.code === "EDQUOT");

export function diskStorage(root: string): Storage {
  const unfinished = join(root, "unfinished");
  return {
    async write(key, source) {
      const path = join(root, key);
      const partial = join(unfinished, newId());
      try {
        for (const parent of [unfinished, dirname(path)]) await mkdir(parent, { recursive: true, mode: 0o700 });
        await using file = await open(partial, "wx", 0o600);
        await writeFile(file, source);
        await file.sync();
        await rename(partial, path);
        await using folder = await open(dirname(path));
        await folder.sync();
      } catch (error) {
        await rm(partial, { force: true });
        throw isDiskFull(error) ? new Refusal(507, "storage_full", "The server has no room for this file") : error;
      }
    },
    async read(key, range) {
      const file = Bun.file(join(root, key));
      if (!(await file.exists())) return undefined;
      return range ? file.slice(range.start, range.end) : file;
    },
    remove: (key) => rm(join(root, key), { force: true }),
    async *keys() {
      for await (const key of existsSync(root) ? new Bun.Glob("**").scan(root) : []) {
        if (dirname(join(root, key)) !== unfinished) yield key;
      }
    },
    async clearUnfinished(olderThan) {
      for (const name of await readdir(unfinished).catch(() => [])) {
        const path = join(unfinished, name);
        const written = await stat(path).catch(() => undefined);
        if (written && written.mtime < olderThan) await rm(path, { force: true });
      }
    },
  };
}
