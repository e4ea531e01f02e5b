import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { newSecret } from "./secrets";
import type { Settings } from "./settings";

export interface Keys {
  operator: string;
  /** Signs access tokens and the links that need no header. */
  signing: Uint8Array;
}

function keptSecret(path: string): string {
  if (!existsSync(path)) {
    // Linking is atomic, so servers that start together on one folder end up with the same key.
    const draft = `${path}.${crypto.randomUUID()}`;
    writeFileSync(draft, newSecret(), { mode: 0o600, flush: true });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(path, "utf8").trim();
}

export const loadKeys = (settings: Settings): Keys => ({
  operator: settings.OPERATOR_KEY ?? keptSecret(join(settings.DATA_DIR, "operator.key")),
  signing: Buffer.from(keptSecret(join(settings.DATA_DIR, "signing.key"))),
});
