import { expect, test } from "bun:test";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { Caller } from "@partners/testkit/caller";
import { launch, runCli, scratchFolder } from "@partners/testkit/process";

const releases = join(import.meta.dir, "releases");

test.each(readdirSync(releases))("the data of release %s opens whole", async (version) => {
  using folder = scratchFolder();
  const settings = { DATA_DIR: folder.path };
  expect(await runCli(["restore", join(releases, version)], settings)).toMatchObject({ code: 0 });
  await using server = await launch(["serve"], settings);
  const { accounts, companyKey } = await Bun.file(join(releases, version, "demo.json")).json();
  const maya = new Caller(server.url, (await new Caller(server.url).post("/auth/login", accounts[0])).accessToken);

  const companies = await maya.list("/companies");
  expect(companies).toHaveLength(2);
  const { id, card } = companies.find(({ name }) => name === "Imaginary Shipping");
  expect(card.title).toBe("Supply Chain Lead");
  expect((await fetch(card.photoUrl)).status).toBe(200);

  const channels = await maya.list(`/companies/${id}/channels`);
  const histories = await Promise.all(channels.map((channel) => maya.list(`/channels/${channel.id}/messages`)));
  expect(histories.flat()).toHaveLength(10);
  const rates = (await maya.list(`/companies/${id}/topics`)).find(({ attachmentIds }) => attachmentIds.length > 0);
  expect(await maya.list(`/topics/${rates.id}/replies`)).toHaveLength(3);
  expect(await maya.get((await maya.get(`/attachments/${rates.attachmentIds[0]}`)).downloadUrl)).toContain(
    "40 ft chilled",
  );
  expect((await maya.list(`/companies/${id}/meetings`)).map(({ title }) => title)).toEqual(["Shipment check-in"]);
  expect(await new Caller(server.url, companyKey).list("/host/invitations")).toHaveLength(3);
});
