// Playwright helpers for the Editor.
import { getFitRect } from '../../src/screens/Editor/canvas/fitRect.js';
import { dragTouches } from './playwright.js';

/**
 * Returns the page position of `point`, which is in fractions of an unzoomed photo whose width is
 * `aspectRatio` times its height.
 */
export async function getPhotoPosition(page, aspectRatio, point) {
  const stage = await page
    .getByTestId(/stage$/)
    .last()
    .boundingBox();
  const photo = getFitRect({ width: aspectRatio, height: 1 }, { ...stage, padding: 0 });
  return {
    x: stage.x + photo.x + point.x * photo.width,
    y: stage.y + photo.y + point.y * photo.height,
  };
}

export async function tapPhoto(page, aspectRatio, point) {
  const { x, y } = await getPhotoPosition(page, aspectRatio, point);
  await page.touchscreen.tap(x, y);
}

/** Drags the slider named `label` to `fraction` of its track. */
export async function dragSlider(page, label, fraction) {
  const track = await page.getByTestId(`${label} slider`).last().boundingBox();
  const y = track.y + track.height / 2;
  const start = { x: track.x + track.width / 2, y };
  await dragTouches(page, [[start, { x: track.x + track.width * fraction, y }]], 3);
}
