import { encodePng } from './testImages.js';

export const RED = [200, 40, 40];
export const GREEN = [40, 160, 60];
export const BLUE = [40, 60, 200];
export const YELLOW = [220, 200, 40];

/** Red and green above, blue and yellow below. */
export function encodeQuadrants(width, height) {
  return encodePng(width, height, (x, y) => {
    const row = y < height / 2 ? [RED, GREEN] : [BLUE, YELLOW];
    return row[x < width / 2 ? 0 : 1];
  });
}

export function isColorNear(color, expectedColor, tolerance = 3) {
  return expectedColor.every((channel, index) => Math.abs(color[index] - channel) <= tolerance);
}

export function expectColorNear(color, expectedColor) {
  // Comparing the colors themselves puts both in the failure message.
  expect(isColorNear(color, expectedColor) ? expectedColor : color).toEqual(expectedColor);
}

/** Returns the `{ x, y }` of every pixel for which `isMatch([r, g, b])` is true. */
export function findPixels({ width, height, getPixel }, isMatch) {
  const points = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (isMatch(getPixel(x, y))) points.push({ x, y });
    }
  }
  return points;
}
