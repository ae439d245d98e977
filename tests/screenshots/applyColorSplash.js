import { getControl } from '../support/playwright.js';

/** Turns the open photo gray, except for its main colors named `colorNames`. */
export async function applyColorSplash(page, ...colorNames) {
  await getControl(page, 'Black & White').tap();
  await getControl(page, 'Selection', 'radio').tap();
  for (const colorName of colorNames) await getControl(page, colorName).tap();
  await getControl(page, 'Done').tap();
}
