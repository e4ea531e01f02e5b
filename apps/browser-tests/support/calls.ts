import { createCompany, type Person } from "@partners/testkit/people";
import type { BrowserContext, Page } from "@playwright/test";
import { button, expect, test as base } from "./fixtures";
import type { Server } from "./server";

declare global {
  var connections: RTCPeerConnection[];
}

const cards = [
  ["Mei Lin", "Purchasing lead"],
  ["Omar Haddad", "Account manager"],
  ["Priya Raman", "Quality engineer"],
  ["Jonas Weber", "Logistics planner"],
];

export const laptop = { viewport: { width: 1280, height: 800 } };

/** A team of this many, and a meeting that the first of them has started. */
export async function gather(server: Server, count: number, details: object = {}) {
  const host = await createCompany(server, "Harbor Foods");
  const team = await host.team("Suppliers");
  const people = await Promise.all(cards.slice(0, count).map(([name, title]) => host.member(name, [team], { title })));
  const meeting = await people[0].post(`/teams/${team.id}/meetings`, { title: "Spring order review", ...details });
  return { host, team, people, meeting };
}

/** Keeps the page's connections within reach, and its camera small enough for several browsers on two cores. */
export const watchMedia = (context: BrowserContext) =>
  context.addInitScript(() => {
    if (!isSecureContext) return;
    globalThis.connections = [];
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        connections.push(this);
      }
    };
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wish) =>
      capture(wish?.video ? { video: { width: 320, height: 180, frameRate: 10 } } : wish);
  });

interface Fixtures {
  /** A new device in the meeting's lobby. */
  approach: (person: Person, meeting: { id: string; companyId: string }, options?: object) => Promise<Page>;
  /** The same, in the room. */
  enter: Fixtures["approach"];
}

export const test = base.extend<Fixtures>({
  approach: ({ openApp }, use) =>
    use((person, { id, companyId }, options) =>
      openApp(person, `c/${companyId}/call/${id}`, { prepare: watchMedia, ...options }),
    ),
  enter: ({ approach }, use) =>
    use(async (...visit) => {
      const page = await approach(...visit);
      await button(page, "Join now").click();
      await expect(button(page, "Leave")).toBeVisible();
      return page;
    }),
});

/** The totals of what the page has decoded, by getStats. */
export const received = (page: Page) =>
  page.evaluate(async () => {
    const total = { frames: 0, energy: 0 };
    for (const connection of connections.filter(({ connectionState }) => connectionState !== "closed")) {
      for (const report of (await connection.getStats()).values()) {
        if (report.type !== "inbound-rtp") continue;
        total.frames += report.framesDecoded ?? 0;
        total.energy += report.totalAudioEnergy ?? 0;
      }
    }
    return total;
  });

export async function expectRising(page: Page, figure: "frames" | "energy") {
  let lowest = Infinity;
  const rise = async () => {
    const now = (await received(page))[figure];
    // A rebuilt connection counts from zero again.
    lowest = Math.min(lowest, now);
    return now - lowest;
  };
  await expect.poll(rise, { message: figure, intervals: [100] }).toBeGreaterThan(figure === "frames" ? 2 : 0.001);
}

export const expectSeesAndHears = (...pages: Page[]) =>
  Promise.all(pages.flatMap((page) => [expectRising(page, "frames"), expectRising(page, "energy")]));

export const tile = (page: Page, name: string) => page.getByRole("group", { name, exact: true });

export async function drag(page: Page, [fromX, fromY]: number[], [toX, toY]: number[]) {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 12 });
  await page.mouse.up();
}

export async function expectPicture(page: Page, name: string) {
  const width = () =>
    tile(page, name)
      .locator("video")
      .evaluate((video: HTMLVideoElement) => video.videoWidth);
  await expect.poll(width, { message: `the picture of ${name}`, intervals: [100] }).toBeGreaterThan(0);
}
