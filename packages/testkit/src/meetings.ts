import { randomUUID } from "node:crypto";
import type { Json } from "./caller";
import { createCompany, type Deployment, type Host, type Person } from "./people";
import type { TestSocket } from "./socket";

export type Member = Person & { card: Json };

/** A company whose one team has these members. */
export async function teamOf<const Names extends string[]>(
  deployment: Deployment,
  ...names: Names
): Promise<{ company: Host; team: Json; people: { [Index in keyof Names]: Member } }> {
  const company = await createCompany(deployment, "Acme");
  const team = await company.team("Suppliers");
  const people = await Promise.all(names.map((name) => company.member(name, [team])));
  return { company, team, people: people as { [Index in keyof Names]: Member } };
}

/** Takes a seat and presents its token on a new socket. No media follows, so the seat stays held. */
export async function enter(
  person: Person,
  meetingId: string,
  url?: string,
): Promise<TestSocket & { roomToken: string }> {
  const socket = await person.connect(url);
  const { roomToken } = await person.post(`/meetings/${meetingId}/join`);
  socket.send({ type: "media.open", meetingId, roomToken });
  await socket.next("media.signal", ({ signal }) => signal.kind === "welcome");
  return Object.assign(socket, { roomToken });
}

export const anyStroke = (): Json => ({
  id: randomUUID(),
  points: [
    [10, 10],
    [1590, 1190],
  ],
  color: "#1264a3",
  width: 4,
});
