import { readFile } from "node:fs/promises";
import { createCompany } from "@partners/testkit/people";
import sharp from "sharp";
import { button, checkScreen, expect, test, visibleText } from "../support/fixtures";

async function alderFoods(server, card = {}) {
  const host = await createCompany(server, "Alder Foods");
  const team = await host.team("Packaging");
  return { host, team, mei: await host.member("Mei Lin", [team], card) };
}

const field = (page, name) => page.getByRole("textbox", { name });
const cardAt = async (person, host) => (await person.list("/companies")).find(({ id }) => id === host.id).card;

async function save(page) {
  await button(page, "Save").click();
  await expect(visibleText(page, /Your card at .* is saved/)).toBeVisible();
}

async function choosePhoto(page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose photo").click()]);
  await chooser.setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

/** Red on the left and blue on the right, twice as wide as high. */
const redAndBlue = () =>
  sharp({ create: { width: 400, height: 400, channels: 3, background: "red" } }).extend({
    right: 400,
    background: "blue",
  });

async function photoAt(url) {
  const image = sharp(await (await fetch(url)).arrayBuffer());
  const pixels = await image.clone().removeAlpha().raw().toBuffer();
  const colourAt = (x, y) => (pixels[(y * 512 + x) * 3] > 128 ? "red" : "blue");
  return {
    ...(await image.metadata()),
    corners: [colourAt(9, 9), colourAt(500, 9), colourAt(9, 500), colourAt(500, 500)],
  };
}

test("check 5: the e-mail 'abc@' blocks saving, with an inline error; phone numbers are typed as people write them", async ({
  server,
  openApp,
}) => {
  const { host, mei } = await alderFoods(server);
  const page = await openApp(mei, `c/${host.id}/card`);
  await field(page, "E-mail").fill("abc@");
  await field(page, "Job title").fill("Account manager");
  await expect(page.getByRole("region", { name: "Preview" })).toContainText("Account manager");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Enter an e-mail address like name@example.com");
  expect(await cardAt(mei, host)).toMatchObject({ title: null, email: null });
  await checkScreen(page, "card-error");

  await field(page, "E-mail").fill("mei@supplier.example");
  await field(page, "Phone").fill("+1 (202) 555-0143");
  await save(page);
  expect(await cardAt(mei, host)).toMatchObject({ email: "mei@supplier.example", phone: "+12025550143" });

  await button(page, /Your card here/).click();
  await expect(visibleText(page, "Verify mei@supplier.example")).toBeVisible();
  await button(page, /country: United States/).click();
  await page.getByRole("searchbox", { name: "Search countries" }).fill("tai");
  await checkScreen(page, "countries");
  await button(page, /Taiwan/).click();
  await field(page, "Phone").fill("0912 345 678");
  await button(page, "Save").click();
  await expect.poll(async () => (await cardAt(mei, host)).phone).toBe("+886912345678");
});

test("a rotated photo with GPS tags ends upright and bare, and the crop can be moved", async ({ server, openApp }) => {
  const { host, mei } = await alderFoods(server);
  const portrait = await redAndBlue()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: "25/1 2/1 0/1" } })
    .jpeg()
    .toBuffer();
  const page = await openApp(mei, `c/${host.id}/card`);
  await choosePhoto(page, "notes.jpg", Buffer.from("not a picture"));
  await expect(page.getByRole("alert")).toContainText("could not be opened", { timeout: 30_000 });
  await choosePhoto(page, "portrait.jpg", portrait);
  await expect(button(page, "Use photo")).toBeVisible();
  await checkScreen(page, "crop");
  await button(page, "Use photo").click();
  await save(page);
  const { photoUrl } = await cardAt(mei, host);
  const photo = await photoAt(photoUrl);
  expect(photo).toMatchObject({ width: 512, height: 512, corners: ["red", "red", "blue", "blue"] });
  expect(photo.exif).toBeUndefined();

  await button(page, /Your card here/).click();
  await choosePhoto(page, "portrait.jpg", portrait);
  await button(page, "Zoom in").click();
  const frame = page.getByRole("img", { name: "The part of the photo that is kept" });
  await frame.dragTo(frame, { sourcePosition: { x: 100, y: 290 }, targetPosition: { x: 100, y: 20 } });
  await button(page, "Use photo").click();
  await button(page, "Save").click();
  await expect.poll(async () => (await cardAt(mei, host)).photoUrl).not.toBe(photoUrl);
  expect((await photoAt((await cardAt(mei, host)).photoUrl)).corners).toEqual(["blue", "blue", "blue", "blue"]);
});

