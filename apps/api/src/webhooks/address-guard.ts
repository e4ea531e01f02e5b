import type { LookupAddress } from "node:dns";
import { lookup } from "node:dns/promises";
import ipaddr from "ipaddr.js";
import { invalid } from "../http/refusal";
import type { Parts } from "../parts";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  return parsed.range() === "unicast" && (parsed.kind() === "ipv4" || parsed.match(GLOBAL_IPV6));
}

/** Where the URL leads now. Connect to these very addresses: a second look-up could answer differently. */
export async function allowedAddresses({ settings }: Parts, url: URL): Promise<LookupAddress[]> {
  const addresses = await lookup(url.hostname.replaceAll(/[[\]]/g, ""), { all: true }).catch(() => []);
  const allowed =
    settings.WEBHOOK_PRIVATE_ADDRESSES === "allow" || addresses.every((one) => isPublicAddress(one.address));
  // One answer for both, so that a company cannot learn the names in the operator's network.
  if (addresses.length === 0 || !allowed) throw invalid({ url: `${url.hostname} does not lead to a public address` });
  return addresses;
}
