import { expect, test } from "bun:test";
import { createCompany, signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";
import sharp from "sharp";

const server = await serverForFile();
const company = await createCompany(server, "Alder");
const [packaging, logistics] = [await company.team("Packaging"), await company.team("Logistics")];
const card = `/companies/${company.id}/card`;
const names = async (person, query = "") =>
  (await person.list(`/companies/${company.id}/members?${query}`)).map(({ displayName }) => displayName);
const block = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });

test("phone numbers are stored as E.164, and bad fields are each named", async () => {
  const mei = await company.member("Mei", [packaging]);
  for (const phone of ["+1 (202) 555-0143", "\u202a+1 202.555.0143\u202c", "001 202 555 0143"]) {
    expect((await mei.put(card, { displayName: "Mei", phone, title: " " })).phone).toBe("+12025550143");
  }
  const { status, body } = await mei.call("PUT", card, { displayName: "\u200b\u3164", email: "abc@", phone: "555" });
  expect([status, Object.keys(body.error.fields).sort()]).toEqual([400, ["displayName", "email", "phone"]]);
  const short = await mei.call("PUT", card, { displayName: "Mei", phone: "+1 202 555" });
  expect([body.error.fields.phone, short.body.error.fields.phone]).toEqual([
    "Enter a phone number with its country code",
    "This number has too few or too many digits",
  ]);
});

test("without an accepted invitation there is no card to save", async () => {
  expect((await (await signUp(server)).call("PUT", card, { displayName: "Intruder" })).status).toBe(404);
});

test("a rotated photo with GPS tags comes out upright, square and bare, at a new address each time", async () => {
  const mei = await company.member("Mei", [packaging]);
  const leftHalf = { input: await block(400, 800, "red").png().toBuffer(), left: 0, top: 0 };
  const sideways = await block(800, 800, "blue")
    .composite([leftHalf])
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const first = await mei.put(`${card}/photo`, sideways);
  const stored = sharp(await (await fetch(first.photoUrl)).bytes());
  const { width, height, exif, orientation } = await stored.metadata();
  expect({ width, height, exif, orientation }).toEqual({
    width: 512,
    height: 512,
    exif: undefined,
    orientation: undefined,
  });
  const [redAtTopRight] = await stored.extract({ left: 500, top: 5, width: 1, height: 1 }).raw().toBuffer();
  expect(redAtTopRight).toBeGreaterThan(200);
  const second = await mei.put(`${card}/photo`, sideways);
  expect((await fetch(first.photoUrl)).status).toBe(404);
  await mei.delete(`/companies/${company.id}/membership`);
  expect((await fetch(second.photoUrl)).status).toBe(404);
});

test("what is not a photo, or too large a one, is refused with the cause", async () => {
  const mei = await company.member("Mei", [packaging]);
  const refusal = async (bytes) => (await mei.call("PUT", `${card}/photo`, bytes)).body.error.message;
  expect(await refusal(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))).toContain(
    "JPEG",
  );
  expect(await refusal(new Uint8Array(5 * 2 ** 20 + 1))).toBe("A photo can be at most 5 MB");
});

test("suppliers in different teams never appear to each other, and a change reaches only teammates", async () => {
  const [east, west] = [await company.team("East"), await company.team("West")];
  const [ana, bo] = [await company.member("ana", [east]), await company.member("Bo", [west], { title: "100% sales" })];
  const buyer = await company.member("Buyer", [east, west, logistics]);
  expect([await names(ana), await names(buyer, "limit=1")]).toEqual([
    ["ana", "Buyer"],
    ["ana", "Bo", "Buyer"],
  ]);
  expect([await names(ana, `ids=${bo.card.id}`), await names(ana, "q=Bo"), await names(buyer, "q=%25")]).toEqual([
    [],
    [],
    ["Bo"],
  ]);
  expect((await ana.list(`/companies/${company.id}/members`))[1].teamIds).toEqual([east.id]);
  const [rival, teammate] = [await bo.connect(), await buyer.connect()];
  await ana.put(card, { displayName: "Ana" });
  expect((await teammate.next("card.updated")).card).toEqual({
    ...ana.card,
    userId: undefined,
    displayName: "Ana",
    updatedAt: expect.any(String),
  });
  await rival.settle();
  expect(rival.ofType("card.updated")).toEqual([]);
});

test("muting is private, and leaving reaches the person's other devices", async () => {
  const mei = await company.member("Mei", [packaging]);
  const otherDevice = await (await mei.secondDevice()).connect();
  expect(await mei.patch(`/companies/${company.id}/membership`, { muted: true })).toMatchObject({
    muted: true,
    card: mei.card,
  });
  await mei.delete(`/companies/${company.id}/membership`);
  expect(await otherDevice.next("company.left")).toMatchObject({ companyId: company.id, removed: false });
  expect(await mei.list("/companies")).toEqual([]);
  expect((await mei.call("PUT", card, { displayName: "Back" })).status).toBe(404);
});

test("names are sorted and found whatever their case, accents or script", async () => {
  const team = await company.team("Abroad");
  const [zoe] = await Promise.all(["Zoe", "Émile", "Иван", "陳怡君"].map((name) => company.member(name, [team])));
  expect(await names(zoe, "limit=1")).toEqual(["Émile", "Zoe", "Иван", "陳怡君"]);
  const found = await Promise.all(["emil", "ÉMILE", "иВАН", "怡", "eli"].map((q) => names(zoe, `q=${q}`)));
  expect(found).toEqual([["Émile"], ["Émile"], ["Иван"], ["陳怡君"], []]);
});

test("a team and its channel name the same members, sorted, after every change", async () => {
  const team = await company.team("Changing");
  const [stays, moves, leaves] = await Promise.all(["A", "B", "C"].map((name) => company.member(name, [team])));
  async function expectMembers(...people) {
    const lists = await Promise.all(
      ["teams", "channels"].map((list) => stays.list(`/companies/${company.id}/${list}`)),
    );
    const ids = people.map((person) => person.card.id).sort((a, b) => (a < b ? -1 : 1));
    expect(lists.flat().map(({ memberIds }) => memberIds)).toEqual([ids, ids]);
  }
  await expectMembers(stays, moves, leaves);
  await company.delete(`/host/teams/${team.id}/members/${moves.card.id}`);
  await expectMembers(stays, leaves);
  await leaves.delete("/account");
  await expectMembers(stays);
  await company.post(`/host/teams/${team.id}/members`, { cardIds: [moves.card.id] });
  await expectMembers(stays, moves);
});
