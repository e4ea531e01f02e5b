import { expect, test } from "bun:test";
import { upload } from "@partners/testkit/files";
import { createCompany } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";

const server = await serverForFile();

async function board() {
  const company = await createCompany(server, "Alder");
  const team = await company.team("Launch");
  const [mei, sam] = [await company.member("Mei", [team]), await company.member("Sam", [team])];
  const post = (title, more = {}) => mei.post(`/teams/${team.id}/topics`, { title, body: "Text", ...more });
  const unread = async (person) => (await person.get(`/companies/${company.id}`)).unread;
  return { company, team, mei, sam, post, unread };
}

test("a reply moves its topic to the top, and the list pages across teams without gaps", async () => {
  const { company, team, mei, post } = await board();
  const press = await company.team("Press");
  await company.admit(mei, [press], { displayName: "Mei" });
  const first = await post("0");
  for (const title of ["1", "2", "3", "4"]) {
    await mei.post(`/teams/${(Number(title) % 2 ? press : team).id}/topics`, { title });
    await server.advance(5);
  }
  await mei.post(`/topics/${first.id}/replies`, { body: "Again" });
  const titles = async (query) =>
    (await mei.list(`/companies/${company.id}/topics?${query}`)).map(({ title }) => title);
  expect(await titles("limit=2")).toEqual(["0", "4", "3", "2", "1"]);
  expect(await titles(`teamId=${press.id}`)).toEqual(["3", "1"]);
});

test("threads are one level deep, and the count leaves out deleted replies", async () => {
  const { mei, sam, post } = await board();
  const topic = await post("Dates");
  const reply = (body, parentReplyId) => sam.post(`/topics/${topic.id}/replies`, { body, parentReplyId });
  const root = await reply("Root");
  const nested = await reply("Deeper", (await reply("Answer", root.id)).id);
  expect(nested.parentReplyId).toBe(root.id);
  await Promise.all([sam.delete(`/replies/${root.id}`), sam.delete(`/replies/${root.id}`)]);
  expect((await mei.get(`/topics/${topic.id}`)).replyCount).toBe(2);
  expect((await mei.list(`/topics/${topic.id}/replies?limit=2`)).map(({ body }) => body)).toEqual([
    "",
    "Answer",
    "Deeper",
  ]);
  const other = await post("Other");
  expect((await sam.call("POST", `/topics/${other.id}/replies`, { body: "x", parentReplyId: root.id })).status).toBe(
    404,
  );
});

test("only the author edits or deletes, others see it live, and a placeholder stays", async () => {
  const { company, mei, sam, post } = await board();
  const socket = await sam.connect();
  const [kept, dropped] = [await upload(mei, company.id, "a.pdf"), await upload(mei, company.id, "b.pdf")];
  const topic = await post("Draft", { attachmentIds: [dropped.id, kept.id] });
  expect((await socket.next("topic.new")).topic.attachmentIds).toEqual([dropped.id, kept.id]);
  expect((await sam.call("PATCH", `/topics/${topic.id}`, { title: "Mine" })).status).toBe(403);
  expect((await sam.call("DELETE", `/topics/${topic.id}`)).status).toBe(403);
  await mei.patch(`/topics/${topic.id}`, { title: "Final", attachmentIds: [kept.id] });
  const edited = { title: "Final", body: "Text", attachmentIds: [kept.id], editedAt: expect.any(String) };
  expect((await socket.next("topic.changed")).topic).toMatchObject(edited);
  await mei.delete(`/topics/${topic.id}`);
  expect(await sam.get(`/topics/${topic.id}`)).toMatchObject({ deleted: true, title: "", body: "", attachments: [] });
  expect((await mei.call("PATCH", `/topics/${topic.id}`, { title: "Back" })).status).toBe(409);
});

test("unread counts topics with unseen activity, never one's own or those from before joining", async () => {
  const { company, team, mei, sam, post, unread } = await board();
  const [topic] = [await post("One"), await post("Two")];
  await server.advance(5);
  expect([await unread(mei), await unread(sam), await unread(await company.member("New", [team]))]).toEqual([0, 2, 0]);
  await mei.post(`/topics/${topic.id}/replies`, { body: "More" });
  await sam.post(`/topics/${topic.id}/read`, { seq: 1 });
  expect(await unread(sam)).toBe(2);
  await sam.post(`/topics/${topic.id}/read`);
  expect(await unread(sam)).toBe(1);
});

test("a retried topic or reply is stored once", async () => {
  const { mei, post } = await board();
  const clientId = crypto.randomUUID();
  const [topic, again] = await Promise.all([post("Once", { clientId }), post("Once", { clientId })]);
  expect(again.id).toBe(topic.id);
  await Promise.all([1, 2].map(() => mei.post(`/topics/${topic.id}/replies`, { body: "Once", clientId })));
  expect((await mei.get(`/topics/${topic.id}`)).replyCount).toBe(1);
});

test("limits count what a person sees as characters", async () => {
  const { team, mei, post } = await board();
  expect((await post("👩‍👩‍👧".repeat(120))).replyCount).toBe(0);
  const refused = await mei.call("POST", `/teams/${team.id}/topics`, { title: "x".repeat(121), body: "a\0b" });
  expect(Object.keys(refused.body.error.fields).sort()).toEqual(["body", "title"]);
});
