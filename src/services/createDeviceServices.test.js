import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createTestServices } from '../../tests/support/createTestServices.js';
import { createDeviceServices } from './createDeviceServices.js';

// Metro turns an asset import into an id. Here the id is the file's path.
jest.mock('../../assets/gazetteer.tsv', () => 'assets/gazetteer.tsv');
jest.mock('../../assets/stickers/stickers.tsv', () => 'assets/stickers/stickers.tsv');
jest.mock('@expo-google-fonts/dm-sans/700Bold', () => ({
  DMSans_700Bold: 'node_modules/@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf',
}));
// In an Android release an asset is a resource, which has no `localUri` until it is downloaded.
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (path) => ({ localUri: null, downloadAsync: async () => ({ localUri: path }) }),
  },
}));
jest.mock('expo-file-system', () => {
  const { readFile } = require('node:fs/promises');
  return {
    File: function File(path) {
      return { bytes: () => readFile(path), text: () => readFile(path, 'utf8') };
    },
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: () => {} }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-maps', () => ({}));

const services = createDeviceServices({
  config: {
    firebaseOptions: { apiKey: 'demo-api-key', projectId: 'demo-dapple' },
    functionsUrl: 'https://functions.example.com',
  },
  createPersistence: () => inMemoryPersistence,
});

// Matches the functions with which a test controls a stand-in, such as setDiskFull and emitUrl.
const TEST_CONTROL_NAME = /^(set|emit)/;

function getFunctionPaths(servicesByName) {
  return Object.entries(servicesByName).flatMap(([serviceName, service]) =>
    Object.keys(service)
      .filter((key) => typeof service[key] === 'function' && !TEST_CONTROL_NAME.test(key))
      .map((key) => `${serviceName}.${key}`),
  );
}

afterAll(() => deleteApp(services.firebase.app));

it('has every function of the stand-ins that the screens are tested with', () => {
  // The stand-in for authStorage is a whole key-value store, of which Firebase needs only a part.
  const standInPaths = getFunctionPaths(createTestServices({ authStorage: {} }));

  expect(getFunctionPaths(services)).toEqual(expect.arrayContaining(standInPaths));
});

it('requests media from the configured functions', () => {
  expect(services.mediaStore.urlFor('posts/maya/a')).toBe(
    'https://functions.example.com/media/posts/maya/a',
  );
});

it('reads the bundled gazetteer', async () => {
  const places = await services.gazetteer.loadPlaces();

  expect(places.map(({ name }) => name)).toContain('São Paulo');
});

it('reads the bundled font and stickers', async () => {
  await services.imagingRuntime.loadAssets();

  expect(services.imagingRuntime.getAssets()).toMatchObject({
    fonts: { families: ['DM Sans'] },
    stickerSheet: expect.stringContaining('red-heart\t'),
  });
});
