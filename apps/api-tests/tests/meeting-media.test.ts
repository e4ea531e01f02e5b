import { afterAll, expect, setDefaultTimeout, test } from "bun:test";
import { chmod, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openPrivateCluster } from "@partners/api/db/private-cluster";
import { Synthetic } from "@partners/testkit/media/synthetic";
import { until } from "@partners/testkit/media/until";
import { teamOf } from "@partners/testkit/meetings";
import { startTestServer } from "@partners/testkit/server";

const cleanup = new AsyncDisposableStack();
afterAll(() => cleanup.disposeAsync(), 60_000);

/** Servers hear each other only through a DATABASE_URL, which a run of this file alone has to provide. */
async function sharedDatabase() {
  if (process.env.TEST_DATABASE_URL) return {};
  const folder = cleanup.adopt(await mkdtemp(join(tmpdir(), "partners-")), (path) => rm(path, { recursive: true }));
  await chmod(folder, 0o711);
  return { DATABASE_URL: cleanup.adopt(await openPrivateCluster(folder), (cluster) => cluster.stop()).url };
}

setDefaultTimeout(90_000);
const server = cleanup.adopt(await startTestServer(await sharedDatabase()), (running) => running.stop());

/** A synthetic caller, whose bare signals a local bridge wraps in the API's events. It ignores being unseated. */
async function caller(person, meetingId, url) {
  const { roomToken } = await person.post(`/meetings/${meetingId}/join`);
  const api = new WebSocket(`${url.replace("http", "ws")}/ws?token=${person.token}`);
  await new Promise((resolve) => api.addEventListener("message", resolve));
  const send = (event) => api.send(JSON.stringify({ ...event, meetingId }));
  const bridge = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    fetch: (request, self) => void self.upgrade(request),
    websocket: {
      open(socket) {
        api.addEventListener("message", ({ data }) => {
          const { type, signal } = JSON.parse(data);
          if (type === "media.signal") socket.send(JSON.stringify(signal));
          if (type === "media.reopen") send({ type: "media.open", roomToken });
        });
        send({ type: "media.open", roomToken });
      },
      message: (_socket, text) => send({ type: "media.signal", signal: JSON.parse(String(text)) }),
    },
  });
  cleanup.defer(() => void bridge.stop(true));
  const seat = { roomId: meetingId, peerId: person.card.id, video: true };
  return cleanup.use(new Synthetic(bridge.url.origin, { ...seat, bitrateShare: 0.02 }).turnOn("microphone", "camera"));
}

async function receives(viewer, person) {
  viewer.call.setView([{ peerId: person.card.id, source: "camera", width: 160, height: 90 }]);
  viewer.packets.clear();
  await until(() => [...viewer.packets.keys()].some((key) => key.startsWith(`${person.card.id} camera`)));
}

test("a call spans two servers, outlives the one that carries it, and drops a removed member", async () => {
  const other = await startTestServer(server.environment);
  cleanup.defer(() => other.stop());
  const {
    company,
    team,
    people: [ann, ben, cy],
  } = await teamOf(server, "Ann", "Ben", "Cy");
  const { id } = await ann.post(`/teams/${team.id}/meetings`);
  const flowing = async () =>
    (await ann.get(`/meetings/${id}`)).room.seats.filter(({ held }) => !held).map(({ cardId }) => cardId);

  const first = await caller(ann, id, other.url);
  await until(async () => (await flowing()).length === 1);
  const [second, third] = [await caller(ben, id, server.url), await caller(cy, id, server.url)];
  await Promise.all([receives(first, ben), receives(second, ann)]);

  await other.stop();
  await until(() => !(ann.card.id in second.call.getSnapshot().peers));
  await Promise.all([receives(second, cy), receives(third, ben)]);
  await until(async () => (await flowing()).length === 2);
  await server.advance(30_000);
  expect((await ben.get(`/meetings/${id}`)).room.seats.map(({ cardId }) => cardId)).toEqual([ben.card.id, cy.card.id]);

  await company.delete(`/host/members/${cy.card.id}`);
  await until(() => !(cy.card.id in second.call.getSnapshot().peers));
  await until(async () => {
    const before = third.bytes;
    await Bun.sleep(300);
    return third.bytes === before;
  });
  expect(await flowing()).toEqual([ben.card.id]);
});
