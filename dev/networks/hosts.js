/** The host names that each fake network serves. The first is the one that it reports. */
export const FAKE_HOSTS = {
  mastodon: ['mastodon.example', 'mastodon.social', 'alias.example'],
  pixelfed: ['pixelfed.example', 'pixelfed.social'],
  bluesky: ['pds.example', 'bsky.social', 'bsky.app', 'plc.directory'],
};

/** The app password of every `<name>.bsky.social` account on the fake Bluesky. */
export const FAKE_APP_PASSWORD = 'demo-demo-demo-demo';
