import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFirebaseClient, getMediaStoreOptions } from '../api/client.js';
import { createAuthPersistence } from './authPersistence.js';
import { fileStore } from './fileStore.js';
import { gazetteer } from './gazetteer.js';
import { haptics } from './haptics.js';
import { createDeviceImagingRuntime } from './imagingRuntime.js';
import { location } from './location.js';
import { MapView } from './map/MapView.js';
import { createMediaStore } from './mediaStore.js';
import { networkMonitor } from './networkMonitor.js';
import { photoLibrary } from './photoLibrary.js';
import { system } from './system.js';
import { systemShare } from './systemShare.js';

/**
 * Builds what App needs on a phone. `config` is
 * `{ firebaseOptions, functionsUrl, webUrl, supportEmail }`.
 */
export function createDeviceServices({ config, createPersistence }) {
  const authStorage = createAuthPersistence();
  const firebase = createFirebaseClient({
    firebaseOptions: config.firebaseOptions,
    persistence: createPersistence(authStorage),
  });
  return {
    authStorage,
    config,
    fileStore,
    firebase,
    gazetteer,
    haptics,
    imagingRuntime: createDeviceImagingRuntime(),
    keyValueStore: AsyncStorage,
    location,
    MapView,
    mediaStore: createMediaStore(getMediaStoreOptions(firebase, config)),
    networkMonitor,
    photoLibrary,
    system,
    systemShare,
  };
}
