// Bundles the CLI, the server and the web app into dist/, which is what the package ships.
import { cpSync, rmSync } from "node:fs";
import { basename, dirname, join, relative, resolve } from "node:path";
import { dependencies } from "../package.json";
import { root } from "./checkout";

const distDir = join(root, "dist");
const fileReference = /new URL\(\s*"([^"]+)",\s*import\.meta\.url,?\s*\)/g;

/**
 * Code names the files that it reads or runs as `new URL("./path", import.meta.url)`.
 * Each goes into the package too, and the reference follows it. A script joins `scripts`, to be bundled in its turn.
 */
async function bundle(entry: string, scripts: Set<string>): Promise<void> {
  const carry = (path: string): string => {
    if (path.endsWith(".ts")) {
      scripts.add(path);
      return `${basename(path, ".ts")}.js`;
    }
    const name = relative(root, path).replace("node_modules/", "").replaceAll("/", "-");
    cpSync(path, join(distDir, "files", name), { recursive: true });
    return `files/${name}`;
  };
  await Bun.build({
    entrypoints: [entry],
    outdir: distDir,
    target: "bun",
    splitting: true,
    naming: { entry: "[name].js", chunk: "chunk-[hash].js" },
    minify: { whitespace: true, syntax: true },
    external: Object.keys(dependencies),
    plugins: [
      {
        name: "carry-files",
        setup: (build) =>
          void build.onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
            loader: "ts",
            contents: (await Bun.file(path).text()).replace(
              fileReference,
              (_, target: string) => `new URL("./${carry(resolve(dirname(path), target))}", import.meta.url)`,
            ),
          })),
      },
    ],
  });
}

rmSync(distDir, { recursive: true, force: true });
const scripts = new Set([join(root, "apps/cli/src/main.ts")]);
for (const script of scripts) await bundle(script, scripts);
