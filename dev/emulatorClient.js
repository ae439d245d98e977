import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { getFunctionsUrl, getPorts, PROJECT_ID } from './addresses.js';

/** Returns the app's `config` service for the local backend at `host` and `portBase`. */
export function getEmulatorConfig({ host, portBase }) {
  const functionsUrl = getFunctionsUrl(host, portBase);
  return {
    firebaseOptions: { apiKey: 'demo-api-key', projectId: PROJECT_ID },
    functionsUrl,
    webUrl: `${functionsUrl}/web`,
    supportEmail: 'support@example.com',
  };
}

export function connectToEmulators({ auth, firestore }, { host, portBase }) {
  const ports = getPorts(portBase);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
}
