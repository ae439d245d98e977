import { encodePng } from '../../../imaging/testSupport/testImages.js';

export const PHOTO_SIZE = 64;
export const RED = [200, 30, 30];
export const BLUE = [30, 80, 200];
export const NEGATIVE_RED = [55, 225, 225];
export const NEGATIVE_BLUE = [225, 175, 55];
export const RED_POINT = { x: 0.25, y: 0.5 };
export const BLUE_POINT = { x: 0.75, y: 0.5 };

/** Returns a PNG whose left half is RED and whose right half is BLUE. */
export function createTwoColorPhoto() {
  return encodePng(PHOTO_SIZE, PHOTO_SIZE, (x) => (x < PHOTO_SIZE / 2 ? RED : BLUE));
}

/** The difference between the largest and the smallest channel, which is 0 for a gray. */
export function getChroma(rgb) {
  return Math.max(...rgb) - Math.min(...rgb);
}
