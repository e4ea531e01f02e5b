import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import type { MediaSettings } from "@partners/media/engine";
import { launchChromium, visit } from "@partners/testkit/media/browser";
import { Stage } from "@partners/testkit/media/stage";
import { until } from "@partners/testkit/media/until";
import { hears, sees } from "./people";

/** One meeting in Chromium, on any engine. `crash` kills the process that carries it. */
export function browserSuite(settings: () => MediaSettings, crash: (stage: Stage) => unknown) {
  describe("in Chromium", () => {
    const opened = new AsyncDisposableStack();
    let stage, ann, bob;
    beforeAll(async () => {
      stage = opened.use(new Stage(settings()));
      const browser = opened.use(await launchChromium());
      ann = await visit(browser, stage.url, { peerId: "ann", lines: 360 });
      bob = await visit(browser, stage.url, { peerId: "bob", sources: ["camera"] });
    });
    afterAll(() => opened.disposeAsync());

    const connectionsMade = () =>
      Promise.all([ann, bob].map(({ guest }) => guest.evaluate((self) => self.connections.length)));
    const allIsWell = () => Promise.all([sees(ann, "bob camera"), sees(bob, "ann camera"), hears(bob)]);

    async function rebuildsAfter(fault: () => unknown) {
      const before = await connectionsMade();
      await fault();
      await until(async () => (await connectionsMade())[0] > before[0]);
      await allIsWell();
      expect(await ann.guest.evaluate(({ call, errors }) => [call.getSnapshot().status, errors])).toEqual([
        "connected",
        [],
      ]);
    }

    test("two people see and hear each other, and a microphone granted later needs no rejoin", async () => {
      await allIsWell();
      const before = await connectionsMade();
      await bob.guest.evaluate((self) => self.turnOn("microphone"));
      await hears(ann);
      expect(await connectionsMade()).toEqual(before);
    });

    test("someone who denied camera and microphone joins and receives", async () => {
      await using browser = await launchChromium("denied");
      const eve = await visit(browser, stage.url, { peerId: "eve", sources: [] });
      expect(await eve.guest.evaluate((self) => self.turnOn("camera").catch(({ name }) => name))).toBe(
        "NotAllowedError",
      );
      await Promise.all([sees(eve, "ann camera"), hears(eve)]);
      stage.media.closePeer("room", "eve");
    });

    test("the decoder follows a switch of camera and of layer, both ways", async () => {
      await ann.guest.evaluate((self) => self.turnOn("camera"));
      await bob.guest.evaluate((self) => self.showTiles(360));
      await until(async () => (await sees(bob, "ann camera")) === 360);
      await bob.guest.evaluate((self) => self.showTiles(180));
      await until(async () => (await sees(bob, "ann camera")) <= 180);
      expect(stage.warnings).toEqual([]);
    });

    test("a shared screen shows until its grant ends", async () => {
      stage.media.allowShare("room", "bob");
      await bob.guest.evaluate((self) => self.turnOn("screen"));
      expect(await sees(ann, "bob screen")).toBeGreaterThan(0);
      stage.media.allowShare("room", null);
      await until(() => ann.guest.evaluate(({ call }) => call.getSnapshot().peers.bob.screen === null));
    });

    test("a lost socket does not interrupt media", async () => {
      await allIsWell();
      const before = await connectionsMade();
      const seen = stage.events.length;
      stage.dropSockets();
      await until(() => stage.events.length >= seen + 2);
      await allIsWell();
      expect(await connectionsMade()).toEqual(before);
    });

    test("a client rebuilds when told that its network changed", () =>
      rebuildsAfter(() => ann.guest.evaluate(({ call }) => call.rebuild())));

    test("the meeting survives a restart of the server", () => rebuildsAfter(() => stage.restart()));

    test("the meeting survives a crash of its forwarder", async () => {
      await rebuildsAfter(() => crash(stage));
      expect(stage.warnings).toContainEqual(expect.stringContaining("forwarder was lost"));
    });
  });
}
