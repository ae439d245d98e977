import { dragSlider, getPhotoPosition, tapPhoto } from '../support/browserEditor.js';
import { openPhoto } from '../support/browserPhotoLibrary.js';
import {
  captureScreen,
  dispatchTouch,
  dragTouches,
  getControl,
  test,
} from '../support/playwright.js';

const BRUSHES_ASPECT_RATIO = 1365 / 1074;
const ASTRONAUT_ASPECT_RATIO = 1;
const WITH_SMALL = { hasSmallVariant: true };

test('Effects and the Mask tool', async ({ page }) => {
  const getPosition = (x, y) => getPhotoPosition(page, BRUSHES_ASPECT_RATIO, { x, y });
  await page.goto('/');
  await openPhoto(page, 'paint-brushes');
  await captureScreen(page, 'editor-start');
  await getControl(page, '0 steps').tap();
  await captureScreen(page, 'editor-steps-empty');
  await getControl(page, 'Close').tap();

  await getControl(page, 'Black & White').tap();
  await getControl(page, 'Selection', 'radio').tap();
  await captureScreen(page, 'mask-empty');
  await tapPhoto(page, BRUSHES_ASPECT_RATIO, { x: 0.14, y: 0.3 });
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

  await getControl(page, 'Keep and add another').tap();
  await getControl(page, 'Duotone').tap();
  await captureScreen(page, 'editor-duotone', WITH_SMALL);
  await getControl(page, 'Highlight color').tap();
  await captureScreen(page, 'editor-effect-color');
  await getControl(page, 'Custom color').tap();
  await captureScreen(page, 'editor-custom-color');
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

test('Fun, Red-eye and Focus', async ({ page }) => {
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
  await getControl(page, 'Mirror').tap();
  await captureScreen(page, 'editor-fun-mirror');
  await getControl(page, 'Remove this step').tap();

  await getControl(page, 'Red-eye', 'tab').tap();
  await dragTouches(page, [
    [await getPosition(0.38, 0.2), await getPosition(0.2, 0.4)],
    [await getPosition(0.5, 0.2), await getPosition(0.8, 0.4)],
  ]);
  await captureScreen(page, 'editor-red-eye-zoomed');

  await getControl(page, 'Focus', 'tab').tap();
  await captureScreen(page, 'editor-focus-start');
  await tapPhoto(page, ASTRONAUT_ASPECT_RATIO, { x: 0.44, y: 0.22 });
  await getControl(page, 'Restore focus').tap();
  await captureScreen(page, 'editor-focus', WITH_SMALL);
});
