import { BlockList } from 'node:net';

/** Devices lock an account out after a few failures, so commands stop before that. */
const MAX_AUTHENTICATION_FAILURE_COUNT = 2;

export function hasRejectedCredentials(authenticationFailureCount: number): boolean {
  return authenticationFailureCount >= MAX_AUTHENTICATION_FAILURE_COUNT;
}

/** `subnets` are in CIDR notation, such as `10.20.0.0/24`. */
export function isInSubnets(ipv4Address: string, subnets: string[]): boolean {
  const addressRanges = new BlockList();
  for (const subnet of subnets) {
    const [network = '', prefixLength] = subnet.split('/');
    addressRanges.addSubnet(network, Number(prefixLength));
  }
  return addressRanges.check(ipv4Address);
}
