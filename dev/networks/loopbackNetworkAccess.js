import { FAKE_HOSTS } from './hosts.js';

/**
 * Routes the adapters' requests to the fake networks at `ports`. Any other host fails without a
 * DNS lookup or a connection.
 *
 * @param browserHost The address at which the user's browser reaches the fake networks.
 */
export function createLoopbackNetworkAccess({ ports, browserHost = '127.0.0.1' }) {
  function findPort(hostname) {
    return ports[Object.keys(FAKE_HOSTS).find((network) => FAKE_HOSTS[network].includes(hostname))];
  }

  return {
    async createDispatcher() {
      const { buildConnector } = await import('undici');
      const { createLimitedDispatcher } =
        await import('../../functions/src/crossPosts/limitedDispatcher.js');
      const openSocket = buildConnector({});
      return createLimitedDispatcher({
        connect({ hostname }, callback) {
          const port = findPort(hostname);
          if (!port) return callback(new Error(`${hostname} is not a fake network`));
          return openSocket({ protocol: 'http:', hostname: '127.0.0.1', port }, callback);
        },
      });
    },

    getBrowserUrl(url) {
      const { hostname, pathname, search } = new URL(url);
      return `http://${browserHost}:${findPort(hostname)}${pathname}${search}`;
    },
  };
}
