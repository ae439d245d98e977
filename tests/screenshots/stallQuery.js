import { getServerUrl } from '../support/emulatorBackend.js';

/** Leaves the Firestore requests whose body matches `query` unanswered. */
export function stallQuery(page, query) {
  return page.route(`${getServerUrl('firestore')}/**`, async (route) => {
    if (!query.test(decodeURIComponent(route.request().postData() ?? ''))) await route.continue();
  });
}
