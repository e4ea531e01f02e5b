import { AxeBuilder } from "@axe-core/playwright";
import type { Person } from "@partners/testkit/people";
import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from "@playwright/test";
import { CHECKED } from "./screen-coverage";
import { type Server, spawnServer } from "./server";

export { expect };

interface DeviceOptions extends BrowserContextOptions {
  /** Runs before the first page loads, for init scripts and routes. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

interface Fixtures {
  /** A new device at a path under /app/, signed in as this person, or signed out for null. */
  openApp: (person: Person | null, path?: string, options?: DeviceOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** Tests share a server. A file that moves its clock takes its own with `test.use({ serverName })`. */
  serverName: string;
  serverSettings: Record<string, string>;
  server: Server;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverName: ["shared", { scope: "worker", option: true }],
  serverSettings: [{}, { scope: "worker", option: true }],

  server: [
    async ({ serverName, serverSettings }, use) => {
      const server = await spawnServer(serverName, serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  async openApp({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (person, path = "", { prepare, ...options } = {}) => {
      const account = { name: "partners/1/account", value: JSON.stringify({ server: server.url, userId: person?.id }) };
      const origins = person ? [{ origin: server.url, localStorage: [account] }] : [];
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins },
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (error) => faults.push(error.error().stack ?? error.error().message));
      context.on("request", (request) => {
        if (request.url().startsWith("http") && !request.url().startsWith(`${server.url}/`))
          faults.push(`Asked an outside host: ${request.url()}`);
      });
      // The page's content policy stops an outside request before it is made, and the error boundary catches a crash.
      context.on("console", (message) => {
        if (message.type() === "error" && /Content Security Policy|^\w*Error: /.test(message.text()))
          faults.push(message.text());
      });
      if (person) {
        const data = { email: person.email, password: person.password, cookie: true };
        await context.request.post("/auth/login", { data, headers: { origin: server.url }, failOnStatusCode: true });
      }
      await prepare?.(context);
      const page = await context.newPage();
      expect((await page.goto(`/app/${path}`))?.status()).toBe(200);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

/** Screens beneath the one in front stay in the page, hidden. */
export const visibleText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Everything that the app has stored on the device, as one text. */
export const storedText = (page: Page) => page.evaluate(() => JSON.stringify(Object.entries(localStorage)));

/** Fails on a serious accessibility fault. With SCREENSHOTS=FOLDER, also saves the screen in light and dark. */
export async function checkScreen(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  for (const colorScheme of folder ? (["dark", "light"] as const) : (["light"] as const)) {
    if (folder) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
    }
    const seriousFaults = async () =>
      (
        await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ["violations"] })
          .analyze()
      ).violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    // Colours are wrong while something fades in.
    await expect.poll(seriousFaults, { message: `${name}, ${colorScheme}`, timeout: 15_000 }).toEqual([]);
  }
  base.info().annotations.push({ type: CHECKED, description: new URL(page.url()).pathname });
}
