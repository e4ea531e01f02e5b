import { waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { http, HttpResponse } from "msw";
import { deviceFiles } from "../../platform/files";
import { killApp, launchApp, launchSignedIn, serve, standIn, storedText } from "../../testing/app";
import { aCompany } from "../../testing/fixtures";
import { folderOf } from "./folders";
import { pickFiles } from "./pick";
import { uploadsOf } from "./uploads";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const transfer = { signal: new AbortController().signal, onProgress() {} };

async function pickQuotation() {
  const copy = new File(Paths.cache, "picked.pdf");
  copy.write("12345");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: "報價單.pdf", mimeType: "application/pdf" }] });
  return (await pickFiles("document", 10))[0];
}

test("a failed upload survives a restart, can be retried, and leaves the device with its company", async () => {
  standIn.companies = [aCompany("Acme")];
  const { session } = await launchSignedIn();
  const attachment = { id: "file1", uploadedBy: "card-acme", state: "uploading", thumbnail: null, uploadUrl: "link" };
  serve(
    http.post("*/attachments", async ({ request }) => HttpResponse.json({ ...(await request.json()), ...attachment })),
  );
  const send = jest.spyOn(File.prototype, "upload").mockRejectedValueOnce(new Error("Network lost"));
  const id = await uploadsOf(session).add("acme", await pickQuotation());
  await waitFor(() =>
    expect(uploadsOf(session).store.getState()[id]).toMatchObject({ failure: "Upload failed", sizeBytes: 5 }),
  );

  await killApp();
  const restarted = (await launchApp()).state.getState().session;
  const uploads = uploadsOf(restarted);
  await waitFor(() => expect(uploads.store.getState()[id]?.failure).toBe("Upload interrupted"));
  send.mockResolvedValueOnce({ status: 200, body: "{}", headers: {} });
  await uploads.start(id);
  expect(send).toHaveBeenLastCalledWith("link", expect.objectContaining({ httpMethod: "PUT" }));
  expect(uploads.attachmentIds([id])).toEqual(["file1"]);

  const kept = new File(uploads.store.getState()[id].uri);
  expect(kept.exists).toBe(true);
  await restarted.purge({ scope: "company", companyId: "acme" });
  expect(kept.exists).toBe(false);
  expect(await storedText()).not.toContain("file1");
});

test("downloads keep their names, stay in their folders, and never overwrite each other", async () => {
  standIn.companies = [aCompany("Acme")];
  const { session } = await launchSignedIn();
  const names = ["報價單.pdf", "報價單.pdf", "../../escape.pdf"];
  for (const [index, fileName] of names.entries()) {
    const folder = folderOf(session, "acme", "downloads", `file${index}`);
    await deviceFiles.open(
      { fileName, mimeType: "application/pdf", sizeBytes: 6 },
      folder,
      async () => `${index}`,
      transfer,
    );
  }
  const opened = shareAsync.mock.calls.map(([uri]) => new File(uri));
  expect(opened.map((file) => [decodeURIComponent(file.name), file.textSync()])).toEqual([
    ["報價單.pdf", "mock:0"],
    ["報價單.pdf", "mock:1"],
    [".._.._escape.pdf", "mock:2"],
  ]);
  await session.purge({ scope: "company", companyId: "acme" });
  expect(opened.map((file) => file.exists)).toEqual([false, false, false]);
});
