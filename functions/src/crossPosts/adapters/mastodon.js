import { countGraphemes } from '../../../shared/text.js';
import { createAuthorizationMethods } from '../mastodonApi/authorization.js';
import { createClients } from '../mastodonApi/clients.js';
import { publishStatus } from '../mastodonApi/publishStatus.js';

export { translateError } from '../mastodonApi/clients.js';

// read:statuses finds a status whose response was lost.
const SCOPE = 'read:accounts read:statuses write:media write:statuses';
const URL_CHARACTER_COUNT = 23;

/** An upper bound of Mastodon's count, in which even a shorter URL takes 23 characters. */
function countCharacters(text) {
  const padUrl = (url) => url.padEnd(URL_CHARACTER_COUNT);
  return countGraphemes(text.replace(/https?:\/\/[\w./-]*\w/gi, padUrl));
}

export function createAdapter(dispatcher) {
  return {
    ...createAuthorizationMethods(dispatcher, SCOPE),

    publishPhoto(credentials, photo) {
      return publishStatus(dispatcher, credentials, photo, countCharacters);
    },

    revokeCredentials({ serverUrl, clientId, clientSecret, accessToken }) {
      const { oauth } = createClients(dispatcher, { serverUrl });
      return oauth.revoke({ clientId, clientSecret, token: accessToken });
    },
  };
}
