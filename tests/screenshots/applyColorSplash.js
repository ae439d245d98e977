import { getControl } from '../support/playwright.js';

/** Turns the open photo gray, except for its main color named `colorName`. */
export async function applyColorSplash(page, colorName) {
  await getControl(page, 'Black & White').tap();
  await getControl(page, 'Selection', 'radio').tap();
  await getControl(page, colorName).tap();
  await getControl(page, 'Done').tap();
}
