import { getAppLink } from './links.js';

/**
 * The outside networks. Each key has an adapter of the same name in src/crossPosts/adapters/.
 * `linkMethod` selects the form that the app shows; `example` is that form's placeholder.
 */
export const NETWORKS = {
  mastodon: { label: 'Mastodon', linkMethod: 'oauth', example: 'mastodon.social' },
  pixelfed: { label: 'Pixelfed', linkMethod: 'oauth', example: 'pixelfed.social' },
  bluesky: {
    label: 'Bluesky',
    linkMethod: 'appPassword',
    example: 'name.bsky.social',
    appPasswordUrl: 'https://bsky.app/settings/app-passwords',
  },
};

export const NETWORK_IDS = Object.keys(NETWORKS);

/** Where an OAuth server sends the browser after the user approves or denies access. */
export const OAUTH_REDIRECT_URL = getAppLink('network-link');

/** The state names its network, because an app that Android restarted has only the redirect URL. */
export function createOAuthState(network, nonce) {
  return `${network}.${nonce}`;
}

export function getOAuthStateNetwork(state) {
  return state.split('.')[0];
}

const DOMAIN_PATTERN = /^(?=.{4,253}$)([\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+$/u;
const APP_PASSWORD_PATTERN = /^[a-z0-9]{4}(-[a-z0-9]{4}){3}$/;

/** Text copied from a profile often contains invisible direction marks. */
function normalizeInput(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** Returns the host in a domain name, a URL or `@name@host`, or null if `text` has none. */
export function parseServerHost(text) {
  const [authority] = normalizeInput(text)
    .replace(/^https?:\/\//, '')
    .split(/[/?#]/);
  const host = authority.split('@').pop().replace(/\.$/, '');
  return DOMAIN_PATTERN.test(host) ? host : null;
}

/** Returns the Bluesky handle in `name`, `@name.domain` or a profile URL, or null. */
export function parseHandle(text) {
  const [name] = normalizeInput(text)
    .replace(/^(https?:\/\/)?(bsky\.app\/profile\/)?@?/, '')
    .split(/[/?#]/);
  const handle = name.includes('.') ? name : `${name}.bsky.social`;
  return DOMAIN_PATTERN.test(handle) ? handle : null;
}

/** Returns null unless `text` has the format of an app password, so no main password is sent. */
export function parseAppPassword(text) {
  const appPassword = normalizeInput(text);
  return APP_PASSWORD_PATTERN.test(appPassword) ? appPassword : null;
}
