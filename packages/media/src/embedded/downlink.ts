import type { RTCPeerConnection } from "werift";
import { failure, type Finding, type Route } from "../forwarder";
import { describe, openConnection } from "./connection";
import type { Feed } from "./feed";
import { LossMeter } from "./loss-meter";
import type { Endpoint } from "./network";
import { Outlet } from "./outlet";

type Kind = "audio" | "video";

function kindOf({ source }: Route): Kind {
  return source === "microphone" ? "audio" : "video";
}

/** A session's subscribe connection. It negotiates only when it needs more sections than it ever had. */
export class Downlink {
  readonly loss = new LossMeter();
  private readonly connection: RTCPeerConnection;
  private readonly outlets: Outlet[] = [];
  /** How many of the outlets the client has accepted. */
  private accepted = 0;
  private routes: Route[] = [];

  constructor(
    private readonly endpoint: Endpoint,
    private readonly feedOf: (route: Route) => Feed | undefined,
    private readonly report: (finding: Finding) => void,
  ) {
    this.connection = openConnection("subscribe", endpoint);
    this.connection.connectionStateChange.subscribe(() => this.play());
  }

  setRoutes(routes: Route[]): void {
    this.routes = routes;
    this.assign();
  }

  async takeAnswer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: "answer", sdp });
    this.accepted = this.outlets.length;
    this.assign();
  }

  tick(now: number): void {
    for (const outlet of this.outlets) outlet.tick(now);
  }

  close(): Promise<void> {
    for (const outlet of this.outlets.splice(0)) outlet.play(undefined, 0);
    return this.connection.close();
  }

  private assign(): void {
    const waiting = new Map(this.routes.map((route) => [`${route.peerId} ${route.source}`, route]));
    for (const outlet of this.outlets) {
      const key = outlet.route ? `${outlet.route.peerId} ${outlet.route.source}` : "";
      outlet.route = waiting.get(key);
      waiting.delete(key);
    }
    const negotiating = this.accepted < this.outlets.length;
    for (const route of waiting.values()) {
      const free = this.outlets.find((outlet) => !outlet.route && outlet.transceiver.kind === kindOf(route));
      const outlet = free ?? (negotiating ? undefined : this.addOutlet(kindOf(route)));
      if (outlet) outlet.route = route;
    }
    if (!negotiating && this.accepted < this.outlets.length) {
      this.offer().catch((error: unknown) => this.report(failure(error)));
    }
    this.play();
  }

  private addOutlet(kind: Kind): Outlet {
    const outlet = new Outlet(this.connection.addTransceiver(kind, { direction: "sendonly" }), this.loss);
    this.outlets.push(outlet);
    return outlet;
  }

  private async offer(): Promise<void> {
    await this.connection.setLocalDescription(await this.connection.createOffer());
    this.report({ type: "offer", sdp: describe(this.connection, this.endpoint) });
    this.play();
  }

  private play(): void {
    const sections = this.outlets.flatMap(({ route, transceiver: { mid } }) =>
      route && mid ? { mid, peerId: route.peerId, source: route.source } : [],
    );
    this.report({ type: "sections", sections });
    const connected = this.connection.connectionState === "connected";
    for (const outlet of this.outlets.slice(0, this.accepted)) {
      const { route } = outlet;
      outlet.play(connected && route && route.layer !== null ? this.feedOf(route) : undefined, route?.layer ?? 0);
    }
  }
}
