import { expect, test } from "bun:test";
import { Caller } from "@partners/testkit/caller";
import { TestSocket } from "@partners/testkit/socket";
import { serverForFile } from "@partners/testkit/suite";
import sharp from "sharp";

// Companies' own programs send only the documented fields, and rely on these names. Nothing here may be renamed.
const server = await serverForFile();
const nobody = new Caller(server.url);
const fieldsOf = {
  company: "id name logoUrl joinedAt muted unread card",
  invitation: "id code companyId companyName inviterName teamIds expiresAt status",
  card: "id companyId displayName title email phone photoUrl updatedAt",
  team: "id companyId name memberIds",
  topic: "id teamId authorCardId title body attachmentIds replyCount lastActivityAt editedAt deleted",
  reply: "id topicId authorCardId body attachmentIds createdAt editedAt deleted",
  channel: "id teamId kind memberIds unread",
  message: "id channelId senderCardId text attachmentIds sentAt state seq",
  attachment: "id companyId fileName mimeType sizeBytes uploadedBy state downloadUrl",
  meeting: "id teamId hostCardId title startAt durationMin inviteeCardIds state roomId",
  stroke: "id meetingId authorCardId points color width createdAt",
};

function shaped(kind, entity) {
  expect(fieldsOf[kind].split(" ").filter((field) => !(field in entity))).toEqual([]);
  return entity;
}
const first = async (kind, caller, path) => shaped(kind, (await caller.list(`${path}?limit=200`))[0]);

const { company, apiKey } = await new Caller(server.url, server.operatorKey).post("/operator/companies", { name: "A" });
const host = new Caller(server.url, apiKey);
const team = await host.post("/host/teams", { name: "Supply" });
const invite = (fields) => host.post("/host/invitations", { teamIds: [team.id], inviterName: "Robin", ...fields });
const at = `/companies/${company.id}`;

async function join(displayName) {
  const credentials = { email: `${displayName}@people.example`, password: crypto.randomUUID() };
  const person = new Caller(server.url, (await nobody.post("/auth/signup", credentials)).accessToken);
  const { id } = await person.post("/invitations/redeem", { code: (await invite()).code });
  await person.post(`/invitations/${id}/accept`);
  const card = await person.put(`${at}/card`, { displayName });
  const socket = new TestSocket(server.url, person.token);
  await socket.next("ready");
  return Object.assign(person, { card, socket, credentials });
}
const [ann, bob] = [await join("Ann"), await join("Bob")];

test("inviting", async () => {
  const options = { email: "cy@people.example", name: "Cy", partyKind: "media", staff: false, recipientOnly: false };
  const sent = shaped("invitation", await invite({ ...options, expiresAt: new Date(Date.now() + 864e5).toJSON() }));
  expect(sent.link).toBe(`${server.url}/i/${sent.code}`);
  const { code } = await host.post(`/host/invitations/${sent.id}/reissue`);
  expect((await ann.call("POST", `/invitations/${sent.id}/accept`)).status).toBe(404);
  expect((await ann.call("POST", "/invitations/redeem", { code: sent.code })).status).toBe(404);
  await host.post(`/host/invitations/${sent.id}/withdraw`);
  const withdrawn = shaped("invitation", await ann.post("/invitations/redeem", { code }));
  expect(withdrawn).toMatchObject({ status: "expired", reason: "withdrawn" });
  const addressed = await invite({ cardId: bob.card.id });
  expect((await first("invitation", bob, "/invitations")).id).toBe(addressed.id);
  expect((await bob.post(`/invitations/${addressed.id}/decline`)).status).toBe("declined");
  await first("team", host, "/host/teams");
  await first("invitation", host, "/host/invitations");
  await first("card", host, "/host/members");
  expect((await host.list("/host/audit")).length).toBeGreaterThanOrEqual(7);
});

