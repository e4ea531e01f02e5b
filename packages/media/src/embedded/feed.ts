import { cameraLayers } from "@partners/contracts/media";
import { ntpTimeToEpochMs, RtcpSrPacket, type RTCRtpReceiver, type RtpPacket } from "werift";
import { readVp8, type Vp8Layout } from "./vp8";

const KEY_FRAME_INTERVAL_MS = 350;
/** A sender stops a layer without notice when its uplink or processor cannot carry it. */
const LAYER_SILENT_MS = 700;

export interface FeedListener {
  take(layer: number, packet: RtpPacket, vp8: Vp8Layout | undefined, now: number): void;
}

interface Layer {
  ssrc: number;
  heardAt: number;
  askedAt: number;
  keyFrameWanted: boolean;
  /** From the latest sender report: what was captured at this time bears this RTP timestamp. */
  capture?: Capture;
}

export interface Capture {
  at: number;
  timestamp: number;
}

/** One source of one publisher. It exists from the start of a session, so that viewers can wait on it. */
export class Feed {
  readonly listeners = new Set<FeedListener>();
  private readonly layers: (Layer | undefined)[] = [];
  private receiver: RTCRtpReceiver | undefined;

  /** `ownTime` turns a time on the publisher's clock into one on this process's, alike for all their feeds. */
  constructor(private readonly ownTime: (theirs: number) => number) {}

  attach(receiver: RTCRtpReceiver): void {
    this.receiver = receiver;
    const video = receiver.kind === "video";
    for (const track of receiver.tracks) {
      const index = Math.max(
        0,
        cameraLayers.findIndex(({ rid }) => rid === track.rid),
      );
      track.onReceiveRtp.subscribe((packet) => {
        const now = performance.now();
        const vp8 = video ? readVp8(packet.payload) : undefined;
        const layer = (this.layers[index] ??= { ssrc: 0, heardAt: 0, askedAt: -Infinity, keyFrameWanted: false });
        layer.ssrc = packet.header.ssrc;
        if (packet.payload.length > 0) layer.heardAt = now;
        if (vp8?.startsKeyFrame) layer.keyFrameWanted = false;
        for (const listener of this.listeners) listener.take(index, packet, vp8, now);
      });
    }
    receiver.onRtcp.subscribe((packet) => {
      if (!(packet instanceof RtcpSrPacket)) return;
      const layer = this.layers.find((it) => it?.ssrc === packet.ssrc);
      if (!layer) return;
      const { ntpTimestamp, rtpTimestamp } = packet.senderInfo;
      layer.capture = { at: this.ownTime(ntpTimeToEpochMs(ntpTimestamp)), timestamp: rtpTimestamp };
    });
  }

  captureOf(index: number): Capture | undefined {
    return this.layers[index]?.capture;
  }

  /** The largest layer, up to `wanted`, that is being sent. */
  layerUpTo(wanted: number, now: number): number {
    let index = wanted;
    while (index > 0 && now - (this.layers[index]?.heardAt ?? -Infinity) > LAYER_SILENT_MS) index--;
    return index;
  }

  /** However many viewers ask, the sender is asked a few times a second at most. */
  requestKeyFrame(index: number, now: number): void {
    const layer = this.layers[index];
    if (!layer) return;
    layer.keyFrameWanted = now - layer.askedAt < KEY_FRAME_INTERVAL_MS;
    if (layer.keyFrameWanted) return;
    layer.askedAt = now;
    void this.receiver?.sendRtcpPLI(layer.ssrc);
  }

  tick(now: number): void {
    for (const [index, layer] of this.layers.entries()) if (layer?.keyFrameWanted) this.requestKeyFrame(index, now);
  }
}
