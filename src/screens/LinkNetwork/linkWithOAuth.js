import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { getOAuthStateNetwork, OAUTH_REDIRECT_URL } from '../../../functions/shared/networks.js';
import { showErrorToast } from '../../components/Toasts.js';
import { showLinkedToast } from './showLinkedToast.js';

async function finishOAuthLink(api, redirectUrl) {
  const { code, state, error } = Object.fromEntries(new URL(redirectUrl).searchParams);
  if (error === 'access_denied') return null;
  if (!code || !state) {
    throw new CodedError(ErrorCode.NETWORK_SERVER_INVALID, `authorization failed: ${error}`);
  }
  return api.networks.finishOAuthLink({ network: getOAuthStateNetwork(state), code, state });
}

/** Requests approval in the system browser. Resolves to null if the user closes it or denies. */
export async function linkWithOAuth({ api, system }, { network, server }) {
  const { authorizationUrl } = await api.networks.startOAuthLink({ network, server });
  const redirectUrl = await system.openAuthSession(authorizationUrl, OAUTH_REDIRECT_URL);
  return redirectUrl ? finishOAuthLink(api, redirectUrl) : null;
}

/** If Android ends the app while the browser is open, the browser's redirect launches it again. */
export async function resumeOAuthLink(api, initialUrl) {
  if (!initialUrl.startsWith(OAUTH_REDIRECT_URL)) return;
  try {
    const account = await finishOAuthLink(api, initialUrl);
    if (account) showLinkedToast(account);
  } catch (error) {
    showErrorToast(error);
  }
}
