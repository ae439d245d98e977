import sharp from 'sharp';
import { dragSlider, getPhotoPosition, tapPhoto } from '../support/browserEditor.js';
import { chooseSamplePhoto, openPhoto } from '../support/browserPhotoLibrary.js';
import {
  captureScreen,
  dispatchTouch,
  dragTouches,
  getControl,
  test,
} from '../support/playwright.js';
import { applyColorSplash } from './applyColorSplash.js';

const BRUSHES_ASPECT_RATIO = 1365 / 1074;
const ASTRONAUT_ASPECT_RATIO = 1;
const WITH_SMALL = { hasSmallVariant: true };
const EYE_POINTS = [
  { x: 0.397, y: 0.197 },
  { x: 0.482, y: 0.202 },
];

/** Resolves to the astronaut photo with red pupils and a slight blur. */
async function createFlawedPhoto() {
  const pupils = EYE_POINTS.map(
    ({ x, y }) => `<circle cx="${x * 512}" cy="${y * 512}" r="3" fill="#f01818"/>`,
  );
  const input = Buffer.from(`<svg width="512" height="512">${pupils.join('')}</svg>`);
  const redEyedPhoto = await sharp('dev/sample-photos/astronaut.jpg')
    .composite([{ input }])
    .png()
    .toBuffer();
  const buffer = await sharp(redEyedPhoto).blur(1).toBuffer();
  return { file: { name: 'flawed.png', mimeType: 'image/png', buffer } };
}

test('Mask tool', async ({ page }) => {
  const getPosition = (x, y) => getPhotoPosition(page, BRUSHES_ASPECT_RATIO, { x, y });
  await page.goto('/');
  await openPhoto(page, 'paint-brushes');
  await captureScreen(page, 'editor-start', WITH_SMALL);
  await getControl(page, '0 steps').tap();
  await captureScreen(page, 'editor-steps-empty');
  await getControl(page, 'Close').tap();

  await getControl(page, 'Black & White').tap();
  await getControl(page, 'Selection', 'radio').tap();
  await captureScreen(page, 'mask-empty', WITH_SMALL);
  await getControl(page, 'Blue').tap();
  await dispatchTouch(page, 'touchStart', [await getPosition(0.17, 0.65)]);
  await captureScreen(page, 'mask-magnifier');
  await dispatchTouch(page, 'touchEnd');
  await captureScreen(page, 'mask-color', WITH_SMALL);

  await getControl(page, 'Brush', 'radio').tap();
  await dispatchTouch(page, 'touchStart', [await getPosition(0.55, 0.3)]);
  await dispatchTouch(page, 'touchMove', [await getPosition(0.6, 0.45)]);
  await dispatchTouch(page, 'touchMove', [await getPosition(0.6, 0.7)]);
  await captureScreen(page, 'mask-stroke');
  await dispatchTouch(page, 'touchEnd');
  await getControl(page, 'Overlay').tap();
  await captureScreen(page, 'mask-overlay-hidden', WITH_SMALL);
  await getControl(page, 'Cancel selection').tap();
  await captureScreen(page, 'mask-discard');
  await getControl(page, 'Keep selecting').tap();
  await getControl(page, 'Undo').tap();
  await getControl(page, 'Done').tap();
  await captureScreen(page, 'editor-effect-on-selection', WITH_SMALL);
});

test('Effects, Adjust and the steps list', async ({ page }) => {
  await page.goto('/');
  await openPhoto(page, 'paint-brushes');
  await applyColorSplash(page, 'Pink', 'Red');
  await getControl(page, 'Keep and add another').tap();
  await getControl(page, 'Apply outside selection', 'switch').tap();
  await getControl(page, 'Duotone').tap();
  await captureScreen(page, 'editor-duotone', WITH_SMALL);
  await getControl(page, 'Highlight color').tap();
  await captureScreen(page, 'editor-effect-color', WITH_SMALL);
  await getControl(page, 'Custom color').tap();
  await captureScreen(page, 'editor-custom-color', WITH_SMALL);
  await getControl(page, 'Use this color').tap();

  await getControl(page, 'Adjust', 'tab').tap();
  await getControl(page, 'Whole', 'radio').tap();
  await dragSlider(page, 'Strength', 0.65);
  await getControl(page, 'Contrast').tap();
  await dragSlider(page, 'Strength', 0.7);
  await captureScreen(page, 'editor-adjust', WITH_SMALL);
  await getControl(page, '4 steps').tap();
  await captureScreen(page, 'editor-steps', WITH_SMALL);
  await getControl(page, 'Close').tap();

  await getControl(page, 'Hold to compare with the original').hover();
  await page.mouse.down();
  await captureScreen(page, 'editor-compare');
});

