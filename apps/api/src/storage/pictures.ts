import { limits } from "@partners/contracts/limits";
import type { Sharp } from "sharp";

const FORMATS = new Set(["jpeg", "png", "webp"]);

/** A picture from outside, turned upright, or nothing if it is not a JPEG, PNG or WebP within the pixel limit. */
export async function openPicture(bytes: Uint8Array): Promise<Sharp | undefined> {
  if (bytes.length === 0) return undefined;
  // Loaded on first use: libvips is the largest library in the process.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  const picture = sharp(bytes, { limitInputPixels: limits.imagePixels, autoOrient: true });
  return picture.metadata().then(
    ({ format }) => (FORMATS.has(format) ? picture : undefined),
    () => undefined,
  );
}
