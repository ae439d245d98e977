import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { captureWithText } from '../support/captureWithText.js';
import { createSamplePost } from '../support/createSamplePost.js';
import { backend } from '../support/emulatorBackend.js';
import { createTestUser } from '../support/factories.js';
import {
  captureScreen,
  dragTouches,
  expect,
  getControl,
  signIn,
  test,
} from '../support/playwright.js';

async function openMap(page, permission) {
  await getControl(page, 'Map', 'tab').waitFor();
  await page.evaluate(
    (value) => Object.assign(window.locationState, { permission: value }),
    permission,
  );
  await getControl(page, 'Map', 'tab').tap();
}

test('map without a position', async ({ page }) => {
  await page.goto('/');
  await openMap(page, 'denied');
  await expect(getControl(page, 'Use my location')).toBeVisible();
  await captureScreen(page, 'map-permission', { hasSmallVariant: true });

  await getControl(page, 'Use my location').tap();
  await expect(getControl(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'map-refused');

  await page.getByLabel('Search a place').fill('portland');
  await expect(page.getByText('Oregon, United States')).toBeVisible();
  await captureScreen(page, 'map-suggestions');

  await page.getByLabel('Search a place').fill('rivendell');
  await captureWithText(page, 'No place found', 'map-no-place');

  await page.getByLabel('Search a place').fill('daly city');
  await page.getByText('California, United States').tap();
  await getControl(page, '1 km', 'radio').tap();
  await expect(page.getByText('No photos within 1 km of Daly City')).toBeVisible();
  await captureScreen(page, 'map-empty', { hasSmallVariant: true });
});

test('map with photos', async ({ page, context }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await openMap(page, 'granted');
  await expect(page.getByTestId('map pin').nth(3)).toBeVisible();
  await captureScreen(page, 'map-photos', { hasSmallVariant: true });

  await dragTouches(page, [
    [
      { x: 350, y: 580 },
      { x: 290, y: 540 },
    ],
  ]);
  await expect(getControl(page, 'Search this area')).toBeVisible();
  await captureScreen(page, 'map-panned');

  await context.setOffline(true);
  await getControl(page, 'Search this area').tap();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'map-offline');

  await page.route('**/api', (route) => route.abort());
  await context.setOffline(false);
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'map-error');

  await page.route('**/api', () => {});
  await getControl(page, 'Retry').tap();
  await captureWithText(page, 'Looking for photos', 'map-loading');
});

test('map with several photos at one spot', async ({ page }) => {
  const user = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const location = { lat: 37.735, lng: -122.45, placeName: 'Mount Davidson' };
  for (const photoName of ['dandelions', 'forest-stream', 'sunset']) {
    await createSamplePost(user, photoName, { location, hideLocation: false });
  }
  await signIn(page, user);
  await openMap(page, 'granted');
  await page.getByAltText('Group of 3 photos').click();
  await captureWithText(page, '3 photos at this spot', 'map-group');
});

test('location picker', async ({ page }) => {
  await signIn(page, TEST_ACCOUNTS.maya);
  await getControl(page, 'Albums', 'tab').tap();
  await getControl(page, 'New album').tap();
  await getControl(page, 'Location, Add a place').tap();
  await expect(page.getByText('Where was this?')).toBeVisible();
  await captureScreen(page, 'location-empty');

  await getControl(page, 'Go to my location').tap();
  await expect(getControl(page, 'San Francisco', 'heading')).toBeVisible();
  await captureScreen(page, 'location-chosen', { hasSmallVariant: true });
});
