import { Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';
import { createMemoryFileStore } from '../../dev/memoryFileStore.js';
import { createFakeNetworkMonitor } from '../../tests/support/fakeNetworkMonitor.js';
import { createFakePhotoLibrary } from '../../tests/support/fakePhotoLibrary.js';
import { createMemoryKeyValueStore } from '../../tests/support/memoryKeyValueStore.js';
import { addPhotosToAlbum } from './addPhotosToAlbum.js';
import { createStore } from './createStore.js';
import { setAccount } from './sessionSlice.js';
import { enqueueUpload, selectPendingJobs, startUploads } from './uploadsSlice.js';

const ALBUM = { id: 'trails', visibility: 'members' };

async function createGeotaggedPhoto({ width = 64 } = {}) {
  const bytes = await sharp({ create: { width, height: 64, channels: 3, background: 'red' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 30/1' } })
    .jpeg()
    .toBuffer();
  return { bytes, location: { lat: 37.775, lng: -122.419 } };
}

/** Adds `photos` while offline, so that their jobs stay in the queue. */
async function addPhotos(photos, { onProgress, prepareQueue } = {}) {
  const fileStore = createMemoryFileStore();
  const services = {
    fileStore,
    imagingRuntime: { Skia },
    keyValueStore: createMemoryKeyValueStore(),
    networkMonitor: createFakeNetworkMonitor(),
    photoLibrary: createFakePhotoLibrary({ fileStore }),
  };
  services.networkMonitor.setState({ isConnected: false });
  services.photoLibrary.setNextPhotos(photos);
  const store = createStore({ services, api: {} });
  store.dispatch(setAccount({ userId: 'maya' }));
  const stopUploads = await startUploads({ store, services });
  await prepareQueue?.(store, fileStore);

  const pickedPhotos = await services.photoLibrary.pickPhotos({ maxCount: 50 });
  const errors = await store.dispatch(
    addPhotosToAlbum(pickedPhotos, ALBUM, () => onProgress?.(store)),
  );
  stopUploads();
  return {
    errors,
    jobs: selectPendingJobs(store.getState()),
    files: [...fileStore.files.values()],
  };
}

it('queues 50 photos for the audience of the album', async () => {
  const { jobs } = await addPhotos(Array(50).fill(await createGeotaggedPhoto()));

  const expectedJob = { draftShareOptions: { albumId: 'trails', visibility: 'album' } };
  expect(jobs).toMatchObject(Array(50).fill(expectedJob));
});

it('limits a photo to the visibility that the album had when it was picked', async () => {
  const { jobs } = await addPhotos([await createGeotaggedPhoto()]);

  expect(jobs[0].draftShareOptions.maxAlbumVisibility).toBe('members');
});

it('queues a geotagged photo without a location', async () => {
  const { jobs } = await addPhotos([await createGeotaggedPhoto()]);

  expect(jobs[0].draftShareOptions.location).toBeNull();
});

it('queues a file without the metadata of the picked one', async () => {
  const { files } = await addPhotos([await createGeotaggedPhoto()]);

  expect(files).toHaveLength(1);
  expect((await sharp(Buffer.from(files[0])).metadata()).exif).toBeUndefined();
});

it('reports a rejected photo and continues with the next', async () => {
  const { errors, jobs } = await addPhotos([
    await createGeotaggedPhoto({ width: 32 }),
    await createGeotaggedPhoto(),
  ]);

  expect(errors.map((error) => error.errorCode)).toEqual(['photoTooSmall']);
  expect(jobs).toHaveLength(1);
});

it('queues nothing for a user who signs in during the import', async () => {
  const switchAccount = (store) => store.dispatch(setAccount({ userId: 'ken' }));

  const { jobs } = await addPhotos([await createGeotaggedPhoto()], { onProgress: switchAccount });

  expect(jobs).toEqual([]);
});

it('lets each upload create an album that the server does not have yet', async () => {
  const shareOptions = { albumId: 'trails', newAlbum: { title: 'Trails' } };
  async function prepareQueue(store, fileStore) {
    await fileStore.writeBytes('first.jpg', new Uint8Array(1));
    await store.dispatch(enqueueUpload({ path: 'first.jpg', shareOptions }));
  }

  const { jobs } = await addPhotos([await createGeotaggedPhoto()], { prepareQueue });

  expect(jobs.map((job) => job.draftShareOptions)).toMatchObject([shareOptions, shareOptions]);
});
