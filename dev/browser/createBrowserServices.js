import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createFirebaseClient, getMediaStoreOptions } from '../../src/api/client.js';
import { connectToEmulators, getEmulatorConfig } from '../emulatorClient.js';
import { createBrowserFileStore } from './fileStore.js';
import { gazetteer } from './gazetteer.js';
import { createBrowserImagingRuntime } from './imagingRuntime.js';
import { location } from './location.js';
import { MapView } from './MapView.js';
import { createBrowserMediaStore } from './mediaStore.js';
import { networkMonitor } from './networkMonitor.js';
import { createBrowserPhotoLibrary } from './photoLibrary.js';
import { haptics, system, systemShare } from './system.js';

export async function createBrowserServices() {
  // The backend runs beside the server that served this page.
  const address = { host: window.location.hostname, portBase: Number(window.location.port) };
  const config = getEmulatorConfig(address);
  const firebase = createFirebaseClient({
    firebaseOptions: config.firebaseOptions,
    persistence: browserLocalPersistence,
  });
  connectToEmulators(firebase, address);
  const fileStore = await createBrowserFileStore();

  return {
    authStorage: AsyncStorage,
    config,
    fileStore,
    firebase,
    gazetteer,
    haptics,
    imagingRuntime: createBrowserImagingRuntime(),
    keyValueStore: AsyncStorage,
    location,
    MapView,
    mediaStore: createBrowserMediaStore({ ...getMediaStoreOptions(firebase, config), fileStore }),
    networkMonitor,
    photoLibrary: createBrowserPhotoLibrary({ fileStore }),
    system,
    systemShare,
  };
}
