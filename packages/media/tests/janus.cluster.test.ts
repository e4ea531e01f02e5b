import { afterAll, beforeAll, expect, test } from "bun:test";
import { janusSettings, startJanus } from "@partners/testkit/media/servers";
import { Stage } from "@partners/testkit/media/stage";
import { until } from "@partners/testkit/media/until";
import { browserSuite } from "./browser-suite";
import { forwardingSuite } from "./forwarding-suite";
import { isolated } from "./isolated";
import { join, receivesOnly, watch } from "./people";

isolated(import.meta.path, () => {
  const opened = new AsyncDisposableStack();
  const ranges = [
    [20_000, 24_999],
    [25_000, 29_999],
  ];
  const startPool = async (stack) =>
    (await Promise.all(ranges.map((range) => startJanus(range)))).map((server) => stack.use(server));
  let pool;
  beforeAll(async () => void (pool = await startPool(opened)));
  afterAll(() => opened.disposeAsync());

  forwardingSuite(() => janusSettings(...pool));

  /** The server that a stage's next session lands on, told from the ports that it offers. */
  async function serverOf(stage, servers, roomId) {
    let port;
    const tamper = (signal) => {
      if (signal.kind === "answer") port = Number(/ udp \d+ \S+ (\d+) typ/.exec(signal.sdp)[1]);
      return signal;
    };
    using _probe = join(stage, "probe", { roomId, tamper });
    await until(() => port);
    stage.media.closePeer(roomId, "probe");
    return servers[ranges.findIndex(([, last]) => port <= last)];
  }

  test("rooms go to the least loaded server, and move when theirs stops answering", async () => {
    await using stack = new AsyncDisposableStack();
    const servers = await startPool(stack);
    const stage = stack.use(new Stage(janusSettings(...servers)));
    using _ann = join(stage, "ann").turnOn("camera");
    using eve = join(stage, "eve");
    watch(eve, 180, "ann camera");
    await receivesOnly(eve, "ann camera 0");
    const busy = await serverOf(stage, servers, "room");
    expect(await serverOf(stage, servers, "second")).not.toBe(busy);

    process.kill(busy.pid, "SIGSTOP");
    await until(() => stage.warnings.some((warning) => warning.includes("does not answer")));
    await receivesOnly(eve, "ann camera 0");
    expect(await serverOf(stage, servers, "room")).not.toBe(busy);
  });

  test("a wrong secret is reported by name", async () => {
    await using stage = new Stage({ host: "127.0.0.1", janus: { urls: [pool[0].url], secret: "wrong" } });
    stage.media.openPeer("room", "ann", { video: true });
    expect(await until(() => stage.warnings[0])).toContain("secret");
  });

  browserSuite(
    () => janusSettings(...pool),
    async (stage) => process.kill((await serverOf(stage, pool, "room")).pid, "SIGKILL"),
  );
});
