import type { RTCRtpTransceiver, RtpPacket } from "werift";
import type { Route } from "../forwarder";
import type { Feed, FeedListener } from "./feed";
import type { LossMeter } from "./loss-meter";
import { Splicer } from "./splicer";
import type { Vp8Layout } from "./vp8";

/** One section of a subscribe connection. It passes from feed to feed, and layer to layer, without negotiation. */
export class Outlet implements FeedListener {
  route: Route | undefined;
  private feed: Feed | undefined;
  private wanted = 0;
  private playing: number | undefined;
  private readonly splicer: Splicer;
  private reportedLost = 0;

  constructor(
    readonly transceiver: RTCRtpTransceiver,
    private readonly loss: LossMeter,
  ) {
    const { sender, kind } = transceiver;
    this.splicer = new Splicer(kind === "video" ? 90_000 : 48_000);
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

  /** Keeps asking until the layer that it waits for has brought a key frame. */
  tick(now: number): void {
    if (!this.feed || this.transceiver.kind !== "video") return;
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
    void this.transceiver.sender.sendRtp(rewritten);
  }
}