test("a HEIC photo is converted, and another member sees it and the new name live", async ({ server, openApp }) => {
  const { host, team, mei } = await alderFoods(server);
  const watching = await openApp(await host.member("Sam Buyer", [team]), `c/${host.id}/members`);
  await expect(button(watching, /Mei Lin/)).toBeVisible();
  const page = await openApp(mei, `c/${host.id}/card`);
  await choosePhoto(page, "IMG_0001.HEIC", await readFile(new URL("../support/red-and-blue.heic", import.meta.url)));
  await button(page, "Use photo").click();
  await field(page, "Display name").fill("Mei Lin-Weiß");
  await save(page);
  const { photoUrl } = await cardAt(mei, host);
  expect((await photoAt(photoUrl)).corners).toEqual(["red", "blue", "red", "blue"]);
  await expect(button(watching, /Mei Lin-Weiß/).locator("img")).toHaveAttribute("src", photoUrl);
});

test("only the ticked fields are copied from another card, and the photo gets its own address", async ({
  server,
  openApp,
}) => {
  const { host, mei } = await alderFoods(server, {
    title: "Account manager",
    email: "mei@supplier.example",
    phone: "+886912345678",
  });
  const source = await mei.put(`/companies/${host.id}/card/photo`, await redAndBlue().png().toBuffer());
  const birch = await createCompany(server, "Birch Retail");
  await birch.admit(mei, [await birch.team("Spring launch")], { displayName: "M. Lin", title: "Sales director" });
  const page = await openApp(mei, "cards");
  await expect(visibleText(page, "Spring launch")).toBeVisible();
  await checkScreen(page, "my-cards");
  await button(page, "Edit your card at Birch Retail").click();
  await button(page, "Copy from another company card").click();
  await button(page, /Alder Foods/).click();
  await page.getByRole("checkbox", { name: /Job title/ }).click();
  await page.getByRole("checkbox", { name: /E-mail/ }).click();
  await checkScreen(page, "copy-card");
  await button(page, "Copy").click();
  await save(page);
  const copy = await cardAt(mei, birch);
  expect(copy).toMatchObject({
    displayName: "Mei Lin",
    title: "Sales director",
    email: null,
    phone: "+886912345678",
    photoUrl: expect.any(String),
  });
  expect(copy.photoUrl).not.toBe(source.photoUrl);
});

test("Members is grouped, searchable and live, hides other teams, and a card starts a chat", async ({
  server,
  openApp,
}) => {
  const { host, team, mei } = await alderFoods(server, { title: "Account manager" });
  const [launch, rivals] = [await host.team("Spring launch"), await host.team("Rivals")];
  await host.member("Rival Supplier", [rivals]);
  const card = { displayName: "Jörg Weiß", title: "Buyer", email: "joerg@alder.example", phone: "+4930123456" };
  const staff = await host.member("Jörg Weiß", [rivals]);
  await host.admit(staff, [team, launch], card, { staff: true });
  await host.admit(mei, [launch], { displayName: "Mei Lin", title: "Account manager" });
  const page = await openApp(mei, `c/${host.id}/members`);
  await expect(page.getByRole("heading", { name: "Packaging · 2" })).toBeVisible();
  const newcomer = await host.member("Ana Souza", [team], { title: "Designer" });
  await expect(button(page, /Ana Souza/)).toBeVisible();
  await expect(page.getByText(/Rival/)).toHaveCount(0);
  await checkScreen(page, "members");
  await newcomer.delete(`/companies/${host.id}/membership`);
  await expect(button(page, /Ana Souza/)).toBeHidden();

  await page.getByRole("searchbox", { name: "Search members" }).fill("jorg");
  await expect(button(page, /Mei Lin.*You/)).toHaveCount(0);
  await button(page, /Jörg Weiß.*Staff/)
    .first()
    .click();
  await expect(page.getByRole("link", { name: "Write to joerg@alder.example" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Call +49 30 123456" })).toBeVisible();
  await checkScreen(page, "member");
  await button(page, "Message").click();
  await expect(page).toHaveURL(/\/chats\/\w+/);
});
