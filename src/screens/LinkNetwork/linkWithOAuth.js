import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { OAUTH_REDIRECT_URL } from '../../../functions/shared/networks.js';

/** Requests approval in the system browser. Resolves to null if the user closes it or denies. */
export async function linkWithOAuth({ api, system }, { network, server }) {
  const { authorizationUrl } = await api.networks.startOAuthLink({ network, server });
  const redirectUrl = await system.openAuthSession(authorizationUrl, OAUTH_REDIRECT_URL);
  if (!redirectUrl) return null;

  const { code, state, error } = Object.fromEntries(new URL(redirectUrl).searchParams);
  if (error === 'access_denied') return null;
  if (!code || !state) {
    throw new CodedError(ErrorCode.NETWORK_SERVER_INVALID, `authorization failed: ${error}`);
  }
  return api.networks.finishOAuthLink({ network, code, state });
}
