import { getServerUrl } from './emulatorBackend.js';
import { captureScreen } from './playwright.js';

/** Like captureScreen, for the whole of the latest message to `email`. It leaves the app. */
export async function captureMail(page, email, name) {
  const response = await fetch(`${getServerUrl('inbox')}/messages?to=${encodeURIComponent(email)}`);
  const messages = await response.json();
  // Chromium lets only a local page load an image from the local backend.
  await page.goto(getServerUrl('inbox'));
  await page.setContent(messages.at(-1).html);

  const viewport = page.viewportSize();
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...viewport, height });
  await captureScreen(page, name);
  await page.setViewportSize(viewport);
}
