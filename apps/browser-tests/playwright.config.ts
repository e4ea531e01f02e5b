import { findProgram } from "@partners/api/system/programs";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "tests",
  // Limits are generous because they only matter when something is wrong, or the machine is busy.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: true,
  reporter: [["list"], ["./support/screen-coverage.ts"]],
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    // The worker would download the whole app into every fresh browser. One test turns it on.
    serviceWorkers: "block",
    launchOptions: {
      executablePath: findProgram("chromium"),
      args: ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"],
    },
  },
});
