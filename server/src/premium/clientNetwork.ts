import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address unchanged and an IPv6 address as its /64, which one client controls. */
export function getClientNetwork(address: string | undefined): string {
  if (address === undefined || !ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()}/64`
    : parsedAddress.toString();
}
