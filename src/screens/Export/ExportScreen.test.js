import { screen } from '@testing-library/react-native';

import { pressControlAndFlush } from '../../../tests/support/pressControlAndFlush.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { encodeQuadrants } from '../../imaging/testSupport/colorAssertions.js';
import { decodePixels } from '../../imaging/testSupport/testImages.js';
import { createDraft } from '../../store/draftThunks.js';
import { ExportScreen } from './ExportScreen.js';

async function renderExport(configureServices) {
  const dependencies = createTestDependencies();
  const { services, store } = dependencies;
  await services.fileStore.writeBytes('photo.png', encodeQuadrants(96, 64));
  const draft = await store.dispatch(createDraft({ path: 'photo.png', width: 96, height: 64 }));
  configureServices?.(services);
  renderScreen({ Export: ExportScreen }, { params: { draftId: draft.id }, dependencies });
  return services;
}

async function expectOneSavedPhoto(photoLibrary) {
  await screen.findByText('Saved to your gallery');
  expect(photoLibrary.savedPhotos.map(decodePixels)).toMatchObject([{ width: 96, height: 64 }]);
}

it('saves one copy to the gallery', async () => {
  const { photoLibrary } = await renderExport();

  await expectOneSavedPhoto(photoLibrary);
});

it('sends the exported file to the system share sheet', async () => {
  const { fileStore, photoLibrary, systemShare } = await renderExport();
  await screen.findByText('Saved to your gallery');

  await pressControlAndFlush('Send with another app');

  const [sharedUri] = systemShare.shareFile.mock.lastCall;
  expect(await fileStore.readBytes(sharedUri)).toEqual(photoLibrary.savedPhotos[0]);
});

it('saves on Retry after a refused permission is granted', async () => {
  const { photoLibrary } = await renderExport((services) =>
    services.photoLibrary.setPermission('gallery', false),
  );
  await screen.findByLabelText('Open settings');
  photoLibrary.setPermission('gallery', true);

  await pressControlAndFlush('Retry');

  await expectOneSavedPhoto(photoLibrary);
});

it('saves on Retry after a full disk has space again', async () => {
  const { fileStore, photoLibrary } = await renderExport((services) =>
    services.fileStore.setDiskFull(true),
  );
  await screen.findByText(/storage may be full/);
  fileStore.setDiskFull(false);

  await pressControlAndFlush('Retry');

  await expectOneSavedPhoto(photoLibrary);
});

it('can still send the photo to another app when the gallery is full', async () => {
  await renderExport((services) => services.photoLibrary.setGalleryFull(true));

  await screen.findByText(/storage may be full/);

  expect(screen.getByLabelText('Send with another app')).toBeEnabled();
});
