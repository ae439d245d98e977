/**
 * The outside networks. Each key has an adapter of the same name in src/crossPosts/adapters/.
 * `linkMethod` selects the form that the app shows; `example` is that form's placeholder.
 */
export const NETWORKS = {
  mastodon: { label: 'Mastodon', linkMethod: 'oauth', example: 'mastodon.social' },
  pixelfed: { label: 'Pixelfed', linkMethod: 'oauth', example: 'pixelfed.social' },
  bluesky: { label: 'Bluesky', linkMethod: 'appPassword', example: 'name.bsky.social' },
};

export const NETWORK_IDS = Object.keys(NETWORKS);

/** Where an OAuth server sends the browser after the user approves or denies access. */
export const OAUTH_REDIRECT_URL = 'dapple://network-link';
