import { getControl } from './playwright.js';

/** Opens the menu of Photo detail and taps the action `label`. */
export async function choosePhotoOption(page, label) {
  await getControl(page, 'Photo options').tap();
  await page.getByText(label, { exact: true }).tap();
}
