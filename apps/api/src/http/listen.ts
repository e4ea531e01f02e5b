import { BlockList, isIP } from "node:net";
import { networkInterfaces } from "node:os";
import { limits } from "@partners/contracts/limits";
import type { Server } from "bun";
import ipaddr from "ipaddr.js";
import type { Settings } from "../settings";
import { SetupError, setupStep } from "../system/setup-error";

const DRAIN_MS = 10_000;

/** Takes the port, and answers 503 until it is reloaded with the app. */
export function listen<Data>({ HOST, PORT, TLS_CERT_FILE, TLS_KEY_FILE }: Settings): Promise<Server<Data>> {
  const tls = TLS_CERT_FILE && TLS_KEY_FILE && { cert: Bun.file(TLS_CERT_FILE), key: Bun.file(TLS_KEY_FILE) };
  return setupStep(
    `Cannot listen on HOST ${HOST}, PORT ${PORT}${tls ? " with TLS_CERT_FILE and TLS_KEY_FILE" : ""}`,
    () => {
      try {
        return Bun.serve<Data>({
          hostname: HOST,
          port: PORT,
          ...(tls && { tls }),
          development: false,
          maxRequestBodySize: limits.attachmentBytes * 2,
          idleTimeout: 60,
          fetch: () => new Response(null, { status: 503 }),
          websocket: { message() {} },
        });
      } catch (error) {
        if (!(error instanceof Error && "code" in error && error.code === "EADDRINUSE")) throw error;
        throw new SetupError(`Port ${PORT} of ${HOST} is in use. Stop what is using it, or set PORT to another.`);
      }
    },
  );
}

/** Takes no new connection, and gives the requests under way time to finish. */
export async function drain(server: Server<unknown>): Promise<void> {
  const patience = setTimeout(() => void server.stop(true), DRAIN_MS);
  await server.stop();
  clearTimeout(patience);
}

/** Where a server is reached. One that listens everywhere is named by its address on the local network. */
export function reachableOrigin(listening: URL): string {
  const url = new URL(listening);
  if (["0.0.0.0", "[::]"].includes(url.hostname)) {
    const addresses = Object.values(networkInterfaces()).flatMap((each) => each ?? []);
    url.hostname = addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "127.0.0.1";
  }
  return url.origin;
}

const familyOf = (address: string): "ipv4" | "ipv6" => (isIP(address) === 6 ? "ipv6" : "ipv4");

/** One IPv6 subscriber holds a whole /64, and could take a fresh address for every guess. */
function subscriberOf(address: string): string {
  const parsed = isIP(address) === 6 && ipaddr.isValid(address) && ipaddr.process(address);
  if (!parsed) return address;
  return parsed.kind() === "ipv4"
    ? String(parsed)
    : `${String(ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`))}/64`;
}

/** A request's address is the nearest hop that is not a trusted proxy: the client can forge whatever lies beyond. */
export function addressReader(server: Server<unknown>, trustedProxies: string[]): (request: Request) => string {
  const trusted = new BlockList();
  for (const [address = "", prefix] of trustedProxies.map((proxy) => proxy.split("/"))) {
    if (prefix) trusted.addSubnet(address, Number(prefix), familyOf(address));
    else trusted.addAddress(address, familyOf(address));
  }
  return (request) => {
    const peer = server.requestIP(request)?.address ?? "unknown";
    const hops = [...(request.headers.get("x-forwarded-for")?.split(",") ?? []).map((hop) => hop.trim()), peer];
    return subscriberOf(hops.findLast((hop) => !isIP(hop) || !trusted.check(hop, familyOf(hop))) ?? peer);
  };
}
