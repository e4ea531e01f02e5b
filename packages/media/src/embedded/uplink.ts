import { type MediaSource, mediaSources } from "@partners/contracts/media";
import { RTP_EXTENSION_URI, type RTCPeerConnection, type RTCRtpReceiver } from "werift";
import type { Finding } from "../forwarder";
import { describe, openConnection } from "./connection";
import { Feed } from "./feed";
import { LossMeter } from "./loss-meter";
import type { Endpoint } from "./network";
import { VoiceMeter } from "./voice-meter";

/** A client checks its connection every few seconds. */
const SILENT_MS = 8000;

/** A session's publish connection. */
export class Uplink {
  readonly feeds: Record<MediaSource, Feed> = {
    microphone: this.newFeed(),
    camera: this.newFeed(),
    screen: this.newFeed(),
  };
  readonly loss = new LossMeter();
  private readonly connection: RTCPeerConnection;
  private readonly voice: VoiceMeter;
  private clockOffset: number | undefined;
  private heardAt = 0;
  private up = false;

  constructor(
    private readonly endpoint: Endpoint,
    private readonly report: (finding: Finding) => void,
  ) {
    this.connection = openConnection("publish", endpoint, () => (this.heardAt = performance.now()));
    this.connection.connectionStateChange.subscribe(() => this.tick(performance.now()));
    this.voice = new VoiceMeter((loudness) => report({ type: "voice", loudness }));
  }

  async takeOffer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: "offer", sdp });
    await this.connection.setLocalDescription(await this.connection.createAnswer());
    const transceivers = this.connection.getTransceivers();
    for (const [index, source] of mediaSources.entries()) {
      const receiver = transceivers[index]?.receiver;
      if (!receiver) continue;
      this.feeds[source].attach(receiver);
      this.measure(receiver);
    }
    this.report({ type: "answer", sdp: describe(this.connection, this.endpoint) });
  }

  tick(now: number): void {
    this.voice.tick(now);
    for (const source of mediaSources) this.feeds[source].tick(now);
    const up = this.connection.connectionState === "connected" && now - this.heardAt < SILENT_MS;
    if (up !== this.up) this.report({ type: "connection", up });
    this.up = up;
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  private newFeed(): Feed {
    return new Feed((theirs) => theirs + (this.clockOffset ??= performance.now() - theirs));
  }

  private measure({ tracks }: RTCRtpReceiver): void {
    for (const track of tracks) {
      let newest: number | undefined;
      track.onReceiveRtp.subscribe(({ header }, extensions) => {
        this.heardAt = performance.now();
        const ahead = newest === undefined ? 1 : (header.sequenceNumber - newest) & 0xffff;
        if (ahead === 0 || ahead > 0x7fff) return;
        newest = header.sequenceNumber;
        this.loss.packets += ahead;
        this.loss.lost += ahead - 1;
        const audio: { level: number } | undefined = extensions?.[RTP_EXTENSION_URI.audioLevelIndication];
        if (audio) this.voice.hear(audio.level, this.heardAt);
      });
    }
  }
}
