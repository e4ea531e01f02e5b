import { afterAll, beforeAll, expect, test } from "bun:test";
import type { MediaSettings } from "@partners/media/engine";
import { Stage } from "@partners/testkit/media/stage";
import { until } from "@partners/testkit/media/until";
import { FORWARDED_VOICES } from "../src/rooms/voices";
import { join, receivesOnly, watch } from "./people";

/** Who receives which packets, on any engine. */
export function forwardingSuite(settings: () => MediaSettings) {
  let stage: Stage;
  beforeAll(() => void (stage = new Stage(settings())));
  afterAll(() => stage[Symbol.asyncDispose]());

  const eventsOf = (roomId: string, peerId: string) =>
    stage.events.filter((event) => event.roomId === roomId && event.peerId === peerId).map(({ type }) => type);

  test.concurrent("a viewer gets only the visible tiles, at the layer that fits", async () => {
    const roomId = "tiles";
    using _ann = join(stage, "ann", { roomId }).turnOn("camera");
    using _bob = join(stage, "bob", { roomId }).turnOn("camera");
    using eve = join(stage, "eve", { roomId });
    watch(eve, 150, "ann camera");
    await receivesOnly(eve, "ann camera 0");
    watch(eve, 720, "ann camera");
    await receivesOnly(eve, "ann camera 2");
    watch(eve, 400, "bob camera");
    await receivesOnly(eve, "bob camera 1");
    expect(eventsOf(roomId, "eve")).toEqual(["connected"]);
  });

  test.concurrent("an audio-only peer sends and receives no camera, whatever its client does, and gets the share", async () => {
    const roomId = "seats";
    using ann = join(stage, "ann", { roomId }).turnOn("camera", "screen");
    using late = join(stage, "late", { roomId, video: false }).turnOn("microphone", "camera");
    late.disobedient = true;
    late.level = 30;
    watch(ann, 180, "late camera", "late screen");
    watch(late, 180, "ann camera", "ann screen");
    await until(() => ann.packets.has("late microphone 0"));
    stage.media.allowShare(roomId, "ann");
    await until(() => late.packets.get("ann screen 0") > 5);
    expect([...late.packets.keys()]).toEqual(["ann screen 0"]);
    expect([...ann.packets.keys()]).toEqual(["late microphone 0"]);
    expect(late.call.getSnapshot().peers.ann.camera).toBeNull();

    stage.media.allowVideo(roomId, "late", true);
    stage.media.allowShare(roomId, null);
    await Promise.all([receivesOnly(late, "ann camera 0"), receivesOnly(ann, "late microphone 0", "late camera 0")]);
    stage.media.allowVideo(roomId, "late", false);
    await receivesOnly(ann, "late microphone 0");
  });

  test.concurrent("only the loudest voices are forwarded, and the loudest is the speaker", async () => {
    const roomId = "voices";
    using people = new DisposableStack();
    const talkers = Array.from({ length: FORWARDED_VOICES + 1 }, (_, index) => {
      const talker = people.use(join(stage, `t${index}`, { roomId }).turnOn("microphone"));
      talker.level = [10, 25, 25, 25, 45][index];
      return talker;
    });
    const eve = people.use(join(stage, "eve", { roomId }));
    await receivesOnly(eve, ...[0, 1, 2, 3].map((index) => `t${index} microphone 0`));
    await until(() => eve.call.getSnapshot().speaker === "t0");
    for (const talker of talkers.slice(0, -1)) talker.level = 90;
    await until(() => eve.packets.has("t4 microphone 0"));
    await until(() => eve.call.getSnapshot().speaker === "t4");
    expect(eve.call.getSnapshot()).toMatchObject({ talking: true, peers: { t0: { microphoneOn: true } } });
    talkers.at(-1).level = 90;
    await until(() => !eve.call.getSnapshot().talking);
    expect(eve.call.getSnapshot().speaker).not.toBeNull();
  });

  test.concurrent("the host's mute holds against a client that ignores it, and the person may unmute", async () => {
    const roomId = "mute";
    let deaf = true;
    const tamper = (signal) => (deaf && signal.kind === "muted" ? undefined : signal);
    using ann = join(stage, "ann", { roomId, tamper }).turnOn("microphone", "camera");
    using eve = join(stage, "eve", { roomId });
    ann.level = 30;
    watch(eve, 180, "ann camera");
    await receivesOnly(eve, "ann microphone 0", "ann camera 0");
    stage.media.mute(roomId, "ann");
    ann.turnOn("microphone");
    await receivesOnly(eve, "ann camera 0");
    expect(eve.call.getSnapshot().peers.ann.microphoneOn).toBe(false);

    deaf = false;
    stage.media.openPeer(roomId, "ann", { video: true });
    await until(() => ann.timesMuted === 1);
    ann.turnOn("microphone");
    await receivesOnly(eve, "ann microphone 0", "ann camera 0");
  });

  test.concurrent("a closed peer is neither heard nor sent to, and rooms stay apart", async () => {
    const roomId = "removal";
    using ann = join(stage, "ann", { roomId }).turnOn("camera");
    using bob = join(stage, "bob", { roomId }).turnOn("camera");
    using eve = join(stage, "eve", { roomId });
    using stranger = join(stage, "stranger", { roomId: "elsewhere" });
    for (const viewer of [bob, eve, stranger]) watch(viewer, 180, "ann camera", "bob camera");
    await Promise.all([receivesOnly(eve, "ann camera 0", "bob camera 0"), receivesOnly(bob, "ann camera 0")]);
    stage.media.closePeer(roomId, "bob");
    await receivesOnly(eve, "ann camera 0");
    bob.packets.clear();
    await receivesOnly(eve, "ann camera 0");
    expect([bob.packets.size, stranger.packets.size]).toEqual([0, 0]);
    expect(Object.keys(ann.call.getSnapshot().peers).toSorted()).toEqual(["ann", "eve"]);

    using _cat = join(stage, "cat", { roomId }).turnOn("camera");
    watch(eve, 180, "ann camera", "cat camera");
    await receivesOnly(eve, "ann camera 0", "cat camera 0");
  });

  test.concurrent("a second device takes over the peer, and others see one of it", async () => {
    const roomId = "devices";
    using eve = join(stage, "eve", { roomId });
    watch(eve, 180, "ann camera");
    using first = join(stage, "ann", { roomId }).turnOn("camera");
    await receivesOnly(eve, "ann camera 0");
    using second = join(stage, "ann", { roomId }).turnOn("microphone");
    second.level = 30;
    await receivesOnly(eve, "ann microphone 0");
    first.call.close();
    expect(Object.keys(eve.call.getSnapshot().peers).toSorted()).toEqual(["ann", "eve"]);
  });

  test("a broken description harms nobody else", async () => {
    const roomId = "broken";
    using _ann = join(stage, "ann", { roomId }).turnOn("camera");
    using eve = join(stage, "eve", { roomId });
    watch(eve, 180, "ann camera");
    const unsubscribe = stage.media.subscribe(({ peerId, signal }) => {
      if (peerId !== "bad" || signal?.kind !== "welcome") return;
      stage.media.signal(roomId, "bad", { kind: "offer", session: signal.session, sdp: "v=0\r\nm=video nonsense" });
    });
    stage.media.openPeer(roomId, "bad", { video: true });
    await until(() => stage.warnings.some((warning) => warning.includes(roomId)));
    unsubscribe();
    stage.media.closePeer(roomId, "bad");
    await receivesOnly(eve, "ann camera 0");
    expect(stage.warnings.filter((warning) => !warning.includes(roomId))).toEqual([]);
  });
}
