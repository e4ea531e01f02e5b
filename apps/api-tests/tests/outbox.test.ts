import { expect, test } from "bun:test";
import { Outbox } from "@partners/client/outbox";
import { Socket } from "@partners/client/socket";
import { teamChat } from "@partners/testkit/chats";
import { serverForFile } from "@partners/testkit/suite";
import * as fc from "fast-check";

const server = await serverForFile();

async function until(condition) {
  while (!condition()) await Bun.sleep(2);
}

/** A phone whose storage outlives its app, on a network that can swallow frames in either direction. */
function phoneOf(person, channel) {
  const stored = new Map();
  const phone = { lostSends: 0, lostAnswers: 0, readyFiles: new Map(), stored, socket: undefined, outbox: undefined };
  const stop = () => {
    phone.socket?.stop();
    phone.outbox?.pause();
  };
  const restart = () => {
    stop();
    const socket = new Socket({ server: server.url, token: async () => person.token });
    phone.socket = socket;
    phone.outbox = new Outbox({
      resendMs: 25,
      socket: {
        send: (frame) => (phone.lostSends > 0 ? phone.lostSends-- > 0 : socket.send(frame)),
        on: (type, handle) =>
          socket.on(type, (event) => (type !== "ready" && phone.lostAnswers > 0 ? phone.lostAnswers-- : handle(event))),
      },
      storage: {
        load: async () => [...stored.values()].reverse(),
        save: async (message) => void stored.set(message.clientId, message),
        remove: async (message) => void stored.delete(message.clientId),
      },
      files: {
        attachmentIds: (ids) =>
          ids.every((id) => phone.readyFiles.has(id)) ? ids.map((id) => phone.readyFiles.get(id)) : undefined,
        discard: () => {},
      },
    });
    socket.start();
  };
  const write = (text, fields = {}) =>
    phone.outbox.add({
      clientId: crypto.randomUUID(),
      companyId: channel.companyId,
      teamId: channel.teamId,
      channelId: channel.id,
      senderCardId: person.card.id,
      text,
      fileIds: [],
      sentAt: new Date().toISOString(),
      ...fields,
    });
  restart();
  return Object.assign(phone, { restart, write, [Symbol.dispose]: stop });
}

const historyOf = async (person, channel) => (await person.list(`/channels/${channel.id}/messages`)).reverse();

test("through drops, lost frames and restarts, each message arrives once and in one order for everybody", async () => {
  const { ann, bob, channel } = await teamChat(server);
  const written = [[], []];
  const action = fc.constantFrom(
    "write",
    "write",
    "write",
    "wait",
    "wait",
    "drop",
    "loseSend",
    "loseAnswer",
    "restartApp",
  );
  const steps = fc.array(fc.tuple(fc.nat(1), action), { minLength: 20, maxLength: 40 });
  let run = 0;
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      using annPhone = phoneOf(ann, channel);
      using bobPhone = phoneOf(bob, channel);
      const phones = [annPhone, bobPhone];
      const watcher = await bob.connect();
      const restartAt = run++ % 5 === 0 ? 10 : -1;
      for (const [index, [who, step]] of script.entries()) {
        const phone = phones[who];
        if (index === restartAt) await server.restart();
        if (step === "write") {
          written[who].push(index % 3 === 0 ? "ok" : `${run}.${index}`);
          await phone.write(written[who].at(-1));
        }
        if (step === "wait") await Bun.sleep(index % 7);
        if (step === "drop") phone.socket.wake(phone.socket.drop());
        if (step === "loseSend") phone.lostSends++;
        if (step === "loseAnswer") phone.lostAnswers++;
        if (step === "restartApp") phone.restart();
      }
      await until(() => phones.every((phone) => phone.stored.size === 0));
      await watcher.close();
      const history = await historyOf(ann, channel);
      const textsOf = ({ card }) =>
        history.filter((message) => message.senderCardId === card.id).map(({ text }) => text);
      expect([textsOf(ann), textsOf(bob)]).toEqual(written);
      const heard = watcher.ofType("message.new").map((event) => event.message);
      expect(heard).toEqual(history.slice((heard[0]?.seq ?? 1) - 1).slice(0, heard.length));
    }),
    { seed: 20_310_115, numRuns: 10, endOnFailure: true },
  );
});

test("a message waiting for a file, or refused, holds up no later one, and keeps its text", async () => {
  const { ann, bob, channel } = await teamChat(server);
  using phone = phoneOf(ann, channel);
  await phone.write("with a file", { fileIds: ["local"] });
  await phone.write("under another card", { senderCardId: bob.card.id });
  await phone.write("plain");
  await until(() => phone.stored.size === 2);
  expect(await historyOf(bob, channel)).toMatchObject([{ text: "plain" }]);

  phone.restart();
  const file = { companyId: channel.companyId, fileName: "empty.txt", mimeType: "text/plain", sizeBytes: 0 };
  const { id, uploadUrl } = await ann.post("/attachments", file);
  await ann.put(uploadUrl, new Uint8Array());
  phone.readyFiles.set("local", id);
  phone.outbox.flush();
  await until(() => phone.stored.size === 1);
  expect(await historyOf(bob, channel)).toMatchObject([
    { text: "plain" },
    { text: "with a file", attachmentIds: [id] },
  ]);
  expect(phone.outbox.getSnapshot()).toMatchObject([{ text: "under another card", failure: "Chat not found" }]);
});
