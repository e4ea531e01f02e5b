/** Where the counters lie in a packet's VP8 descriptor (RFC 7741), or 0 for one that it lacks. */
export interface Vp8Layout {
  pictureIdAt: number;
  baseIndexAt: number;
  startsKeyFrame: boolean;
}

/** werift's parser gives the values but not their places, which a forwarder needs to rewrite them. */
export function readVp8(payload: Buffer): Vp8Layout {
  const [first = 0, flags = 0, pictureId = 0] = payload;
  let offset = 1;
  let pictureIdAt = 0;
  let baseIndexAt = 0;
  if (first & 0x80) {
    offset++;
    if (flags & 0x80) {
      if (pictureId & 0x80) pictureIdAt = offset++;
      offset++;
    }
    if (flags & 0x40) baseIndexAt = offset++;
    if (flags & 0x30) offset++;
  }
  const frameTag = payload[offset];
  if (frameTag === undefined) return { pictureIdAt: 0, baseIndexAt: 0, startsKeyFrame: false };
  return { pictureIdAt, baseIndexAt, startsKeyFrame: (first & 0x17) === 0x10 && (frameTag & 1) === 0 };
}
