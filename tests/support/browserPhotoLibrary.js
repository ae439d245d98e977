// Playwright helpers for the preview's stand-in photo library.

function getPicker(page) {
  return page.getByRole('dialog', { name: 'Photo picker' });
}

/** Chooses a photo of dev/sample-photos, by name without extension, in the open picker. */
export function chooseSamplePhoto(page, name) {
  return getPicker(page).getByRole('button', { name, exact: true }).click();
}

export async function chooseSamplePhotos(page, names) {
  for (const name of names) await chooseSamplePhoto(page, name);
  await getPicker(page).getByRole('button', { name: 'Add', exact: true }).click();
}

/** `file` is a path or `{ name, mimeType, buffer }`. */
export function choosePhotoFile(page, file) {
  return getPicker(page).locator('input[type=file]').setInputFiles(file);
}

/** Goes from the tabs to the Editor. `photo` is a sample photo's name or `{ file }`. */
export async function openPhoto(page, photo) {
  await page.getByRole('button', { name: 'New photo' }).click();
  await page.getByRole('button', { name: 'Library', exact: true }).click();
  await (photo.file ? choosePhotoFile(page, photo.file) : chooseSamplePhoto(page, photo));
  await page.getByTestId('stage').waitFor();
}

/** Resolves to the contents of the files saved to the gallery, oldest first. */
export async function readGallery(page) {
  const photos = await page.evaluate(() =>
    Promise.all(
      window.previewPhotoLibrary.savedPhotoUrls.map(async (url) => {
        const response = await fetch(url);
        return new Uint8Array(await response.arrayBuffer());
      }),
    ),
  );
  return photos.map((bytes) => Buffer.from(bytes));
}

/** `permissionName` is `library`, `camera` or `gallery`. */
export function setPermission(page, permissionName, isGranted) {
  return page.evaluate(
    (permissions) => Object.assign(window.previewPhotoLibrary.permissions, permissions),
    { [permissionName]: isGranted },
  );
}

export function setGalleryFull(page, isGalleryFull) {
  return page.evaluate((state) => Object.assign(window.previewPhotoLibrary, state), {
    isGalleryFull,
  });
}
