import { createHttpMediaStore } from '../../src/uploads/httpMediaStore.js';

// fetch reports no upload progress.
function putBytes(bytes, { url, headers, onProgress, signal }) {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`PUT ${url} failed`));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(bytes);
  });
}

export function createBrowserMediaStore({ mediaUrl, getIdToken, fileStore }) {
  const putFile = async (request) => putBytes(await fileStore.readBytes(request.localUri), request);
  return createHttpMediaStore({ mediaUrl, getIdToken, putFile });
}
