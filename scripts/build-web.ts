// Builds the web app if its sources have changed since the last build, and compresses it for serving.
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { listFiles, mobileDir, root } from "./checkout";

const distDir = join(mobileDir, "dist");
const stampFile = Bun.file(join(distDir, ".sources"));

async function hashSources(): Promise<string> {
  const configs = readdirSync(mobileDir).filter((name) => /\.(ts|js|json)$/.test(name));
  const paths = [
    "bun.lock",
    ...configs.map((name) => join("apps/mobile", name)),
    ...[
      "patches",
      "apps/mobile/src",
      "apps/mobile/assets",
      "apps/mobile/public",
      "packages/client/src",
      "packages/contracts/src",
    ]
      .flatMap((folder) => listFiles(root, `${folder}/**`))
      .filter((path) => !/\.test\.tsx?$/.test(path)),
  ];
  const hash = new Bun.CryptoHasher("sha256");
  for (const path of paths) hash.update(path).update(await Bun.file(join(root, path)).bytes());
  return hash.digest("hex");
}

async function compress(path: string): Promise<void> {
  const bytes = await Bun.file(path).bytes();
  const [brotli, gzipped] = await Promise.all([promisify(brotliCompress)(bytes), promisify(gzip)(bytes, { level: 9 })]);
  await Promise.all([Bun.write(`${path}.br`, brotli), Bun.write(`${path}.gz`, gzipped)]);
}

const sources = await hashSources();
if (!(await stampFile.exists()) || (await stampFile.text()) !== sources) {
  console.error("Building the web app...");
  const build = await Bun.$`bun run build:web 2>&1`.cwd(mobileDir).quiet().nothrow();
  if (build.exitCode !== 0) {
    console.error(build.text());
    process.exit(1);
  }
  await Promise.all(listFiles(distDir, "**/*.{js,css,svg,ttf}").map((name) => compress(join(distDir, name))));
  await Bun.write(stampFile, sources);
}
