import { z } from 'zod';

const ipv4Format = z.union([z.ipv4(), z.cidrv4()]);
const ipv6Format = z.union([z.ipv6(), z.cidrv6()]);

const LOOPBACK_OCTET = 127;
const FIRST_MULTICAST_OCTET = 224;

/** Unspecified, loopback and multicast. */
const RESERVED_IPV6 = /^(?:::1?$|ff[\da-f]{2}:)/i;
const RESERVED_MESSAGE = 'That address is reserved, so a switch cannot have it.';

function findIpv4Error(host: string, prefixLength: number): string | null {
  const octets = host.split('.').map(Number);
  const [firstOctet = 0] = octets;
  if (firstOctet === 255) return 'That looks like a subnet mask. Type the address of the switch.';
  if (firstOctet === 0 || firstOctet === LOOPBACK_OCTET || firstOctet >= FIRST_MULTICAST_OCTET) {
    return RESERVED_MESSAGE;
  }
  // A /31 or /32 has no network or broadcast address.
  if (prefixLength > 30) return null;
  const subnetSize = 2 ** (32 - prefixLength);
  const hostNumber = octets.reduce((value, octet) => value * 256 + octet) % subnetSize;
  if (hostNumber === 0) return 'That is the network’s own address. Type the address of the switch.';
  if (hostNumber === subnetSize - 1) {
    return 'That is the broadcast address. Type the address of the switch.';
  }
  return null;
}

/** Checks an IPv4 or IPv6 host address with an optional prefix length. Returns null if it is valid. */
export function findAddressError(address: string): string | null {
  const [host = '', prefixLength = '32'] = address.split('/');
  if (ipv4Format.safeParse(address).success) return findIpv4Error(host, Number(prefixLength));
  if (ipv6Format.safeParse(address).success)
    return RESERVED_IPV6.test(host) ? RESERVED_MESSAGE : null;
  if (/(?:^|\.)0\d/.test(host)) return 'Leave out leading zeros: some devices read 010 as 8.';
  return 'Type four numbers from 0 to 255, such as 192.168.1.2, or an IPv6 address.';
}
