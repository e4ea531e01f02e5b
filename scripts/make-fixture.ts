// Saves the demo as this release's data fixture, which every later release must open.
// Run `scripts/with-bun scripts/make-fixture.ts` just before a release, and never again for that version.
import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";
import { version } from "../package.json";
import { launch, runCli, scratchFolder } from "../packages/testkit/src/process";
import { root } from "./checkout";

const fixture = join(root, "apps/api-tests/operations/releases", version);
using folder = scratchFolder();
const settings = { DATA_DIR: folder.path };
await (await launch(["demo"], settings)).signal("SIGTERM");

rmSync(fixture, { recursive: true, force: true });
const { code, stderr } = await runCli(["backup", fixture], settings);
if (code !== 0) throw new Error(stderr);
for (const unneeded of ["operator.key", "signing.key", "mail"]) {
  rmSync(join(fixture, unneeded), { recursive: true, force: true });
}
cpSync(join(folder.path, "demo.json"), join(fixture, "demo.json"));
console.log(`Wrote ${fixture}`);
