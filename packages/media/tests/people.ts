import type { Visitor } from "@partners/testkit/media/browser";
import type { Stage } from "@partners/testkit/media/stage";
import { Synthetic, type SyntheticOptions } from "@partners/testkit/media/synthetic";
import { until } from "@partners/testkit/media/until";

export function join(stage: Stage, peerId: string, options: Partial<SyntheticOptions> = {}) {
  return new Synthetic(stage.url, { roomId: "room", peerId, video: true, bitrateShare: 0.02, ...options });
}

export function watch(viewer: Synthetic, height: number, ...pictures: string[]) {
  viewer.call.setView(
    pictures.map((picture) => {
      const [peerId, source] = picture.split(" ");
      return { peerId, source, width: height * 2, height };
    }),
  );
}

/** Waits for a stretch in which these streams arrive and no other does. */
export function receivesOnly(viewer: Synthetic, ...labels: string[]) {
  viewer.packets.clear();
  return until(() => {
    if ([...viewer.packets.keys()].some((label) => !labels.includes(label))) viewer.packets.clear();
    return labels.every((label) => viewer.packets.get(label) >= 6);
  }).catch((error) => {
    throw new Error(`Wanted only ${labels.join(", ")}, got ${[...viewer.packets.keys()].join(", ")}`, { cause: error });
  });
}

export const reception = ({ guest }: Visitor) => guest.evaluate((self) => self.reception());

/** Waits until more frames of a picture have been decoded, and gives its height. */
export async function sees(visitor: Visitor, picture: string) {
  let lowest = Infinity;
  return until(async () => {
    const { frames, height } = (await reception(visitor)).pictures[picture] ?? { frames: 0 };
    lowest = Math.min(lowest, frames);
    return frames >= lowest + 3 && height;
  });
}

export async function hears(visitor: Visitor) {
  let lowest = Infinity;
  await until(async () => {
    const { audioEnergy } = await reception(visitor);
    lowest = Math.min(lowest, audioEnergy);
    return audioEnergy > lowest + 0.01;
  });
}
