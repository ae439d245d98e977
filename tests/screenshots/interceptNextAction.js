import { backend } from '../support/emulatorBackend.js';

/** Resolves to the route of the app's next action, which is pending until the caller handles it. */
export function interceptNextAction(page) {
  return new Promise((resolve) => page.route(`${backend.url}/api`, resolve, { times: 1 }));
}
