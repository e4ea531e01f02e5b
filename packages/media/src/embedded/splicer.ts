import { RtpHeader, RtpPacket } from "werift";
import type { Capture } from "./feed";
import type { Vp8Layout } from "./vp8";

const SHORTEST_GAP_MS = 20;

/** A counter that carries on from its highest value when its input jumps. */
class Counter {
  private offset = 0;
  private highest = 0;

  constructor(private readonly modulus: number) {}

  continueFrom(input: number, step: number): void {
    this.offset = this.highest + step - input + this.modulus;
  }

  map(input: number, newest: boolean): number {
    const output = (input + this.offset) % this.modulus;
    if (newest) this.highest = output;
    return output;
  }
}

/** werift copies what it is given to send, which is wasted on a packet made for that one sender. */
class OwnedPacket extends RtpPacket {
  override clone(): RtpPacket {
    return this;
  }
}

function distance(from: number, to: number): number {
  return ((to - from) << 16) >> 16;
}

/**
 * Joins pieces of different streams into one that a decoder takes for unbroken. werift's `replaceRTP` continues from
 * the packet sent last, which after a late one reuses sequence numbers, and it leaves VP8's counters alone.
 */
export class Splicer {
  private readonly sequence = new Counter(2 ** 16);
  private readonly timestamp = new Counter(2 ** 32);
  private readonly pictureId = new Counter(2 ** 15);
  private readonly baseIndex = new Counter(2 ** 8);
  private newestInput = 0;
  /** How far the current piece has run, in packets. */
  private length = 0;
  private sentAt: number | undefined;

  constructor(private readonly clockRate: number) {}

  /** `packet` is the first of the next piece. */
  cut({ header, payload }: RtpPacket, vp8: Vp8Layout | undefined, now: number): void {
    this.sequence.continueFrom(header.sequenceNumber, 1);
    this.timestamp.continueFrom(header.timestamp, this.ticks(Math.max(now - (this.sentAt ?? now), SHORTEST_GAP_MS)));
    if (vp8?.pictureIdAt) this.pictureId.continueFrom(payload.readUInt16BE(vp8.pictureIdAt) & 0x7fff, 1);
    if (vp8?.baseIndexAt) this.baseIndex.continueFrom(payload.readUInt8(vp8.baseIndexAt), 1);
    this.newestInput = header.sequenceNumber;
    this.length = 0;
  }

  /** The output's timestamp for what the current piece's source captures at `now`. */
  timestampAt(now: number, { at, timestamp }: Capture): number {
    return this.timestamp.map((timestamp + this.ticks(now - at)) >>> 0, false);
  }

  /** Nothing for a straggler from before the cut: its number belongs to the piece before. */
  rewrite({ header, payload }: RtpPacket, vp8: Vp8Layout | undefined, now: number): RtpPacket | undefined {
    const ahead = distance(this.newestInput, header.sequenceNumber);
    if (ahead < -this.length) return undefined;
    const newest = ahead >= 0;
    if (newest) {
      this.newestInput = header.sequenceNumber;
      this.length += ahead;
      this.sentAt = now;
    }
    const copy = vp8 ? Buffer.from(payload) : payload;
    if (vp8?.pictureIdAt) {
      copy.writeUInt16BE(
        0x8000 | this.pictureId.map(payload.readUInt16BE(vp8.pictureIdAt) & 0x7fff, newest),
        vp8.pictureIdAt,
      );
    }
    if (vp8?.baseIndexAt) copy[vp8.baseIndexAt] = this.baseIndex.map(payload.readUInt8(vp8.baseIndexAt), newest);
    const rewritten = new RtpHeader({
      marker: header.marker,
      sequenceNumber: this.sequence.map(header.sequenceNumber, newest),
      // Padding has no time of its own, and is passed on only to leave no gap in the sequence.
      timestamp: this.timestamp.map(header.timestamp, newest && payload.length > 0),
      ...(payload.length === 0 && { padding: true, paddingSize: 1 }),
    });
    return new OwnedPacket(rewritten, copy);
  }

  private ticks(ms: number): number {
    return Math.round((ms * this.clockRate) / 1000);
  }
}
