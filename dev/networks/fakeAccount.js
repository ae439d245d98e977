import { FAKE_APP_PASSWORD, FAKE_HOSTS } from './hosts.js';

/** A client for the account `username` on a running fake network; any username has an account. */
export function createFakeAccount({ ports, network, username }) {
  const controlUrl = `http://127.0.0.1:${ports[network]}/control/${username}`;
  const readAccount = async () => (await fetch(controlUrl)).json();
  const sendCommand = async (path) =>
    (await fetch(`${controlUrl}/${path}`, { method: 'POST' })).json();

  /** Submits the approval page and returns the URL that it redirects to. */
  async function submitApproval(authorizationUrl, decision = 'approve') {
    const { pathname, search } = new URL(authorizationUrl);
    const response = await fetch(`http://127.0.0.1:${ports[network]}${pathname}${search}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `username=${username}&decision=${decision}`,
    });
    await response.text();
    return response.headers.get('Location');
  }

  /** Starts and approves an OAuth link, and returns the input of `networks.finishOAuthLink`. */
  async function authorizeUser(user, server = FAKE_HOSTS[network][0]) {
    const { authorizationUrl } = await user.call('networks.startOAuthLink', { network, server });
    const { searchParams } = new URL(await submitApproval(authorizationUrl));
    return { network, state: searchParams.get('state'), code: searchParams.get('code') };
  }

  return {
    username,
    submitApproval,
    authorizeUser,

    /** Links this account to `user`, whose `call(action, input)` reaches the functions. */
    async linkToUser(user) {
      if (network !== 'bluesky') {
        return user.call('networks.finishOAuthLink', await authorizeUser(user));
      }
      const input = { network, handle: username, appPassword: FAKE_APP_PASSWORD };
      return user.call('networks.linkWithAppPassword', input);
    },

    getPosts: async () => (await readAccount()).posts,
    getTokens: async () => (await readAccount()).tokens,
    revokeTokens: () => sendCommand('revokeTokens'),
    expireAccessTokens: () => sendCommand('expireAccessTokens'),
    expireIdempotencyKeys: () => sendCommand('expireIdempotencyKeys'),
    setFault: (fault) => sendCommand(`setFault?fault=${fault}`),
    clearFault: () => sendCommand('setFault'),
  };
}
