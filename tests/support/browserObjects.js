// Playwright helpers for text, stickers and the crop box.
import { dragTouches, getControl } from './playwright.js';

async function getCenter(page, testId) {
  const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export function offsetPoint({ x, y }, offsetX, offsetY) {
  return { x: x + offsetX, y: y + offsetY };
}

/** Drags one finger from the center of the element with `testId`. */
export async function dragElement(page, testId, offsetX, offsetY) {
  const center = await getCenter(page, testId);
  await dragTouches(page, [[center, offsetPoint(center, offsetX, offsetY)]], 4);
}

/** Completes the open text sheet, and waits until it has closed. */
export async function enterBubbleText(page, text) {
  const field = getControl(page, 'Bubble text', 'textbox');
  await field.fill(text);
  await getControl(page, 'Done').tap();
  await field.waitFor({ state: 'detached' });
}
