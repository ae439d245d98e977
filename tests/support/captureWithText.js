import { captureScreen, expect } from './playwright.js';

/** Like captureScreen, once `text` is visible. */
export async function captureWithText(page, text, name, options) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name, options);
}
