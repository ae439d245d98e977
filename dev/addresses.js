export const PROJECT_ID = 'demo-dapple';
export const DEFAULT_PORT_BASE = 8081;

const PORT_NAMES = [
  'preview',
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'tasks',
  'eventarc',
  'hub',
  'logging',
  'smtp',
  'inbox',
  'mastodon',
  'pixelfed',
  'bluesky',
];

/** Every local server has a fixed offset from `portBase`, so several stacks can run at once. */
export function getPorts(portBase) {
  return Object.fromEntries(PORT_NAMES.map((name, offset) => [name, portBase + offset]));
}

export function getFunctionsUrl(host, portBase) {
  return `http://${host}:${getPorts(portBase).functions}/${PROJECT_ID}/us-central1`;
}
