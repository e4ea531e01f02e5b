import { findProgram } from "@partners/api/system/programs";
import { type Browser, chromium, type JSHandle } from "playwright-core";
import type { Guest, PageOptions } from "./page";

export interface Visitor extends AsyncDisposable {
  guest: JSHandle<Guest>;
}

/** Chromium with a fake camera, microphone and screen, and none of the flags that ease its rules for networks. */
export function launchChromium(permissions: "granted" | "denied" = "granted"): Promise<Browser> {
  return chromium.launch({
    executablePath: findProgram("chromium"),
    args: [
      "--use-fake-device-for-media-stream",
      "--autoplay-policy=no-user-gesture-required",
      permissions === "granted" ? "--use-fake-ui-for-media-stream" : "--deny-permission-prompts",
    ],
  });
}

export async function visit(
  browser: Browser,
  stageUrl: string,
  options: Pick<PageOptions, "peerId"> & Partial<PageOptions>,
): Promise<Visitor> {
  const page = await browser.newPage();
  await page.goto(stageUrl);
  const complete: PageOptions = {
    roomId: "room",
    video: true,
    sources: ["microphone", "camera"],
    lines: 180,
    tile: 180,
    frameRate: 15,
    ...options,
  };
  return {
    guest: await page.evaluateHandle((given) => enterStage(given), complete),
    [Symbol.asyncDispose]: () => page.close(),
  };
}
