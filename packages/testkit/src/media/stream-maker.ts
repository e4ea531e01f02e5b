import { randomInt } from "node:crypto";
import type { Encoding } from "@partners/client/call/platform";
import * as werift from "werift";

const PACKET_BYTES = 1100;
const REPORT_MS = 1000;
const VOICE_BYTES = 80;
const LABEL_AT = 16;
const LABEL_BYTES = 32;
/** Opus with discontinuous transmission sends one packet in twenty through silence. */
const SILENT_EVERY = 20;

interface StreamOptions {
  peer: werift.RTCPeerConnection;
  transceiver: werift.RTCRtpTransceiver;
  encoding: Encoding;
  label: string;
  bitrateShare: number;
  sending(): boolean;
  level(): number;
}

/** Sends one RTP stream at an encoder's pace, and a key frame only when it starts or is asked for one. */
export class StreamMaker {
  private readonly timer: ReturnType<typeof setInterval>;
  private readonly ssrc: number;
  private sequenceNumber = randomInt(2 ** 16);
  private frame = randomInt(2 ** 15);
  private keyFrameDue = true;
  private reportedAt = -Infinity;

  constructor(private readonly options: StreamOptions) {
    const { encoding, transceiver } = options;
    this.ssrc = encoding.rid ? randomInt(2 ** 32) : transceiver.sender.ssrc;
    transceiver.dtlsTransport.onRtcp.subscribe((packet) => {
      const feedback = "feedback" in packet ? packet.feedback : undefined;
      if (feedback instanceof werift.PictureLossIndication && feedback.mediaSsrc === this.ssrc) this.keyFrameDue = true;
    });
    this.timer = setInterval(() => this.sendFrame(), 1000 / (encoding.maxFramerate ?? 50));
  }

  static labelOf(payload: Buffer): string {
    return payload.toString("latin1", LABEL_AT, LABEL_AT + LABEL_BYTES).trimEnd();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private sendFrame(): void {
    const { peer, transceiver, encoding, bitrateShare } = this.options;
    if (peer.connectionState !== "connected" || !this.options.sending()) {
      this.keyFrameDue = true;
      return;
    }
    this.frame++;
    if (transceiver.kind === "audio") {
      if (this.options.level() < 127 || this.frame % SILENT_EVERY === 0)
        this.send(Buffer.alloc(VOICE_BYTES), this.frame * 960, false);
      return;
    }
    const { maxBitrate = 0, maxFramerate = 1 } = encoding;
    const bytes = Math.max(LABEL_AT + LABEL_BYTES, (maxBitrate * bitrateShare) / 8 / maxFramerate);
    const count = Math.ceil(bytes / PACKET_BYTES);
    for (let index = 0; index < count; index++) {
      const payload = Buffer.alloc(Math.floor(bytes / count));
      const descriptor = werift.createVp8PayloadDescriptor({ start: index === 0, pictureId: this.frame });
      payload.set([...descriptor, ...(this.keyFrameDue ? [0, 0, 0, 0x9d, 0x01, 0x2a] : [1])]);
      this.send(payload, this.frame * (90_000 / maxFramerate), index === count - 1);
    }
    this.keyFrameDue = false;
  }

  private send(payload: Buffer, timestamp: number, marker: boolean): void {
    const { transceiver, encoding, label } = this.options;
    const values: Record<string, Buffer | undefined> = {
      [werift.RTP_EXTENSION_URI.sdesMid]: Buffer.from(transceiver.mid ?? ""),
      [werift.RTP_EXTENSION_URI.sdesRTPStreamID]: encoding.rid ? Buffer.from(encoding.rid) : undefined,
      [werift.RTP_EXTENSION_URI.audioLevelIndication]: Buffer.of(this.options.level()),
    };
    const extensions = transceiver.headerExtensions.flatMap(({ id, uri }) => {
      const value = values[uri];
      return value && id !== undefined ? { id, payload: value } : [];
    });
    payload.write(label.padEnd(LABEL_BYTES), LABEL_AT, "latin1");
    this.sequenceNumber = (this.sequenceNumber + 1) & 0xffff;
    const { ssrc, sequenceNumber } = this;
    const payloadType = transceiver.sender.codec?.payloadType;
    const header = new werift.RtpHeader({
      ssrc,
      sequenceNumber,
      timestamp: timestamp >>> 0,
      marker,
      payloadType,
      extension: true,
      extensions,
    });
    void transceiver.dtlsTransport.sendRtp(payload, header);
    if (performance.now() - this.reportedAt < REPORT_MS) return;
    this.reportedAt = performance.now();
    const senderInfo = new werift.RtcpSenderInfo({
      ntpTimestamp: werift.ntpTime(),
      rtpTimestamp: header.timestamp,
      packetCount: 0,
      octetCount: 0,
    });
    void transceiver.dtlsTransport.sendRtcp([new werift.RtcpSrPacket({ ssrc, senderInfo })]);
  }
}
