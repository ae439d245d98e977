import { getDeltaE } from '../testSupport/pixelMath.js';
import { encodePng } from '../testSupport/testImages.js';
import { openTestPreview } from '../testSupport/testPreview.js';
import { getColorName } from './getColorName.js';

const SIZE = 64;
const RED = [200, 30, 30];
const BLUE = [30, 60, 200];
const GRAY = [128, 128, 128];

async function openPhoto(getColor) {
  const { preview } = await openTestPreview(encodePng(SIZE, SIZE, getColor));
  return preview;
}

async function getMainColorNames(getColor) {
  return (await openPhoto(getColor)).findMainColors().map(({ name }) => name);
}

// The values are CSS named colors: black, gray, snow, firebrick, darkorange, saddlebrown, and so on.
it.each([
  ['Black', [0, 0, 0]],
  ['Gray', [128, 128, 128]],
  ['White', [255, 250, 250]],
  ['Red', [178, 34, 34]],
  ['Red', [220, 20, 60]],
  ['Orange', [255, 140, 0]],
  ['Brown', [139, 69, 19]],
  ['Beige', [210, 180, 140]],
  ['Yellow', [255, 215, 0]],
  ['Green', [34, 139, 34]],
  ['Teal', [0, 128, 128]],
  ['Blue', [135, 206, 235]],
  ['Purple', [128, 0, 128]],
  ['Pink', [255, 20, 147]],
  ['Pink', [255, 192, 203]],
])('returns the name %s for %j', (expectedName, rgb) => {
  expect(getColorName(rgb)).toBe(expectedName);
});

it('lists the color with the larger region first', async () => {
  expect(await getMainColorNames((x) => (x < 16 ? RED : BLUE))).toEqual(['Blue', 'Red']);
});

it('lists a vivid color before a larger neutral one', async () => {
  expect(await getMainColorNames((x) => (x < 16 ? RED : GRAY))).toEqual(['Red', 'Gray']);
});

it('omits a color that occurs only in isolated pixels', async () => {
  const getColor = (x, y) => (x % 4 === 0 && y % 4 === 0 ? RED : GRAY);

  expect(await getMainColorNames(getColor)).toEqual(['Gray']);
});

it('picks shades that match the darkest and the lightest part of a main color', async () => {
  const getRed = (y) => [120 + 2 * y, 20, 20];
  const preview = await openPhoto((x, y) => (x < 48 ? getRed(y) : GRAY));

  const shades = preview.pickMainColorShades(preview.findMainColors()[0], 30);

  const isMatched = (rgb) => shades.some((shade) => getDeltaE(shade, rgb) <= 15);
  expect([getRed(0), getRed(SIZE - 1), GRAY].map(isMatched)).toEqual([true, true, false]);
});
