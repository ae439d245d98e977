import { getAppLink } from '../../functions/shared/links.js';
import { LINK_PARAM_PARSERS } from './linkParams.js';

/**
 * Builds React Navigation's linking options. Only a route with a `path` opens from a link.
 * `onInitialUrl` gets the link that launched the app, whether or not a route matches it.
 */
export function createLinking({ config, system }, routes, onInitialUrl) {
  const linkedRoutes = Object.entries(routes).filter(([, route]) => route.path);
  return {
    prefixes: [config.webUrl, getAppLink('')],
    async getInitialURL() {
      const url = await system.getInitialUrl();
      if (url) onInitialUrl(url);
      return url;
    },
    subscribe: system.subscribeToUrls,
    config: {
      initialRouteName: 'Tabs',
      screens: Object.fromEntries(
        linkedRoutes.map(([name, route]) => [
          name,
          { path: route.path, parse: LINK_PARAM_PARSERS },
        ]),
      ),
    },
  };
}
