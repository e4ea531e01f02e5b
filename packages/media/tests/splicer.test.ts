import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { RtpHeader, RtpPacket, Vp8RtpPayload } from "werift";
import { Splicer } from "../src/embedded/splicer";
import { readVp8 } from "../src/embedded/vp8";

function frame(start: number, index: number) {
  const pictureId = (start + index) & 0x7fff;
  const header = new RtpHeader({
    sequenceNumber: (start + index) & 0xffff,
    timestamp: (start * 65_537 + index * 3000) >>> 0,
  });
  return new RtpPacket(
    header,
    Buffer.of(0x90, 0xc0, 0x80 | (pictureId >> 8), pictureId & 255, (start + index) & 255, index === 0 ? 0 : 1, 0, 0),
  );
}

const piece = fc.record({
  start: fc.oneof(fc.nat(0xffff), fc.integer({ min: 0xfff0, max: 0xffff })),
  // Negative ones are stragglers from before the key frame.
  arrivals: fc.shuffledSubarray([-3, -2, -1, 1, 2, 3, 4, 5, 6, 7, 8]),
});

test("however pieces wrap, reorder and lose packets, the output numbers each once and in order", () => {
  const property = fc.property(fc.array(piece, { minLength: 1, maxLength: 8 }), (pieces) => {
    const splicer = new Splicer(90_000);
    const sent = [];
    let base = 1;
    for (const { start, arrivals } of pieces) {
      splicer.cut(frame(start, 0), readVp8(frame(start, 0).payload), 0);
      for (const index of [0, ...arrivals]) {
        const input = frame(start, index);
        const output = splicer.rewrite(input, readVp8(input.payload), 0);
        expect(input.payload).toEqual(frame(start, index).payload);
        expect(output === undefined).toBe(index < 0);
        if (!output) continue;
        const counters = [
          output.header.sequenceNumber,
          Vp8RtpPayload.deSerialize(output.payload).pictureId,
          output.payload[4],
        ];
        expect(counters).toEqual([base + index, base + index, base + index]);
        sent.push(output.header);
      }
      base += Math.max(0, ...arrivals) + 1;
    }
    const times = sent.toSorted((a, b) => a.sequenceNumber - b.sequenceNumber).map(({ timestamp }) => timestamp);
    expect(times).toEqual([...new Set(times)].toSorted((a, b) => a - b));
  });
  return fc.assert(property, { seed: 5 });
});

test("any bytes may arrive as VP8", () => {
  const property = fc.property(fc.uint8Array({ maxLength: 8 }), (bytes) => {
    const packet = new RtpPacket(new RtpHeader(), Buffer.from(bytes));
    const splicer = new Splicer(90_000);
    splicer.cut(packet, readVp8(packet.payload), 0);
    expect(splicer.rewrite(packet, readVp8(packet.payload), 0).payload).toHaveLength(bytes.length);
  });
  return fc.assert(property, { seed: 5, numRuns: 2000 });
});

test("a sender's report keeps its meaning across a cut and a wrap of the clock", () => {
  const splicer = new Splicer(90_000);
  for (const [now, start] of [
    [0, 7],
    [5000, 0xffff],
  ]) {
    const first = frame(start, 0);
    splicer.cut(first, undefined, now);
    splicer.rewrite(first, undefined, now);
    const { timestamp } = splicer.rewrite(frame(start, 3), undefined, now).header;
    expect(splicer.timestampAt(now + 100, { at: now, timestamp: first.header.timestamp })).toBe(timestamp);
  }
});
