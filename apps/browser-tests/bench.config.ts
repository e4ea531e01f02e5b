import { defineConfig } from "@playwright/test";
import tests from "./playwright.config";

export default defineConfig(tests, {
  testDir: ".",
  testMatch: "app.bench.ts",
  timeout: 600_000,
  use: { serviceWorkers: "allow" },
});
