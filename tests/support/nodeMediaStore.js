import { createHttpMediaStore } from '../../src/uploads/httpMediaStore.js';

/** Creates a MediaStore that sends the files of `fileStore` to a running media function. */
export function createNodeMediaStore({ mediaUrl, getIdToken, fileStore }) {
  async function putFile({ localUri, url, headers, onProgress, signal }) {
    const body = await fileStore.readBytes(localUri);
    const response = await fetch(url, { method: 'PUT', headers, body, signal });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }

  return createHttpMediaStore({ mediaUrl, getIdToken, putFile });
}
