import { readlinkSync } from "node:fs";
import { findProgram } from "@partners/api/system/programs";

const OUTER = "PARTNERS_OUTER_NETWORK";
/** On an interface that leads nowhere. Chromium does not use loopback. */
export const MACHINE_ADDRESS = "10.77.0.1";

const ownNetwork = (): string => readlinkSync("/proc/self/ns/net");

export function isIsolated(): boolean {
  return process.env[OUTER] !== undefined && process.env[OUTER] !== ownNetwork();
}

export function requireIsolation(): void {
  if (!isIsolated()) throw new Error("This runs only inside a namespace made by runIsolated");
}

/** Runs Bun in a network namespace of its own, and gives its exit code. */
export function runIsolated(args: string[]): Promise<number> {
  return Bun.spawn(["unshare", "--net", "--map-root-user", process.execPath, ...args], {
    env: { ...process.env, [OUTER]: ownNetwork() },
    stdio: ["ignore", "inherit", "inherit"],
  }).exited;
}

function configure(program: "iproute" | "nftables", script: string): void {
  requireIsolation();
  const args = program === "iproute" ? ["-batch", "-"] : ["-f", "-"];
  const { success, stderr } = Bun.spawnSync([findProgram(program), ...args], { stdin: Buffer.from(script) });
  if (!success) throw new Error(stderr.toString());
}

export function setUpNetwork(): void {
  configure("iproute", "link set lo up\nlink add near type veth peer name far\nlink set far up\nlink set near up\n");
  moveMachine(MACHINE_ADDRESS);
}

/** Gives the machine another address, as a move from Wi-Fi to a mobile network does. */
export function moveMachine(address: string): void {
  configure("iproute", `address flush dev near\naddress add ${address}/24 dev near\nroute replace default dev near\n`);
}

/** Drops the arriving packets that match any of these nftables expressions, until disposed. */
export function dropPackets(...matches: string[]): Disposable {
  const rules = matches.map((match) => `${match} drop`).join("\n");
  configure("nftables", `table inet faults {\nchain input {\ntype filter hook input priority 0\n${rules}\n}\n}\n`);
  return { [Symbol.dispose]: () => configure("nftables", "delete table inet faults\n") };
}
