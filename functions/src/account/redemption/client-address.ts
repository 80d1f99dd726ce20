import { isIPv4, isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
/** A subscriber controls a whole /64 network. */
const IPV6_NETWORK_GROUP_COUNT = 4;

function getIpv6Network(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array.from({ length: IPV6_GROUP_COUNT - head.length - tail.length }, () => '0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}

/** Returns the rate-limit key of a caller. Google appends the last X-Forwarded-For entry; the caller sets the others. */
export function getClientAddress(forwardedFor: string | undefined): string {
  const address = (forwardedFor?.split(',').at(-1) ?? '').trim().replace(/^::ffff:/, '');
  if (isIPv4(address)) return address;
  return isIPv6(address) ? getIpv6Network(address) : 'unknown';
}
