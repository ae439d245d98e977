import { captureMenu, tapMenuAction } from '../support/browserMenu.js';
import {
  choosePhotoFile,
  chooseSamplePhoto,
  openPhoto,
  setGalleryFull,
  setPermission,
} from '../support/browserPhotoLibrary.js';
import { captureScreen, getControl, test } from '../support/playwright.js';
import { applyColorSplash } from './applyColorSplash.js';

const WITH_SMALL = { hasSmallVariant: true };
const DRAFT_EFFECTS = { coffee: 'Sepia', sunset: 'Vintage', 'two-dogs': 'Black & White' };

test('Library picker', async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'New photo').tap();
  await captureScreen(page, 'library-empty', WITH_SMALL);

  await getControl(page, 'Library').tap();
  await captureScreen(page, 'library-choosing');
  await choosePhotoFile(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) });
  await page.getByText('This file is damaged').waitFor();
  await captureScreen(page, 'library-unreadable');

  for (const [photoName, effect] of Object.entries(DRAFT_EFFECTS)) {
    await getControl(page, 'Library').tap();
    await chooseSamplePhoto(page, photoName);
    await getControl(page, effect).tap();
    await page
      .getByRole('button', { name: /^Close/ })
      .last()
      .tap();
  }
  await captureScreen(page, 'library-drafts', WITH_SMALL);
  await captureMenu(page, 'library-draft-menu', () => getControl(page, 'Draft options').tap());
  await tapMenuAction(page, 'Delete draft');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'library-delete-draft');
  await getControl(page, 'Cancel').tap();

  for (const source of ['Library', 'Camera']) {
    await setPermission(page, source.toLowerCase(), false);
    await getControl(page, source).tap();
    await captureScreen(page, `library-${source.toLowerCase()}-refused`);
    await getControl(page, 'Not now').tap();
  }
});

test('Export', async ({ page }) => {
  await page.goto('/');
  await openPhoto(page, 'paint-brushes');
  await applyColorSplash(page, 'Blue');
  await setPermission(page, 'gallery', false);
  await getControl(page, 'Save').tap();
  await getControl(page, 'Open settings').waitFor();
  await captureScreen(page, 'export-refused', WITH_SMALL);

  await setPermission(page, 'gallery', true);
  await setGalleryFull(page, true);
  await getControl(page, 'Retry').tap();
  await captureScreen(page, 'export-disk-full');

  await setGalleryFull(page, false);
  await page.evaluate(() => {
    window.previewPhotoLibrary.saveDelay = Promise.withResolvers();
  });
  await getControl(page, 'Retry').tap();
  await captureScreen(page, 'export-saving');

  await page.evaluate(() => window.previewPhotoLibrary.saveDelay.resolve());
  await page.getByText('Saved to your gallery', { exact: true }).waitFor();
  await captureScreen(page, 'export-saved', WITH_SMALL);
});
