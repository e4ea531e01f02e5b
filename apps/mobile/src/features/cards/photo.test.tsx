import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { http, HttpResponse } from "msw";
import { launchSignedIn, serve, standIn } from "../../testing/app";
import { aCard, aCompany } from "../../testing/fixtures";
import { tapLink } from "../../testing/phone";

const mockFiles = new Set<string>();
const mockSteps: unknown[] = [];

jest.mock("expo-image-picker", () => ({
  CameraType: { front: "front" },
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => {
    mockFiles.add("file:///cache/IMG_0001.HEIC");
    // The size before the picture is turned upright.
    return { assets: [{ uri: "file:///cache/IMG_0001.HEIC", width: 4000, height: 3000 }] };
  },
}));

jest.mock("expo-image-manipulator", () => {
  const context = {
    crop: (crop) => (mockSteps.push({ crop }), context),
    resize: (resize) => (mockSteps.push({ resize }), context),
    renderAsync: async () => ({
      async saveAsync({ format }) {
        const uri = `file:///cache/${mockSteps.push({ format })}.jpg`;
        mockFiles.add(uri);
        return { uri, width: 3000, height: 4000, base64: "/9j/" };
      },
    }),
  };
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate: () => context } };
});

jest.mock("expo-file-system", () => ({
  ...jest.requireActual("expo-file-system"),
  File: function File(uri) {
    return {
      exists: mockFiles.has(uri),
      delete: () => mockFiles.delete(uri),
      bytes: async () => Uint8Array.of(255, 216, 255),
    };
  },
}));

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("a denied camera leaves the gallery usable, and a HEIC photo is sent as an upright square JPEG", async () => {
  let uploaded;
  standIn.companies = [aCompany("Alder")];
  serve(
    http.put("*/companies/alder/card", () => HttpResponse.json(aCard("alder"))),
    http.put("*/companies/alder/card/photo", async ({ request }) => {
      uploaded = [...new Uint8Array(await request.arrayBuffer())];
      return HttpResponse.json(aCard("alder"));
    }),
  );
  await launchSignedIn();
  await act(async () => tapLink("partners://c/alder/card"));

  await press("Take photo");
  await screen.findByText(/The camera is not allowed/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await press("Choose photo");
  await press("Use photo");
  await screen.findByRole("button", { name: "Remove photo" });
  await press("Save");
  await waitFor(() => expect(uploaded).toEqual([255, 216, 255]));
  expect(mockSteps).toEqual([
    { format: "jpeg" },
    { crop: { originX: 0, originY: 500, width: 3000, height: 3000 } },
    { resize: { width: 512, height: 512 } },
    { format: "jpeg" },
  ]);
  expect([...mockFiles]).toEqual([]);
});
