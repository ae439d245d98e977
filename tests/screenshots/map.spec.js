import { TEST_ACCOUNTS } from '../../dev/seed/accounts.js';
import { tapMenuAction } from '../support/browserMenu.js';
import { captureWithText } from '../support/captureWithText.js';
import { createSamplePost } from '../support/createSamplePost.js';
import { backend } from '../support/emulatorBackend.js';
import { createTestUser } from '../support/factories.js';
import {
  captureScreen,
  dragTouches,
  expect,
  getControl,
  runWithLargeText,
  saveScreenshot,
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

  await page.getByLabel('Search a place').fill('oakland, ca');
  await page.getByText('California, United States').tap();
  await expect(page.getByText('No photos within 5 km of Oakland')).toBeVisible();
  await captureScreen(page, 'map-empty', { hasSmallVariant: true });

  await runWithLargeText(page, async () => {
    await getControl(page, '5 km').tap();
    await saveScreenshot(page, 'map-distance-menu-large-text-light');
    await tapMenuAction(page, '25 km');
  });
  await captureWithText(page, /\d photos within 25 km of Oakland/, 'map-widest');
});

test('map while the position is unavailable', async ({ page }) => {
  await page.goto('/');
  await openMap(page, 'servicesOff');
  await captureWithText(page, 'Turn on location services', 'map-services-off');

  await page.evaluate(() => {
    Object.assign(window.locationState, { permission: 'granted', position: new Promise(() => {}) });
  });
  await getControl(page, 'Try again').tap();
  await expect(page.getByLabel('Finding your location')).toBeVisible();
  await captureScreen(page, 'map-locating');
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

test('map with more photos than one search returns', async ({ page }) => {
  await page.route('**/api', async (route) => {
    const { result } = await (await route.fetch()).json();
    await route.fulfill({ json: { result: { ...result, isTruncated: true } } });
  });
  await page.goto('/');
  await openMap(page, 'granted');
  await expect(page.getByTestId('map pin').first()).toBeVisible();
  await captureWithText(page, 'only some of the photos', 'map-truncated');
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

test('a pin at the top of the search circle is below the controls', async ({ page }) => {
  const position = { lat: 38.7, lng: -9.15 };
  // 0.0445 degrees of latitude are 4.95 km.
  const location = { ...position, lat: position.lat + 0.0445, placeName: 'Lisbon' };
  const user = await createTestUser(backend);
  await createSamplePost(user, 'sunset', { location, hideLocation: false });
  await signIn(page, user);
  await page.evaluate(
    (value) => Object.assign(window.locationState, { position: value }),
    position,
  );
  await openMap(page, 'granted');

  async function expectPinBelow(control) {
    const pinBox = await page.getByTestId('map pin').boundingBox();
    const controlBox = await control.boundingBox();
    expect(pinBox.y).toBeGreaterThanOrEqual(controlBox.y + controlBox.height);
  }
  await expectPinBelow(getControl(page, 'Distance', 'radiogroup'));
  await runWithLargeText(page, () => expectPinBelow(page.getByLabel('Search a place')));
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
