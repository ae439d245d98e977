import { createAuthorizationMethods, requestTokens } from '../mastodonApi/authorization.js';
import { publishStatus } from '../mastodonApi/publishStatus.js';

export { translateError } from '../mastodonApi/clients.js';

// Pixelfed has no narrower scopes.
const SCOPE = 'read write';

function countCodePoints(text) {
  return [...text].length;
}

export function createAdapter(dispatcher) {
  async function refreshCredentials(credentials) {
    const grant = { grantType: 'refresh_token', refreshToken: credentials.refreshToken };
    return { ...credentials, ...(await requestTokens(dispatcher, credentials, grant)) };
  }

  return {
    ...createAuthorizationMethods(dispatcher, SCOPE),
    refreshCredentials,

    publishPhoto(credentials, photo) {
      return publishStatus(dispatcher, credentials, photo, countCodePoints);
    },

    // Pixelfed has no revocation endpoint. A refresh revokes both stored tokens, and the new
    // tokens are discarded.
    async revokeCredentials(credentials) {
      await refreshCredentials(credentials);
    },
  };
}
