import { doc, updateDoc } from 'firebase/firestore';
import { backend } from './emulatorBackend.js';

// The emulator applies no rules to this token.
const ADMIN_TOKEN = 'owner';

/** Sets `fields` directly, for a state that real requests reach only after a long wait. */
export async function updateAsAdmin(path, fields) {
  const client = backend.createClient(ADMIN_TOKEN);
  await updateDoc(doc(client.firestore, path), fields);
  await client.close();
}