test('Fun', async ({ page }) => {
  const getPosition = (x, y) => getPhotoPosition(page, ASTRONAUT_ASPECT_RATIO, { x, y });
  await page.goto('/');
  await openPhoto(page, 'astronaut');
  await getControl(page, 'Fun', 'tab').tap();
  await captureScreen(page, 'editor-fun-start');
  await getControl(page, 'Bulge').tap();
  await tapPhoto(page, ASTRONAUT_ASPECT_RATIO, { x: 0.44, y: 0.25 });
  await captureScreen(page, 'editor-fun-bulge', WITH_SMALL);
  await getControl(page, 'Big eyes').tap();
  await dragTouches(page, [[await getPosition(0.395, 0.2), await getPosition(0.485, 0.2)]]);
  await captureScreen(page, 'editor-fun-big-eyes');
  await getControl(page, 'Face warp').tap();
  await dragTouches(page, [[await getPosition(0.44, 0.1), await getPosition(0.44, 0.04)]]);
  await captureScreen(page, 'editor-fun-face-warp');
  await getControl(page, 'Mirror').tap();
  await captureScreen(page, 'editor-fun-mirror', WITH_SMALL);
});

test('Red-eye and Focus', async ({ page }) => {
  const getPosition = (x, y) => getPhotoPosition(page, ASTRONAUT_ASPECT_RATIO, { x, y });
  await page.goto('/');
  await openPhoto(page, await createFlawedPhoto());
  await getControl(page, 'Red-eye', 'tab').tap();
  await captureScreen(page, 'editor-red-eye-start', WITH_SMALL);
  await tapPhoto(page, ASTRONAUT_ASPECT_RATIO, EYE_POINTS[0]);
  await getControl(page, '1 step').waitFor();
  await tapPhoto(page, ASTRONAUT_ASPECT_RATIO, EYE_POINTS[1]);
  await dragTouches(page, [
    [await getPosition(0.38, 0.2), await getPosition(0.2, 0.7)],
    [await getPosition(0.5, 0.2), await getPosition(0.8, 0.7)],
  ]);
  await captureScreen(page, 'editor-red-eye-zoomed');

  await getControl(page, 'Focus', 'tab').tap();
  await captureScreen(page, 'editor-focus-start', WITH_SMALL);
  await tapPhoto(page, ASTRONAUT_ASPECT_RATIO, { x: 0.35, y: 0.76 });
  await getControl(page, 'Restore focus').tap();
  await captureScreen(page, 'editor-focus', WITH_SMALL);
});

test('a photo that is still opening', async ({ page }) => {
  // The Editor waits for the sticker sheet, and this request never completes.
  await page.route(/stickers.*\.tsv/, () => {});
  await page.goto('/');
  await getControl(page, 'New photo').tap();
  await getControl(page, 'Library').tap();
  await chooseSamplePhoto(page, 'astronaut');
  await getControl(page, 'Opening photo', 'progressbar').waitFor();
  await captureScreen(page, 'editor-loading', WITH_SMALL);
});

test('a draft whose photo file is missing', async ({ page }) => {
  await page.goto('/');
  await openPhoto(page, 'astronaut');
  await getControl(page, 'Sepia').tap();
  await page.evaluate(() => {
    window.indexedDB.deleteDatabase('dapple-files');
  });
  await page.reload();
  await getControl(page, 'New photo').tap();
  await getControl(page, /^Draft, /).tap();
  await getControl(page, 'Retry').waitFor();
  await captureScreen(page, 'editor-error', WITH_SMALL);
});
