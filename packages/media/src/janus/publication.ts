import { type MediaSource, mediaSources } from "@partners/contracts/media";
import type { Finding } from "../forwarder";
import type { Gateway, Handle, JanusId, JanusMessage } from "./gateway";

const SILENCE_DBOV = 127;

export interface Source {
  feed: JanusId;
  mid: string;
}

/** A session's publish connection. */
export class Publication {
  private readonly handle: Promise<Handle>;
  private readonly joined: Promise<unknown>;
  private feed: JanusId | undefined;
  private mids: string[] = [];
  private up = false;

  constructor(
    gateway: Gateway,
    room: Promise<JanusId | undefined>,
    private readonly report: (finding: Finding) => void,
  ) {
    this.handle = gateway.attach((message) => this.hear(message));
    this.joined = Promise.all([this.handle, room]).then(async ([handle, id]) => {
      const { plugindata } = await handle.request({ request: "join", ptype: "publisher", room: id });
      this.feed = plugindata?.data.id;
    });
    // `takeOffer` reports it.
    this.joined.catch(() => {});
  }

  /** Janus lets others subscribe only once the publisher is connected. */
  sourceOf(source: MediaSource): Source | undefined {
    const mid = this.mids[mediaSources.indexOf(source)];
    return this.up && this.feed !== undefined && mid !== undefined ? { feed: this.feed, mid } : undefined;
  }

  async takeOffer(sdp: string): Promise<void> {
    await this.joined;
    this.mids = sdp.match(/(?<=^a=mid:)\S+/gm) ?? [];
    const { jsep } = await (
      await this.handle
    ).request({ request: "publish" }, { type: "offer", sdp, rid_order: "lmh" });
    if (jsep) this.report({ type: "answer", sdp: jsep.sdp });
  }

  async close(): Promise<void> {
    this.up = false;
    await (await this.handle).detach();
  }

  private hear({ janus, plugindata }: JanusMessage): void {
    if (janus === "webrtcup" || janus === "hangup") {
      this.up = janus === "webrtcup";
      this.report({ type: "connection", up: this.up });
    }
    if (janus === "slowlink") this.report({ type: "loss", direction: "sending" });
    const data = plugindata?.data;
    if (!data || data.id !== this.feed) return;
    const level = data["audio-level-dBov-avg"] ?? 0;
    if (data.videoroom === "talking") this.report({ type: "voice", loudness: SILENCE_DBOV - level });
    if (data.videoroom === "stopped-talking") this.report({ type: "voice", loudness: 0 });
  }
}
