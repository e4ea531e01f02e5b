// `npm test` runs every step. `npm test -- STEP [ARGUMENTS]` runs one.
import { join } from "node:path";
import { mobileDir, root } from "./checkout";
import { runSteps } from "./steps";

const notForBun = ["apps/mobile/**", "apps/browser-tests/**", "**/*.cluster.test.ts"];

await runSteps([
  // First, since it takes as long as the next six together.
  {
    name: "native",
    cwd: mobileDir,
    command: () => [
      ..."expo export --platform ios --platform android --output-dir dist-native".split(" "),
      // Expo's Hermes compiler for Linux is built for x64 only.
      ...(process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : []),
    ],
  },
  { name: "format", command: () => ["oxfmt", "--check"] },
  { name: "types", command: () => ["tsc", "-b", "apps/mobile"] },
  { name: "web", command: () => ["bun", "scripts/build-web.ts"] },
  { name: "lint", after: "types", command: (args) => ["oxlint", "--type-aware", "--deny-warnings", ...args] },
  { name: "knip", command: (args) => ["bun", "--bun", "knip", ...args] },
  { name: "app", cwd: mobileDir, command: (args) => ["jest", ...args] },
  {
    name: "server",
    alone: true,
    programs: ["postgres", "chromium"],
    command: (args) => [
      ..."bun test --parallel --timeout=30000 --only-failures".split(" "),
      ...notForBun.map((pattern) => `--path-ignore-patterns=${pattern}`),
      ...args,
    ],
  },
  {
    name: "browser",
    after: "web",
    alone: true,
    cwd: join(root, "apps/browser-tests"),
    programs: ["postgres", "chromium"],
    command: (args) => ["playwright", "test", ...args],
  },
]);
