import { limits } from "@partners/contracts/limits";
import type * as native from "./photos";

function chooseFile(source: "camera" | "gallery"): Promise<File | undefined> {
  // Outside Apple's systems `image/*` does not cover HEIC.
  const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*,.heic,.heif" });
  if (source === "camera") input.setAttribute("capture", "user");
  return new Promise((resolve) => {
    for (const type of ["change", "cancel"]) input.addEventListener(type, () => resolve(input.files?.[0]));
    input.click();
  });
}

async function load(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

async function open(blob: Blob): Promise<native.Picture> {
  const uri = URL.createObjectURL(blob);
  const { naturalWidth: width, naturalHeight: height } = await load(uri);
  return { uri, width, height };
}

export const photos: typeof native.photos = {
  async pick(source) {
    const file = await chooseFile(source);
    if (!file) return null;
    // Only Safari reads HEIC itself. The converter is large, and is fetched when first needed.
    return open(file).catch(async () => {
      const { heicTo } = await import("heic-to/csp");
      return open(await heicTo({ blob: file, type: "image/jpeg", quality: 0.95 }));
    });
  },

  async crop(picture, { x, y, side }) {
    const { photoSide } = limits;
    const canvas = new OffscreenCanvas(photoSide, photoSide);
    const context = canvas.getContext("2d");
    if (!context) throw new Error("This browser cannot crop pictures");
    // JPEG has no transparency, and would show black there.
    context.fillStyle = "white";
    context.fillRect(0, 0, photoSide, photoSide);
    context.imageSmoothingQuality = "high";
    context.drawImage(await load(picture.uri), x, y, side, side, 0, 0, photoSide, photoSide);
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
    return { uri: URL.createObjectURL(blob), bytes: new Uint8Array(await blob.arrayBuffer()) };
  },

  discard: ({ uri }) => URL.revokeObjectURL(uri),
};
