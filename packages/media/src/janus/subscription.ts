import { failure, type Finding, type Route } from "../forwarder";
import type { Gateway, Handle, JanusId, JanusMessage } from "./gateway";
import type { Source } from "./publication";

interface Held extends Source {
  route: Route;
  /** The section of the subscribe connection, once Janus has named it. */
  section?: string;
  applied?: number | null;
}

function keyOf({ from, source }: Route): string {
  return `${from} ${source}`;
}

/**
 * A session's subscribe connection. A source stays subscribed, and paused, until its publisher goes, so that only its
 * first use needs a negotiation. Janus takes one negotiation at a time, hence the single loop.
 */
export class Subscription {
  private handle: Handle | undefined;
  private readonly held = new Map<string, Held>();
  private routes = new Map<string, Route>();
  private steps: Promise<unknown> = Promise.resolve();
  private awaitingAnswer = false;
  private closed = false;

  constructor(
    private readonly gateway: Gateway,
    private readonly room: Promise<JanusId | undefined>,
    private readonly sourceOf: (route: Route) => Source | undefined,
    private readonly report: (finding: Finding) => void,
  ) {}

  setRoutes(routes: Route[]): void {
    this.routes = new Map(routes.map((route) => [keyOf(route), route]));
    this.reconcile();
  }

  takeAnswer(sdp: string): void {
    this.step(async () => {
      await this.handle?.request({ request: "start" }, { type: "answer", sdp });
      this.awaitingAnswer = false;
    });
    this.reconcile();
  }

  reconcile(): void {
    this.step(async () => {
      if (!this.awaitingAnswer) await this.negotiate();
      await this.configure();
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.steps;
    await this.handle?.detach();
  }

  private step(work: () => Promise<void>): void {
    this.steps = this.steps
      .then(() => (this.closed ? undefined : work()))
      .catch((error: unknown) => this.report(failure(error)));
  }

  private async negotiate(): Promise<void> {
    const gone = [...this.held.values()].filter(({ route }) => !this.sourceOf(route));
    if (gone.length > 0) return this.retire(gone);
    const added = [...this.routes].flatMap(([key, route]): Held | [] => {
      const source = this.held.has(key) ? undefined : this.sourceOf(route);
      return source ? { ...source, route } : [];
    });
    if (added.length === 0) return;
    for (const held of added) this.held.set(keyOf(held.route), held);
    const streams = added.map(({ feed, mid }) => ({ feed, mid }));
    const { jsep, plugindata } = await this.subscribe(streams);
    for (const held of added) {
      held.section = plugindata?.data.streams?.find(
        ({ feed_id, feed_mid }) => feed_id === held.feed && feed_mid === held.mid,
      )?.mid;
    }
    await this.offer(jsep);
  }

  /** Janus reuses sections, and a browser pairs one with another voice only if it has seen it stand empty. */
  private async retire(gone: Held[]): Promise<void> {
    for (const { route } of gone) this.held.delete(keyOf(route));
    const streams = gone.map(({ feed, mid }) => ({ feed, mid }));
    const reply = await this.handle?.request({ request: "unsubscribe", streams });
    // It makes no offer for streams that it has dropped by itself.
    const jsep = reply?.jsep ?? (await this.handle?.request({ request: "configure", update: true }))?.jsep;
    await (jsep ? this.offer(jsep) : this.negotiate());
  }

  private async offer(jsep: JanusMessage["jsep"]): Promise<void> {
    if (!jsep) return;
    this.awaitingAnswer = true;
    // Paused before the client can answer, since a new stream starts out playing.
    await this.configure();
    this.report({ type: "offer", sdp: jsep.sdp });
  }

  private async subscribe(streams: Source[]): Promise<JanusMessage> {
    if (this.handle) return this.handle.request({ request: "subscribe", streams });
    this.handle = await this.gateway.attach(({ janus }) => {
      if (janus === "slowlink") this.report({ type: "loss", direction: "receiving" });
    });
    return this.handle.request({
      request: "join",
      ptype: "subscriber",
      room: await this.room,
      autoupdate: false,
      // Names each publisher's streams alike, which has a viewer play them in step.
      use_msid: true,
      streams,
    });
  }

  private async configure(): Promise<void> {
    const streams = [];
    const sections = [];
    for (const [key, held] of this.held) {
      const { section: mid, route } = held;
      if (mid === undefined || !this.sourceOf(route)) continue;
      const layer = this.routes.get(key)?.layer ?? null;
      if (this.routes.has(key) || route.source === "microphone")
        sections.push({ mid, peerId: route.peerId, source: route.source });
      if (layer !== held.applied)
        streams.push({ mid, send: layer !== null, ...(route.source === "camera" && { substream: layer ?? 0 }) });
      held.applied = layer;
    }
    this.report({ type: "sections", sections });
    if (streams.length > 0) await this.handle?.request({ request: "configure", streams });
  }
}
