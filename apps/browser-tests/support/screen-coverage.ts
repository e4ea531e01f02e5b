import { readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { FullConfig, FullResult, Reporter, Suite } from "@playwright/test/reporter";

/** The annotation in which `checkScreen` leaves the address that it checked. */
export const CHECKED = "checked screen";

const features = fileURLToPath(new URL("../../mobile/src/features/", import.meta.url));
const TABS = ["", "agenda", "settings", ...["chats", "meetings", "members"].map((tab) => `c/:companyId/${tab}`)];
/** A workspace opens on Posts, without naming it. */
const POSTS = "c/:companyId(/posts)?";

/** Read as text, since the route files load React Native. */
const featurePaths = () =>
  readdirSync(features, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith("routes.ts"))
    .flatMap((file) => readFileSync(features + file, "utf8").match(/(?<=\bpath: ")[^"]+/g) ?? []);

/** Fails a whole run in which some screen of the app was never given to `checkScreen`. */
export default class ScreenCoverage implements Reporter {
  private suite?: Suite;
  private whole = false;

  onBegin({ rootDir }: FullConfig, suite: Suite) {
    const running = new Set(suite.allTests().map(({ location }) => location.file));
    const narrowed = process.argv.some((argument) => /^(-g|--grep|--list)/.test(argument));
    this.whole = !narrowed && running.size === readdirSync(rootDir).filter((file) => file.endsWith(".spec.ts")).length;
    this.suite = suite;
  }

  async onEnd({ status }: FullResult) {
    if (!this.whole || status !== "passed") return undefined;
    const checked = (this.suite?.allTests() ?? [])
      .flatMap(({ results }) => results.flatMap(({ annotations }) => annotations))
      .flatMap(({ type, description = "" }) => (type === CHECKED ? description : []));
    const missed = ["sign-in", ...TABS, POSTS, ...featurePaths()].filter((path) => {
      const address = new RegExp(`^/app/${path.replace(/:\w+/g, "[^/]+")}$`);
      return !checked.some((one) => address.test(one));
    });
    if (missed.length === 0) return undefined;
    console.error(`No test calls checkScreen on: ${missed.map((path) => `/app/${path}`).join(", ")}`);
    return { status: "failed" as const };
  }

  printsToStdio = () => false;
}
