import sharp from 'sharp';

import { getPhotoPosition, tapPhoto } from '../support/browserEditor.js';
import { enterBubbleText, offsetPoint } from '../support/browserObjects.js';
import { openPhoto, readGallery } from '../support/browserPhotoLibrary.js';
import { dragTouches, expect, getControl, test } from '../support/playwright.js';

const COLORS = {
  photo: [128, 128, 128],
  heart: [244, 67, 54],
  bubble: [255, 255, 255],
  frame: [148, 254, 236],
};
const JPEG_TOLERANCE = 12;

async function createGrayPhoto() {
  const create = { width: 600, height: 400, channels: 3, background: 'gray' };
  return {
    name: 'gray.png',
    mimeType: 'image/png',
    buffer: await sharp({ create }).png().toBuffer(),
  };
}

/** `x` and `y` are fractions of the image. */
function getColorName({ data, info }, x, y) {
  const offset = 3 * (Math.round(y * info.height) * info.width + Math.round(x * info.width));
  return Object.keys(COLORS).find((name) =>
    COLORS[name].every(
      (channel, index) => Math.abs(channel - data[offset + index]) <= JPEG_TOLERANCE,
    ),
  );
}

test('a cropped photo is saved with its sticker, bubble and frame', async ({ page }) => {
  await page.goto('/');
  await openPhoto(page, { file: await createGrayPhoto() });
  await getControl(page, 'Crop', 'tab').tap();
  await getControl(page, '1:1').tap();

  await getControl(page, 'Stickers', 'tab').tap();
  await getControl(page, 'Love').tap();
  await getControl(page, 'Heart').tap();
  const center = await getPhotoPosition(page, 1, { x: 0.5, y: 0.5 });
  await dragTouches(page, [[center, await getPhotoPosition(page, 1, { x: 0.3, y: 0.3 })]]);
  await expect(getControl(page, 'Delete sticker')).toBeVisible();
  const pinchPaths = [-1, 1].map((side) => [
    offsetPoint(center, side * 160, 90),
    offsetPoint(center, side * 50, 90),
  ]);
  await dragTouches(page, pinchPaths);

  await getControl(page, 'Text', 'tab').tap();
  await getControl(page, 'Caption').tap();
  await tapPhoto(page, 1, { x: 0.7, y: 0.7 });
  await enterBubbleText(page, 'Hi');
  await getControl(page, 'Frames', 'tab').tap();
  await getControl(page, 'Rounded').tap();
  await getControl(page, 'Save').tap();
  await expect(page.getByText('Saved to your gallery', { exact: true })).toBeVisible();

  const [savedPhoto] = await readGallery(page);
  const pixels = await sharp(savedPhoto).raw().toBuffer({ resolveWithObject: true });
  expect(pixels.info).toMatchObject({ width: 400, height: 400 });
  expect({
    stickerCenter: getColorName(pixels, 0.3, 0.3),
    coveredBeforePinch: getColorName(pixels, 0.43, 0.27),
    aboveText: getColorName(pixels, 0.7, 0.65),
    leftEdge: getColorName(pixels, 0.01, 0.5),
  }).toEqual({
    stickerCenter: 'heart',
    coveredBeforePinch: 'photo',
    aboveText: 'bubble',
    leftEdge: 'frame',
  });
});
