import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import { launchChromium, visit } from "@partners/testkit/media/browser";
import { dropPackets, MACHINE_ADDRESS, moveMachine } from "@partners/testkit/media/namespace";
import { janusSettings, startCoturn, startJanus } from "@partners/testkit/media/servers";
import { Stage } from "@partners/testkit/media/stage";
import { until } from "@partners/testkit/media/until";
import { isolated } from "./isolated";
import { hears, join, reception, sees } from "./people";

const portRange = [20_000, 20_099];
const relayRange = [21_000, 21_099];
const media = portRange.join("-");

isolated(import.meta.path, () => {
  const opened = new AsyncDisposableStack();
  const engines = { embedded: { host: "127.0.0.1", portRange } };
  let browser;
  beforeAll(async () => {
    engines.janus = janusSettings(opened.use(await startJanus(portRange)));
    browser = opened.use(await launchChromium());
  });
  afterAll(() => opened.disposeAsync());

  async function meeting(settings, options = {}) {
    const stack = new AsyncDisposableStack();
    const stage = stack.use(new Stage(settings));
    const ann = stack.use(await visit(browser, stage.url, { peerId: "ann", ...options }));
    const bob = stack.use(await visit(browser, stage.url, { peerId: "bob", sources: [], ...options.viewer }));
    await Promise.all([sees(bob, "ann camera"), hears(bob)]);
    return Object.assign(stack, { stage, ann, bob });
  }

  describe.each(["embedded", "janus"])("%s", (engine) => {
    test("connects over TCP where UDP is blocked", async () => {
      using _fault = dropPackets("meta l4proto udp");
      await using room = await meeting(engines[engine]);
      expect((await reception(room.bob)).paths).toEqual(["tcp", "tcp"]);
    });

    test("connects through coturn where every direct path is blocked", async () => {
      await using coturn = await startCoturn(MACHINE_ADDRESS, relayRange);
      using _fault = dropPackets(`tcp dport ${media}`, `udp dport ${media} udp sport != ${relayRange.join("-")}`);
      await using room = await meeting({ ...engines[engine], turn: { urls: [coturn.url], secret: coturn.secret } });
      expect((await reception(room.bob)).paths).toEqual(["relay", "relay"]);
    });

    test("a viewer who loses packets is marked and gets a smaller layer, until the loss ends", async () => {
      await using room = await meeting(engines[engine], { lines: 360, viewer: { tile: 360 } });
      const marked = () => room.ann.guest.evaluate(({ call }) => call.getSnapshot().peers.bob.poorConnection);
      await until(async () => (await sees(room.bob, "ann camera")) === 360);
      {
        using _fault = dropPackets(`udp sport ${media} udp length > 120 numgen random mod 100 < 20`);
        await until(marked);
        await until(async () => (await sees(room.bob, "ann camera")) <= 180);
      }
      await until(async () => (await sees(room.bob, "ann camera")) === 360);
      expect(await marked()).toBe(false);
    });

    test("each picture is played in step with its voice, also in sections that were someone else's", async () => {
      await using room = await meeting(engines[engine]);
      room.stage.media.closePeer("room", "ann");
      for (const peerId of ["cat", "dan"]) room.use(await visit(browser, room.stage.url, { peerId }));
      const inStep = async () => Object.entries((await reception(room.bob)).pictures).filter(([, it]) => it.inStep);
      await until(async () => (await inStep()).length === 2);
      expect((await inStep()).map(([name]) => name).toSorted()).toEqual(["cat camera", "dan camera"]);
    });

    test("media returns by itself after the machine's address changes", async () => {
      await using room = await meeting(engines[engine]);
      await room.ann.guest.evaluate(({ call }) => {
        globalThis.statuses = new Set();
        call.subscribe(() => statuses.add(call.getSnapshot().status));
      });
      moveMachine("10.77.0.2");
      try {
        await until(() => room.ann.guest.evaluate(() => statuses.has("reconnecting")));
        await Promise.all([sees(room.bob, "ann camera"), hears(room.bob)]);
        expect(await room.ann.guest.evaluate(({ call }) => call.getSnapshot().peers.ann.microphoneOn)).toBe(true);
      } finally {
        moveMachine(MACHINE_ADDRESS);
      }
    });
  });

  test("on every interface, the embedded engine is reached at the machine's address", async () => {
    await using room = await meeting({ host: "0.0.0.0", portRange });
    expect(await room.bob.guest.evaluate(({ connections }) => connections[0].remoteDescription.sdp)).toContain(
      `${MACHINE_ADDRESS} 2000`,
    );
  });

  test("a client that falls silent is reported as dropped", async () => {
    await using room = await meeting(engines.embedded);
    using _fault = dropPackets(`th dport ${media}`);
    expect(await until(() => room.stage.events.find(({ type }) => type === "dropped"))).toMatchObject({
      roomId: "room",
    });
  });

  test("a full port range is named, and the person gets in when ports come free", async () => {
    await using stage = new Stage({ host: MACHINE_ADDRESS, portRange: [22_000, 22_001] });
    using ann = join(stage, "ann");
    await until(() => ann.call.getSnapshot().status === "connected");
    using bob = join(stage, "bob");
    expect(await until(() => stage.warnings[0])).toContain("port range");
    stage.media.closePeer("room", "ann");
    await until(() => bob.call.getSnapshot().status === "connected");
  });
});
