import { expect, test } from "bun:test";
import { createHmac } from "node:crypto";
import { Stage } from "@partners/testkit/media/stage";
import { until } from "@partners/testkit/media/until";
import { forwardingSuite } from "./forwarding-suite";
import { join, receivesOnly, watch } from "./people";

const host = "127.0.0.1";

forwardingSuite(() => ({ host }));

function recorded(stage: Stage, peerId: string, passOn = true) {
  const signals = [];
  const person = join(stage, peerId, {
    tamper(signal) {
      signals.push(signal);
      return passOn || signal.kind === "welcome" ? signal : undefined;
    },
  });
  return Object.assign(person, {
    signal: (kind: string) => until(() => signals.find((signal) => signal.kind === kind)),
  });
}

test.concurrent("by default it offers loopback alone, over UDP and TCP, and names no outside server", async () => {
  await using stage = new Stage({ host });
  expect(stage.media.processIds()).toEqual([]);
  using ann = recorded(stage, "ann");
  const { sdp } = await ann.signal("answer");
  const candidates = [...sdp.matchAll(/^a=candidate:\S+ \d+ (\S+) \d+ (\S+)/gm)].map(
    ([, protocol, address]) => `${protocol} ${address}`,
  );
  expect(new Set(candidates)).toEqual(new Set([`udp ${host}`, `tcp ${host}`]));
  expect((await ann.signal("welcome")).iceServers).toEqual([]);
});

test.concurrent("it advertises the public address, and hands out TURN credentials that expire", async () => {
  const turn = { urls: ["turn:127.0.0.1:9"], secret: "shared" };
  await using stage = new Stage({ host, publicAddress: "127.0.0.9", turn });
  using ann = recorded(stage, "ann", false);
  expect(new Set((await ann.signal("answer")).sdp.match(/127\.0\.0\.\d+(?= \d+ typ)/g))).toEqual(
    new Set(["127.0.0.9"]),
  );
  const [{ urls, username, credential }] = (await ann.signal("welcome")).iceServers;
  expect([urls, credential]).toEqual([turn.urls, createHmac("sha1", "shared").update(username).digest("base64")]);
  expect(Number.parseInt(username) - Date.now() / 1000).toBeWithin(4.5 * 3600, 6 * 3600);
});

test.concurrent("a process that hangs is replaced, and its meeting goes on", async () => {
  await using stage = new Stage({ host });
  using _ann = join(stage, "ann").turnOn("camera");
  using eve = join(stage, "eve");
  watch(eve, 180, "ann camera");
  await receivesOnly(eve, "ann camera 0");
  const [hung] = stage.media.processIds();
  process.kill(hung, "SIGSTOP");
  expect(await until(() => stage.warnings[0])).toContain("stopped answering");
  await receivesOnly(eve, "ann camera 0");
  expect(stage.media.processIds()).not.toContain(hung);
});

test.concurrent("the server never loads werift, and its media process dies with it", async () => {
  const script = `
    import { createMedia } from "../src/create-media";
    const media = createMedia({ host: "${host}" }, console);
    media.openPeer("room", "ann", { video: true });
    console.log(JSON.stringify([media.processIds()[0], Object.keys(require.cache).filter((path) => /werift|pool.ts/.test(path))]));`;
  const server = Bun.spawn([process.execPath, "--eval", script], { cwd: import.meta.dirname });
  const [child, modules] = JSON.parse(Buffer.from((await server.stdout.getReader().read()).value).toString());
  server.kill("SIGKILL");
  expect(modules).toEqual([expect.stringContaining("pool.ts")]);
  await until(
    () =>
      !/^[^Z]/.test(
        Bun.spawnSync(["ps", "-o", "stat=", "-p", String(child)])
          .stdout.toString()
          .trim(),
      ),
  );
});
