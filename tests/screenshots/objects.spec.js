import { getPhotoPosition, tapPhoto } from '../support/browserEditor.js';
import { dragElement, enterBubbleText, offsetPoint } from '../support/browserObjects.js';
import { openPhoto } from '../support/browserPhotoLibrary.js';
import { captureScreen, dragTouches, getControl, test } from '../support/playwright.js';

const WITH_SMALL = { hasSmallVariant: true };
const LONGEST_TEXT = 'Happy birthday to the one who taught us all to aim a little higher. '.repeat(
  3,
);

test('Text, Stickers and Frames', async ({ page }) => {
  const getPosition = (x, y) => getPhotoPosition(page, 1, { x, y });
  await page.goto('/');
  await openPhoto(page, 'two-dogs');
  await getControl(page, 'Crop', 'tab').tap();
  await getControl(page, '1:1').tap();

  await getControl(page, 'Stickers', 'tab').tap();
  await captureScreen(page, 'stickers-empty');
  await getControl(page, 'Crown').tap();
  await dragTouches(page, [[await getPosition(0.5, 0.5), await getPosition(0.585, 0.365)]]);
  await dragElement(page, 'resize handle', -47, -36);
  await captureScreen(page, 'stickers-selected', WITH_SMALL);

  await getControl(page, 'Text', 'tab').tap();
  await captureScreen(page, 'text-empty');
  await tapPhoto(page, 1, { x: 0.42, y: 0.84 });
  await getControl(page, 'Bubble text', 'textbox').fill(LONGEST_TEXT);
  await captureScreen(page, 'text-typing-longest', WITH_SMALL);
  await enterBubbleText(page, 'Still in charge around here 🦴');
  await getControl(page, 'Raspberry').tap();
  await dragElement(page, 'tail handle', 95, -128);
  await captureScreen(page, 'text-selected', WITH_SMALL);
  await getControl(page, 'Apply to', 'radio').tap();
  await getControl(page, 'Whisper').tap();
  await captureScreen(page, 'text-apply-to', WITH_SMALL);

  await getControl(page, 'Frames', 'tab').tap();
  await captureScreen(page, 'frames-empty');
  await getControl(page, 'Stars').tap();
  await captureScreen(page, 'frames-selected', WITH_SMALL);
});

test('Crop', async ({ page }) => {
  await page.goto('/');
  await openPhoto(page, 'two-dogs');
  await getControl(page, 'Crop', 'tab').tap();
  await captureScreen(page, 'crop-whole');
  await getControl(page, '4:5').tap();
  const corner = await page.getByTestId('crop box').boundingBox();
  await dragTouches(page, [[offsetPoint(corner, 0, 0), offsetPoint(corner, 36, 45)]]);
  await captureScreen(page, 'crop-preset', WITH_SMALL);
});
