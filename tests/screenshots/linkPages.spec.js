import { SEED_ALBUMS } from '../../dev/seed/albums.js';
import { SEED_POSTS } from '../../dev/seed/posts.js';
import { backend } from '../support/emulatorBackend.js';
import { captureScreen, test } from '../support/playwright.js';

test('link pages', async ({ page }) => {
  const paths = {
    photo: `photos/${SEED_POSTS.sunset.id}`,
    album: `albums/${SEED_ALBUMS.colorHunt.id}`,
    private: `albums/${SEED_ALBUMS.recipes.id}`,
    malformed: 'albums/%20',
    privacy: 'privacy',
    terms: 'terms',
    'delete-account': 'delete-account',
  };
  for (const [state, path] of Object.entries(paths)) {
    await page.goto(`${backend.url}/web/${path}`);
    await captureScreen(page, `link-page-${state}`);
  }
});
