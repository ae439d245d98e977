import { File } from 'expo-file-system';

import { createHttpMediaStore } from '../uploads/httpMediaStore.js';

function putFile({ localUri, url, headers, onProgress, signal }) {
  return new File(localUri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}

export function createMediaStore({ mediaUrl, getIdToken }) {
  return createHttpMediaStore({ mediaUrl, getIdToken, putFile });
}
