import { beforeEach, expect, spyOn, test } from "bun:test";
import { ClientEvent } from "@partners/contracts/events";
import { Caller } from "@partners/testkit/caller";
import { signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";
import sharp from "sharp";
import * as z from "zod";
import { furnishCompany } from "../isolation/world";
import { edgeCursors, samples, toJson } from "./inputs";

const server = await serverForFile({ RATE_LIMITS: "off", WEBHOOK_PRIVATE_ADDRESSES: "allow" });
const loggedFaults = spyOn(server.parts.log, "error");
beforeEach(() => loggedFaults.mockClear());
const receiver = Bun.serve({ hostname: "127.0.0.1", port: 0, fetch: () => new Response() });
receiver.unref();
const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
  .png()
  .toBuffer();

async function newWorld() {
  const [author, colleague] = await Promise.all([signUp(server), signUp(server)]);
  const socket = await author.connect();
  const { host, ids, otherTeam, roomToken } = await furnishCompany(server, "Alder", author, socket, colleague);
  const webhook = await host.post("/host/webhooks", { url: receiver.url.href });
  const { downloadUrl } = await author.get(`/attachments/${ids.file}`);
  const { code } = await host.invite([otherTeam]);
  const known = {
    companyId: ids.company,
    teamId: [ids.team, ids.team, otherTeam.id],
    channelId: [ids.channel, ids.direct],
    meetingId: ids.meeting,
    attachmentId: ids.looseFile,
    parentReplyId: ids.reply,
    ...Object.fromEntries(["cardId", "inviteeCardId", "staffCardId", "ids"].map((name) => [name, ids.peer])),
    email: [author.email, "new@people.example"],
    password: author.password,
    newPassword: author.password,
    token: downloadUrl.split("/").at(-1),
    url: receiver.url.href,
    phone: "+12025550143",
    timeZone: ["Asia/Kolkata", "+05:30"],
    color: "#123456",
    confirm: "Alder team",
    code,
    roomToken,
  };
  const idAfter = {
    companies: ids.company,
    teams: ids.team,
    topics: ids.topic,
    replies: ids.reply,
    channels: ids.channel,
    messages: ids.message,
    meetings: ids.meeting,
    attachments: ids.file,
    members: ids.peer,
    keys: ids.key,
    invitations: [ids.invitation, ids.mailed],
    webhooks: webhook.id,
  };
  const tokens = { accessToken: author.token, companyKey: host.token, operatorKey: server.operatorKey };
  return { socket, known, idAfter, tokens };
}

const { paths } = await new Caller(server.url).get("/openapi.json");
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method: method.toUpperCase(), path, ...operation })),
);

function requestSchema({ parameters = [], requestBody }) {
  const body = requestBody?.content["application/json"]?.schema;
  return {
    type: "object",
    properties: {
      ...Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
      ...(body && { _: body }),
    },
    required: ["_", ...parameters.filter(({ required }) => required).map(({ name }) => name)].slice(body ? 0 : 1),
  };
}

/** A lone surrogate goes into a URL as the bytes that a careless encoder would write. */
const inUrl = (value) =>
  (typeof value === "string" ? value : JSON.stringify(value ?? null))
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join("%ED%A0%80");

function send(route, { tokens }, { _: body, ...parameters }, turn) {
  // The server contacts a webhook's URL, so the only one it may be given is our own.
  if (typeof body?.url === "string" && URL.canParse(body.url.trim())) {
    body.url = receiver.url.href;
  }
  const path = route.path.replaceAll(/\{(\w+)\}/g, (_, name) => inUrl(parameters[name]));
  const query = Object.entries(parameters).filter(([name]) => !route.path.includes(`{${name}}`));
  const takesBytes = route.requestBody?.content["application/octet-stream"];
  return fetch(`${server.url}${path}?${query.map(([name, value]) => `${name}=${inUrl(value)}`).join("&")}`, {
    method: route.method,
    redirect: "manual",
    headers: {
      authorization: `Bearer ${tokens[Object.keys(route.security?.[0] ?? {})[0]]}`,
      ...(body !== undefined && { "content-type": "application/json" }),
    },
    body: takesBytes ? picture.subarray(0, turn * 12) : toJson(body),
  });
}

async function tryRoutes(chosen) {
  const world = await newWorld();
  const faults = [];
  let served = 0;
  for (const route of chosen) {
    const known = { ...world.known, id: world.idAfter[/(\w+)\/\{id\}/.exec(route.path)?.[1]] };
    const inputs = (await samples(requestSchema(route), known)).filter((input) => input?.constructor === Object);
    if (route.parameters?.some(({ name }) => name === "cursor")) {
      inputs.push(...edgeCursors.map((cursor) => ({ id: [known.id].flat()[0], cursor })));
    }
    // Passwords are hashed slowly on purpose.
    const few = /password/i.test(JSON.stringify(route.requestBody ?? "")) || !(route.parameters ?? route.requestBody);
    const statuses = await Promise.all(
      inputs
        .filter((_, turn) => !few || turn % 3 === 0)
        .map(async (input, turn) => {
          const response = await send(route, world, input, turn);
          await response.arrayBuffer();
          if (response.status >= 500) faults.push(`${route.method} ${route.path} ${JSON.stringify(input)}`);
          return response.status;
        }),
    );
    if (statuses.some((status) => status < 300)) served += 1;
  }
  expect(faults).toEqual([]);
  expect(loggedFaults).not.toHaveBeenCalled();
  expect(served / chosen.length).toBeGreaterThan(0.6);
}

const destroys = ({ method, path }) => method === "DELETE" || /(remove|withdraw|decline|leave|rotate)$/.test(path);
const isHosts = ({ path }) => path.startsWith("/host");
// What contains other things has a shorter path, and goes last.
const destructive = routes.filter(destroys).toSorted((a, b) => b.path.split("/").length - a.path.split("/").length);
const leaves = ({ path }) => /membership|^\/account$/.test(path);

test.each([
  ["partners' routes", routes.filter((route) => !destroys(route) && !isHosts(route))],
  ["hosts' routes", routes.filter((route) => !destroys(route) && isHosts(route))],
  ["hosts' removals", destructive.filter(isHosts)],
  ["partners' removals", destructive.filter((route) => !isHosts(route)).toSorted((a, b) => leaves(a) - leaves(b))],
])("generated input on %s causes no fault", (_name, chosen) => tryRoutes(chosen));

test("generated frames of every type cause no fault, and the socket stays open", async () => {
  const { socket, known } = await newWorld();
  for (const event of ClientEvent.options) {
    const schema = z.toJSONSchema(event, { io: "input" });
    for (const frame of (await samples(schema, known)).toReversed()) socket.send(toJson(frame));
    await socket.settle();
  }
  for (const text of ["", "{", "\0", "null", '{"type":"__proto__"}', '{"type":"constructor"}']) socket.send(text);
  socket.send({ type: "message.send", clientId: crypto.randomUUID(), channelId: known.channelId[0], text: "last" });
  await socket.next("message.new", ({ message }) => message.text === "last");
  await socket.next("stroke");
  expect(socket.events.filter(({ error }) => error?.code === "internal")).toEqual([]);
  expect(loggedFaults).not.toHaveBeenCalled();
});
