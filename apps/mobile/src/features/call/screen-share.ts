import { createStore } from "zustand/vanilla";
import { captureScreen } from "../../platform/call/screen";
import { onEnded, release, type Stream, type Track } from "../../platform/call/webrtc";

interface Options {
  send: (type: "share.request" | "share.stop") => boolean;
  setTrack: (track: Track | null) => void;
  /** True from before the first frame is captured until the last. */
  onExposed: (exposed: boolean) => void;
  onFailed: () => void;
}

type Phase = "idle" | "choosing" | "asking" | "sharing";

/** The system's prompt comes before the request, so that a cancelled or forgotten prompt blocks nobody. */
export class ScreenShare {
  readonly state = createStore<{ phase: Phase }>(() => ({ phase: "idle" }));
  private readonly options: Options;
  private stream: Stream | null = null;
  private attempt: AbortController | undefined;
  private owesStop = false;

  constructor(options: Options) {
    this.options = options;
  }

  get phase(): Phase {
    return this.state.getState().phase;
  }

  async start(): Promise<void> {
    if (this.phase !== "idle") return;
    const { signal } = (this.attempt = new AbortController());
    this.enter("choosing");
    const stream = await captureScreen(signal).catch(() => this.options.onFailed());
    if (signal.aborted) return stream ? release(stream) : undefined;
    if (!stream) return this.drop();
    this.stream = stream;
    this.owesStop = false;
    onEnded(stream, () => this.stream === stream && this.stop());
    this.enter("asking");
    this.options.send("share.request");
  }

  granted(): void {
    if (!this.stream) return;
    this.options.setTrack(this.stream.getTracks()[0] ?? null);
    this.enter("sharing");
  }

  stop(): void {
    if (this.stream) this.owesStop = !this.options.send("share.stop");
    this.drop();
  }

  /** Tells a new connection what the old one may have missed. */
  resume(): void {
    if (this.stream) this.options.send("share.request");
    else if (this.owesStop) this.owesStop = !this.options.send("share.stop");
  }

  /** Ends the capture without a word to the server. */
  drop(): void {
    this.attempt?.abort();
    this.options.setTrack(null);
    if (this.stream) release(this.stream);
    this.stream = null;
    this.enter("idle");
  }

  private enter(phase: Phase): void {
    this.options.onExposed(phase !== "idle");
    this.state.setState({ phase });
  }
}
