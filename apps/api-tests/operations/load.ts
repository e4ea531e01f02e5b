import { expect } from "bun:test";
import { randomUUID } from "node:crypto";
import { eventually } from "@partners/testkit/mail";

/** Sends as the app does: each message again, under its client id, until it is acknowledged. */
export function keepSending(person, channel, url = person.url) {
  const acknowledged = [];
  let stopped = false;
  let socket;
  let faulted;
  async function send(frame) {
    if (!socket) {
      socket = await person.connect(url).catch(() => undefined);
      if (!socket) return undefined;
      faulted = Promise.race([socket.closed, socket.next("error").catch(() => undefined)]);
    }
    socket.send(frame);
    const answer = await Promise.race([
      socket.next("message.state", (event) => event.clientId === frame.clientId).catch(() => undefined),
      faulted,
    ]);
    if (answer?.state === "sent") return answer.message;
    await socket.close();
    socket = undefined;
  }
  const running = (async () => {
    while (!stopped) {
      const clientId = randomUUID();
      const frame = { type: "message.send", clientId, channelId: channel.id, text: clientId };
      acknowledged.push((await send(frame)) ?? (await eventually("an acknowledgement", () => send(frame))));
    }
    await socket?.close();
  })();
  return {
    acknowledged,
    async sendMore(count) {
      const goal = acknowledged.length + count;
      await eventually(`${count} more messages`, async () => acknowledged.length >= goal);
    },
    stop() {
      stopped = true;
      return running;
    },
  };
}

/** The channel holds exactly what was acknowledged, numbered without a gap. */
export async function expectNothingLostOrDoubled(reader, channel, senders) {
  await Promise.all(senders.map((sender) => sender.stop()));
  const brief = ({ seq, id, text }) => ({ seq, id, text });
  const stored = (await reader.list(`/channels/${channel.id}/messages?limit=200`)).reverse().map(brief);
  const acknowledged = senders.flatMap((sender) => sender.acknowledged).sort((a, b) => a.seq - b.seq);
  expect(stored).toEqual(acknowledged.map(brief));
  expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, index) => index + 1));
  return stored;
}
