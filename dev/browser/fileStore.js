import { createStore, del, entries, set } from 'idb-keyval';
import { createMemoryFileStore } from '../memoryFileStore.js';

/** Files have object URLs, and IndexedDB keeps them across reloads. */
export async function createBrowserFileStore() {
  const database = createStore('dapple-files', 'files');
  return createMemoryFileStore({
    initialFiles: await entries(database),
    createUri: (path, bytes) => URL.createObjectURL(new Blob([bytes])),
    onWrite: (path, bytes) => set(path, bytes, database),
    onRemove: (path) => del(path, database),
    async readExternalUri(uri) {
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },
  });
}
