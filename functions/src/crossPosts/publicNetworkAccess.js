/** How the functions reach outside networks. Server names are user input, so none is trusted. */
export function createPublicNetworkAccess() {
  return {
    async createDispatcher() {
      const { createLimitedDispatcher } = await import('./limitedDispatcher.js');
      const { connectToPublicAddress } = await import('./publicConnector.js');
      return createLimitedDispatcher({ connect: connectToPublicAddress });
    },

    /** Returns the URL that the app may open for a network's `url`, or null. */
    getBrowserUrl(url) {
      return URL.canParse(url) && new URL(url).protocol === 'https:' ? new URL(url).href : null;
    },
  };
}
