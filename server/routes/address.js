import { BlockList, isIP } from 'node:net';
import { ipKeyGenerator } from 'express-rate-limit';

const PRIVATE_NETWORKS = [
  ['10.0.0.0', 8],
  ['100.64.0.0', 10],
  ['127.0.0.0', 8],
  ['169.254.0.0', 16],
  ['172.16.0.0', 12],
  ['192.168.0.0', 16],
  ['::1', 128],
  ['fc00::', 7],
  ['fe80::', 10],
];

const familyOf = (address) => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

const privateNetworks = new BlockList();
for (const [start, bits] of PRIVATE_NETWORKS) privateNetworks.addSubnet(start, bits, familyOf(start));

// An IPv6 client counts by its network. Unwrapping an IPv4 one first spares it that slow parse.
export const clientOf = ({ ip = '' }) => ipKeyGenerator(ip.replace(/^::ffff:(?=\d+\.)/, ''));

/** As `clientOf`, but null for a private address, which can be a proxy that everyone comes through. */
export const publicClientOf = ({ ip }) =>
  ip && !privateNetworks.check(ip, familyOf(ip)) ? clientOf({ ip }) : null;