test("companies and cards", async () => {
  const photo = await sharp({ create: { width: 9, height: 9, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = shaped("card", await ann.put(`${at}/card/photo`, photo));
  expect((await fetch(photoUrl)).status).toBe(200);
  expect(shaped("company", await ann.patch(`${at}/membership`, { muted: true })).muted).toBe(true);
  expect((await first("company", ann, "/companies")).card.id).toBe(ann.card.id);
  await first("team", ann, `${at}/teams`);
  await first("card", ann, `${at}/members`);
  const { body } = await ann.call("PUT", `${at}/card`, { displayName: "Ann", email: "abc@" });
  expect(body.error).toEqual({ code: "invalid", message: expect.any(String), fields: { email: expect.any(String) } });
});

test("posts and files", async () => {
  const file = await ann.post("/attachments", { companyId: company.id, fileName: "a", mimeType: "a/b", sizeBytes: 0 });
  await nobody.put(file.uploadUrl, new Uint8Array());
  const topic = await ann.post(`/teams/${team.id}/topics`, { title: "T", body: "B", attachmentIds: [file.id] });
  expect(await nobody.get(shaped("attachment", await bob.get(`/attachments/${file.id}`)).downloadUrl)).toBe("");
  const reply = await bob.post(`/topics/${topic.id}/replies`, { body: "R" });
  await ann.post(`/topics/${topic.id}/replies`, { body: "S", parentReplyId: reply.id });
  await first("reply", ann, `/topics/${topic.id}/replies`);
  expect(shaped("reply", await bob.patch(`/replies/${reply.id}`, { body: "R2" })).body).toBe("R2");
  expect(shaped("reply", await bob.delete(`/replies/${reply.id}`)).deleted).toBe(true);
  expect((await first("topic", bob, `${at}/topics`)).replyCount).toBe(1);
  expect(shaped("topic", await ann.patch(`/topics/${topic.id}`, { title: "T2" })).body).toBe("B");
  shaped("topic", await ann.delete(`/topics/${topic.id}`));
  expect(await bob.get(`/topics/${topic.id}`)).toMatchObject({ deleted: true, title: "", body: "" });
});

test("chats", async () => {
  await first("channel", ann, `${at}/channels`);
  const { id: channelId } = shaped("channel", await ann.post(`${at}/channels`, { cardId: bob.card.id }));
  const frame = { type: "message.send", clientId: crypto.randomUUID(), channelId, text: "Hi" };
  for (const sent of [frame, frame, { ...frame, clientId: crypto.randomUUID(), text: "" }]) ann.socket.send(sent);
  const { message } = await ann.socket.next("message.new");
  const answer = (state) => ann.socket.next("message.state", (event) => event.state === state);
  for (const _ of [1, 2]) expect(await answer("sent")).toMatchObject({ clientId: frame.clientId, message });
  expect((await answer("failed")).error.code).toBeString();
  bob.socket.send({ type: "typing", channelId });
  bob.socket.send({ type: "read", channelId, seq: message.seq });
  expect(await ann.socket.next("typing")).toMatchObject({ channelId, cardId: bob.card.id });
  await ann.socket.next("read", ({ cardId, seq }) => cardId === bob.card.id && seq === message.seq);
  await ann.delete(`/messages/${message.id}`);
  expect((await first("message", bob, `/channels/${channelId}/messages`)).state).toBe("deleted");
});

test("meetings", async () => {
  const { id: meetingId, state } = shaped("meeting", await ann.post(`/teams/${team.id}/meetings`, {}));
  expect(state).toBe("live");
  const path = `/meetings/${meetingId}`;
  for (const person of [ann, bob]) {
    expect(await person.post(`${path}/join`)).toMatchObject({ roomToken: expect.any(String), video: true });
  }
  const stroke = { id: crypto.randomUUID(), points: [[1, 2]], color: "#000000", width: 3 };
  ann.socket.send({ type: "whiteboard.stroke", meetingId, stroke });
  expect(await bob.socket.next("stroke")).toMatchObject({ meetingId, stroke });
  await first("stroke", bob, `${path}/strokes`);
  for (const [sender, type, answer] of [
    [ann, "whiteboard.clear", "whiteboard.cleared"],
    [ann, "share.request", "share.granted"],
    [bob, "share.request", "share.refused"],
    [ann, "share.stop", "share.stopped"],
  ]) {
    sender.socket.send({ type, meetingId });
    expect(await bob.socket.next(answer)).toMatchObject({ meetingId });
  }
  expect(await bob.list(`${path}/strokes`)).toEqual([]);
  for (const person of [ann, bob]) await person.post(`${path}/leave`);
  await bob.socket.next("meeting.state", ({ meeting }) => meeting.state === "ended");

  const plan = { title: "M", startAt: new Date(Date.now() + 864e5), durationMin: 30, inviteeCardIds: [bob.card.id] };
  const planned = `/meetings/${(await ann.post(`/teams/${team.id}/meetings`, plan)).id}`;
  for (const list of ["/meetings", `${at}/meetings`]) await first("meeting", bob, list);
  expect(shaped("meeting", await ann.patch(planned, { title: "N" })).durationMin).toBe(30);
  expect(shaped("meeting", await ann.delete(planned)).state).toBe("cancelled");
  expect(await bob.get(`${planned}/calendar.ics`)).toMatch(/SEQUENCE:2[^]*STATUS:CANCELLED/);
});

test("sessions and departures", async () => {
  const [cy, di] = [await join("Cy"), await join("Di")];
  await host.delete(`/host/members/${cy.card.id}`);
  await di.delete(`${at}/membership`);
  expect([await cy.list("/companies"), await di.list("/companies")]).toEqual([[], []]);
  const signedIn = await nobody.post("/auth/login", cy.credentials);
  const { refreshToken } = await nobody.post("/auth/refresh", { refreshToken: signedIn.refreshToken });
  await nobody.post("/auth/logout", { refreshToken });
  expect((await nobody.call("POST", "/auth/refresh", { refreshToken })).status).toBe(401);
  await cy.delete("/account");
  expect((await nobody.call("POST", "/auth/login", cy.credentials)).status).toBe(401);
});
