import { render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import App from '../../App.js';
import { connectToEmulators, getEmulatorConfig } from '../../dev/emulatorClient.js';
import { createFirebaseClient, getMediaStoreOptions } from '../../src/api/client.js';
import { findDocument } from '../../src/api/findDocument.js';
import { createTestServices } from './createTestServices.js';
import { backendAddress } from './emulatorBackend.js';
import { createNodeMediaStore } from './nodeMediaStore.js';

let runningApp = null;

async function closeApp() {
  if (!runningApp) return;
  const { view, firebase } = runningApp;
  runningApp = null;
  await view.unmountAsync();
  // The emulator keeps evaluating the listeners of a closed connection. It responds to this read
  // only after it has received their removal.
  await findDocument(doc(firebase.firestore, 'posts/absent'));
  await deleteApp(firebase.app);
}

afterEach(closeApp);

/**
 * Launches the whole app against the emulators, signed in if `user` is given, and returns its
 * services. It closes the previous launch first. Other options go to createTestServices, so passing
 * an earlier launch's `keyValueStore` and `fileStore` is a restart.
 */
export async function renderApp({ user, ...options } = {}) {
  await closeApp();
  const config = getEmulatorConfig(backendAddress);
  const firebase = createFirebaseClient({
    firebaseOptions: config.firebaseOptions,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  connectToEmulators(firebase, backendAddress);
  if (user) await signInWithEmailAndPassword(firebase.auth, user.email, user.password);

  const services = createTestServices({ config, firebase, ...options });
  services.mediaStore =
    options.mediaStore ??
    createNodeMediaStore({
      ...getMediaStoreOptions(firebase, config),
      fileStore: services.fileStore,
    });

  runningApp = { firebase, view: render(<App services={services} />) };
  await screen.findAllByRole('button');
  return services;
}
