import sharp from 'sharp';
import { getPhotoPosition, tapPhoto } from '../support/browserEditor.js';
import { openPhoto, readGallery } from '../support/browserPhotoLibrary.js';
import { backend } from '../support/emulatorBackend.js';
import { createTestFriends } from '../support/factories.js';
import { dispatchTouch, expect, getControl, signIn, test } from '../support/playwright.js';

const PHOTO_PATH = 'dev/sample-photos/astronaut.jpg';
const ASPECT_RATIO = 1;
const CAPTION = 'Only the suit';
const TAPPED_SUIT_POINT = { x: 0.22, y: 0.6 };
const OTHER_SUIT_POINT = { x: 0.64, y: 0.6 };
const BLUE_PATCH_POINT = { x: 0.3, y: 0.71 };
const BLUE_FLAG_POINT = { x: 0.02, y: 0.1 };
const MAX_BACKGROUND_BRIGHTNESS = 40;
const SECOND_FINGER_DELAY_MS = 40;

/** Resolves to the mean `[r, g, b]` around `point`, which is in fractions of the image. */
async function readColor(image, { x, y }) {
  const pixel = await sharp(image)
    .removeAlpha()
    .resize(100, 100, { fit: 'fill' })
    .extract({ left: Math.round(x * 100), top: Math.round(y * 100), width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel];
}

async function readChroma(image, point) {
  const rgb = await readColor(image, point);
  return Math.max(...rgb) - Math.min(...rgb);
}

async function expectColorSplash(image) {
  for (const point of [TAPPED_SUIT_POINT, OTHER_SUIT_POINT]) {
    expect(await readChroma(image, point)).toBeGreaterThan(
      0.9 * (await readChroma(PHOTO_PATH, point)),
    );
  }
  for (const point of [BLUE_PATCH_POINT, BLUE_FLAG_POINT]) {
    expect(await readChroma(image, point)).toBeLessThan(
      0.15 * (await readChroma(PHOTO_PATH, point)),
    );
  }
}

test('a color splash made signed out is saved, posted, and shown in the open Feed of a friend', async ({
  page,
  otherPage,
}) => {
  const [owner, friend] = await createTestFriends(backend);
  await Promise.all([page.goto('/'), signIn(otherPage, friend)]);

  await test.step('the gallery gets the photo with only the red suit in color', async () => {
    await openPhoto(page, 'astronaut');
    await getControl(page, 'Selection', 'radio').tap();
    await getControl(page, 'Done').tap({ trial: true });
    await tapPhoto(page, ASPECT_RATIO, TAPPED_SUIT_POINT);
    await expect(getControl(page, 'Picked color 1')).toBeVisible();
    await getControl(page, 'Done').tap();
    await getControl(page, 'Black & White').tap();
    await getControl(page, 'Save').tap();
    await expect(page.getByText('Saved to your gallery')).toBeVisible();

    const [savedPhoto] = await readGallery(page);
    await expectColorSplash(savedPhoto);
  });

  await test.step('the friend sees it after the owner signs in and posts', async () => {
    await getControl(page, 'Share on Dapple').tap();
    await getControl(page, 'Caption', 'textbox').fill(CAPTION);
    await getControl(page, 'Sign in to post').tap();
    await getControl(page, 'E-mail', 'textbox').fill(owner.email);
    await page.getByLabel('Password', { exact: true }).fill(owner.password);
    await getControl(page, 'Sign in').tap();
    await getControl(page, 'Post').tap();

    const feedPhoto = getControl(otherPage, `Photo: ${CAPTION}`);
    await expect(async () => expectColorSplash(await feedPhoto.screenshot())).toPass();
  });
});

test('a second finger 40 ms after the first zooms the photo and paints nothing', async ({
  page,
}) => {
  const getPosition = (x) => getPhotoPosition(page, ASPECT_RATIO, { x, y: TAPPED_SUIT_POINT.y });
  await page.goto('/');
  await openPhoto(page, 'astronaut');
  await getControl(page, 'Selection', 'radio').tap();
  await getControl(page, 'Brush', 'radio').tap();
  // The photo covers the dark margin below it only when it is zoomed.
  const marginStart = await getPhotoPosition(page, ASPECT_RATIO, { x: 0, y: 1.02 });
  async function readMarginBrightness() {
    const margin = await page.screenshot({ clip: { ...marginStart, width: 300, height: 10 } });
    return (await sharp(margin).stats()).channels[0].mean;
  }
  await expect.poll(readMarginBrightness).toBeLessThan(MAX_BACKGROUND_BRIGHTNESS);

  await dispatchTouch(page, 'touchStart', [await getPosition(0.2)]);
  await dispatchTouch(page, 'touchMove', [await getPosition(0.15)]);
  await page.waitForTimeout(SECOND_FINGER_DELAY_MS);
  await dispatchTouch(page, 'touchStart', [await getPosition(0.15), await getPosition(0.25)]);
  for (const x of [0.3, 0.32, 0.5, 0.7, 0.95]) {
    await dispatchTouch(page, 'touchMove', [await getPosition(0.15), await getPosition(x)]);
  }
  await dispatchTouch(page, 'touchEnd');

  await expect.poll(readMarginBrightness).toBeGreaterThan(MAX_BACKGROUND_BRIGHTNESS);
  await expect(getControl(page, 'Undo')).toBeDisabled();
});
