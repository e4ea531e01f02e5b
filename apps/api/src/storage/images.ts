import { createRoute } from "@hono/zod-openapi";
import { limits } from "@partners/contracts/limits";
import * as z from "zod";
import type { Work } from "../db/work";
import { found, invalid } from "../http/refusal";
import { answersFile, router } from "../http/router";
import type { Parts } from "../parts";
import { newId } from "../secrets";
import { discardStored } from "./discard";
import { openPicture } from "./pictures";

/** Re-encodes a card photo or a logo as an upright square without metadata, under a new random key. */
export async function storeImage(parts: Parts, kind: "photo" | "logo", bytes: Uint8Array): Promise<string> {
  const picture = await openPicture(bytes);
  const side = limits.photoSide;
  const square =
    kind === "photo"
      ? picture?.resize(side, side).flatten({ background: "#ffffff" }).jpeg({ quality: 85 })
      : picture?.resize(side, side, { fit: "contain", background: "#00000000" }).png();
  const encoded = await square?.toBuffer().catch(() => undefined);
  if (!encoded) {
    throw invalid({ [kind]: `Use a JPEG, PNG or WebP image of at most ${limits.imagePixels / 1e6} megapixels` });
  }
  const key = `images/${newId()}.${kind === "photo" ? "jpg" : "png"}`;
  await parts.storage.write(key, encoded);
  return key;
}

/** Their URLs die with the commit. The job finishes the removal if this process does not. */
export async function discardImages(work: Work, keys: ReadonlyArray<string | null>): Promise<void> {
  const present = keys.filter((key) => key !== null);
  await discardStored(work, present);
  work.afterCommit(({ storage }) => Promise.all(present.map((key) => storage.remove(key))));
}

export const imageUrl = (parts: Parts, key: string | null): string | null => key && `${parts.publicUrl}/${key}`;

export const imageRoutes = router().openapi(
  createRoute({
    method: "get",
    path: "/images/{name}",
    tags: ["Files"],
    summary: "A card photo or a logo, at the random address that a card or company gives",
    security: [],
    request: { params: z.object({ name: z.string().regex(/^\w{1,64}\.(jpg|png)$/) }) },
    responses: answersFile("The image"),
  }),
  async (c) => {
    const { name } = c.req.valid("param");
    return new Response(found(await c.env.storage.read(`images/${name}`), "Image"), {
      headers: {
        "Content-Type": name.endsWith(".png") ? "image/png" : "image/jpeg",
        "Cache-Control": "private, max-age=2592000, immutable",
      },
    });
  },
);
