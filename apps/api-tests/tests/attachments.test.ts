import { expect, test } from "bun:test";
import { readdir } from "node:fs/promises";
import { Caller } from "@partners/testkit/caller";
import { upload } from "@partners/testkit/files";
import { createCompany } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";
import sharp from "sharp";

const server = await serverForFile();
const company = await createCompany(server, "Alder");
const team = await company.team("Launch");
const [mei, sam] = [await company.member("Mei", [team]), await company.member("Sam", [team])];
const DAY = 24 * 60 * 60_000;

const start = (sizeBytes) =>
  mei.call("POST", "/attachments", { companyId: company.id, fileName: "a.bin", mimeType: "", sizeBytes });
const put = (url, text) => new Caller(server.url).call("PUT", url, Buffer.from(text));
const carry = (...files) =>
  mei.post(`/teams/${team.id}/topics`, { title: "Files", attachmentIds: files.map(({ id }) => id) });
const linkOf = async (person, file) => (await person.get(`/attachments/${file.id}`)).downloadUrl;
const download = async (person, file, headers) => fetch(await linkOf(person, file), { headers });

test("a file keeps its name and bytes, and one of the same name does not replace it", async () => {
  const files = [
    await upload(mei, company.id, "報價單.pdf", "first"),
    await upload(mei, company.id, "報價單.pdf", "second"),
  ];
  await carry(...files);
  const [first, second] = await Promise.all(files.map((file) => download(sam, file)));
  expect([await first.text(), await second.text()]).toEqual(["first", "second"]);
  expect(first.headers.get("content-disposition")).toContain(`UTF-8''${encodeURIComponent("報價單.pdf")}`);
});

test("ranges are served, and an empty file is fine", async () => {
  const file = await upload(mei, company.id, "digits.txt", "0123456789");
  const part = await download(mei, file, { range: "bytes=2-4" });
  expect([part.status, part.headers.get("content-range"), await part.text()]).toEqual([206, "bytes 2-4/10", "234"]);
  expect(await (await download(mei, file, { range: "bytes=-3" })).text()).toBe("789");
  expect((await download(mei, file, { range: "bytes=10-" })).status).toBe(416);
  expect(await (await download(mei, await upload(mei, company.id, "empty", ""))).text()).toBe("");
});

test("only exactly the declared bytes make a file ready, and nothing replaces them", async () => {
  expect((await start(209_715_201)).body.error.fields.sizeBytes).toBe("A file can be at most 200 MB");
  const file = (await start(4)).body;
  const stream = new Blob(["too long"]).stream().pipeThrough(new TransformStream());
  expect((await fetch(file.uploadUrl, { method: "PUT", body: stream })).status).toBe(400);
  expect((await put(file.uploadUrl, "abc")).status).toBe(400);
  await expect(carry(file)).rejects.toThrow("has not finished uploading");
  await put(file.uploadUrl, "abcd");
  await put(file.uploadUrl, "evil");
  expect(await (await download(mei, file)).text()).toBe("abcd");
  expect(await readdir(`${server.dataDir}/files/unfinished`)).toEqual([]);
});

test("SVG and HTML are downloads, also when labelled as PNG, and only real pictures get a thumbnail", async () => {
  for (const content of ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', "<script>1</script>"]) {
    const file = await upload(mei, company.id, "logo.png", content, "image/png");
    const { headers } = await download(mei, file);
    expect([file.thumbnail, headers.get("content-type")]).toEqual([null, "application/octet-stream"]);
    expect(headers.get("content-disposition")).toStartWith("attachment");
  }
  const photo = await sharp({ create: { width: 1280, height: 640, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();
  const { thumbnailUrl } = await mei.get(
    `/attachments/${(await upload(mei, company.id, "p.jpg", photo, "image/jpeg")).id}`,
  );
  expect(await sharp(await (await fetch(thumbnailUrl)).bytes()).metadata()).toMatchObject({ width: 640, height: 320 });
});

test("a file is its uploader's alone until it is carried, once", async () => {
  const file = await upload(mei, company.id, "plan.pdf");
  expect((await sam.call("GET", `/attachments/${file.id}`)).status).toBe(404);
  expect((await sam.call("POST", `/teams/${team.id}/topics`, { title: "Mine", attachmentIds: [file.id] })).status).toBe(
    404,
  );
  await carry(file);
  await expect(carry(file)).rejects.toThrow("already sent");
  await expect(carry(...Array.from({ length: 11 }, (_, id) => ({ id: `f${id}` })))).rejects.toThrow("at most 10");
});

test("a saved link dies with its reader's access, with its post, and after minutes", async () => {
  const leaver = await company.member("Leaver", [team]);
  const [file, other] = [await upload(mei, company.id, "a.pdf"), await upload(mei, company.id, "b.pdf")];
  const topic = await carry(file);
  const links = [await linkOf(leaver, file), await linkOf(sam, file), await linkOf(mei, other)];
  const statuses = () => Promise.all(links.map(async (link) => (await fetch(link)).status));
  await leaver.delete(`/companies/${company.id}/membership`);
  expect(await statuses()).toEqual([404, 200, 200]);
  await mei.delete(`/topics/${topic.id}`);
  expect(await statuses()).toEqual([404, 404, 200]);
  await server.advance(11 * 60_000);
  expect(await statuses()).toEqual([404, 404, 404]);
});

test("abandoned uploads are cleared, and sent files never expire", async () => {
  const [sent, unsent, unfinished] = [
    await upload(mei, company.id, "a"),
    await upload(mei, company.id, "b"),
    (await start(9)).body,
  ];
  await carry(sent);
  const statuses = () =>
    Promise.all([sent, unsent, unfinished].map(async ({ id }) => (await mei.call("GET", `/attachments/${id}`)).status));
  await server.advance(2 * DAY);
  expect(await statuses()).toEqual([200, 200, 404]);
  await server.advance(60 * DAY);
  expect(await statuses()).toEqual([200, 404, 404]);
  expect(await (await download(sam, sent)).text()).toBe("a");
});
