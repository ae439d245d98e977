import sharp from 'sharp';
import { openPhoto, readGallery } from '../support/browserPhotoLibrary.js';
import { choosePhotoOption } from '../support/browserMenu.js';
import { backend } from '../support/emulatorBackend.js';
import { createJpeg, createTestFriends } from '../support/factories.js';
import { dragTouches, expect, getControl, signIn, test } from '../support/playwright.js';

const CAPTION = 'Deep blue';
const PHOTO_COLOR = { r: 20, g: 80, b: 200 };

/** Returns the largest channel difference between the center of `locator` and PHOTO_COLOR. */
async function getColorError(locator) {
  const pixels = await sharp(await locator.screenshot())
    .removeAlpha()
    .resize(9, 9, { fit: 'fill' })
    .raw()
    .toBuffer();
  const centerOffset = 40 * 3;
  return Math.max(
    ...Object.values(PHOTO_COLOR).map((value, channel) =>
      Math.abs(pixels[centerOffset + channel] - value),
    ),
  );
}

test('a posted photo reaches a friend, who likes it and comments, until it is deleted', async ({
  page,
  otherPage,
}) => {
  const [owner, friend] = await createTestFriends(backend, 'Maya Lind', 'Ken Sato');
  await Promise.all([signIn(page, owner), signIn(otherPage, friend)]);
  const friendPhoto = getControl(otherPage, `Photo: ${CAPTION}`);

  await test.step('the photo appears in the open feed of the friend', async () => {
    const buffer = await createJpeg({ width: 400, height: 300, color: PHOTO_COLOR });
    await openPhoto(page, { file: { name: 'blue.jpg', mimeType: 'image/jpeg', buffer } });
    await getControl(page, 'Share').tap();
    await getControl(page, 'Caption', 'textbox').fill(CAPTION);
    await getControl(page, 'Post').tap();

    await expect.poll(() => getColorError(friendPhoto)).toBeLessThan(8);
  });

  await test.step('the owner sees a double-tap like and a comment', async () => {
    await getControl(page, `Photo: ${CAPTION}`).tap();
    await friendPhoto.dblclick();
    await getControl(otherPage, 'Comment, 0 comments').tap();
    await getControl(otherPage, 'Add a comment', 'textbox').fill('So calm');
    await getControl(otherPage, 'Send comment').tap();

    await expect(getControl(page, 'Liked by Ken Sato')).toBeVisible();
    await expect(getControl(page, 'Ken Sato: So calm')).toBeVisible();
  });

  await test.step('the friend sees an edited caption and a changed audience', async () => {
    await choosePhotoOption(page, 'Edit caption');
    await getControl(page, 'Caption', 'textbox').fill('Deeper blue');
    await getControl(page, 'Save').tap();
    await choosePhotoOption(page, 'Change sharing');
    await getControl(page, 'Public', 'radio').tap();
    await getControl(page, 'Save').tap();

    await expect(otherPage.getByText('Deeper blue').last()).toBeVisible();
    await expect(otherPage.getByText('· Public')).toBeVisible();
  });

  await test.step('a pinch zooms the full-screen photo', async () => {
    await getControl(otherPage, 'Photo: Deeper blue').tap();
    const zoomablePhoto = otherPage.getByTestId('zoomable photo');
    await zoomablePhoto.tap({ trial: true });
    await dragTouches(otherPage, [
      [
        { x: 175, y: 420 },
        { x: 40, y: 420 },
      ],
      [
        { x: 215, y: 420 },
        { x: 350, y: 420 },
      ],
    ]);

    await expect.poll(async () => (await zoomablePhoto.boundingBox()).width).toBeGreaterThan(600);
  });

  await test.step('the owner saves the photo to the gallery', async () => {
    await choosePhotoOption(page, 'Save to gallery');
    await expect.poll(() => readGallery(page)).toHaveLength(1);

    const [savedPhoto] = await readGallery(page);
    expect(await sharp(savedPhoto).metadata()).toMatchObject({ format: 'jpeg', width: 400 });
  });

  await test.step('deleting the photo closes it for the friend', async () => {
    await choosePhotoOption(page, 'Delete photo');
    await getControl(page, 'Delete').tap();

    await expect(otherPage.getByText('You don’t have access')).toBeVisible();
  });
});
