import { expect, test } from "bun:test";
import { say } from "@partners/testkit/chats";
import { eventually } from "@partners/testkit/mail";
import { signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";
import { routeDecisions } from "./decisions";
import { furnishCompany } from "./world";

const server = await serverForFile({ RATE_LIMITS: "off", WEBHOOK_PRIVATE_ADDRESSES: "allow" });
const hooked = [];
const receiver = Bun.serve({
  hostname: "127.0.0.1",
  port: 0,
  fetch: async (request) => new Response(String(hooked.push(await request.text()))),
});
receiver.unref();

/** The answer of every GET that the colleague and the host can make about their company. */
async function observe(world, colleague) {
  const seen = {};
  for (const [name, decisions] of Object.entries(routeDecisions)) {
    for (const { kind, path = name.slice(4) } of name.startsWith("GET") ? [decisions].flat() : []) {
      const caller = { host: world.host, ownCompany: world.host, team: colleague, company: colleague }[kind];
      // A file's links are signed afresh for each request.
      const answer = await caller?.call(
        "GET",
        path.replaceAll(/<(\w+)>/g, (_, id) => world.ids[id]),
      );
      seen[path] = JSON.stringify(answer?.body)?.replaceAll(/downloads\/[\w.-]+|DTSTAMP:\w+/g, "");
    }
  }
  return seen;
}

test("nothing that one company can observe changes, or holds a marker, while the person acts in another", async () => {
  const person = await signUp(server, "sign-in-marker@private.example");
  const [colleague, otherColleague] = [await signUp(server), await signUp(server)];
  const [socket, watcher] = [await person.connect(), await colleague.connect()];
  const alder = await furnishCompany(server, "Alder", person, socket, colleague);
  await alder.host.post("/host/webhooks", { url: receiver.url.href });
  const before = await observe(alder, colleague);
  await watcher.settle();
  const eventsBefore = watcher.events.length;

  const card = { title: "Marker title", email: "card-marker@birch.example", phone: "+12025550143" };
  const birch = await furnishCompany(server, "Marker", person, socket, otherColleague, card);
  const { channel, meeting, topic, company } = birch.ids;
  socket.send({ type: "typing", channelId: channel });
  socket.send({ type: "read", channelId: channel, seq: 1 });
  socket.send({ type: "share.request", meetingId: meeting });
  await socket.next("share.granted");
  await person.post(`/topics/${topic}/read`);
  await person.put(`/companies/${company}/card`, { displayName: "Marker renamed", ...card });
  await person.patch(`/companies/${company}/membership`, { muted: true });
  await (await (await person.secondDevice()).connect()).close();
  await person.delete(`/companies/${company}/membership`);

  await watcher.settle();
  expect(watcher.events.slice(eventsBefore).map(({ type }) => type)).toEqual(["pong"]);
  expect(await observe(alder, colleague)).toEqual(before);

  await say(socket, { id: alder.ids.channel }, "Goodbye");
  await person.put(`/companies/${alder.host.id}/card`, { displayName: "Renamed" });
  await person.post(`/invitations/${alder.ids.invitation}/accept`);
  await person.delete("/account");
  await watcher.settle();
  await observe(alder, colleague);
  await eventually("both webhooks", () => hooked.length >= 2 || undefined);
  const everything = [...colleague.received, ...alder.host.received, ...hooked].join("\n");
  expect(everything).toContain("Alder message");
  for (const secret of [/marker/i, "2025550143", person.id, ...Object.values(birch.ids)]) {
    expect(everything).not.toMatch(secret);
  }
});
