import { lookup } from 'node:dns';
import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';
import { buildConnector } from 'undici';

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** False for loopback, private, link-local, multicast, translated and reserved addresses. */
export function isPublicAddress(address) {
  if (!isIP(address)) return false;
  const parsedAddress = ipaddr.parse(address);
  if (parsedAddress.kind() === 'ipv6' && !parsedAddress.match(GLOBAL_IPV6_RANGE)) return false;
  return parsedAddress.range() === 'unicast';
}

// The socket connects to the addresses checked here, so a second DNS answer cannot replace them.
function lookUpPublicAddress(hostname, options, callback) {
  lookup(hostname, options, (error, result, family) => {
    if (error) return callback(error);
    const addresses = options.all ? result.map(({ address }) => address) : [result];
    if (addresses.every(isPublicAddress)) return callback(null, result, family);
    return callback(new Error(`${hostname} is not a public address`));
  });
}

const connect = buildConnector({ lookup: lookUpPublicAddress });

/** An undici connector that opens only HTTPS connections to public addresses. */
export function connectToPublicAddress(options, callback) {
  const { protocol, hostname } = options;
  if (protocol !== 'https:') return callback(new Error(`protocol ${protocol} is not https:`));
  // Node does not call `lookup` for an IP literal.
  if (isIP(hostname) && !isPublicAddress(hostname)) {
    return callback(new Error(`${hostname} is not a public address`));
  }
  return connect(options, callback);
}
