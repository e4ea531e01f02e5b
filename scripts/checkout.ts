import { join } from "node:path";

export const root = join(import.meta.dir, "..");
export const mobileDir = join(root, "apps/mobile");

/** Files under a folder of the checkout that match a pattern, relative to that folder and sorted. */
export function listFiles(folder: string, pattern: string): string[] {
  return [...new Bun.Glob(pattern).scanSync(folder)].sort();
}
