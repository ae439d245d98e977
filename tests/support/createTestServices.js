import { readFile } from 'node:fs/promises';
import { createFakeMediaStore } from '../../dev/fakeMediaStore.js';
import { createMemoryFileStore } from '../../dev/memoryFileStore.js';
import { createStandInLocation } from '../../dev/standInLocation.js';
import { runtime } from '../../src/imaging/testSupport/testImages.js';
import { createGazetteer } from '../../src/utilities/gazetteer.js';
import { FakeMapView } from './FakeMapView.js';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor.js';
import { createFakePhotoLibrary } from './fakePhotoLibrary.js';
import { createMemoryKeyValueStore } from './memoryKeyValueStore.js';

function createAsyncMocks(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => null)]));
}

function createFakeSystem(initialUrl) {
  const urlListeners = new Set();
  return {
    ...createAsyncMocks('openSettings', 'openUrl', 'openAuthSession', 'clearImageCache'),
    getInitialUrl: async () => initialUrl,
    subscribeToUrls(listener) {
      urlListeners.add(listener);
      return () => urlListeners.delete(listener);
    },
    /** Test control: delivers a link to the running app. */
    emitUrl: (url) => urlListeners.forEach((listener) => listener(url)),
  };
}

/** Returns a controllable stand-in for every device service; `overrides` replace some of them. */
export function createTestServices({
  initialUrl = null,
  locationState = { permission: 'undetermined' },
  fileStore = createMemoryFileStore(),
  ...overrides
} = {}) {
  return {
    authStorage: createMemoryKeyValueStore(),
    config: {
      functionsUrl: 'https://functions.example.com',
      webUrl: 'https://links.example.com',
      supportEmail: 'support@example.com',
    },
    fileStore,
    gazetteer: createGazetteer(() => readFile('assets/gazetteer.tsv', 'utf8')),
    haptics: createAsyncMocks('playImpact', 'playSelection', 'playSuccess'),
    // The copies share their fonts, which take a second to decode.
    imagingRuntime: { ...runtime },
    keyValueStore: createMemoryKeyValueStore(),
    location: createStandInLocation(locationState),
    MapView: FakeMapView,
    mediaStore: createFakeMediaStore({ fileStore }),
    networkMonitor: createFakeNetworkMonitor(),
    photoLibrary: createFakePhotoLibrary({ fileStore }),
    system: createFakeSystem(initialUrl),
    systemShare: createAsyncMocks('shareFile', 'shareLink', 'copyText'),
    ...overrides,
  };
}
