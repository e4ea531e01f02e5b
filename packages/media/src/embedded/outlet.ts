import { ntpTime, RtcpSenderInfo, RtcpSrPacket, type RTCRtpTransceiver, type RtpPacket } from "werift";
import type { Feed, FeedListener } from "./feed";
import type { LossMeter } from "./loss-meter";
import { Splicer } from "./splicer";
import type { Vp8Layout } from "./vp8";

const REPORT_MS = 1000;

/** One section of a subscribe connection. It passes from feed to feed, and layer to layer, without negotiation. */
export class Outlet implements FeedListener {
  private feed: Feed | undefined;
  private wanted = 0;
  private playing: number | undefined;
  private readonly splicer: Splicer;
  private reportedLost = 0;
  private reportedAt = -Infinity;
  private readonly sent = { packetCount: 0, octetCount: 0 };

  constructor(
    readonly transceiver: RTCRtpTransceiver,
    private readonly loss: LossMeter,
  ) {
    const { sender, kind } = transceiver;
    this.splicer = new Splicer(kind === "video" ? 90_000 : 48_000);
    // This keeps werift from sending its own reports, which take a packet's arrival for its capture.
    sender.rtcpRunning = true;
    sender.onKeyFrameRequest.subscribe(() => this.feed?.requestKeyFrame(this.playing ?? 0, performance.now()));
    sender.onRtcp.subscribe((packet) => {
      const report = "reports" in packet ? packet.reports.find(({ ssrc }) => ssrc === sender.ssrc) : undefined;
      if (!report) return;
      loss.lost += Math.max(0, report.packetsLost - this.reportedLost);
      this.reportedLost = report.packetsLost;
    });
  }

  play(feed: Feed | undefined, layer: number): void {
    if (feed !== this.feed) {
      this.feed?.listeners.delete(this);
      feed?.listeners.add(this);
      this.feed = feed;
      this.playing = undefined;
    }
    this.wanted = layer;
    this.tick(performance.now());
  }

  tick(now: number): void {
    if (now - this.reportedAt >= REPORT_MS) this.reportCapture(now);
    if (!this.feed || this.transceiver.kind !== "video") return;
    // It keeps asking until the layer that it waits for has brought a key frame.
    const layer = this.feed.layerUpTo(this.wanted, now);
    if (layer !== this.playing) this.feed.requestKeyFrame(layer, now);
  }

  take(layer: number, packet: RtpPacket, vp8: Vp8Layout | undefined, now: number): void {
    if (layer !== this.playing) {
      if (vp8 && !(vp8.startsKeyFrame && layer === this.feed?.layerUpTo(this.wanted, now))) return;
      this.playing = layer;
      this.splicer.cut(packet, vp8, now);
    }
    const rewritten = this.splicer.rewrite(packet, vp8, now);
    if (!rewritten) return;
    this.loss.packets++;
    this.sent.packetCount++;
    this.sent.octetCount = (this.sent.octetCount + rewritten.payload.length) >>> 0;
    void this.transceiver.sender.sendRtp(rewritten);
  }

  /** Tells the viewer when the stream was captured, by which it plays a voice and its picture in step. */
  private reportCapture(now: number): void {
    const capture = this.playing === undefined ? undefined : this.feed?.captureOf(this.playing);
    if (!capture) return;
    this.reportedAt = now;
    const { ssrc, dtlsTransport } = this.transceiver.sender;
    const senderInfo = new RtcpSenderInfo({
      ntpTimestamp: ntpTime(performance.timeOrigin + now),
      rtpTimestamp: this.splicer.timestampAt(now, capture),
      ...this.sent,
    });
    void dtlsTransport.sendRtcp([new RtcpSrPacket({ ssrc, senderInfo })]);
  }
}
