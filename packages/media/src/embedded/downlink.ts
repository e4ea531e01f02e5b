import type { RTCPeerConnection } from "werift";
import { failure, type Finding, type Route } from "../forwarder";
import { describe, openConnection } from "./connection";
import type { Feed } from "./feed";
import { fillLanes, isPicture, type Lane } from "./lanes";
import { LossMeter } from "./loss-meter";
import type { Endpoint } from "./network";
import { Outlet } from "./outlet";

type Kind = "audio" | "video";

/** A session's subscribe connection. It negotiates only when it needs more sections than it ever had. */
export class Downlink {
  readonly loss = new LossMeter();
  private readonly connection: RTCPeerConnection;
  private readonly outlets: { lane: number; kind: Kind; outlet: Outlet }[] = [];
  /** How many of the outlets the client has accepted. */
  private accepted = 0;
  private lanes: Lane[] = [];

  constructor(
    private readonly endpoint: Endpoint,
    private readonly feedOf: (route: Route) => Feed | undefined,
    private readonly report: (finding: Finding) => void,
  ) {
    this.connection = openConnection("subscribe", endpoint);
    this.connection.connectionStateChange.subscribe(() => this.play());
  }

  setRoutes(routes: Route[]): void {
    this.lanes = fillLanes(this.lanes, routes);
    this.grow();
  }

  async takeAnswer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: "answer", sdp });
    this.accepted = this.outlets.length;
    this.grow();
  }

  tick(now: number): void {
    for (const { outlet } of this.outlets) outlet.tick(now);
  }

  close(): Promise<void> {
    for (const { outlet } of this.outlets.splice(0)) outlet.play(undefined, 0);
    return this.connection.close();
  }

  private grow(): void {
    if (this.accepted === this.outlets.length) {
      for (const [lane, { wide }] of this.lanes.entries()) {
        this.provide(lane, "audio");
        if (wide) this.provide(lane, "video");
      }
      if (this.accepted < this.outlets.length) this.offer().catch((error: unknown) => this.report(failure(error)));
    }
    this.play();
  }

  private provide(lane: number, kind: Kind): void {
    if (this.outlets.some((it) => it.lane === lane && it.kind === kind)) return;
    const transceiver = this.connection.addTransceiver(kind, { direction: "sendonly" });
    transceiver.sender.streamId = `lane${lane}`;
    this.outlets.push({ lane, kind, outlet: new Outlet(transceiver, this.loss) });
  }

  private async offer(): Promise<void> {
    await this.connection.setLocalDescription(await this.connection.createOffer());
    this.report({ type: "offer", sdp: describe(this.connection, this.endpoint) });
    this.play();
  }

  private play(): void {
    const connected = this.connection.connectionState === "connected";
    const sections = this.outlets.flatMap(({ lane, kind, outlet }, index) => {
      const { routes = [], peerId = "" } = this.lanes[lane] ?? {};
      const route = routes.find((it) => isPicture(it) === (kind === "video"));
      const plays = connected && index < this.accepted && route && route.layer !== null;
      outlet.play(plays ? this.feedOf(route) : undefined, route?.layer ?? 0);
      // A silent lane keeps its player, which is then ready for the next word.
      const source = kind === "audio" ? "microphone" : route?.source;
      const { mid } = outlet.transceiver;
      return mid && source ? { mid, peerId, source } : [];
    });
    this.report({ type: "sections", sections });
  }
}
