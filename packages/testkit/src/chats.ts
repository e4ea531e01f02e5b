import { randomUUID } from "node:crypto";
import type { Json } from "./caller";
import { createCompany, type Deployment, type Host, type Person } from "./people";
import type { TestSocket } from "./socket";

/** Sends `message.send`, and resolves to its `message.state`. */
export function sendFrame(socket: TestSocket, fields: object): Promise<Json> {
  const frame = { type: "message.send", clientId: randomUUID(), ...fields };
  socket.send(frame);
  return socket.next("message.state", (event) => event.clientId === frame.clientId);
}

/** Resolves to the stored message. */
export async function say(socket: TestSocket, channel: Json, text: string): Promise<Json> {
  const answer = await sendFrame(socket, { channelId: channel.id, text });
  if (answer.state !== "sent") throw new Error(`The message was refused: ${answer.error.message}`);
  return answer.message;
}

export async function chatOf(person: Person, host: Host, team: Json): Promise<Json> {
  const channels = await person.list(`/companies/${host.id}/channels`);
  return channels.find((channel) => channel.teamId === team.id);
}

/** A new company with one team of two. */
export async function teamChat(deployment: Deployment, companyName: string = "Northwind") {
  const host = await createCompany(deployment, companyName);
  const team = await host.team("Suppliers");
  const [ann, bob] = await Promise.all([
    host.member("Ann Lee", [team], { title: "Account manager" }),
    host.member("Bob Marsh", [team], { title: "Buyer" }),
  ]);
  return { host, team, ann, bob, channel: await chatOf(ann, host, team) };
}
