import sharp from 'sharp';
import { openPhoto } from '../support/browserPhotoLibrary.js';
import { choosePhotoOption } from '../support/browserMenu.js';
import { backend } from '../support/emulatorBackend.js';
import { createJpeg, createTestUser } from '../support/factories.js';
import { expect, getControl, signIn, test } from '../support/playwright.js';

const MONTEVIDEO_GPS_TAGS = {
  GPSLatitudeRef: 'S',
  GPSLatitude: '34/1 54/1 0/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '56/1 11/1 0/1',
};

test('a geotagged photo is on the map until its location is hidden', async ({ page }) => {
  await signIn(page, await createTestUser(backend));
  const pin = page.getByTestId('map pin');

  await test.step('the Share sheet names the GPS tags', async () => {
    const buffer = await sharp(await createJpeg({ width: 200, height: 150 }))
      .withExif({ IFD3: MONTEVIDEO_GPS_TAGS })
      .toBuffer();
    await openPhoto(page, { file: { name: 'geotagged.jpg', mimeType: 'image/jpeg', buffer } });
    await getControl(page, 'Share').tap();

    await expect(getControl(page, 'Location, Montevideo')).toBeVisible();
  });

  await test.step('a search for that place finds the posted photo', async () => {
    await getControl(page, 'Hide location', 'switch').tap();
    await getControl(page, 'Post').tap();
    await getControl(page, 'Map', 'tab').tap();
    await getControl(page, 'Search a place', 'textbox').fill('montevideo, uruguay');
    await getControl(page, 'Montevideo, Uruguay').tap();

    await expect(page.getByText('1 photo within 5 km of Montevideo')).toBeVisible();
  });

  await test.step('hiding the location removes the pin', async () => {
    await pin.click();
    await choosePhotoOption(page, 'Edit location');
    await getControl(page, 'Hide location', 'switch').tap();
    await getControl(page, 'Save').tap();
    await getControl(page, 'Photo options').waitFor();
    await getControl(page, 'Back').tap();

    await expect(page.getByText('No photos within 5 km of Montevideo')).toBeVisible();
    await expect(pin).toHaveCount(0);
  });
});
