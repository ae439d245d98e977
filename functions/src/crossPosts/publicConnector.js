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

/**
 * Creates an undici connector that opens only HTTPS connections, to addresses for which
 * `isAllowedAddress` is true. `tlsOptions` go to `tls.connect`.
 */
export function createHttpsConnector(isAllowedAddress, tlsOptions) {
  // The socket connects to the addresses checked here, so a second DNS answer cannot replace them.
  function lookUpAllowedAddress(hostname, options, callback) {
    lookup(hostname, options, (error, result, family) => {
      if (error) return callback(error);
      const addresses = options.all ? result.map(({ address }) => address) : [result];
      if (addresses.every(isAllowedAddress)) return callback(null, result, family);
      return callback(new Error(`${hostname} is not a public address`));
    });
  }

  const openSocket = buildConnector({ ...tlsOptions, lookup: lookUpAllowedAddress });

  return function connect(options, callback) {
    const { protocol, hostname } = options;
    if (protocol !== 'https:') return callback(new Error(`protocol ${protocol} is not https:`));
    // Node does not call `lookup` for an IP literal.
    if (isIP(hostname) && !isAllowedAddress(hostname)) {
      return callback(new Error(`${hostname} is not a public address`));
    }
    return openSocket(options, callback);
  };
}

export const connectToPublicAddress = createHttpsConnector(isPublicAddress);
