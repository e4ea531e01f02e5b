import { networkInterfaces } from "node:os";
import type { MediaSettings } from "../engine";

export const ANY_ADDRESS = "0.0.0.0";

/** Where one connection listens, and the addresses that its client is told to dial. */
export interface Endpoint {
  bind: string;
  advertise: string[];
  /** Tried in order. The system chooses without it. */
  ports?: [number, number];
}

export interface SessionNetwork {
  publish: Endpoint;
  subscribe: Endpoint;
}

function addressesOf({ host, publicAddress }: MediaSettings): Endpoint {
  const bind = { "::": ANY_ADDRESS, "::1": "127.0.0.1", localhost: "127.0.0.1" }[host] ?? host;
  if (publicAddress) return { bind, advertise: [publicAddress] };
  if (bind !== ANY_ADDRESS) return { bind, advertise: [bind] };
  const own = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family }) => family === "IPv4");
  const outer = own.filter(({ internal }) => !internal);
  return { bind, advertise: (outer.length > 0 ? outer : own).map(({ address }) => address) };
}

/** werift probes for a free port before it binds, so connections that open at once must start from different ones. */
export class PortLeases {
  private readonly leased = new Map<string, number>();
  private cursor = 0;

  constructor(private readonly settings: MediaSettings) {}

  take(session: string): SessionNetwork | undefined {
    const endpoint = addressesOf(this.settings);
    if (!this.settings.portRange) return { publish: endpoint, subscribe: endpoint };
    const [first, last] = this.settings.portRange;
    const pairs = Math.floor((last - first + 1) / 2);
    const taken = new Set(this.leased.values());
    if (taken.size >= pairs) return undefined;
    // Going round the range gives a closing connection time to free its ports.
    while (taken.has(this.cursor % pairs)) this.cursor++;
    const pair = this.cursor++ % pairs;
    this.leased.set(session, pair);
    const port = first + 2 * pair;
    return {
      publish: { ...endpoint, ports: [port, last] },
      // werift refuses a range of one port.
      subscribe: { ...endpoint, ports: [Math.min(port + 1, last - 1), last] },
    };
  }

  release(session: string): void {
    this.leased.delete(session);
  }
}
