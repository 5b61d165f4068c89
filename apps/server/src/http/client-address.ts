import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';

// One subscriber is commonly handed a whole /56.
const IPV6_NETWORK_BYTES = 7;

function toNetwork(text = ''): string | undefined {
  // Some proxies append the port: 192.0.2.1:443, [2001:db8::1]:443.
  const address = text.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (isIP(address) === 4) return address;
  if (!ipaddr.IPv6.isValid(address)) return undefined;
  const parsed = ipaddr.process(address);
  if (parsed.kind() === 'ipv4') return parsed.toString();
  return ipaddr.fromByteArray(parsed.toByteArray().fill(0, IPV6_NETWORK_BYTES)).toString();
}

interface Hops {
  peer: string | undefined;
  forwardedFor: string | undefined;
  trustedProxies: number;
}

/** The address that a request is counted under. */
export function clientAddress({ peer, forwardedFor, trustedProxies }: Hops): string {
  // Each of our proxies appends the peer it saw. What comes before is the client's own claim.
  const forwarded = trustedProxies ? forwardedFor?.split(',').at(-trustedProxies) : undefined;
  return toNetwork(forwarded) ?? toNetwork(peer) ?? 'unknown';
}
