import { expect, test } from "bun:test";
import { openRelay } from "@partners/api/realtime/relay";
import { eventually } from "@partners/testkit/mail";
import { sharedDatabase } from "@partners/testkit/process";
import * as fc from "fast-check";

async function join(url) {
  const heard = { messages: [], gaps: 0 };
  const relay = await openRelay(url, { receive: (message) => heard.messages.push(message), gap: () => heard.gaps++ });
  return { ...relay, heard, [Symbol.asyncDispose]: () => relay.close() };
}

test("messages of any size and content arrive once, in order, and not at their sender", async () => {
  await using database = await sharedDatabase();
  await using a = await join(database.environment.DATABASE_URL);
  await using b = await join(database.environment.DATABASE_URL);
  const texts = await fc.sample(fc.string({ unit: "binary", maxLength: 6000, size: "max" }), { numRuns: 200, seed: 8 });
  const messages = [...texts, "\0\ud800", "same", "same", "x".repeat(2_000_000)];
  for (const [index, message] of messages.entries()) {
    a.send(message);
    if (index % 7 === 0) await Bun.sleep(1);
  }
  await eventually("every message", async () => b.heard.messages.length >= messages.length);
  expect(b.heard).toEqual({ messages, gaps: 0 });
  expect(a.heard.messages).toEqual([]);
});

test("a server that dies without a goodbye counts as a gap", async () => {
  await using database = await sharedDatabase();
  await using survivor = await join(database.environment.DATABASE_URL);
  const script = `const { openRelay } = await import("@partners/api/realtime/relay");
    await openRelay(${JSON.stringify(database.environment.DATABASE_URL)}, { receive() {}, gap() {} });
    process.kill(process.pid, "SIGKILL");`;
  await Bun.spawn([process.execPath, "-e", script], { cwd: import.meta.dir }).exited;
  expect(await eventually("a gap", async () => survivor.heard.gaps)).toBe(1);
});
