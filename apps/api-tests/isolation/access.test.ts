import { describe, expect, test } from "bun:test";
import { ClientEvent } from "@partners/contracts/events";
import { Caller } from "@partners/testkit/caller";
import { createCompany, signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";
import { frameDecisions, routeDecisions } from "./decisions";
import { furnishCompany } from "./world";

const server = await serverForFile({ RATE_LIMITS: "off", WEBHOOK_PRIVATE_ADDRESSES: "allow" });
const receiver = Bun.serve({ hostname: "127.0.0.1", port: 0, fetch: () => new Response() });
receiver.unref();
const [author, colleague, stranger, neighbour, former] = await Promise.all([1, 2, 3, 4, 5].map(() => signUp(server)));
const authorSocket = await author.connect();

await author.secondDevice();
const device = (await author.list("/account/devices")).find(({ current }) => !current);

async function newWorld() {
  const world = await furnishCompany(server, "Alder", author, authorSocket, colleague);
  const webhook = await world.host.post("/host/webhooks", { url: receiver.url.href, events: ["invitation.declined"] });
  return { ...world, ids: { ...world.ids, webhook: webhook.id, device: device.id, roomToken: world.roomToken } };
}

const world = await newWorld();
await world.host.admit(neighbour, [world.otherTeam], { displayName: "Neighbour" });
const formerCard = await world.host.admit(former, [world.team], { displayName: "Former" });
await author.patch(`/meetings/${world.ids.meeting}`, { inviteeCardIds: [world.ids.peer, formerCard.id] });
await former.post(`/meetings/${world.ids.meeting}/join`);
const formerSocket = await former.connect();
await world.host.delete(`/host/members/${formerCard.id}`);
const rival = await createCompany(server, "Birch");
const rivalTeam = await rival.team("Other team");
await rival.admit(stranger, [rivalTeam], { displayName: "Stranger" });

const outsiders = [
  { name: "a stranger", caller: stranger, ownTeam: rivalTeam.id, socket: await stranger.connect() },
  {
    name: "a member of another team",
    caller: neighbour,
    ownTeam: world.otherTeam.id,
    socket: await neighbour.connect(),
  },
  { name: "a former member", caller: former, ownTeam: world.team.id, socket: formerSocket },
  { name: "another company's host", caller: rival, ownTeam: rivalTeam.id },
  { name: "nobody", caller: new Caller(server.url), ownTeam: rivalTeam.id },
];

const missingIds = Object.fromEntries(Object.keys(world.ids).map((name) => [name, `missing${name}`]));
const teamSecrets = new RegExp(
  Object.values({ ...world.ids, company: "Alder (team|author|colleague|topic|me)" }).join("|"),
);

const fill = (template, ids) =>
  template === undefined || template instanceof Uint8Array
    ? template
    : JSON.parse(JSON.stringify(template).replaceAll(/<(\w+)>/g, (_, name) => ids[name]));

/** With the ids that were sent written as their names, so that an answer that only echoes them compares equal. */
const inNames = (answer, ids) =>
  Object.entries(ids).reduce((text, [name, id]) => text.replaceAll(id, `<${name}>`), JSON.stringify(answer));

async function attempt(caller, method, { path, body }, ids) {
  const answer = await caller.call(method, fill(path, ids), fill(body, ids));
  return { status: answer.status, body: answer.body };
}

const { paths } = await author.get("/openapi.json");
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    credential: Object.keys(security?.[0] ?? {})[0],
  })),
);
const CREDENTIALS = {
  account: "accessToken",
  team: "accessToken",
  company: "accessToken",
  host: "companyKey",
  ownCompany: "companyKey",
  operator: "operatorKey",
};
const credentialOf = (caller) => (caller === rival ? "companyKey" : caller.token && "accessToken");

test("every route and every frame has an access decision", () => {
  expect(operations.map(({ name }) => name).sort()).toEqual(Object.keys(routeDecisions).sort());
  expect(ClientEvent.options.map(({ shape }) => shape.type.value).sort()).toEqual(Object.keys(frameDecisions).sort());
});

describe("outsiders", () => {
  test.each(operations)("$name", async ({ name, method, path, credential }) => {
    for (const decision of [routeDecisions[name]].flat()) {
      expect(credential).toBe(CREDENTIALS[decision.kind]);
      for (const { caller, ownTeam, name: who } of credential ? outsiders : []) {
        const probe = decision.path ? decision : { path: path.replaceAll(/{\w+}/g, "<company>") };
        const isMember = decision.kind === "company" && caller === neighbour;
        const own = caller === neighbour ? { ownTeam, company: world.ids.company } : { ownTeam };
        const ask = (ids) => attempt(caller, method, probe, { ...ids, ...own });
        if (credentialOf(caller) !== credential) {
          expect((await ask(world.ids)).status, who).toBe(401);
        } else if (isMember || !decision.path) {
          if (decision.notAsMember || (!isMember && method !== "GET")) continue;
          expect(JSON.stringify(await ask(world.ids)), who).not.toMatch(teamSecrets);
        } else {
          const foreign = await ask(world.ids);
          expect(foreign.status, who).toBe(404);
          expect(inNames(foreign, world.ids), who).toBe(
            inNames(await ask(missingIds), { ...missingIds, company: own.company ?? missingIds.company }),
          );
        }
      }
    }
  });

  test.each(Object.entries(frameDecisions).flatMap(([type, frames]) => frames.map((frame) => ({ type, ...frame }))))(
    "frame $type",
    async (frame) => {
      for (const { socket, name } of outsiders.filter((outsider) => outsider.socket)) {
        const answerTo = async (ids) => {
          socket.send(fill(frame, ids));
          const { type } = { "message.send": { type: "message.state" } }[frame.type] ?? { type: "error" };
          return inNames(await socket.next(type), ids);
        };
        const foreign = await answerTo(world.ids);
        expect(foreign, name).toContain("not_found");
        expect(foreign, name).toBe(await answerTo(missingIds));
      }
    },
  );

  test("nothing of the team reached the member of another team, and nothing that outsiders tried took effect", async () => {
    await outsiders[1].socket.settle();
    // These answer a refused frame, and repeat the id that it named.
    const events = outsiders[1].socket.events.filter(
      ({ type }) => !["whiteboard.settled", "share.refused", "meeting.unseated"].includes(type),
    );
    expect(JSON.stringify(events)).not.toMatch(teamSecrets);
    expect(await author.list(`/channels/${world.ids.channel}/messages`)).toHaveLength(1);
    expect(await author.list(`/meetings/${world.ids.meeting}/strokes`)).toEqual([]);
    expect(await author.get(`/topics/${world.ids.topic}`)).toMatchObject({ title: "Alder topic", replyCount: 1 });
  });
});

// Shows that each request above was a real one: the same request finds its target for those who may make it.
describe("insiders", () => {
  test.each(operations.filter(({ name }) => [routeDecisions[name]].flat()[0]?.path))(
    "$name",
    async ({ name, method }) => {
      const { host, ids } = method === "GET" ? world : await newWorld();
      for (const decision of [routeDecisions[name]].flat()) {
        const { status, body } = await attempt(decision.kind === "host" ? host : author, method, decision, {
          ...ids,
          ownTeam: ids.team,
        });
        expect([200, 204, 400, 403, 409], JSON.stringify(body)).toContain(status);
      }
    },
  );
});
